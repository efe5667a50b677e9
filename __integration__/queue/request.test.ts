import { randomUUID } from 'node:crypto';
import * as v from 'valibot';
import {
  absolutePhotoUrl,
  getIncident,
  getIncidentsSince,
  postIncident,
  putPhoto,
} from '@/services/api/incidents';
import { getNotices } from '@/services/api/notices';
import { getReference } from '@/services/api/reference';
import { request } from '@/services/api/request';
import { drawnPhoto } from '../../testing/photos';
import { pointAtKm, shippedRoad } from '../../testing/roads';
import { startStandIn } from '../../testing/standIn';

jest.mock('expo-constants', () => ({}));

const CONTENT = { type: 'FIRE', ...pointAtKm(50), chainageKm: 0, callbackPhone: undefined };
const newSender = () => ({ key: randomUUID(), installId: randomUUID() });
let standIn;
let photo;

beforeAll(async () => {
  standIn = await startStandIn();
  process.env.EXPO_PUBLIC_API_URL = `${standIn.apiUrl}/`;
  photo = new Blob([await drawnPhoto().toBuffer()], { type: 'image/jpeg' });
});
afterEach(() => standIn.setFaults({ bare: false }));
afterAll(() => standIn.stop());

test('a report, its photos and a later photo reach the backend', async () => {
  const sender = newSender();
  const { id } = await postIncident(CONTENT, [photo], sender);
  await putPhoto(id, 1, photo, sender);
  const incident = await getIncident(id, sender.installId);

  expect(incident).toMatchObject({ type: 'FIRE', chainageKm: 0, status: 'SUBMITTED' });
  expect(incident.photoUrls).toHaveLength(2);
  expect((await fetch(absolutePhotoUrl(incident.photoUrls[1]))).status).toBe(200);
  expect((await getIncidentsSince(Date.now() - 60_000)).map((row) => row.id)).toContain(id);
});

test.each([
  ['drop', { kind: 'network' }],
  ['lose-reply', { kind: 'network' }],
  ['html', { kind: 'unreadable' }],
  ['cut-off', { kind: expect.stringMatching(/unreadable|network/) }],
  ['error', { kind: 'status', detail: { status: 500 } }],
  ['refuse', { kind: 'status', detail: { status: 422, serverMessage: expect.any(String) } }],
  ['rate-limit', { kind: 'status', detail: { status: 429, retryAfterMs: 120_000 } }],
])('the fault "%s" is told apart, and the same key then makes one incident', async (mode, failure) => {
  const sender = newSender();
  const content = { ...CONTENT, description: mode };
  await standIn.setFaults({ mode });
  await expect(postIncident(content, [photo], sender)).rejects.toMatchObject(failure);

  await standIn.setFaults({});
  const { ref } = await postIncident(content, [photo], sender);
  expect((await standIn.incidents()).filter(({ description }) => description === mode)).toMatchObject([
    { ref },
  ]);
});

test('a login page does not pass for a stored photo', async () => {
  const sender = newSender();
  const { id } = await postIncident(CONTENT, [], sender);
  await standIn.setFaults({ mode: 'html' });

  await expect(putPhoto(id, 0, photo, sender)).rejects.toMatchObject({ kind: 'unreadable' });
});

test('a request that hangs ends as a time-out, or as cancelled when the caller gives up', async () => {
  await standIn.setFaults({ mode: 'hang' });
  await expect(request('/reference', v.unknown(), { timeoutMs: 50 })).rejects.toMatchObject({
    kind: 'timeout',
  });

  const controller = new AbortController();
  const reading = getIncidentsSince(0, controller.signal);
  controller.abort();
  await expect(reading).rejects.toMatchObject({ kind: 'cancelled' });
});

test.each([
  ['no interchanges', { interchanges: [] }],
  ['over 5 MB', { attribution: 'क'.repeat(1_700_000) }],
])('reference data with %s is unreadable', async (_, change) => {
  await standIn.setRoad({ ...shippedRoad(), ...change });

  await expect(getReference()).rejects.toMatchObject({ kind: 'unreadable' });
});

test('a backend without notices is not one that has none', async () => {
  expect(await getNotices()).toEqual([]);
  await standIn.setFaults({ bare: true });
  expect(await getNotices()).toBeNull();
});

test('a photo URL is resolved against the API, and must be a web address', () => {
  expect(absolutePhotoUrl('photos/a.jpg')).toBe(`${standIn.apiUrl}/photos/a.jpg`);
  expect(absolutePhotoUrl('/a.jpg')).toBe(`${standIn.url}/a.jpg`);
  expect(absolutePhotoUrl('file:///a.jpg')).toBeUndefined();
});
