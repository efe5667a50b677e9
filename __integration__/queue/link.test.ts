import { BACKEND_KINDS, launch, newPhone, photosOf, report, setInFront } from './fakes/phone';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time';
import { reportWithKey } from '@/stores/myReports';
import { backend, incidents, postGapsInSeconds, requestsOf } from './fakes/backend';
import { pass } from './fakes/clock';

async function spell(treatment, ms) {
  backend.treats = () => treatment;
  await pass(ms);
}

async function reportOver(treatment, kind, photoCount) {
  await launch(kind);
  backend.treats = () => treatment;
  return report('crash', photoCount);
}

beforeEach(newPhone);

describe.each(['hang', 'drop'])('a link that is connected but makes requests %s', (treatment) => {
  test.each([1, 10, 16, 24, 26, 44, 56, 100, 200, 1000])(
    'back after %d s, has the report SUBMITTED within 30 s',
    async (seconds) => {
      const key = await reportOver(treatment, 'textFirst', 4);
      await pass(seconds * SECOND_MS);
      await spell('answer', 30 * SECOND_MS);

      expect(reportWithKey(key).receipt.ref).toBe('R1');
    },
  );

  test.each([1, 10, 16, 40, 300, 1000])(
    'back after %d s, has a 1.2 MB POST SUBMITTED within 30 s',
    async (seconds) => {
      const key = await reportOver(treatment, 'singlePost', 4);
      await pass(seconds * SECOND_MS);
      await spell('answer', 30 * SECOND_MS);

      expect(reportWithKey(key).receipt.ref).toBe('R1');
      expect(new Set(requestsOf('post').map((post) => post.key))).toEqual(new Set([key]));
    },
  );

  test.each(BACKEND_KINDS)(
    'dead again after one probe got through, still recovers in 30 s (%s)',
    async (kind) => {
      const key = await reportOver(treatment, kind, 4);
      await pass(MINUTE_MS);
      const probesBefore = requestsOf('probe').length;
      backend.treats = (request) => (request === requestsOf('probe')[probesBefore] ? 'answer' : treatment);
      await pass(2 * MINUTE_MS);
      await spell('answer', 30 * SECOND_MS);

      expect(reportWithKey(key).receipt.ref).toBe('R1');
    },
  );
});

test('a slow POST whose first probe times out is left alone, since it is moving', async () => {
  backend.kbitPerSecond = 50;
  await launch('singlePost');
  backend.treats = ({ kind }) => (kind === 'probe' && requestsOf('probe').length === 1 ? 'hang' : 'answer');
  await report('crash', 4);
  await pass(210 * SECOND_MS);

  expect(postGapsInSeconds()).toEqual([]);
  expect(incidents()[0].photos).toEqual(photosOf('crash', 4));
});

test.each(BACKEND_KINDS)('1.2 MB at 50 kbit/s gets through with no request repeated (%s)', async (kind) => {
  backend.kbitPerSecond = 50;
  await reportOver('answer', kind, 4);
  await pass(200 * SECOND_MS);

  expect(incidents()[0].photos).toEqual(photosOf('crash', 4));
  expect(requestsOf('post', 'photo').filter(({ state }) => state !== 'ended')).toEqual([]);
});

test.each([
  [50, 1, 1],
  [50, 2, 2],
  [40, 2, 2],
  [30, 3, 2],
])(
  'at %d kbit/s, an upload that starves all but one probe in %d is not restarted in a loop',
  async (speed, oneIn, mostPosts) => {
    backend.kbitPerSecond = speed;
    await launch('singlePost');
    backend.treats = ({ kind }) =>
      kind === 'probe' && requestsOf('probe').length % oneIn !== 0 ? 'hang' : 'answer';
    await report('crash', 4);
    await pass(10 * MINUTE_MS);

    expect(incidents()[0].photos).toEqual(photosOf('crash', 4));
    expect(requestsOf('post').length).toBeLessThanOrEqual(mostPosts);
  },
);

test.each([
  ['drop', [15, 120, 600, 600]],
  ['hang', [25, 145, 625, 625]],
])(
  'a server that makes only POSTs %s gets one early retry, then the usual waits',
  async (treatment, gaps) => {
    await launch('textFirst');
    backend.treats = ({ kind }) => (kind === 'post' ? treatment : 'answer');
    await report('crash');
    await pass(25 * MINUTE_MS);

    expect(postGapsInSeconds()).toEqual(gaps);
  },
);

test('trouble from an earlier outage does not restart a later, healthy upload', async () => {
  await reportOver('drop', 'singlePost', 4);
  await pass(20 * SECOND_MS);
  setInFront(false);
  Object.assign(backend, { kbitPerSecond: 50, treats: () => 'answer' });
  setInFront(true);
  await pass(200 * SECOND_MS);

  expect(requestsOf('post').map(({ state }) => state)).toEqual(['ended', 'ended']);
  expect(incidents()).toHaveLength(1);
});

test('probes come every 15 s, carry no install ID, and stop in the background and once all is sent', async () => {
  await reportOver('drop', 'textFirst', 0);
  await pass(61 * SECOND_MS);
  // The first is for the backend's time.
  expect(requestsOf('probe').map(({ headers }) => headers)).toEqual(
    Array(5).fill({ Accept: 'application/json' }),
  );

  setInFront(false);
  await pass(MINUTE_MS);
  backend.treats = () => 'answer';
  setInFront(true);
  await pass(HOUR_MS);
  expect(requestsOf('probe')).toHaveLength(5);
});
