/** Returns the error that a route handler throws to answer with the API's error body. */
export const createRefusal = (status, code, details) =>
  Object.assign(new Error(code), {
    status,
    body: { code, message: code, params: {}, fieldErrors: [], ...details },
  });

/** Returns the path parameters if `request` matches a route such as 'GET /records/:id'. */
export const matchRoute = (route, { method, path }) => {
  const pattern = new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
  const match = pattern.exec(`${method} ${path}`);
  return match && { ...match.groups };
};

/** The latest matching handler answers; it gets the handler that it replaced as `next`. */
export const createRouter = () => {
  const routes = [];

  const callHandler = async (request, [first, ...remainingRoutes]) => {
    if (!first) throw createRefusal(404, 'not_found');
    const params = matchRoute(first.route, request);
    return first.handler({ ...request, params }, () => callHandler(request, remainingRoutes));
  };

  return {
    addRoute: (route, handler) => {
      routes.unshift({ route, handler });
    },
    handleRequest: (request) =>
      callHandler(
        request,
        routes.filter(({ route }) => matchRoute(route, request)),
      ),
  };
};
