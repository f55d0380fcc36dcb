import { after, test } from 'node:test';

import { startTestServer } from '@tracker/server/test';

import { runSimulation } from '../simulation/run-simulation.ts';
import { ignoreInjectedRejections } from '../support/faulty-sqlite-driver.ts';

const server = await startTestServer();
after(() => server.close());
ignoreInjectedRejections();

for (const seed of [1, 2, 3, 4]) {
  test(`the simulation keeps every guarantee with seed ${seed}`, async () => {
    await runSimulation(server, seed);
  });
}
