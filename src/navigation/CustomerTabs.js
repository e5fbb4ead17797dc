import FacilitySearch from '../screens/search/facilitySearch';
import customerRoutes from './customerRoutes';
import StackNavigator from './StackNavigator';
import TabNavigator from './TabNavigator';

const searchRoutes = [{ name: 'FacilitySearch', component: FacilitySearch }, ...customerRoutes];

// Each tab has its own stack, so that the tab bar stays visible on a trace and on a facility.
const TraceStack = () => <StackNavigator routes={customerRoutes} />;
const SearchStack = () => <StackNavigator routes={searchRoutes} />;

const SCREENS = { Trace: TraceStack, Search: SearchStack };

const CustomerTabs = () => <TabNavigator screens={SCREENS} />;

export default CustomerTabs;
