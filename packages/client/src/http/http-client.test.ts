import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { test } from 'node:test';

import { createHttpClient } from './http-client.ts';

function waitForAbort(signal) {
  return new Promise((_, reject) => signal.addEventListener('abort', () => reject(signal.reason)));
}

for (const [phase, fetchResponse] of Object.entries({
  headers: (_, { signal }) => waitForAbort(signal),
  body: async (_, { signal }) => ({ status: 200, text: () => waitForAbort(signal) }),
})) {
  test(`a request times out after 10 s without the response ${phase}`, async (context) => {
    context.mock.timers.enable({ apis: ['setTimeout'] });
    const fetch = context.mock.fn(fetchResponse);
    const request = createHttpClient(fetch, 'https://sync.example.com').sendRequest({ method: 'GET', path: '/pull' });
    await new Promise(setImmediate);

    context.mock.timers.tick(9999);
    assert.equal(fetch.mock.calls[0].arguments[1].signal.aborted, false);
    context.mock.timers.tick(1);

    await assert.rejects(request, { reason: 'timeout' });
  });
}

async function startLoopbackServer(context, handleRequest) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  context.after(() => server.close().closeAllConnections());
  await once(server, 'listening');
  return `http://127.0.0.1:${server.address().port}`;
}

for (const status of [302, 307, 308]) {
  test(`a request does not follow a ${status} to another server`, async (context) => {
    const handleOtherRequest = context.mock.fn((_, response) => response.end());
    const location = await startLoopbackServer(context, handleOtherRequest);
    const serverUrl = await startLoopbackServer(context, (_, response) =>
      response.writeHead(status, { location }).end(),
    );
    const request = { method: 'POST', path: '/auth/refresh', body: { refreshToken: 'secret' } };

    await assert.rejects(createHttpClient(fetch, serverUrl).sendRequest(request), { reason: 'unreachable' });

    assert.equal(handleOtherRequest.mock.callCount(), 0);
  });
}
