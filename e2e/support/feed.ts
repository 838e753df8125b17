import { createServer } from 'node:http';

/** A feed on a loopback port that serves whatever `quotes` holds at that moment, and knows nothing else. */
export async function startFeed(quotes: Map<string, object>) {
  const server = createServer((request, response) => {
    const { pathname, searchParams } = new URL(request.url, 'http://127.0.0.1');
    const replies = {
      '/v1/info': { source: 'folder', sample: false, dataset: 'feed' },
      '/v1/quote': searchParams
        .get('symbols')
        ?.split(',')
        .flatMap((symbol) => quotes.get(symbol) ?? []),
    };
    response.writeHead(pathname in replies ? 200 : 404, { 'content-type': 'application/json' });
    response.end(
      JSON.stringify(replies[pathname] ?? { error: { code: 'unknownSymbol', message: 'Not in this feed.' } }),
    );
  });
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  const stop = () => {
    server.close();
    server.closeAllConnections();
  };
  return { url: `http://127.0.0.1:${server.address().port}`, stop };
}
