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
  const unnoted = setTimeout;
  global.requestAnimationFrame = (frame) => unnoted(() => frame(performance.now()), 16);
  for (const name of ['setTimeout', 'setInterval']) {
    const start = global[name];
    global[name] = (...args) => {
      const timer = start(...args);
      pending.add(timer);
      return timer;
    };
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
