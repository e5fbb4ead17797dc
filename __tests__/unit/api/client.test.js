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

test('a reply without a body resolves to null', async () => {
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
