import { bindActionCreators } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { useDispatch } from 'react-redux';

import { deleteDraft, saveDraft } from '../sync/drafts';
import * as outbox from '../sync/outbox';

/**
 * Returns the functions that save drafts and queue work. Each resolves once storage holds the
 * change, and rejects with the ApiError `storage_failed`.
 */
const useOutbox = () => {
  const dispatch = useDispatch();
  return useMemo(
    () => bindActionCreators({ saveDraft, deleteDraft, ...outbox }, dispatch),
    [dispatch],
  );
};

export default useOutbox;
