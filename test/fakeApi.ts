import { createEstimate, createSpot } from './factories';

export function createErrorResponse(status, code, { fields = [], headers = {} } = {}) {
  return Response.json({ code, message: code, fields }, { status, headers });
}

export function createEmptyResponse() {
  return new Response(null, { status: 204 });
}

export function failWithNetworkError() {
  throw new TypeError('Network request failed');
}

export function createPendingPromise() {
  return new Promise(() => {});
}

/**
 * Replaces `fetch`. `routes` maps "METHOD /path" to a JSON body, or to a function of the request
 * that returns a body or a Response. A test can change the returned `routes` later.
 */
export function installFakeApi(routes = {}) {
  const api = {
    requests: [],
    routes: {
      'GET /spots': [createSpot()],
      'GET /estimates': [createEstimate()],
      'GET /spots/monsanto/reports': { items: [], nextCursor: null },
      ...routes,
    },
  };
  global.fetch = async (request) => {
    api.requests.push(request);
    const route = api.routes[`${request.method} ${new URL(request.url).pathname}`];
    if (route === undefined) {
      return createErrorResponse(404, 'not_found');
    }
    const result = typeof route === 'function' ? await route(request) : route;
    return result instanceof Response ? result : Response.json(result);
  };
  return api;
}

/** The JSON bodies that `api` received at `route`, such as "POST /suggestions". */
export function readRequestBodies(api, route) {
  return Promise.all(findRequests(api, route).map((request) => request.clone().json()));
}

export function findRequests(api, route) {
  return api.requests.filter(({ method, url }) => `${method} ${new URL(url).pathname}` === route);
}
