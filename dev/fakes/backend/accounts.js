import { createRefusal } from './router';

export const SIGN_IN_CODE = '12345678';

const CREATED_AT = '2026-06-01T02:00:00.000Z';

const DEFAULT_FACILITY = {
  id: 'facility-1',
  code: 'RACHGOC1',
  name: 'Rạch Gốc Mangrove Farm',
  role: 'farm',
  district: 'Ngọc Hiển',
  addressText: 'Ấp Kinh Ba',
  lat: 8.6512,
  lng: 105.0034,
  status: 'approved',
  statusReason: null,
  createdAt: CREATED_AT,
};

/** Holds the users, each as GET /me returns it, and their tokens. */
export const createAccounts = () => {
  const usersByEmail = new Map();
  const emailsByToken = new Map();
  let tokenCount = 0;

  const saveUser = ({ user, facility: facilityFields, isOwner = true } = {}) => {
    const email = user?.email ?? 'owner@example.test';
    const facility = facilityFields === null ? null : { ...DEFAULT_FACILITY, ...facilityFields };
    usersByEmail.set(email, {
      id: usersByEmail.get(email)?.id ?? `user-${usersByEmail.size + 1}`,
      email,
      displayName: '',
      locale: 'en',
      createdAt: CREATED_AT,
      ...user,
      facility,
      membership: facility && { facilityId: facility.id, isOwner, joinedAt: CREATED_AT },
    });
    return usersByEmail.get(email);
  };

  const createSession = (email) => {
    const user = usersByEmail.get(email) ?? saveUser({ user: { email }, facility: null });
    tokenCount += 1;
    const token = `token-${tokenCount}`;
    emailsByToken.set(token, email);
    return { token, userId: user.id };
  };

  const authenticate = ({ headers }) => {
    const email = emailsByToken.get(headers.Authorization?.replace('Bearer ', ''));
    if (!email) throw createRefusal(401, 'unauthorized');
    return usersByEmail.get(email);
  };

  const routes = {
    'POST /auth/request': () => ({ expiresInSeconds: 600 }),
    'POST /auth/verify': ({ body }) => {
      if (body.code !== SIGN_IN_CODE) throw createRefusal(401, 'code_invalid');
      return createSession(body.email);
    },
    'POST /auth/sign-out': () => null,
    'GET /me': authenticate,
  };

  return {
    routes,
    saveUser,
    createSession,
    authenticate,
    expireTokens: () => emailsByToken.clear(),
  };
};
