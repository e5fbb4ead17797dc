import { createFakeBackend } from '../../dev/fakes/backend';
import oversightRoutes from '../../src/navigation/oversightRoutes';
import { AGENCY } from './facilityFactories';
import { LEDGER_HEAD } from './oversightFactories';
import { renderScreen } from './renderScreen';

/** Creates a backend with an intact ledger. `repliesByRoute` holds arguments of `backend.reply`. */
export const createOversightBackend = (repliesByRoute) => {
  const backend = createFakeBackend();
  Object.entries({
    'GET /audit/latest': { run: null },
    'GET /ledger/head': LEDGER_HEAD,
    'GET /ledger/checkpoint': { status: 'matches', head: LEDGER_HEAD },
    ...repliesByRoute,
  }).forEach(([route, reply]) => backend.reply(route, reply));
  return backend;
};

/** Opens the route `name` for a member of `facility`, by default an inspector. */
export const renderOversightRoute = (name, { facility = AGENCY, replies, ...options } = {}) =>
  renderScreen(oversightRoutes.find((route) => route.name === name).component, {
    account: { facility },
    backend: createOversightBackend(replies),
    ...options,
  });
