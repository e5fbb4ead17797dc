import { baseApi } from '../api/baseApi';
import { preferenceChanged, selectPreference } from '../redux/preferences';

/** The preference `{ seq, hash, savedAt, status }`. `status` is the result of the last comparison. */
const PREFERENCE_NAME = 'ledgerCheckpoint';

export const selectCheckpoint = (state) => selectPreference(state, PREFERENCE_NAME);

const saveCheckpoint = (value) => preferenceChanged({ name: PREFERENCE_NAME, value });

export const advanceCheckpoint = (head) =>
  saveCheckpoint({ ...head, savedAt: Date.now(), status: 'matches' });

/** Overrides a reported match that the reported `head` contradicts. */
const getCheckpointStatus = (checkpoint, { status, head }) => {
  if (head.seq < checkpoint.seq) return 'missing';
  return head.seq === checkpoint.seq && head.hash !== checkpoint.hash ? 'differs' : status;
};

/** Resolves to the ledger's head, which replaces the checkpoint only if the server still has it. */
const compareCheckpoint = async (_argument, { dispatch, getState }, _options, sendQuery) => {
  const checkpoint = selectCheckpoint(getState());
  // The head of an empty ledger has `seq` 0, which identifies no event.
  if (!checkpoint?.seq) {
    const result = await sendQuery({ url: '/ledger/head' });
    if (result.data) dispatch(advanceCheckpoint(result.data));
    return result;
  }

  const { seq, hash } = checkpoint;
  const { data, error } = await sendQuery({ url: '/ledger/checkpoint', params: { seq, hash } });
  if (error) return { error };
  const status = getCheckpointStatus(checkpoint, data);
  dispatch(
    status === 'matches' ? advanceCheckpoint(data.head) : saveCheckpoint({ ...checkpoint, status }),
  );
  return { data: data.head };
};

export const { useCompareCheckpointQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    compareCheckpoint: build.query({ queryFn: compareCheckpoint, providesTags: ['Audit'] }),
  }),
});
