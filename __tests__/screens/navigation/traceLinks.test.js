import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { completeSignIn, pressButton } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';
import { TRACE_URL } from '../../support/traceFactories';

const receiveLink = (url) => {
  const [, listener] = Linking.addEventListener.mock.calls.at(-1);
  return act(async () => listener({ url }));
};

beforeEach(() => Linking.getInitialURL.mockResolvedValue(null));

test('a link that launches the app opens its trace', async () => {
  Linking.getInitialURL.mockResolvedValue(TRACE_URL);

  await renderApp();

  expect(await screen.findByRole('heading', { name: 'K7M2Q 9XW4A' })).toBeOnTheScreen();
});

test('a customer keeps the tab bar on a trace', async () => {
  await renderApp();

  await receiveLink(TRACE_URL);

  await screen.findByRole('heading', { name: 'K7M2Q 9XW4A' });
  expect(screen.getByRole('tab', { name: 'Trace' })).toBeSelected();
});

test('a link with an unknown code leads a member to the scanner', async () => {
  await renderApp({ account: {} });
  await screen.findByRole('tab', { name: 'Home' });
  await receiveLink(TRACE_URL);

  await pressButton('Try another code');

  expect(await screen.findByLabelText('Trace code')).toBeOnTheScreen();
});

test('the launch link is not opened again after sign-in', async () => {
  Linking.getInitialURL.mockResolvedValue(TRACE_URL);
  const { backend } = await renderApp();
  await pressButton('Back');
  await pressButton('Back');

  await pressButton('Sign in');
  await completeSignIn('new@example.test');

  expect(await screen.findByText('Where do you work?')).toBeOnTheScreen();
  expect(backend.getRequests('GET /trace/:code')).toHaveLength(1);
});

test('a link opens its trace while a member uses the app', async () => {
  await renderApp({ account: {} });
  await screen.findByRole('tab', { name: 'Home' });

  await receiveLink(TRACE_URL);

  expect(await screen.findByRole('heading', { name: 'K7M2Q 9XW4A' })).toBeOnTheScreen();
});

test('a link to any other path is ignored', async () => {
  await renderApp();

  await receiveLink('https://goctom.test/SignInCode?email=someone@example.test');

  expect(screen.getByText('No account needed to trace')).toBeOnTheScreen();
});
