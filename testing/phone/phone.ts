import { EventEmitter } from 'node:events';

/** What outlives the app's process: the phone's disk, settings and shade. The fakes read it and tests set it. */
const freshPhone = () => ({
  language: 'en',
  hasMapsKey: false,
  isMapBroken: false,
  isConnected: true,
  isLocationSwitchedOn: true,
  appState: 'active',

  /** Each is `unasked`, `granted`, `denied`, or `lapsed` for an "Only this time" that has run out. */
  permissions: { location: 'unasked', always: 'unasked', camera: 'unasked', notifications: 'unasked' },
  /** What the user will tap at each prompt. */
  answers: { location: 'granted', always: 'granted', camera: 'granted', notifications: 'granted' },
  prompts: [],

  storage: new Map(),
  /** Given each storage call before it runs, to stop the app at a chosen step. */
  beforeStorage: undefined,
  container: 'first',
  /** Contents by path within the container, such as `documents/report-photos/a.jpg`. A folder holds null. */
  files: new Map([
    ['documents', null],
    ['cache', null],
  ]),
  isDiskFull: false,
  imagesInMemory: 0,

  /** The pictures that the user will choose, and that the camera will take. */
  galleryPicks: [],
  cameraShots: [],
  galleryVisits: [],
  pendingPick: null,

  drivingTask: undefined,
  wakeUpTask: undefined,
  /** What iOS will send once it has a link. */
  waitingUploads: [],
  awakeTags: new Set(),
  channels: new Map(),
  /** Everything that was presented, and what is still in the shade. */
  notified: [],
  shade: [],
  lastTap: null,

  /** All that came out of the speaker, in order: `{clip}`, or `{text, voice}`, each with `isOverMusic` and `overlaps`. */
  heard: [],
  vibrations: 0,
  audioModes: [],
  isOnCall: false,
  voices: ['en-US', 'en-IN', 'hi-IN'],
  /** Listed, but they need a signal or a download that the phone lacks. */
  brokenVoices: [],
  /** Given each sentence as it starts, to keep it going until the promise settles. */
  whileSpeaking: undefined,

  requests: [],
  /** Given each request once the backend has answered it, to hold the reply back. */
  beforeReply: undefined,
  openedUrls: [],
  hasSmsApp: true,
  /** The recipients and text of each SMS that was handed to the composer. */
  composed: [],
  settingsVisits: 0,
  mapMoves: [],
  /** Errors that the app carried on after. */
  logged: [],
});

/** What a kill takes away. */
const freshProcess = () => ({
  events: new EventEmitter().setMaxListeners(0),
  tasks: new Map(),
  asked: new Set(),
  runningTasks: 0,
  audio: { mode: {}, isEnabled: true, isMusicLowered: false, isFocusDelayed: false, playing: new Set() },
  /** Android's, once its activity has been destroyed. */
  isSpeechShutDown: false,
  /** Timers that fell due while they were stopped. */
  overdue: new Map(),
});

export const phone = { ...freshPhone(), process: freshProcess() };

export function resetPhone() {
  Object.assign(phone, freshPhone());
}

export function endProcess() {
  phone.process = freshProcess();
}

export function listen(event, listener) {
  const { events } = phone.process;
  events.on(event, listener);
  return { remove: () => void events.off(event, listener) };
}

/** A native call: it answers in a later turn, and never once the app that made it has been killed. */
export const nativeCall =
  (work) =>
  (...args) => {
    const caller = phone.process;
    return new Promise((resolve, reject) => {
      const ifAlive = (step) => (value) => void (phone.process === caller && step(value));
      const run = async () => work(...args);
      setImmediate(ifAlive(() => run().then(ifAlive(resolve), ifAlive(reject))));
    });
  };

/** Android stops timers when the app is paused, and iOS suspends it, unless a background task is running. */
export const areTimersStopped = () => phone.appState === 'background' && phone.process.runningTasks === 0;

export function resumeTimers() {
  if (areTimersStopped()) return;
  const due = [...phone.process.overdue.values()];
  phone.process.overdue.clear();
  due.forEach((callback) => setImmediate(callback));
}

export function setAppState(appState) {
  phone.appState = appState;
  resumeTimers();
  phone.process.events.emit('appState', appState);
}
