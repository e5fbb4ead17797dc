import { createAccounts } from './accounts';
import { createRecordStore } from './records';
import { createRefusal, createRouter, matchRoute } from './router';
import { createHttpAdapter, createNetworkError, createSocketOpener } from './transport';

export { SIGN_IN_CODE } from './accounts';
export { buildPage } from './page';
export { EMPTY_BALANCES, EMPTY_HOME } from './records';
export { createRefusal } from './router';
export { createNetworkError, hangRequest } from './transport';

/** Creates an in-memory API for Jest. Pass its `transport` to `App` or `DataProvider`. */
export const createFakeBackend = () => {
  const accounts = createAccounts();
  const recordStore = createRecordStore(accounts.authenticate);
  const { addRoute, handleRequest } = createRouter();
  Object.entries({ ...accounts.routes, ...recordStore.routes }).forEach(([route, handler]) =>
    addRoute(route, handler),
  );

  const requests = [];
  const sockets = [];
  let isOnline = true;

  const receiveRequest = (request) => {
    if (!isOnline) throw createNetworkError();
    requests.push(request);
    if (request.headers.Authorization) accounts.authenticate(request);
    return handleRequest(request);
  };

  return {
    transport: {
      httpAdapter: createHttpAdapter(receiveRequest),
      openSocket: createSocketOpener(sockets),
    },
    events: recordStore.events,
    sockets,
    alterWeight: recordStore.alterWeight,
    expireTokens: accounts.expireTokens,
    /** Creates or replaces the user `{ user, facility, isOwner }`; `facility: null` has none. */
    saveUser: accounts.saveUser,

    /** Saves a user as `saveUser` does, and puts a session for it in the device's keychain. */
    signIn: async (device, account) => {
      const user = accounts.saveUser(account);
      await device.tokenStore.setToken(JSON.stringify(accounts.createSession(user.email)));
      return user;
    },

    /** `reply` is a body, or a function of `({ params, query, body, headers }, next)`. */
    reply: (route, reply) => addRoute(route, typeof reply === 'function' ? reply : () => reply),

    refuse: (route, status, code, details) =>
      addRoute(route, () => Promise.reject(createRefusal(status, code, details))),

    getRequests: (route) =>
      requests
        .map((request) => ({ ...request, params: matchRoute(route, request) }))
        .filter((request) => request.params),

    setOnline: (value) => {
      isOnline = value;
    },

    sendLiveMessage: (message) => sockets.at(-1).onmessage({ data: JSON.stringify(message) }),
  };
};
