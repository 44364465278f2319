export function buildProblem(status, code, fields = {}) {
  return Response.json({ title: 'Problem', status, code, ...fields }, { status });
}

/**
 * A `fetch` for screen tests. `routes` maps "METHOD /path" to a JSON body, or to a function of the
 * request body that returns one or a Response. Any other request gets a 503.
 */
export function createApiStub(routes) {
  return async (request) => {
    const route = routes[`${request.method} ${new URL(request.url).pathname}`];
    if (!route) return buildProblem(503, 'unavailable');
    const text = await request.text();
    const reply = typeof route === 'function' ? route(text ? JSON.parse(text) : undefined) : route;
    if (reply === undefined) return new Response(null, { status: 204 });
    return reply instanceof Response ? reply : Response.json(reply);
  };
}
