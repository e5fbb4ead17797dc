import { shallowEqual, useSelector } from 'react-redux';

import { selectIsOnline, selectIsSending } from '../redux/connection';
import { selectIsDatabaseLoaded, selectOperations } from '../redux/userData';
import { selectEditableDrafts } from '../sync/drafts';

const countOperations = (state, status) =>
  selectOperations(state).filter((operation) => operation.status === status).length;

const selectSyncStatus = (state) => ({
  isOnline: selectIsOnline(state),
  isSending: selectIsSending(state),
  isDatabaseLoaded: selectIsDatabaseLoaded(state),
  waitingCount: countOperations(state, 'waiting'),
  refusedCount: countOperations(state, 'refused'),
  draftCount: selectEditableDrafts(state).filter((draft) => draft.isListed).length,
});

const useSyncStatus = () => useSelector(selectSyncStatus, shallowEqual);

export default useSyncStatus;
