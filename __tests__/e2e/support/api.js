import { resetRateLimits } from './database';
import { API_URL, SIGN_IN_CODE } from './settings';

/** Creates an API client whose methods return the reply's JSON and throw on an error status. */
const createApiClient = (token) => {
  const createSender = (method) => async (path, body) => {
    const response = await fetch(API_URL + path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify(body),
    });
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
    }
    return response.status === 204 ? null : response.json();
  };
  return {
    get: createSender('GET'),
    post: createSender('POST'),
    put: createSender('PUT'),
    patch: createSender('PATCH'),
    delete: createSender('DELETE'),
  };
};

export const publicApi = createApiClient();

/** Returns an account: an API client with the user's `email`, `token`, `userId` and `facility`. */
export const loadAccount = async (token) => {
  const client = createApiClient(token);
  const { id: userId, email, facility } = await client.get('/me');
  return { ...client, email, token, userId, facility };
};

export const signIn = async (email) => {
  resetRateLimits();
  await publicApi.post('/auth/request', { email });
  const { token } = await publicApi.post('/auth/verify', { email, code: SIGN_IN_CODE });
  return loadAccount(token);
};

/**
 * Returns the account of a demo login. All tests share its token: never sign it out.
 * @param {'hatchery' | 'farm' | 'collector' | 'plant' | 'inspector' | 'pending'} login
 */
export const signInAsDemo = (login) => loadAccount(JSON.parse(process.env.DEMO_TOKENS)[login]);
