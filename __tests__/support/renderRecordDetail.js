import { createFakeBackend } from '../../dev/fakes/backend';
import RecordDetail from '../../src/screens/records/recordDetail';
import { buildDetail } from './recordFactories';
import { renderScreen } from './renderScreen';

/** Opens the detail of a sealed record of `kind`. `rows` are the records that link to it. */
export const renderRecordDetail = (kind, overrides, { role = 'farm', rows = [] } = {}) => {
  const backend = createFakeBackend();
  backend.reply('GET /records/:id', buildDetail(kind, overrides));
  backend.reply('GET /records', ({ query }) => ({
    items: rows.filter((row) => !query.kind || row.kind === query.kind),
    nextCursor: null,
  }));
  return renderScreen(RecordDetail, {
    backend,
    account: { facility: { role } },
    params: { recordId: 'record-1' },
  });
};
