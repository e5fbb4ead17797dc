import { AxiosError } from 'axios';

import { createMemoryDevice } from '../../../dev/fakes/device/memoryDevice';
import { sendRequest } from '../../../src/api/client';
import { isTransientError } from '../../../src/api/errors';
import { selectSessionStatus, sessionStarted } from '../../../src/redux/session';
import { createAppStore } from '../../../src/redux/store';

const createStore = (status, data) =>
  createAppStore(createMemoryDevice(), {
    httpAdapter: async (config) => {
      const response = { status, data, headers: {}, config };
      if (status >= 400) throw new AxiosError('Request failed', undefined, config, null, response);
      return response;
    },
  });

test.each([200, 404, 502])('an HTML page with status %i is a transient error', async (status) => {
  const store = createStore(status, '<html>Top up your data plan</html>');

  const error = await store.dispatch(sendRequest({ url: '/home' })).catch((apiError) => apiError);

  expect(error.code).toBe('unexpected_reply');
  expect(isTransientError(error)).toBe(true);
});

test.each([
  [200, ''],
  [403, '{"code":403,"message":"Sign in to the Wi-Fi"}'],
])("a captive portal's status %i with the body %j is a transient error", async (status, body) => {
  const attempt = createStore(status, body).dispatch(sendRequest({ url: '/home' }));

  await expect(attempt).rejects.toMatchObject({ code: 'unexpected_reply' });
});

test("a captive portal's 401 does not end the session", async () => {
  const store = createStore(401, '<html>Sign in to the Wi-Fi</html>');
  store.dispatch(sessionStarted({ userId: 'user-1', token: 'token-1' }));

  await Promise.allSettled([store.dispatch(sendRequest({ url: '/home' }, 'token-1'))]);

  expect(selectSessionStatus(store.getState())).toBe('signedIn');
});

test('a 204 reply resolves to null', async () => {
  expect(await createStore(204, '').dispatch(sendRequest({ url: '/me' }))).toBeNull();
});

test.each([
  ['the current token', 'new-token', 'expired'],
  ['an earlier token', 'old-token', 'signedIn'],
])('a 401 for %s, %s, leaves the session %s', async (description, token, expectedStatus) => {
  const store = createStore(401, '{"code":"unauthorized"}');
  store.dispatch(sessionStarted({ userId: 'user-1', token: 'new-token' }));

  await Promise.allSettled([store.dispatch(sendRequest({ url: '/home' }, token))]);

  expect(selectSessionStatus(store.getState())).toBe(expectedStatus);
});
