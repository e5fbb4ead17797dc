import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { tokenRefused } from '../api/client';
import { createApiError } from '../api/errors';
import { selectToken } from '../redux/session';
import useDevice from './useDevice';

/** Returns a function that downloads an API path and opens the share sheet with the file. */
const useDownload = () => {
  const { settings, sharing } = useDevice();
  const dispatch = useDispatch();
  const token = useSelector(selectToken);
  return useCallback(
    async ({ path, fileName, mimeType }) => {
      try {
        await sharing.shareDownload({ url: settings.apiUrl + path, token, fileName, mimeType });
      } catch ({ code, message, status = 0 }) {
        if (status === 401) dispatch(tokenRefused(token));
        const hasNoReply = code === 'download_failed' && status === 0;
        throw createApiError(hasNoReply ? 'network_error' : code, { message, status });
      }
    },
    [dispatch, settings, sharing, token],
  );
};

export default useDownload;
