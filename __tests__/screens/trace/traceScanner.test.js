import { act, fireEvent, screen } from '@testing-library/react-native';

import { createMemoryDevice } from '../../../dev/fakes/device/memoryDevice';
import customerRoutes from '../../../src/navigation/customerRoutes';
import TraceScanner from '../../../src/screens/trace/traceScanner';
import { advanceTime } from '../../support/clock';
import { renderScreen } from '../../support/renderScreen';
import { buildFailure, buildTrace, TRACE_URL } from '../../support/traceFactories';

const renderScanner = async (camera) => {
  const view = await renderScreen(TraceScanner, {
    name: 'TraceScanner',
    routes: customerRoutes,
    device: createMemoryDevice({ camera }),
  });
  view.backend.reply('GET /trace/:code', buildTrace());
  return view;
};

const submitCode = (text) => {
  fireEvent.changeText(screen.getByLabelText('Trace code'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Trace this code' }));
};

const scanFrames = (device, text, frameCount = 1) =>
  act(async () => {
    for (let index = 0; index < frameCount; index += 1) device.controls.showQrText(text);
  });

const scanAndGoBack = async (device) => {
  await scanFrames(device, TRACE_URL);
  await screen.findByText('Verified');
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  await screen.findByText('Recent scans');
  await advanceTime(100);
};

const getRequestedCodes = (backend) =>
  backend.getRequests('GET /trace/:code').map(({ params }) => params.code);

test('a typed code is requested in its canonical form', async () => {
  const { backend } = await renderScanner();

  submitCode(' k7m2q-9xw4a ');

  expect(await screen.findByText('Verified')).toBeOnTheScreen();
  expect(getRequestedCodes(backend)).toEqual(['K7M2Q9XW4A']);
});

test.each([
  ['', 'Type the 10 characters under the QR code'],
  ['K7M2Q 9X', 'A code has 10 characters. This has 7'],
  ['K7M2Q 9XW4Ă', 'A code has only digits and letters without accents, and never a U'],
])('the typed code %p is refused with its cause', async (text, expectedMessage) => {
  const { backend } = await renderScanner();

  submitCode(text);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(getRequestedCodes(backend)).toEqual([]);
});

test('30 reports of one code give one request and one screen', async () => {
  const { backend, device, navigation } = await renderScanner();

  await scanFrames(device, TRACE_URL, 30);

  await screen.findByText('Verified');
  expect(getRequestedCodes(backend)).toEqual(['K7M2Q9XW4A']);
  expect(navigation.getRootState().routes.map(({ name }) => name)).toEqual([
    'Previous',
    'TraceScanner',
    'TraceResult',
  ]);
});

test('scanning the same code after going back verifies it again', async () => {
  const { backend, device } = await renderScanner();
  await scanAndGoBack(device);
  backend.reply('GET /trace/:code', buildTrace({ failures: [buildFailure()] }));

  await scanFrames(device, TRACE_URL);

  expect(await screen.findByText('Mismatch')).toBeOnTheScreen();
});

test('a second scan does not show the earlier verification while it loads', async () => {
  const { backend, device } = await renderScanner();
  await scanAndGoBack(device);
  backend.reply('GET /trace/:code', () => new Promise(() => {}));

  await scanFrames(device, TRACE_URL);

  expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
  expect(screen.queryByText('Verified')).toBeNull();
});

test('a foreign QR code shows a message and sends no request', async () => {
  const { backend, device } = await renderScanner();

  await scanFrames(device, 'https://other.test/t/K7M2Q9XW4A');

  expect(screen.getByText(/This is not a Gốc Tôm code/)).toBeOnTheScreen();
  expect(getRequestedCodes(backend)).toEqual([]);
});

test('a product scanned twice is one recent scan', async () => {
  const { device } = await renderScanner();

  await scanAndGoBack(device);
  await scanAndGoBack(device);

  expect(screen.getAllByText('K7M2Q 9XW4A · Today')).toHaveLength(1);
});

test('Clear removes the recent scans', async () => {
  const { device } = await renderScanner();
  await scanAndGoBack(device);

  fireEvent.press(screen.getByRole('button', { name: 'Clear' }));

  expect(screen.queryByText('Recent scans')).toBeNull();
});

test('the torch button turns the torch on', async () => {
  await renderScanner();

  fireEvent.press(screen.getByRole('button', { name: 'Turn on the torch' }));

  expect(screen.getByTestId('qr-scanner')).toHaveProp('isTorchOn', true);
});

test('the camera starts after the user grants the permission', async () => {
  await renderScanner({ getPermission: async () => 'undetermined' });

  fireEvent.press(screen.getByRole('button', { name: 'Turn on the camera' }));

  expect(await screen.findByTestId('qr-scanner')).toBeOnTheScreen();
});

test('a denied camera offers the system settings', async () => {
  const openSettings = jest.fn();
  await renderScanner({ getPermission: async () => 'denied', openSettings });

  fireEvent.press(screen.getByRole('button', { name: 'Open Settings' }));

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('a camera error is explained', async () => {
  await renderScanner();

  fireEvent(screen.getByTestId('qr-scanner'), 'error', { code: 'camera_unavailable' });

  expect(screen.getByText('The camera did not start')).toBeOnTheScreen();
});

test('a typed code is erased with one tap', async () => {
  await renderScanner();
  fireEvent.changeText(screen.getByLabelText('Trace code'), 'K7M2Q');

  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Erase the code' })));

  expect(screen.getByLabelText('Trace code')).toHaveDisplayValue('');
});
