import { useSelector } from 'react-redux';

import { selectSessionStatus, selectUserId } from '../redux/session';
import useSnapshot from './useSnapshot';

/** `status` is 'signedOut', 'signedIn' or 'expired'. An expired session keeps its user and facility. */
const useSession = () => {
  const status = useSelector(selectSessionStatus);
  const userId = useSelector(selectUserId);
  const { data: user, error, refetch } = useSnapshot('me');
  const isUserMissing = status === 'signedIn' && !user;
  return {
    // Without a known user there is no screen to return to.
    status: status === 'expired' && !user ? 'signedOut' : status,
    userId,
    user: user ?? null,
    facility: user?.facility ?? null,
    isOwner: user?.membership?.isOwner ?? false,
    isInspector: user?.facility?.role === 'agency' && user.facility.status === 'approved',
    isLoading: isUserMissing && !error,
    error: isUserMissing ? error : undefined,
    refetch,
  };
};

export default useSession;
