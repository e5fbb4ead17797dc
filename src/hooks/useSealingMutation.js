import { useRef } from 'react';

import useIdempotencyKey from './useIdempotencyKey';

/**
 * Returns `sendBody(body)` for the result of a mutation hook. A retry after a failure repeats its
 * idempotency key; the same body after a success is a new request.
 */
const useSealingMutation = ([mutate]) => {
  const getIdempotencyKey = useIdempotencyKey();
  const successCount = useRef(0);

  return async (body) => {
    const idempotencyKey = getIdempotencyKey([successCount.current, body]);
    await mutate({ ...body, idempotencyKey }).unwrap();
    successCount.current += 1;
  };
};

export default useSealingMutation;
