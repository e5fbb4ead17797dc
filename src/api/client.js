import { createAction } from '@reduxjs/toolkit';
import axios from 'axios';

import { convertAxiosError, isConnectionError } from './errors';

const REQUEST_TIMEOUT_MS = 15_000;

export const connectionChanged = createAction('api/connectionChanged');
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

export const getAuthorizationHeaders = (token) =>
  token ? { Authorization: `Bearer ${token}` } : {};

/**
 * Returns a thunk that sends one request with `token`, resolves with the reply's body and rejects
 * with an ApiError. It reports whether the server answered, and a refused token, to the store.
 */
export const sendRequest =
  ({ idempotencyKey, ...config }, token) =>
  async (dispatch, getState, { httpClient }) => {
    const headers = { ...getAuthorizationHeaders(token), 'Idempotency-Key': idempotencyKey };
    const { data, error } = await httpClient
      .request({ ...config, headers })
      .catch((axiosError) => ({ error: convertAxiosError(axiosError) }));

    dispatch(connectionChanged(!isConnectionError(error)));
    if (token && error?.status === 401) dispatch(tokenRefused(token));
    if (error) throw error;
    return data || null;
  };
