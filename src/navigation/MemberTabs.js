import BusinessHome from '../screens/home/businessHome';
import ProfileOverview from '../screens/profile/profileOverview';
import RecordList from '../screens/records/recordList';
import FacilitySearch from '../screens/search/facilitySearch';
import TabNavigator from './TabNavigator';

const SCREENS = {
  Home: BusinessHome,
  Records: RecordList,
  Search: FacilitySearch,
  Profile: ProfileOverview,
};

const MemberTabs = () => <TabNavigator screens={SCREENS} />;

export default MemberTabs;
