import { SERVER_TIME, TAKE_PORTION, TestDevice } from '@dev/testing/sync';
const HOUR_MS = 3_600_000;
const YEAR_MS = 365 * 24 * HOUR_MS;

async function startOffline(serverTime: number): Promise<TestDevice> {
  const device = new TestDevice();
  device.server.serverTime = serverTime;
  await device.signIn();
  await device.setOnline(false);
  return device;
}

function listTimestamps(device: TestDevice): number[] {
  return device.listQueuedEdits().map(edit => edit.timestamp);
}

test.each([
  ['an hour slow', SERVER_TIME + HOUR_MS],
  ['a year fast', SERVER_TIME - YEAR_MS],
])("uses the server's time on a device that is %s", async (_, serverTime) => {
  const device = await startOffline(serverTime);
  await device.restart();
  device.clock.advanceTime(500);

  await device.save(TAKE_PORTION);

  expect(listTimestamps(device)).toEqual([serverTime + 500]);
});

test('is later than every value seen, after the clock is set back', async () => {
  const device = await startOffline(SERVER_TIME);
  device.clock.advanceTime(-HOUR_MS);

  await device.save(TAKE_PORTION);

  expect(listTimestamps(device)).toEqual([SERVER_TIME + 1]);
});

test('is later than the last queued edit, after the clock is set back', async () => {
  const device = await startOffline(SERVER_TIME);
  device.clock.advanceTime(500);
  await device.save(TAKE_PORTION);
  device.clock.advanceTime(-HOUR_MS);

  await device.save(TAKE_PORTION);

  expect(listTimestamps(device)).toEqual([
    SERVER_TIME + 500,
    SERVER_TIME + 501,
  ]);
});

test('does not follow a rejected edit whose timestamp is in the future', async () => {
  const device = await startOffline(SERVER_TIME);
  device.clock.advanceTime(HOUR_MS);
  await device.save(TAKE_PORTION);
  device.server.overrideResult = () => ({
    status: 'rejected',
    code: 'forbidden',
  });
  await device.setOnline(true);

  await device.save(TAKE_PORTION);

  expect(listTimestamps(device)[1]).toBe(SERVER_TIME + 1);
});
