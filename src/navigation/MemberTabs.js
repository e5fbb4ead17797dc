import BusinessHome from '../screens/home/businessHome';
import ProfileOverview from '../screens/profile/profileOverview';
import FacilitySearch from '../screens/search/facilitySearch';
import TabNavigator from './TabNavigator';

const SCREENS = { Home: BusinessHome, Search: FacilitySearch, Profile: ProfileOverview };

const MemberTabs = () => <TabNavigator screens={SCREENS} />;

export default MemberTabs;
