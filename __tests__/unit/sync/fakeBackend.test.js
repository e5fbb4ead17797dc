import { computeEventHashes } from '../../../dev/fakes/backend/chain';
import hashVectors from '../../../server/tests/data/hash-vectors.json';
import { recordsApi } from '../../../src/api/records';
import { buildDraft } from '../../support/queueFactories';
import { commitDraft, startSyncApp } from '../../support/syncApp';

test.each(hashVectors.events)('the hashes of event $seq match the ledger format', (event) => {
  expect(computeEventHashes(event)).toEqual({ payloadHash: event.payloadHash, hash: event.hash });
});

describe('a sealed lot', () => {
  const { getRecord } = recordsApi.endpoints;
  let app;

  beforeEach(async () => {
    app = await startSyncApp();
    await app.dispatch(commitDraft(buildDraft('harvest_lot', 'lot-1', { weightKg: 18.5 })));
  });

  afterEach(() => app.kill());

  const fetchLot = async () => {
    await app.dispatch(getRecord.initiate('lot-1'));
    return app.select(getRecord.select('lot-1')).data;
  };

  test('is verified', async () => {
    expect((await fetchLot()).badge).toBe('verified');
  });

  test('is a mismatch after its stored weight is altered', async () => {
    app.backend.alterWeight('lot-1', 185);

    expect(await fetchLot()).toMatchObject({
      badge: 'mismatch',
      failures: [{ eventSeq: 1, differences: [{ field: 'weightKg', sealed: 18.5, stored: 185 }] }],
    });
  });
});
