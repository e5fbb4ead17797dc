import { LEDGER_TAGS } from './baseApi';

/** Defines a POST that seals an event. `createRequest` maps its argument to `{ url, data }`. */
export const defineSealingMutation = (createRequest) => ({
  query: ({ idempotencyKey, ...argument }) => ({
    method: 'POST',
    idempotencyKey,
    ...createRequest(argument),
  }),
  invalidatesTags: LEDGER_TAGS,
});
