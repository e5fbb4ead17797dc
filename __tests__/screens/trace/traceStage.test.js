import { fireEvent, screen } from '@testing-library/react-native';

import { buildPage, createFakeBackend } from '../../../dev/fakes/backend';
import TraceStage from '../../../src/screens/trace/traceStage';
import { pressButton, pressControl } from '../../support/interactions';
import { renderScreen } from '../../support/renderScreen';
import { buildTrace, buildTraceEvent, TRACE_CODE } from '../../support/traceFactories';

const renderStage = (eventsReply = buildPage([buildTraceEvent()])) => {
  const backend = createFakeBackend();
  backend.reply('GET /trace/:code', buildTrace());
  backend.reply('GET /trace/:code/events', eventsReply);
  return renderScreen(TraceStage, { params: { code: TRACE_CODE, stage: 'farm' }, backend });
};

test('an event expands to its public fields and whole hash', async () => {
  await renderStage();

  fireEvent.press(await screen.findByText('Harvest RG-270107-1'));

  expect(screen.getByText('18.5 kg')).toBeOnTheScreen();
  expect(screen.getByText(/^(9f2c41d7 ?){8}$/)).toBeOnTheScreen();
});

test('an altered event without an action or time is marked Mismatch', async () => {
  const blanks = { action: null, kind: null, label: null, createdAt: null, fields: [] };
  await renderStage(buildPage([buildTraceEvent({ ...blanks, badge: 'mismatch' })]));

  fireEvent.press(await screen.findByText('Mismatch'));

  expect(screen.queryByText(/Invalid Date|missing/)).toBeNull();
});

test('the end of the list loads the next page', async () => {
  await renderStage(({ query }) =>
    query.cursor === 'next'
      ? buildPage([buildTraceEvent({ id: 'event-2', label: 'RG-270107-2' })])
      : buildPage([buildTraceEvent()], 'next'),
  );

  fireEvent(await screen.findByText('Harvest RG-270107-1'), 'endReached');

  expect(await screen.findByText('Harvest RG-270107-2')).toBeOnTheScreen();
});

test('the facility list has only the sites of the stage', async () => {
  await renderStage();

  fireEvent.press(await screen.findByRole('radio', { name: '1 facility' }));

  expect(await screen.findByText('Rạch Gốc Farm')).toBeOnTheScreen();
  expect(screen.queryByText('Đất Mũi Plant')).toBeNull();
});

test('the records button of a site requests only its events', async () => {
  const { backend } = await renderStage();
  await pressControl('radio', '1 facility');

  await pressButton('Records of Rạch Gốc Farm');

  expect(backend.getRequests('GET /trace/:code/events').at(-1).query).toEqual({
    stage: 'farm',
    facilityId: 'farm-1',
  });
});
