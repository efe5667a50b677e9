import { launch, newPhone, report, setInFront, setOnline } from './fakes/phone';
import { shownStatusOf } from '@/domain/outbox/ownReport';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time';
import { tryNow } from '@/core/outbox/reportActions';
import { reportWithKey } from '@/stores/myReports';
import { backend, postGapsInSeconds, requestsOf } from './fakes/backend';
import { pass } from './fakes/clock';

const rateLimit = (headers) => () => ({ status: 429, headers });
const SKIPS = {
  reconnecting: () => (setOnline(false), setOnline(true)),
  launch: () => launch('textFirst'),
  'the foreground': () => (setInFront(false), setInFront(true)),
  'Send now': (key) => void tryNow(key),
};

beforeEach(async () => {
  await newPhone();
  await launch('textFirst');
});

test.each([500, 503, 408, 429])(
  'after %d every time, the waits are 30 s, 2 min, then 10 min',
  async (status) => {
    backend.treats = () => ({ status });
    const key = await report('crash');
    await pass(35 * MINUTE_MS);

    expect(postGapsInSeconds()).toEqual([30, 120, 600, 600, 600]);
    expect(shownStatusOf(reportWithKey(key))).toBe('QUEUED');
    expect(requestsOf('probe').filter(({ at }) => at > requestsOf('post')[0].at)).toEqual([]);
  },
);

test.each(Object.keys(SKIPS))('%s skips the wait', async (skip) => {
  backend.treats = () => ({ status: 500 });
  const key = await report('crash');
  await pass(10 * SECOND_MS);
  await SKIPS[skip](key);
  await pass(SECOND_MS);

  expect(postGapsInSeconds()).toEqual([10]);
});

test.each(Object.keys(SKIPS))('%s, again and again, does not skip a Retry-After', async (skip) => {
  backend.treats = rateLimit({ 'Retry-After': '120' });
  const key = await report('crash');
  for (let times = 0; times < 13; times++) {
    await pass(9 * SECOND_MS);
    await SKIPS[skip](key);
  }
  await pass(10 * SECOND_MS);

  expect(postGapsInSeconds()).toEqual([120]);
});

test.each([
  ['is honoured up to 10 min', { 'Retry-After': '86400' }, 600],
  ['that cannot be read gives the usual wait', { 'Retry-After': 'soon' }, 30],
  [
    "as a date goes by the backend's clock",
    { 'Retry-After': 'Mon, 01 Jan 2024 10:01:30 GMT', Date: 'Mon, 01 Jan 2024 10:00:00 GMT' },
    90,
  ],
])('Retry-After %s', async (_, headers, seconds) => {
  backend.treats = rateLimit(headers);
  await report('crash');
  await pass(11 * MINUTE_MS);

  expect(postGapsInSeconds()[0]).toBe(seconds);
});

test('time spent offline uses no attempt', async () => {
  backend.kbitPerSecond = 1;
  await report('crash');
  await pass(SECOND_MS);
  setOnline(false);
  await pass(HOUR_MS);
  expect(requestsOf('post')).toHaveLength(1);

  Object.assign(backend, { kbitPerSecond: 10_000, treats: () => ({ status: 500 }) });
  setOnline(true);
  await pass(MINUTE_MS);
  expect(postGapsInSeconds().slice(1)).toEqual([30]);
});

describe.each([DAY_MS, -DAY_MS])('when the clock jumps by %d ms', (jumpMs) => {
  test('each wait keeps its length, and the report does not expire', async () => {
    backend.treats = () => ({ status: 500 });
    const key = await report('crash');
    for (let jumps = 0; jumps < 10; jumps++) {
      await pass(20 * SECOND_MS);
      jest.setSystemTime(Date.now() + jumpMs);
    }
    backend.treats = () => 'answer';
    await pass(10 * MINUTE_MS);

    expect(postGapsInSeconds()).toEqual([30, 120, 600]);
    expect(shownStatusOf(reportWithKey(key))).toBe('SUBMITTED');
  });

  test('a Retry-After that outlives the app is no longer than was asked', async () => {
    backend.treats = rateLimit({ 'Retry-After': '120' });
    await report('crash');
    await pass(100);
    jest.setSystemTime(Date.now() + jumpMs);
    await launch('textFirst');
    await pass(121 * SECOND_MS);

    expect(postGapsInSeconds()[0]).toBeLessThanOrEqual(120);
  });
});
