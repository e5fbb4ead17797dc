import { createApi } from '@reduxjs/toolkit/query/react';

import { sendRequest } from './client';

/** Every tag whose data a sealed event can change. */
export const LEDGER_TAGS = [
  'Home',
  'Record',
  'Stock',
  'Handover',
  'Facility',
  'Trace',
  'Inspection',
  'Certificate',
  'Flag',
  'Recall',
  'Report',
];

export const ALL_TAGS = [...LEDGER_TAGS, 'Me', 'Member', 'Invite', 'Pond', 'Audit'];

const sendQuery = (request, { dispatch, getState }) =>
  dispatch(sendRequest(request, getState().session.token)).then(
    (data) => ({ data }),
    (error) => ({ error }),
  );

export const baseApi = createApi({
  baseQuery: sendQuery,
  tagTypes: ALL_TAGS,
  refetchOnMountOrArgChange: true,
  // The default waits for every running request, and on a weak signal one can take 15 seconds.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});
