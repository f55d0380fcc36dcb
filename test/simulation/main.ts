import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';

import { startTestServer, type TestServer } from '@tracker/server/test';

import { ignoreInjectedRejections } from '../support/faulty-sqlite-driver.ts';
import { runSimulation } from './run-simulation.ts';

const { values: options } = parseArgs({
  options: {
    seeds: { type: 'string', default: '1000' },
    'first-seed': { type: 'string', default: '1' },
    workers: { type: 'string', default: String(availableParallelism()) },
  },
});

function getPositiveInteger(name: keyof typeof options) {
  if (!/^[1-9]\d*$/.test(options[name]))
    throw new Error(`--${name} must be a positive integer, received ${options[name]}`);
  return Number(options[name]);
}

const seedCount = getPositiveInteger('seeds');
const firstSeed = getPositiveInteger('first-seed');
const workerCount = Math.min(getPositiveInteger('workers'), seedCount);

async function reportSeed(server: TestServer, seed: number) {
  try {
    const records = await runSimulation(server, seed);
    process.send?.({
      passedSeeds: 1,
      records: records.length,
      textConflicts: records.filter((record) => record.type === 'text_conflicts').length,
      renumberedIssues: records.filter((record) => record.type === 'stage_changes' && record.note === 'renumbered')
        .length,
    });
  } catch (error) {
    console.error(`Seed ${seed} failed: ${(error as Error).stack}`);
  }
}

async function runWorker(workerIndex: number) {
  ignoreInjectedRejections();
  const server = await startTestServer();
  for (let index = workerIndex; index < seedCount; index += workerCount) await reportSeed(server, firstSeed + index);
  await server.close();
  process.disconnect();
}

async function runPrimary() {
  const totals = { passedSeeds: 0, records: 0, textConflicts: 0, renumberedIssues: 0 };
  const workers = Array.from({ length: workerCount }, (_, index) =>
    fork(import.meta.filename, process.argv.slice(2), { env: { ...process.env, WORKER_INDEX: String(index) } }),
  );
  for (const worker of workers) {
    worker.on('message', (counts) => {
      for (const [name, count] of Object.entries(counts)) totals[name] += count;
    });
  }
  await Promise.all(workers.map((worker) => once(worker, 'exit')));

  // Also counts the seeds that a crashed worker did not run.
  const failureCount = seedCount - totals.passedSeeds;
  console.log(`${seedCount} seeds from ${firstSeed}: ${failureCount} failures in ${Math.round(process.uptime())} s`);
  console.log(
    `${totals.records} records, ${totals.textConflicts} text conflicts, ${totals.renumberedIssues} renumbered issues`,
  );
  process.exitCode = failureCount === 0 ? 0 : 1;
}

if (process.env.WORKER_INDEX) await runWorker(Number(process.env.WORKER_INDEX));
else await runPrimary();
