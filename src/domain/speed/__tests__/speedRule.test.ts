import fc from 'fast-check';
import { holds, NOON, testWithSample, travel } from '../../__tests__/support';
import { followFix, NO_TRACK } from '../../position/track';
import { createPolyline } from '../../road/polyline';
import { HOUR_MS } from '../../time';
import { judgeSpeed, lowestLimit } from '../speedRule';

const LIMIT_KMH = 120;
const START = { lat: 12.5, lng: 77 };
const northward = (edgeM) =>
  createPolyline(Array.from({ length: 30_000 / edgeM }, (_, index) => travel(START, 0, index * edgeM)));
const SURVEYED = northward(500);

/** The seconds at which the app alerts. A reading is on the line at 36 m/s unless it gives its own point. */
function alertSeconds(readings, line = SURVEYED) {
  let watch = {};
  let track = NO_TRACK;
  const snap = (point) => {
    const projection = line.project(point, 2_000);
    return projection && { ...projection, chainageM: projection.alongM };
  };
  return readings.flatMap(({ second, kmh, point = travel(START, 0, second * 36), ...odd }) => {
    const fix = { ...point, accuracyM: 5, speedMps: kmh / 3.6, timestamp: NOON + second * 1000, ...odd };
    track = followFix(track, { fix, receivedAt: fix.timestamp, steadyMs: second * 1000 }, { snap });
    const verdict = judgeSpeed(watch, track.here, LIMIT_KMH);
    watch = verdict.watch;
    return verdict.alerts ? [second] : [];
  });
}

/** The rule as written, by looking back from each reading. It shares nothing with the app. */
function plainReading(readings) {
  const usable = readings.filter(({ accuracyM }) => accuracyM > 0 && accuracyM <= 30);
  const isOver = (reading) => reading !== undefined && Math.round(reading.kmh) > LIMIT_KMH;
  const alerts = [];
  usable.forEach((reading, index) => {
    let from = index;
    while (isOver(usable[from - 1]) && usable[from].second - usable[from - 1].second <= 10) from--;
    const hasLasted = isOver(reading) && reading.second - usable[from].second >= 5;
    if (hasLasted && alerts.every((second) => reading.second - second >= 60)) alerts.push(reading.second);
  });
  return alerts;
}

const steady = (kmh, from, to, extra = () => ({})) =>
  Array.from({ length: to - from + 1 }, (_, index) => ({
    second: from + index,
    kmh,
    ...extra(from + index),
  }));

test('120 gives none; 122 alerts after 5 s, and again 60 s later', () => {
  expect(alertSeconds([...steady(120, 0, 20), ...steady(120.4, 21, 40)])).toEqual([]);
  expect(alertSeconds(steady(122, 0, 6))).toEqual([5]);
  expect(alertSeconds(steady(122, 0, 67))).toEqual([5, 65]);
});

test('after a 20 s gap it takes 5 fresh seconds', () => {
  expect(alertSeconds([...steady(130, 0, 4), ...steady(130, 24, 30)])).toEqual([29]);
});

test('one wild fix after a tunnel gives none', () => {
  expect(alertSeconds([...steady(100, 0, 9), ...steady(190, 40, 40), ...steady(100, 41, 60)])).toEqual([]);
});

test.each([90, 60, 40])('a road that crosses the line at %d° gives none', (bearing) => {
  const crossing = (second) => ({ point: travel(travel(START, 0, 12_000), bearing, (second - 60) * 36) });
  expect(alertSeconds(steady(130, 0, 120, crossing))).toEqual([]);
});

test('800 m beside the line gives none, whether that is surveyed or approximate', () => {
  const beside = steady(130, 0, 20, (second) => ({ point: travel(travel(START, 0, second * 36), 90, 800) }));
  expect(alertSeconds(beside)).toEqual([]);
  expect(alertSeconds(beside, northward(5_000))).toEqual([]);
});

test.each([31, 0, -1, null].map((accuracyM) => ({ accuracyM })))(
  'a fix with %j neither alerts nor ends a spell',
  (odd) => {
    expect(alertSeconds(steady(130, 0, 20, () => odd))).toEqual([]);
    expect(
      alertSeconds([...steady(130, 0, 2), ...steady(50, 3, 4, () => odd), ...steady(130, 5, 6)]),
    ).toEqual([5]);
  },
);

test.each([6_000, HOUR_MS, -HOUR_MS])(
  'a clock change of %d ms shortens neither the 5 s nor the 60 s',
  (jumpMs) => {
    for (const changeAt of [2, 20]) {
      const jumping = (second) => ({ timestamp: NOON + second * 1000 + (second >= changeAt ? jumpMs : 0) });
      const [first, second] = alertSeconds(steady(130, 0, 80, jumping));
      expect(first).toBeGreaterThanOrEqual(5);
      expect(second - first).toBe(60);
    }
  },
);

test.each([0, null])('a phone that gives %j as its speed at 130 km/h still alerts', (speedMps) => {
  expect(alertSeconds(steady(130, 0, 10, () => ({ speedMps })))).toEqual([6]);
});

test('of two classes the lower limit counts, and none applies off the expressway', () => {
  const segments = [{ fromChainage: 0, toChainage: 9, speedLimitKmh: { CAR: 100, BUS_TRUCK: 80 } }];
  const limitWhen = (standing) =>
    lowestLimit(segments, { standing, chainageM: 5_000 }, ['LCV', 'CAR', 'BUS_TRUCK']);
  expect(limitWhen('on')).toEqual({ vehicleClass: 'BUS_TRUCK', limitKmh: 80 });
  expect(limitWhen('unsure')).toEqual({ vehicleClass: 'BUS_TRUCK' });
});

test('a repeated batch does not add up to 5 s', () => {
  expect(alertSeconds([...steady(130, 0, 3), ...steady(130, 0, 3)])).toEqual([]);
});

test('any drive along the road alerts as a plain reading of the rule does', () => {
  const leg = fc.record({
    gap: fc.constantFrom(1, 1, 2, 5, 10, 11),
    kmh: fc.constantFrom(120, 120.4, 120.6, 130, 130, 150),
    accuracyM: fc.constantFrom(5, 5, 30, 31),
  });
  holds(
    fc.property(fc.array(leg, { maxLength: 70, size: 'max' }), (legs) => {
      let second = 0;
      const readings = legs.map(({ gap, ...reading }) => ({ ...reading, second: (second += gap) }));
      expect(alertSeconds(readings)).toEqual(plainReading(readings));
    }),
  );
});

testWithSample('a real drive alerts as a plain reading of the rule does', 'traces/autobahn-1.csv', (text) => {
  const rows = text
    .trim()
    .split('\n')
    .slice(1)
    .map((line) => line.split(','));
  const readings = rows.map(([time, lat, lng, kmh, accuracyM]) => ({
    second: (Date.parse(time) - Date.parse(rows[0][0])) / 1000,
    point: { lat: Number(lat), lng: Number(lng) },
    kmh: Number(kmh),
    accuracyM: Number(accuracyM),
  }));
  const expected = plainReading(readings);

  expect(expected.length).toBeGreaterThan(1);
  expect(alertSeconds(readings, createPolyline(readings.map(({ point }) => point)))).toEqual(expected);
});
