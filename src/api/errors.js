import { isConnectionError } from '../domain/connectionErrors';

/**
 * A failure in serialisable form, so that it can be kept in the store and in the queue.
 *
 * @typedef {object} ApiError
 * @property {number} status HTTP status, or 0 when there was no reply.
 * @property {string} code Key under `errors` in the translations.
 * @property {string} message Technical English, never shown to the user.
 * @property {object} params Values that the translation names.
 * @property {Array<{field: string, code: string, message: string, params: object}>} fieldErrors
 * @property {number} [retryAfterSeconds]
 */

const TRANSIENT_ERROR_CODES = ['unexpected_reply', 'storage_failed'];
const TRANSIENT_STATUSES = [401, 408, 429];

/** @returns {ApiError} */
export const createApiError = (code, details) => ({
  status: 0,
  code,
  message: code,
  params: {},
  fieldErrors: [],
  ...details,
});

/** @returns {ApiError} */
export const convertAxiosError = ({ code, message, response }) => {
  if (!response) {
    return createApiError(code === 'ETIMEDOUT' ? 'timeout' : 'network_error', { message });
  }
  const { status, data, headers } = response;
  const details = { status, retryAfterSeconds: Number(headers['retry-after']) || undefined };
  // A body without a string code comes from a proxy or a captive portal, not from the API.
  return typeof data?.code === 'string'
    ? createApiError(data.code, { ...data, ...details })
    : createApiError('unexpected_reply', { message, ...details });
};

/** Whether the same request can succeed later without a change by the user. */
export const isTransientError = ({ code, status }) =>
  isConnectionError({ code }) ||
  TRANSIENT_ERROR_CODES.includes(code) ||
  TRANSIENT_STATUSES.includes(status) ||
  status >= 500;
