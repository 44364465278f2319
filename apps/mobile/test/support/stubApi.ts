/**
 * A `fetch` that answers from `responders`, keyed like "GET /certificates". It serves the built
 * media files, and answers any other request with 503.
 */
export function createStubFetch(responders) {
  return async (request) => {
    const { pathname } = new URL(request.url);
    const respond = responders[`${request.method} ${pathname}`];
    if (respond) return respond(request);
    return pathname.startsWith('/media/')
      ? new Response(pathname)
      : new Response('', { status: 503 });
  };
}

export function respondWithJson(body) {
  return () => new Response(JSON.stringify(body));
}
