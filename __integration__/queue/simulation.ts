import {
  finish,
  launch,
  learnBackend,
  newPhone,
  photosOf,
  picked,
  setInFront,
  setOnline,
  startDraft,
} from './fakes/phone';
import { isUnsent, needsSending } from '@/domain/outbox/ownReport';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time';
import { addPhotos } from '@/core/drafting/draftPhotos';
import { keepThereAndThen } from '@/core/drafting/editDraft';
import { submitDraft } from '@/core/drafting/submitDraft';
import { deleteReport, retryReport, sendNow } from '@/core/outbox/reportActions';
import { currentDraft, useDraft } from '@/stores/draft';
import { allReports } from '@/stores/myReports';
import { seededRandom } from '../../testing/seededRandom';
import { backend, incidents } from './fakes/backend';
import { pass } from './fakes/clock';
import { device } from './fakes/device';

const MOVES_A_RUN = 16;
const MISHAPS = [
  'hang',
  'drop',
  'loseReply',
  'html',
  'cutOff',
  { status: 500 },
  { status: 429, headers: { 'Retry-After': '45' } },
];

/** A person who makes reports and remembers what the app has called saved. They submit any draft that they find. */
export function createReporter() {
  /** The photos owed to the patrol, by the report's description. */
  const owed = new Map();
  const withdrawn = new Set();
  let started = 0;

  function expectDelivery({ description }, photos) {
    owed.set(description, [...new Set([...(owed.get(description) ?? []), ...photos])]);
  }

  async function submit() {
    const draft = currentDraft();
    if (!draft || !device.isAlive) return;
    keepThereAndThen();
    const photos = draft.photos.flatMap((name) => device.files.full.get(name) ?? []);
    if (await finish(submitDraft())) expectDelivery(draft, photos);
  }

  async function report(photoCount) {
    if (currentDraft()) return submit();
    const description = `report ${++started}`;
    if (await startDraft(description)) expectDelivery({ description }, []);
    for (const photo of photosOf(description, photoCount)) {
      if (device.isAlive) await finish(addPhotos([picked(photo)]));
      if (device.isAlive && !useDraft.getState().isUnsaved) {
        expectDelivery({ description }, photosOf(description, currentDraft().photos.length));
      }
    }
    await submit();
  }

  async function withdraw({ key, content }) {
    if ((await finish(deleteReport(key))) !== false) withdrawn.add(content.description);
  }

  /** Ends all trouble, lets the queue empty, and lists each way in which the promise was broken. */
  async function audit(kind) {
    Object.assign(device, { stepsToKill: Infinity, storageFails: () => false });
    Object.assign(backend, { treats: () => 'answer', kbitPerSecond: 10_000 });
    setOnline(true);
    await launch(kind);
    await submit();
    allReports().forEach(({ key, refusal }) => refusal && retryReport(key));
    await pass(HOUR_MS, () => !allReports().some(needsSending));
    await pass(SECOND_MS);
    await launch(kind);

    const arrived = (description) => incidents().filter((incident) => incident.description === description);
    const due = [...owed].filter(([description]) => !withdrawn.has(description));
    const shown = allReports().flatMap(({ photos }) => photos.map(({ name }) => name));
    const faults = {
      lost: due
        .map(([description]) => description)
        .filter((description) => arrived(description).length === 0),
      duplicated: incidents()
        .map(({ description }) => description)
        .filter((description) => arrived(description).length > 1),
      photoMissing: due.flatMap(([description, photos]) =>
        photos.filter((photo) => !arrived(description)[0]?.photos.includes(photo)),
      ),
      photoDuplicated: incidents().flatMap(({ photos }) =>
        photos.filter((photo, index) => photos.indexOf(photo) < index),
      ),
      photoOrphaned: [
        ...device.files.full.keys(),
        ...[...device.files.small.keys()].filter((name) => !shown.includes(name)),
      ],
      stuck: allReports()
        .filter(needsSending)
        .map(({ content }) => content.description),
    };
    return Object.entries(faults).flatMap(([fault, names]) => names.map((name) => `${fault}: ${name}`));
  }

  return { report, submit, withdraw, audit };
}

/** One phone's bad day, the same for the same seed. */
export async function simulate(seed, kind) {
  const random = seededRandom(seed);
  const oneOf = (choices) => choices[Math.floor(random() * choices.length)];
  const withUnsentReport = (act) => {
    const report = oneOf(allReports().filter(isUnsent));
    return report && act(report);
  };
  const reporter = createReporter();
  let launches = 0;
  // The reference data is not always there at launch, so one report may be tried both ways.
  const relaunch = () => (launches++, launch(oneOf([kind, kind, undefined])));

  function changeLink() {
    const mishapRate = oneOf([0, 0.3, 0.7, 1]);
    backend.kbitPerSecond = oneOf([50, 1_000, 10_000]);
    backend.treats = ({ kind: requestKind }) => {
      if (random() >= mishapRate) return 'answer';
      return requestKind === 'post' && random() < 0.1 ? { status: 422, message: 'No' } : oneOf(MISHAPS);
    };
  }

  function changeStorage() {
    const failureRate = oneOf([0, 0, 0.15, 0.5]);
    const isFull = random() < 0.2;
    device.storageFails = (method) => (isFull && method === 'setItem') || random() < failureRate;
  }

  const submitNew = () => reporter.report(oneOf([0, 1, 2, 4]));
  const wait = () => pass(oneOf([5, 50, SECOND_MS, 40 * SECOND_MS, 3 * MINUTE_MS]), () => !device.isAlive);
  const planKill = () => (device.stepsToKill = 1 + Math.floor(random() * 60));
  const moves = [
    ...[submitNew, submitNew, submitNew, submitNew, wait, wait, planKill, planKill],
    ...[relaunch, changeLink, changeStorage],
    () => setOnline(random() < 0.6),
    () => setInFront(!device.isInFront),
    () => jest.setSystemTime(Date.now() + oneOf([-DAY_MS, DAY_MS, -MINUTE_MS])),
    () => learnBackend(kind),
    () => withUnsentReport(({ key, refusal }) => (refusal ? retryReport(key) : sendNow(key))),
    () => random() < 0.5 && withUnsentReport(reporter.withdraw),
  ];

  await newPhone();
  changeLink();
  changeStorage();
  for (let move = 0; move < MOVES_A_RUN; move++) {
    while (!device.isAlive) await relaunch();
    await oneOf(moves)();
  }
  const faults = await reporter.audit(kind);
  return {
    faults,
    kills: launches - 1,
    reports: incidents().length,
    photos: incidents().flatMap(({ photos }) => photos).length,
  };
}
