import { useSelector } from 'react-redux';

import { selectEditableDrafts } from '../sync/drafts';

/** Returns the drafts that are not waiting to seal, newest first, unlisted ones included. */
const useDrafts = () => useSelector(selectEditableDrafts);

export default useDrafts;
