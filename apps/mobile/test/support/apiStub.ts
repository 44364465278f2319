export function buildProblem(status, code, fields = {}) {
  return Response.json({ title: 'Problem', status, code, ...fields }, { status });
}

/**
 * A `fetch` for screen tests. `routes` maps "METHOD /path" to a JSON body, or to a function of the
 * request body and the request that returns one or a Response; undefined is a 204. Built media
 * files are served too, and any other request gets a 503.
 */
export function createApiStub(routes) {
  return async (request) => {
    const { pathname } = new URL(request.url);
    const route = routes[`${request.method} ${pathname}`];
    if (!route) {
      const isMedia = pathname.startsWith('/media/');
      return isMedia ? new Response(pathname) : buildProblem(503, 'unavailable');
    }
    const text = await request.text();
    const body = text ? JSON.parse(text) : undefined;
    const reply = typeof route === 'function' ? await route(body, request) : route;
    if (reply === undefined) return new Response(null, { status: 204 });
    return reply instanceof Response ? reply : Response.json(reply);
  };
}
