import { AxiosError } from 'axios';

export const createNetworkError = () => new AxiosError('Network Error', AxiosError.ERR_NETWORK);

/** A route handler that never answers, so that the request times out. */
export const hangRequest = ({ timeoutMs }) =>
  new Promise((resolve, reject) => {
    setTimeout(() => reject(new AxiosError('Timeout', AxiosError.ETIMEDOUT)), timeoutMs);
  });

const parseBody = (data) =>
  typeof data === 'string' ? JSON.parse(data) : data && Object.fromEntries(data.entries());

const parseRequest = (config) => ({
  method: config.method.toUpperCase(),
  path: config.url,
  query: JSON.parse(JSON.stringify(config.params ?? {})),
  body: parseBody(config.data),
  headers: config.headers.toJSON(),
  timeoutMs: config.timeout,
});

/** Returns an axios adapter that passes each request to `handleRequest`. */
export const createHttpAdapter = (handleRequest) => async (config) => {
  try {
    const body = await handleRequest(parseRequest(config));
    return { status: 200, data: JSON.stringify(body), headers: {}, config };
  } catch (error) {
    if (!error.body) throw error;
    const headers = { 'retry-after': error.body.params.retryAfterSeconds };
    const response = { status: error.status, data: JSON.stringify(error.body), headers, config };
    throw new AxiosError(error.message, AxiosError.ERR_BAD_REQUEST, config, null, response);
  }
};

/** Opens WebSocket stand-ins that stay silent until the test drives their handlers. */
export const createSocketOpener = (sockets) => (url) => {
  const socket = {
    url,
    sentMessages: [],
    isClosed: false,
    send: (text) => socket.sentMessages.push(JSON.parse(text)),
    close: () => {
      socket.isClosed = true;
    },
  };
  sockets.push(socket);
  return socket;
};
