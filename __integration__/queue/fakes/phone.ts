// Import this before any of the app's modules: it puts the fake device and network under them.
import { MINUTE_MS } from '@/domain/time';
import { addPhotos } from '@/core/drafting/draftPhotos';
import { editDraft } from '@/core/drafting/editDraft';
import { submitDraft } from '@/core/drafting/submitDraft';
import { openOutbox } from '@/core/outbox/openOutbox';
import { useConnection } from '@/stores/connection';
import { useDraft } from '@/stores/draft';
import { useMyReports } from '@/stores/myReports';
import { usePosition } from '@/stores/position';
import { useReference } from '@/stores/reference';
import { pointAtKm, shippedRoad } from '../../../testing/roads';
import { fakeFetch, FakeFormData, resetBackend } from './backend';
import { drainPromises, pass, startFakeClock } from './clock';
import { device, resetDevice } from './device';

jest.mock('@react-native-async-storage/async-storage', () => require('./device').asyncStorage);
jest.mock('expo-constants', () => ({
  expoConfig: { extra: { road: require('../../../testing/roads').shippedRoad() } },
}));
jest.mock('@/services/device/photoFiles', () => require('./device').photoFiles);
jest.mock('@/services/device/photoEncoder', () => require('./device').photoEncoder);
jest.mock('@/services/device/foreground', () => require('./device').foreground);
jest.mock('@/services/device/randomId', () => ({ randomId: require('./device').randomId }));
jest.mock('@/lib/logger', () => ({ logError: () => undefined }));
jest.mock('@/services/device/connection', () => ({}));

Object.assign(globalThis, { fetch: fakeFetch, FormData: FakeFormData });

const REFERENCES = {
  textFirst: { ...shippedRoad(), features: ['photoUpload'] },
  singlePost: shippedRoad(),
};
export const BACKEND_KINDS = Object.keys(REFERENCES);

/** Tells the app which kind of backend it has. Undefined is a launch with no reference data. */
export const learnBackend = (kind) => useReference.setState({ reference: REFERENCES[kind] });

export const setOnline = (isConnected) => useConnection.setState({ isConnected });

export function setInFront(isInFront) {
  device.isInFront = isInFront;
  device.frontListeners.forEach((listener) => listener(isInFront));
}

/** Lets time pass until the work is done, and gives its result; undefined if the app was killed first. */
export async function finish(work) {
  let outcome;
  work.then((value) => (outcome = { value }));
  await pass(60 * MINUTE_MS, () => outcome !== undefined || !device.isAlive);
  if (!outcome && device.isAlive) throw new Error('The work never finished');
  return outcome?.value;
}

let stopOutbox;

async function kill() {
  device.isAlive = false;
  stopOutbox?.();
  stopOutbox = undefined;
  await drainPromises();
}

/** Kills the app if it is running, and starts it with only what is on disk. */
export async function launch(kind) {
  await kill();
  for (const store of [useDraft, useMyReports, usePosition]) store.setState(store.getInitialState(), true);
  learnBackend(kind);
  Object.assign(device, { life: device.life + 1, isAlive: true, isInFront: true });
  await finish(openOutbox().then((stop) => (stopOutbox = stop)));
}

/** An empty phone, online and not yet launched, and an empty backend. */
export async function newPhone() {
  await kill();
  startFakeClock();
  resetDevice();
  resetBackend();
  setOnline(true);
}

export const picked = (uri) => ({ uri, fileName: uri, width: 4000, height: 3000 });

export const photosOf = (description, count) =>
  Array.from({ length: count }, (_, index) => `${description} photo ${index + 1}`);

export const startDraft = (description) =>
  finish(editDraft({ type: 'ACCIDENT', point: pointAtKm(50), description }));

export async function fillForm(description, photoCount = 0) {
  await startDraft(description);
  await finish(addPhotos(photosOf(description, photoCount).map(picked)));
}

/** Fills the form and submits it. Gives the report's key if the app called it saved. */
export async function report(description, photoCount = 0) {
  await fillForm(description, photoCount);
  return finish(submitDraft());
}
