/** `npm run test:simulation -- --seed N --runs N`. docs/device-storage.md describes it. */
import { AssertionError } from 'node:assert';
import { parseArgs } from 'node:util';

import type { TestBackend } from '@dev/backend';
import { buildServer, startTestBackend } from '@dev/backend';

import { Ledger } from './Ledger';
import { createAccounts } from './members';
import { runSimulation } from './runSimulation';

const DEFAULT_RUN_COUNT = 20;
/** One run waits for the server while another computes. */
const CONCURRENT_RUN_COUNT = 3;
const PROGRESS_INTERVAL = 100;
const TRACE_LINE_COUNT = 30;
const UNLIMITED_RATE = '100000000';

interface Options {
  firstSeed: number;
  runCount: number;
  shouldPrintTrace: boolean;
}

function parseInteger(name: string, text: string, minimum: number): number {
  const value = Number(text);
  if (!Number.isSafeInteger(value) || value < minimum) {
    throw new Error(
      `--${name} must be an integer of at least ${minimum}, not "${text}"`,
    );
  }
  return value;
}

function parseOptions(): Options {
  const { values } = parseArgs({
    options: {
      seed: { type: 'string', default: '1' },
      runs: { type: 'string', default: String(DEFAULT_RUN_COUNT) },
      trace: { type: 'boolean', default: false },
    },
  });
  return {
    firstSeed: parseInteger('seed', values.seed, 0),
    runCount: parseInteger('runs', values.runs, 1),
    shouldPrintTrace: values.trace,
  };
}

function printFailure(seed: number, ledger: Ledger, error: unknown): void {
  console.error(ledger.trace.slice(-TRACE_LINE_COUNT).join('\n'));
  console.error(error instanceof AssertionError ? error.stack : error);
  console.error(
    `Seed ${seed} failed. To repeat it: npm run test:simulation -- --seed ${seed} --runs 1 --trace`,
  );
}

/** Stops after the first failure. Resolves to whether every run passed. */
async function runSeeds(
  backend: TestBackend,
  { firstSeed, runCount, shouldPrintTrace }: Options,
): Promise<boolean> {
  const eventCounts = new Map<string, number>();
  let startedCount = 0;
  let passedCount = 0;
  let hasFailed = false;

  async function runWorker(workerIndex: number): Promise<void> {
    const accounts = await createAccounts(backend, `worker${workerIndex}`);
    while (startedCount < runCount && !hasFailed) {
      const seed = firstSeed + startedCount;
      const ledger = new Ledger();
      startedCount += 1;
      try {
        await runSimulation(backend.url, accounts, seed, ledger);
        passedCount += 1;
        if (passedCount % PROGRESS_INTERVAL === 0) {
          console.log(`${passedCount} runs passed`);
        }
      } catch (error) {
        hasFailed = true;
        printFailure(seed, ledger, error);
      }
      if (shouldPrintTrace) {
        console.log(ledger.trace.join('\n'));
      }
      ledger.eventCounts.forEach((count, event) =>
        eventCounts.set(event, (eventCounts.get(event) ?? 0) + count),
      );
    }
  }

  const workerCount = Math.min(CONCURRENT_RUN_COUNT, runCount);
  await Promise.all(
    Array.from({ length: workerCount }, (_, index) => runWorker(index)),
  );
  if (!hasFailed) {
    console.table(Object.fromEntries([...eventCounts].sort()));
    console.log(`Seeds ${firstSeed} to ${firstSeed + runCount - 1} passed.`);
  }
  return !hasFailed;
}

async function main(): Promise<void> {
  const options = parseOptions();
  await buildServer();
  const backend = await startTestBackend({
    LOG_LEVEL: 'warn',
    RATE_LIMIT_REQUESTS_PER_MINUTE: UNLIMITED_RATE,
    RATE_LIMIT_EMAIL_PER_HOUR: UNLIMITED_RATE,
    RATE_LIMIT_ADDRESS_PER_HOUR: UNLIMITED_RATE,
  });
  try {
    if (!(await runSeeds(backend, options))) {
      console.error(backend.getLog());
      process.exitCode = 1;
    }
  } finally {
    await backend.stop();
  }
}

main().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
