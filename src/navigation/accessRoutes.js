import AccountLoading from '../screens/access/accountLoading';
import FacilityRegistration from '../screens/access/facilityRegistration';
import JoinFacility from '../screens/access/joinFacility';
import Onboarding from '../screens/access/onboarding';
import SignInCode from '../screens/access/signInCode';
import SignInEmail from '../screens/access/signInEmail';
import Welcome from '../screens/access/welcome';
import About from '../screens/profile/about';
import LicenseList from '../screens/profile/licenseList';
import ProfileOverview from '../screens/profile/profileOverview';

export const guestRoutes = [{ name: 'Welcome', component: Welcome }];

export const signInRoutes = [
  { name: 'SignInEmail', component: SignInEmail },
  { name: 'SignInCode', component: SignInCode },
];

export const loadingRoutes = [{ name: 'AccountLoading', component: AccountLoading }];

export const onboardingRoutes = [
  { name: 'Onboarding', component: Onboarding },
  { name: 'FacilityRegistration', component: FacilityRegistration },
  { name: 'JoinFacility', component: JoinFacility },
  { name: 'Account', component: ProfileOverview },
  { name: 'About', component: About },
  { name: 'LicenseList', component: LicenseList },
];
