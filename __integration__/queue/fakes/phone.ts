// Import this before any of the app's modules: it puts the fake device and network under them.
import { MINUTE_MS } from '@/domain/time';
import { addPhotos } from '@/core/drafting/draftPhotos';
import { editDraft } from '@/core/drafting/editDraft';
import { submitDraft } from '@/core/drafting/submitDraft';
import { queryClient } from '@/core/following/queryClient';
import { stopCore } from '@/core/lifetime';
import { startCore } from '@/core/start';
import { useConnection } from '@/stores/connection';
import { useDraft } from '@/stores/draft';
import { neverTried, useMyReports } from '@/stores/myReports';
import { usePosition } from '@/stores/position';
import { useReference } from '@/stores/reference';
import { pointAtKm, shippedRoad } from '../../../testing/roads';
import { backend, resetBackend } from './backend';
import { drainPromises, pass, startFakeClock, wake } from './clock';
import { device, resetDevice } from './device';
import { fakeFetch, link, resetLink } from './link';

jest.mock('@react-native-async-storage/async-storage', () => require('./device').asyncStorage);
jest.mock('expo-constants', () => ({
  expoConfig: { extra: { road: require('../../../testing/roads').shippedRoad() } },
}));
jest.mock('@/services/device/photoFiles', () => require('./device').photoFiles);
jest.mock('@/services/device/photoEncoder', () => require('./device').photoEncoder);
jest.mock('@/services/device/foreground', () => require('./device').foreground);
jest.mock('@/services/device/randomId', () => ({ randomId: require('./device').randomId }));
jest.mock('@/lib/logger', () => ({ logError: () => undefined }));
jest.mock('@/services/device/connection', () => ({ watchConnection: () => () => undefined }));

jest.mock('@/services/device/upload', () => require('./link'));
jest.mock('@/services/device/notifications', () => require('./device').notifications);
jest.mock('@/services/device/gallery', () => ({ pickedBeforeKill: async () => [] }));
jest.mock('@/services/device/wakeUps', () => ({
  askForWakeUps: async (minutes) => void (require('./device').device.wakeUpMinutes = minutes),
  WAKE_UP_MS: 25_000,
}));
jest.mock('@/services/device/gps', () => ({}));
jest.mock('@/services/device/drivingTask', () => ({
  readAlwaysPermission: async () => undefined,
  stopDrivingTask: async () => false,
}));
// None of these has any bearing on the queue, and the tests say what the reference data is.
jest.mock('@/core/speed/speedSwitch', () => ({ startSpeedAlerts: () => undefined }));
jest.mock('@/core/speed/speedAlarm', () => ({}));
jest.mock('@/core/drive/driving', () => ({ startDriving: () => undefined }));
jest.mock('@/services/device/sounds', () => ({}));
jest.mock('@/services/device/phoneLanguage', () => ({ phoneLanguage: () => 'en' }));
jest.mock('@/core/erase/eraseLocalData', () => ({ finishErasing: () => undefined }));
jest.mock('@/stores/road/storedRoad', () => ({
  readStoredRoad: async () => undefined,
  sweepStoredRoad: async () => undefined,
}));
jest.mock('@/core/road/referenceRefresh', () => ({ startReferenceRefresh: () => undefined }));

globalThis.fetch = fakeFetch;

const REFERENCES = {
  textFirst: { ...shippedRoad(), features: ['photoUpload', 'messages'] },
  singlePost: { ...shippedRoad(), features: ['messages'] },
  bare: { ...shippedRoad(), features: undefined },
};
export const BACKEND_KINDS = Object.keys(REFERENCES);

/** Tells the app which kind of backend it has. Undefined is a launch with no reference data. */
export function learnBackend(kind) {
  if (kind) backend.honoursKey = kind !== 'bare';
  useReference.setState({ reference: REFERENCES[kind] });
}

/** What the phone says of its link, true or not. */
export const sayOnline = (isConnected) => useConnection.setState({ isConnected });

export function setOnline(isUp) {
  link.isUp = isUp;
  sayOnline(isUp);
}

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

export async function kill() {
  device.isAlive = false;
  stopCore();
  wake();
  await drainPromises();
  // A wake-up of the dead process may have run on, and started a core that the next launch would wait for.
  stopCore();
}

/** A new process, with only what is on disk, in which nothing has been started yet. */
export async function startProcess(kind, isInFront) {
  await kill();
  for (const store of [useDraft, useMyReports, usePosition]) store.setState(store.getInitialState(), true);
  neverTried.clear();
  queryClient.clear();
  device.frontListeners.clear();
  learnBackend(kind);
  Object.assign(device, { life: device.life + 1, isAlive: true, isInFront });
}

/** Kills the app if it is running, and opens it. */
export async function launch(kind) {
  await startProcess(kind, true);
  await finish(startCore());
}

/** An empty phone, online and not yet launched, and an empty backend. */
export const newPhone = () => newPhoneOf('browser');

export async function newPhoneOf(platform) {
  await kill();
  startFakeClock();
  resetDevice();
  resetBackend();
  resetLink(platform);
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
