export const listRequestBodies = (backend, route) =>
  backend.getRequests(route).map(({ body }) => body);

export const listIdempotencyKeys = (backend, route) =>
  backend.getRequests(route).map(({ headers }) => headers['Idempotency-Key']);

export const getLastQuery = (backend, route) => backend.getRequests(route).at(-1).query;
