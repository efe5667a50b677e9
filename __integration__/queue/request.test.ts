import { createServer } from 'node:http';
import * as v from 'valibot';
import { absolutePhotoUrl } from '@/services/api/address';
import { getIncidentsSince, getNotices } from '@/services/api/incidents';
import { getReference } from '@/services/api/reference';
import { request } from '@/services/api/request';
import { clockCorrectionMs, forgetClockError } from '@/services/clock';
import { incidentOnWire } from '../../src/domain/__tests__/support';
import { shippedRoad } from '../../testing/roads';
import { startStandIn } from '../../testing/standIn';

jest.mock('expo-constants', () => ({}));
jest.mock('@contract/limits', () => ({
  ...jest.requireActual('@contract/limits'),
  READ_TIMEOUT_MS: 600,
  LONGEST_READ_MS: 2_500,
}));

let standIn;
let other;

/** A backend that the stand-in would never be. */
async function serve(answer) {
  other = createServer((_, reply) => answer(reply));
  await new Promise((resolve) => other.listen(0, '127.0.0.1', resolve));
  process.env.EXPO_PUBLIC_API_URL = `http://127.0.0.1:${other.address().port}`;
}

beforeAll(async () => void (standIn = await startStandIn()));
beforeEach(() => void (process.env.EXPO_PUBLIC_API_URL = `${standIn.apiUrl}/`));
afterEach(async () => {
  other?.closeAllConnections();
  other?.close();
  forgetClockError();
  await standIn.setFaults({ bare: false, loose: false });
});
afterAll(() => standIn.stop());

test.each([
  ['drop', { kind: 'network' }],
  ['hang', { kind: 'timeout' }],
  ['html', { kind: 'unreadable' }],
  ['cut-off', { kind: expect.stringMatching(/unreadable|network/) }],
  ['error', { kind: 'status', detail: { status: 500 } }],
  ['rate-limit', { kind: 'status', detail: { status: 429, retryAfterMs: 120_000 } }],
])('the fault "%s" is told apart', async (mode, failure) => {
  await standIn.setFaults({ mode });
  await expect(getIncidentsSince(0)).rejects.toMatchObject(failure);
});

test('a read that the caller gives up ends as cancelled', async () => {
  await standIn.setFaults({ mode: 'hang' });
  const controller = new AbortController();
  const reading = getIncidentsSince(0, { signal: controller.signal });
  controller.abort();
  await expect(reading).rejects.toMatchObject({ kind: 'cancelled' });
});

test('a reply that is still arriving goes on past the time-out, but not for ever', async () => {
  const text = '"देर से"';
  let bytes = [...Buffer.from(text)];
  await serve((reply) => {
    const drip = setInterval(
      () => (bytes.length ? reply.write(Buffer.from([bytes.shift()])) : reply.end()),
      50,
    );
    reply.on('close', () => clearInterval(drip));
  });
  expect(await request('/', v.string())).toBe(JSON.parse(text));

  bytes = Array(1_000).fill(32);
  await expect(request('/', v.unknown())).rejects.toMatchObject({ kind: 'timeout' });
});

test('rows that cannot be read are counted, and a list of nothing else is a failure', async () => {
  let rows = [incidentOnWire(), null, { id: 7 }];
  await serve((reply) => reply.end(JSON.stringify(rows)));
  expect(await getIncidentsSince(0)).toMatchObject({ rows: [{ id: 'i1' }], unreadable: 2 });

  rows = [null];
  await expect(getIncidentsSince(0)).rejects.toMatchObject({ kind: 'unreadable' });
  await expect(getNotices()).rejects.toMatchObject({ kind: 'unreadable' });
});

test('a polled list comes again only when it has changed, and an unchanged incident is not read twice', async () => {
  await standIn.addIncident();
  const fetching = jest.spyOn(globalThis, 'fetch');
  const poll = async () => (await getIncidentsSince(0, { isPolled: true })).rows;
  const [first, second] = [await poll(), await poll()];
  await standIn.addIncident();

  expect(await poll()).toHaveLength(first.length + 1);
  expect(second[0]).toBe(first[0]);
  expect(
    (await Promise.all(fetching.mock.results.map(({ value }) => value))).map(({ status }) => status),
  ).toEqual([200, 304, 200]);
  fetching.mockRestore();
});

test.each([
  ['a day ahead', 24 * 60, '[]', 0, 24 * 60],
  ['under 10 minutes ahead', 7, '[]', 0, 0],
  ['old, from a cache that says so', -60, '[]', 3_600, 0],
  ['a login page’s', 24 * 60, '<html>', 0, undefined],
])('a Date that is %s corrects the clock by the right amount', async (_, minutes, body, age, correction) => {
  const headers = { Date: new Date(Date.now() + minutes * 60_000).toUTCString(), Age: age };
  await serve((reply) => reply.writeHead(200, headers).end(body));
  await getIncidentsSince(0).catch(() => undefined);

  expect(clockCorrectionMs() && Math.round(clockCorrectionMs() / 60_000)).toBe(correction);
});

test('a reply that the app slept through says nothing of the clock', async () => {
  const wakesAt = Date.now() + 3_600_000;
  let clock;
  await serve((reply) => {
    reply.writeHead(200, { Date: new Date(wakesAt - 3_600_000).toUTCString() }).end('[]');
    clock = jest.spyOn(Date, 'now').mockReturnValue(wakesAt);
  });
  await getIncidentsSince(0).finally(() => clock.mockRestore());

  expect(clockCorrectionMs()).toBeUndefined();
});

test.each([
  ['no interchanges', { interchanges: [] }],
  ['over 5 MB', { attribution: 'क'.repeat(1_700_000) }],
])('reference data with %s is unreadable', async (_, change) => {
  await standIn.setRoad({ ...shippedRoad(), ...change });

  await expect(getReference()).rejects.toMatchObject({ kind: 'unreadable' });
});

test('a backend without notices is not one that has none', async () => {
  expect(await getNotices()).toEqual({ rows: [], unreadable: 0 });
  await standIn.setFaults({ bare: true });
  expect(await getNotices()).toBeNull();
});

test('a photo URL is resolved against the API, and must be a web address', () => {
  expect(absolutePhotoUrl('photos/a.jpg')).toBe(`${standIn.apiUrl}/photos/a.jpg`);
  expect(absolutePhotoUrl('/a.jpg')).toBe(`${standIn.url}/a.jpg`);
  expect(absolutePhotoUrl('file:///a.jpg')).toBeUndefined();
});
