import { createAction } from '@reduxjs/toolkit';
import axios from 'axios';

import { isConnectionError } from '../domain/connectionErrors';
import { getClockOffset, measureClockOffset, setClockOffset } from '../utils/clock';
import { convertAxiosError } from './errors';

const REQUEST_TIMEOUT_MS = 15_000;

export const connectionChanged = createAction('api/connectionChanged');
export const clockOffsetChanged = createAction('api/clockOffsetChanged');
export const tokenRefused = createAction('api/tokenRefused');

/** The platform's own HTTP and WebSocket implementations. */
export const NETWORK_TRANSPORT = {
  httpAdapter: 'xhr',
  openSocket: (url) => new WebSocket(url),
};

export const createHttpClient = (apiUrl, httpAdapter) =>
  axios.create({
    baseURL: apiUrl,
    allowAbsoluteUrls: false,
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    responseType: 'json',
    // An array parameter is sent as a repeated name: role=farm&role=plant.
    paramsSerializer: { indexes: null },
    transitional: { clarifyTimeoutError: true, silentJSONParsing: false },
  });

const getAuthorizationHeaders = (token) => (token ? { Authorization: `Bearer ${token}` } : {});

/** The API's only reply without a body is 204. A captive portal also sends an empty 200. */
const checkReplyBody = (response) =>
  response.data === '' && response.status !== 204
    ? { error: convertAxiosError({ message: 'The reply has no body', response }) }
    : response;

const updateClockOffset = (dispatch, dateHeader) => {
  const offsetMs = measureClockOffset(Date.parse(dateHeader));
  if (offsetMs === getClockOffset()) return;
  setClockOffset(offsetMs);
  dispatch(clockOffsetChanged(offsetMs));
};

/**
 * Returns a thunk that sends one request with `token`, resolves with the reply's body and rejects
 * with an ApiError. It reports whether the server answered, and a refused token, to the store.
 */
export const sendRequest =
  ({ idempotencyKey, ...config }, token) =>
  async (dispatch, getState, { httpClient }) => {
    const headers = { ...getAuthorizationHeaders(token), 'Idempotency-Key': idempotencyKey };
    const reply = await httpClient
      .request({ ...config, headers })
      .then(checkReplyBody)
      .catch((axiosError) => ({ error: convertAxiosError(axiosError) }));
    const { data, error } = reply;

    dispatch(connectionChanged(!isConnectionError(error)));
    const isTokenRefused = error?.status === 401 && error.code !== 'unexpected_reply';
    if (token && isTokenRefused) dispatch(tokenRefused(token));
    if (error) throw error;
    if (reply.headers.date) updateClockOffset(dispatch, reply.headers.date);
    return data || null;
  };
