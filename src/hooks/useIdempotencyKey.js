import { useCallback, useRef } from 'react';
import { v4 as createUuid } from 'uuid';

/** Returns `getKey(body)`, which repeats its key while `body` is unchanged, so a retry is a replay. */
const useIdempotencyKey = () => {
  const lastRequest = useRef(null);
  return useCallback((body = null) => {
    const bodyText = JSON.stringify(body);
    if (lastRequest.current?.bodyText !== bodyText) {
      lastRequest.current = { bodyText, key: createUuid() };
    }
    return lastRequest.current.key;
  }, []);
};

export default useIdempotencyKey;
