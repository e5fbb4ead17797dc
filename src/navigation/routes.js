import { guestRoutes, loadingRoutes, onboardingRoutes, signInRoutes } from './accessRoutes';
import customerRoutes from './customerRoutes';
import CustomerTabs from './CustomerTabs';
import formRoutes from './formRoutes';
import handoverRoutes from './handoverRoutes';
import MemberTabs from './MemberTabs';
import oversightRoutes from './oversightRoutes';
import profileRoutes from './profileRoutes';
import recordRoutes from './recordRoutes';

const signedOutRoutes = [...guestRoutes, { name: 'CustomerTabs', component: CustomerTabs }];

const memberRoutes = [
  { name: 'MemberTabs', component: MemberTabs },
  ...recordRoutes,
  ...formRoutes,
  ...handoverRoutes,
  ...oversightRoutes,
  ...profileRoutes,
];

const getMainRoutes = ({ status, user, facility }) => {
  if (status === 'signedOut') return signedOutRoutes;
  if (!user) return loadingRoutes;
  return facility ? memberRoutes : onboardingRoutes;
};

/** Returns the routes that `session` may open. The first is its initial route. */
export const getRoutes = (session) => [
  ...getMainRoutes(session),
  ...customerRoutes,
  ...(session.status === 'signedIn' ? [] : signInRoutes),
];
