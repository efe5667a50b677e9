import {
  finish,
  launch,
  learnBackend,
  newPhoneOf,
  sayOnline,
  setInFront,
  setOnline,
  startProcess,
} from './fakes/phone';
import { onWakeUp } from '@/core/background/tasks';
import { startCore } from '@/core/start';
import { isUnsent } from '@/domain/outbox/ownReport';
import { blurred } from '@/domain/report/blur';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@/domain/time';
import { allReports } from '@/stores/myReports';
import { pointAtKm } from '../../testing/roads';
import { seededRandom } from '../../testing/seededRandom';
import { addIncident, backend } from './fakes/backend';
import { pass, suspend, wake } from './fakes/clock';
import { device, ids } from './fakes/device';
import { PLATFORM_NAMES } from './fakes/link';
import { createReporter } from './reporter';

const MOVES_A_RUN = 18;
const MISHAPS = [
  'hang',
  'hangAtHalf',
  'drop',
  'loseReply',
  'loseReply',
  'html',
  'cutOff',
  'redirect',
  { status: 500 },
  { status: 429, headers: { 'Retry-After': '45' } },
];
const REFUSALS = [{ status: 422, message: 'No' }, { status: 403 }];

/** One phone's bad day, the same for the same seed. */
export async function simulate(seed, kind) {
  const random = seededRandom(seed);
  const oneOf = (choices) => choices[Math.floor(random() * choices.length)];
  const withReport = (isFit, act) => () => {
    const report = oneOf(allReports().filter(isFit));
    return report && act(report);
  };
  const reporter = createReporter();
  const counts = { kills: -1, lookalikes: 0 };
  const wait = () => pass(oneOf([5, 50, SECOND_MS, 40 * SECOND_MS, 3 * MINUTE_MS]), () => !device.isAlive);

  async function relaunch() {
    counts.kills += 1;
    // The reference data is not always there at launch, so one report may be tried both ways.
    const known = oneOf([kind, kind, undefined]);
    if (random() < 0.7) return launch(known);
    // The phone starts it with no screen, and the user opens it part of the way through.
    await startProcess(known, false);
    void onWakeUp();
    await pass(oneOf([2, 10, SECOND_MS, MINUTE_MS]), () => !device.isAlive);
    setInFront(true);
    await finish(startCore());
  }

  async function pocket() {
    setInFront(false);
    await pass(oneOf([0, 5, 3 * SECOND_MS]), () => !device.isAlive);
    suspend();
    if (random() < 0.3) setOnline(true);
    await wait();
    wake();
    if (device.isAlive && random() < 0.5) await finish(onWakeUp());
    setInFront(true);
  }

  function changeLink() {
    const mishapRate = oneOf([0, 0.3, 0.7, 1]);
    const isFeedSpared = random() < 0.5;
    backend.kbitPerSecond = oneOf([50, 1_000, 10_000]);
    backend.treats = (request) => {
      if (request.kind === 'post' && random() < 0.2) sendLookalike(request.fields);
      if (random() >= mishapRate || (isFeedSpared && !request.isUpload)) return 'answer';
      request.wasRefused = request.isUpload && random() < 0.15;
      return oneOf(request.wasRefused ? REFUSALS : MISHAPS);
    };
  }

  /** Another phone sends the same type and words from the same typed km. */
  function sendLookalike({ type, description }) {
    addIncident({
      type,
      description,
      ...blurred(pointAtKm(50), `other phone ${seed} ${++counts.lookalikes}`),
    });
  }

  function changeStorage() {
    const failureRate = oneOf([0, 0, 0.15, 0.5]);
    const isFull = random() < 0.2;
    device.storageFails = (method) => (isFull && method === 'setItem') || random() < failureRate;
  }

  function setPhoneClock() {
    const jumpMs = oneOf([-DAY_MS, DAY_MS, -MINUTE_MS]);
    jest.setSystemTime(Date.now() + jumpMs);
    backend.clockAheadMs -= jumpMs;
  }

  const submitNew = () => reporter.report(oneOf([0, 1, 2, 4]));
  const planKill = () => (device.stepsToKill = 1 + Math.floor(random() * 60));
  const write = withReport(() => kind !== 'bare', reporter.write);
  const moves = [
    ...[submitNew, submitNew, submitNew, submitNew, wait, wait, planKill, planKill, write, write],
    ...[relaunch, pocket, changeLink, changeStorage, setPhoneClock],
    () => setOnline(random() < 0.6),
    () => sayOnline(random() < 0.5),
    () => learnBackend(kind),
    withReport(() => true, reporter.retryAll),
    withReport(isUnsent, reporter.edit),
    withReport((report) => isUnsent(report) && random() < 0.5, reporter.withdraw),
  ];

  await newPhoneOf(oneOf(PLATFORM_NAMES));
  // A report's random offset follows from its key.
  Object.assign(ids, { prefix: `${kind}-${seed}`, given: 0 });
  learnBackend(kind);
  changeLink();
  changeStorage();
  for (let move = 0; move < MOVES_A_RUN; move++) {
    while (!device.isAlive) await relaunch();
    await oneOf(moves)();
  }
  return { ...(await reporter.audit(kind)), ...counts };
}
