import { randomUUID } from 'node:crypto';

import { getDateFromToday } from './factories';

export const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).click();

/** Presses the first list row whose text contains `text`. */
export const openRow = (page, text) => page.getByRole('button', { name: text }).first().click();

export const createSeedBatchDraft = (hatchery) =>
  hatchery.put(`/records/${randomUUID()}`, {
    kind: 'seed_batch',
    batchCode: 'PL15-0412',
    broodstockOrigin: 'Rạch Gốc',
    quantity: 2_000_000,
    producedOn: getDateFromToday(-2),
    testResult: 'pending',
  });
