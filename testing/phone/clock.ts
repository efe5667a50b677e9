import { areTimersStopped, phone } from './phone';

/** For the test's own waiting, which goes on while the app's timers are stopped. */
export const testTimeout = setTimeout;

const realNow = Date.now;
const pending = new Set();
let offsetMs = 0;
let steadyOffsetMs = 0;
let heldAt;

const unshifted = () => heldAt ?? realNow();

/** Takes over the clocks, and notes every timer, so that a kill can end them. Timers run in real time. */
export function installClock() {
  Date.now = () => unshifted() + offsetMs;
  performance.now = () => unshifted() + steadyOffsetMs;
  // Animation frames belong to React Native, which outlives a launch here.
  global.requestAnimationFrame = (frame) => testTimeout(() => frame(performance.now()), 16);
  for (const name of ['setTimeout', 'setInterval']) {
    const start = global[name];
    global[name] = (callback, ms, ...args) => {
      const fire = () => callback(...args);
      const timer = start(() => (areTimersStopped() ? phone.process.overdue.set(timer, fire) : fire()), ms);
      pending.add(timer);
      return timer;
    };
  }
  for (const name of ['clearTimeout', 'clearInterval']) {
    const clear = global[name];
    global[name] = (timer) => (phone.process.overdue.delete(timer), clear(timer));
  }
}

export function endTimers() {
  pending.forEach((timer) => clearTimeout(timer));
  pending.clear();
}

/** Moves both clocks on and holds them there, so that a slow machine cannot add to the time that passed. */
export function passTime(ms) {
  heldAt ??= realNow();
  offsetMs += ms;
  steadyOffsetMs += ms;
}

/** Sets the wall clock, by default to the real time, and lets both run again. */
export function setClock(time = realNow()) {
  steadyOffsetMs += unshifted() - realNow();
  heldAt = undefined;
  offsetMs = time - realNow();
}
