import { yieldToEventLoop } from '@data/checkpoint';
import { forEachInSteps, runAtOnce, runInSlices } from '@data/tasks';

function createNumbers(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index);
}

/** Returns how many rows had been visited when a timer, set before the task, ran. */
async function countRowsBeforeTimer(rowCount: number): Promise<number> {
  let visitedCount = 0;
  const countInTimer = yieldToEventLoop().then(() => visitedCount);
  await runInSlices(
    forEachInSteps(createNumbers(rowCount), () => (visitedCount += 1)),
  );
  return countInTimer;
}

it('visits every row in order', () => {
  const visited: number[] = [];

  runAtOnce(forEachInSteps(createNumbers(250), row => visited.push(row)));

  expect(visited).toEqual(createNumbers(250));
});

it('lets a timer run during a large task', async () => {
  expect(await countRowsBeforeTimer(1000)).toBeLessThan(1000);
});

it('runs a small task without waiting for a timer', async () => {
  expect(await countRowsBeforeTimer(200)).toBe(200);
});

it('rejects with the error of a late step', async () => {
  const task = forEachInSteps(createNumbers(1000), row => {
    if (row === 999) {
      throw new Error('Row 999 failed');
    }
  });

  await expect(runInSlices(task)).rejects.toThrow('Row 999 failed');
});
