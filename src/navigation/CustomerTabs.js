import FacilitySearch from '../screens/search/facilitySearch';
import TraceScanner from '../screens/trace/traceScanner';
import TabNavigator from './TabNavigator';

const SCREENS = { Trace: TraceScanner, Search: FacilitySearch };

const CustomerTabs = () => <TabNavigator screens={SCREENS} />;

export default CustomerTabs;
