import { randomUUID } from 'node:crypto';
import { startStandIn } from '../../../testing/standIn';
import { getJson, jpeg, postMessage, postReport, putPhoto } from './asPhone';

let standIn;
beforeAll(async () => (standIn = await startStandIn()));
afterEach(() => standIn.setFaults({}));
afterAll(() => standIn.stop());

const storedCount = async () => (await standIn.incidents()).length;
const withKey = () => ({ headers: { 'Idempotency-Key': randomUUID() } });

it.each([
  ['error', 500, /^{"message":".+"}$/],
  ['refuse', 422, /^{"message":".+"}$/],
  ['rate-limit', 429, /^{"message":".+"}$/],
  ['html', 200, /^<!doctype html>/],
  ['cut-off', 200, /^{[^}]+$/],
])('%s answers %i and stores nothing', async (mode, status, body) => {
  const before = await storedCount();
  await standIn.setFaults({ mode });
  const response = await postReport(standIn);
  expect([response.status, await response.text()]).toEqual([status, expect.stringMatching(body)]);
  expect(await storedCount()).toBe(before);
});

it('drop closes the connection and stores nothing', async () => {
  const before = await storedCount();
  await standIn.setFaults({ mode: 'drop' });
  await expect(postReport(standIn)).rejects.toThrow('fetch failed');
  expect(await storedCount()).toBe(before);
});

it('lose-reply stores the report, and the retry gets its reference', async () => {
  const options = withKey();
  await standIn.setFaults({ mode: 'lose-reply' });
  const lost = postReport(standIn, { description: 'Lost reply' }, options).then((reply) => reply.text());
  await expect(lost).rejects.toThrow();
  const stored = await standIn.incidents();

  await standIn.setFaults({});
  const { ref } = await (await postReport(standIn, {}, options)).json();
  expect(stored[0]).toMatchObject({ ref, description: 'Lost reply' });
  expect(await storedCount()).toBe(stored.length);
});

it.each([{ mode: 'hang' }, { delayMs: 600_000 }])(
  '%j holds a report while reads are answered',
  async (fault) => {
    await standIn.setFaults({ ...fault, only: 'reports' });
    const givingUp = new AbortController();
    const outcome = postReport(standIn, { description: 'Held' }, { signal: givingUp.signal }).catch(
      ({ name }) => name,
    );
    for (let read = 0; read < 10; read += 1) {
      expect(JSON.stringify(await getJson(standIn, '/incidents'))).not.toContain('Held');
    }
    givingUp.abort();
    expect(await outcome).toBe('AbortError');
  },
);

it('answers after a delay', async () => {
  await standIn.setFaults({ delayMs: 1 });
  expect((await postReport(standIn)).status).toBe(201);
});

it.each([
  ['all', [500, 500, 500, 500]],
  ['reads', [500, 201, 204, 201]],
  ['reports', [200, 500, 204, 201]],
  ['photos', [200, 201, 500, 201]],
  ['messages', [200, 201, 204, 500]],
])('applies a fault to %s', async (only, statuses) => {
  const { id } = await (await postReport(standIn)).json();
  await standIn.setFaults({ mode: 'error', only });
  const calls = [
    fetch(`${standIn.apiUrl}/reference`),
    postReport(standIn),
    putPhoto(standIn, id, 0, await jpeg()),
    postMessage(standIn, id),
  ];
  expect((await Promise.all(calls)).map(({ status }) => status)).toEqual(statuses);
});

it('lets a page on another origin send a report and read Retry-After', async () => {
  await standIn.setFaults({ mode: 'rate-limit', retryAfterSeconds: 45 });
  const origin = { Origin: 'http://localhost:8081' };
  const preflight = await fetch(`${standIn.apiUrl}/incidents`, {
    method: 'OPTIONS',
    headers: { ...origin, 'Access-Control-Request-Headers': 'x-install-id,idempotency-key' },
  });
  expect(preflight.status).toBe(204);
  expect(preflight.headers.get('Access-Control-Allow-Headers')).toBe('x-install-id,idempotency-key');

  const { headers } = await postReport(standIn, {}, { headers: origin });
  expect(Object.fromEntries(headers)).toMatchObject({
    'access-control-allow-origin': '*',
    'access-control-expose-headers': 'Retry-After,Date,ETag',
    'retry-after': '45',
  });
});

it('refuses a switch that it does not know, and keeps the old ones', async () => {
  await standIn.setFaults({ mode: 'error' });
  await expect(standIn.setFaults({ mode: 'explode' })).rejects.toThrow(/422.*mode/);
  await expect(standIn.setFaults({ delay: 5 })).rejects.toThrow(/422.*delay/);
  expect((await postReport(standIn)).status).toBe(500);
});
