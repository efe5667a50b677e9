/** Fake timers, with setImmediate left real so that promises can be drained between them. */
export function startFakeClock() {
  jest.useFakeTimers({
    now: Date.parse('2026-06-01T06:00:00Z'),
    doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'],
  });
}

export const drainPromises = () => new Promise((resolve) => setImmediate(resolve));

/** Runs timers one by one, until the time is up or `isDone`. Jest's async form waits a real millisecond for each. */
export async function pass(ms, isDone = () => false) {
  let isUp = false;
  const deadline = setTimeout(() => (isUp = true), ms);
  await drainPromises();
  while (!isUp && !isDone()) {
    jest.advanceTimersToNextTimer();
    await drainPromises();
  }
  clearTimeout(deadline);
}
