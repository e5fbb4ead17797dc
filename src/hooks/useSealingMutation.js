import { useRef } from 'react';
import { v4 as createUuid } from 'uuid';

/**
 * Returns `sendBody(body)` for the result of a mutation hook. A retry after a failure repeats its
 * idempotency key; the same body after a success is a new request.
 */
const useSealingMutation = ([mutate]) => {
  const failedRequest = useRef(null);

  return async (body) => {
    const bodyText = JSON.stringify(body);
    const isRetry = failedRequest.current?.bodyText === bodyText;
    const idempotencyKey = isRetry ? failedRequest.current.idempotencyKey : createUuid();
    const { error } = await mutate({ ...body, idempotencyKey });
    failedRequest.current = error ? { bodyText, idempotencyKey } : null;
    if (error) throw error;
  };
};

export default useSealingMutation;
