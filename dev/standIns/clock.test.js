import { createFakeClock } from './clock.js';

test('runs the due intervals in time order, each at its own time', async () => {
  const clock = createFakeClock(1000);
  const calls = [];
  clock.setInterval(() => calls.push(['slow', clock.now()]), 25);
  clock.setInterval(() => calls.push(['fast', clock.now()]), 20);

  await clock.advance(45);

  expect(calls).toEqual([
    ['fast', 1020],
    ['slow', 1025],
    ['fast', 1040],
  ]);
});

test('does not run the intervals that setTime skipped', async () => {
  const clock = createFakeClock(0);
  const callTimes = [];
  clock.setInterval(() => callTimes.push(clock.now()), 10);

  clock.setTime(1000);
  await clock.advance(10);

  expect(callTimes).toEqual([1010]);
});
