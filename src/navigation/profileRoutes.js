import About from '../screens/profile/about';
import FacilityEdit from '../screens/profile/facilityEdit';
import LicenseList from '../screens/profile/licenseList';
import StaffList from '../screens/profile/staffList';

export default [
  { name: 'StaffList', component: StaffList },
  { name: 'FacilityEdit', component: FacilityEdit },
  { name: 'About', component: About },
  { name: 'LicenseList', component: LicenseList },
];
