import useSession from '../hooks/useSession';
import BusinessHome from '../screens/home/businessHome';
import AgencyHome from '../screens/oversight/agencyHome';
import LotSearch from '../screens/oversight/lotSearch';
import ProfileOverview from '../screens/profile/profileOverview';
import RecordList from '../screens/records/recordList';
import FacilitySearch from '../screens/search/facilitySearch';
import TabNavigator from './TabNavigator';

const BUSINESS_SCREENS = {
  Home: BusinessHome,
  Records: RecordList,
  Search: FacilitySearch,
  Profile: ProfileOverview,
};

const AGENCY_SCREENS = { ...BUSINESS_SCREENS, Home: AgencyHome, Records: LotSearch };

const MemberTabs = () => {
  const { facility } = useSession();
  return <TabNavigator screens={facility?.role === 'agency' ? AGENCY_SCREENS : BUSINESS_SCREENS} />;
};

export default MemberTabs;
