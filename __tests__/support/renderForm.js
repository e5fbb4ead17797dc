import { buildPage, createFakeBackend } from '../../dev/fakes/backend';
import { openUserDatabase } from '../../src/db/userDatabase';
import { RECORD_KINDS } from '../../src/domain/recordKinds';
import formRoutes from '../../src/navigation/formRoutes';
import { advanceTime } from './clock';
import { fillField, pressButton, pressControl } from './interactions';
import { renderScreen } from './renderScreen';
import { listRequestBodies } from './requests';
import { buildStock } from './stockFactories';

/** Opens the form route `name` for a member of `facility`, whose balances and ponds are `stock`. */
export const renderFormRoute = async (
  name,
  params,
  { stock, facility, backend = createFakeBackend(), ...options } = {},
) => {
  if (stock) {
    const { ponds, ...balances } = buildStock(stock);
    backend.reply('GET /balances', balances);
    backend.reply('GET /ponds', buildPage(ponds));
  }
  const { component } = formRoutes.find((route) => route.name === name);
  const view = await renderScreen(component, {
    name,
    params,
    routes: formRoutes,
    account: { facility: { role: 'farm', ...facility } },
    backend,
    ...options,
  });
  await advanceTime(100);
  return view;
};

export const renderRecordForm = (kind, { params, facility, ...options } = {}) =>
  renderFormRoute(
    'RecordForm',
    { kind, ...params },
    { facility: { role: RECORD_KINDS[kind].role, ...facility }, ...options },
  );

export const listStoredDrafts = async ({ storage, tokenStore }) => {
  const { userId } = JSON.parse(await tokenStore.getToken());
  return openUserDatabase(storage, userId).drafts.readItems();
};

export const fillSeedBatch = async () => {
  await fillField('Batch code', 'nc-pl15-0412');
  await fillField('Broodstock origin', 'Rạch Gốc coast');
  await fillField('Quantity', '2.000.000');
  await pressControl('radio', 'Passed');
};

export const continueToReview = async () => {
  await pressButton('Continue');
  await pressButton('Continue');
};

export const commitSteppedForm = async () => {
  await continueToReview();
  await pressButton('Commit');
  await advanceTime(100);
};

export const commitSinglePageForm = async () => {
  await pressButton('Commit');
  await pressButton('Confirm and seal');
  await advanceTime(100);
};

export const listSentRecords = (backend) => listRequestBodies(backend, 'PUT /records/:id');
