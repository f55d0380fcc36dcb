import assert from 'node:assert/strict';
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
