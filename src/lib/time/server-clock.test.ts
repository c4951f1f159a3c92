import { getServerNowMs, synchronizeClock } from './server-clock';

afterEach(() => jest.restoreAllMocks());

test('keeps the offset of the sample with the shortest round trip', async () => {
  const expectedOffsetMs = 600_000;
  const delays = [
    { requestMs: 3000, responseMs: 10 },
    { requestMs: 20, responseMs: 20 },
    { requestMs: 10, responseMs: 2000 },
  ];
  let deviceNowMs = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => deviceNowMs);

  await synchronizeClock(async () => {
    const { requestMs, responseMs } = delays.shift()!;
    const serverTime = new Date(deviceNowMs + requestMs + expectedOffsetMs).toISOString();
    deviceNowMs += requestMs + responseMs;
    return { serverTime };
  });

  expect(getServerNowMs() - deviceNowMs).toBe(expectedOffsetMs);
});
