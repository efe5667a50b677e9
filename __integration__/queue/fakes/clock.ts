/** The phone's own timers, and the test's, which run whatever becomes of the app. */
export const outsideApp = { setTimeout, clearTimeout };

let held;

/** Runs it now, or when the app wakes. */
export const whenAwake = (work) => void (held ? held.add(work) : work());

/** As iOS does soon after the app leaves the screen: no timer fires, and no answer comes. */
export const suspend = () => void (held ??= new Set());

export function wake() {
  const due = held ?? [];
  held = undefined;
  due.forEach((work) => work());
}

/** Fake timers, with setImmediate left real so that promises can be drained between them. */
export function startFakeClock() {
  held = undefined;
  jest.useFakeTimers({
    now: Date.parse('2026-06-01T06:00:00Z'),
    doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'],
  });
  Object.assign(outsideApp, { setTimeout, clearTimeout });
  const works = new WeakMap();
  for (const kind of ['Timeout', 'Interval']) {
    const [start, clear] = [globalThis[`set${kind}`], globalThis[`clear${kind}`]];
    const startForApp = (callback, ms) => {
      const work = () => callback();
      const timer = start(() => whenAwake(work), ms);
      works.set(timer, work);
      return timer;
    };
    // Jest knows its own timers by their properties.
    globalThis[`set${kind}`] = Object.assign(startForApp, start);
    globalThis[`clear${kind}`] = Object.assign(
      (timer) => (held?.delete(works.get(timer)), clear(timer)),
      clear,
    );
  }
}

export const drainPromises = () => new Promise((resolve) => setImmediate(resolve));

/** Runs timers one by one, until the time is up or `isDone`. Jest's async form waits a real millisecond for each. */
export async function pass(ms, isDone = () => false) {
  let isUp = false;
  const deadline = outsideApp.setTimeout(() => (isUp = true), ms);
  await drainPromises();
  while (!isUp && !isDone()) {
    jest.advanceTimersToNextTimer();
    await drainPromises();
  }
  outsideApp.clearTimeout(deadline);
}
