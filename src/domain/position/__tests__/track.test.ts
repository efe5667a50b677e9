import { NOON, travel } from '../../__tests__/support';
import { createRoadLine } from '../../road/roadLine';
import { followFix, NO_TRACK } from '../track';
import { bestKnown, isCurrent } from '../whereabouts';

const START = { lat: 12.5, lng: 77 };
const at = (metres, besideM = 0) => travel(travel(START, 30, metres), 120, besideM);
/** Surveyed for 20 km, then one approximate edge to km 30. */
const points = [...Array.from({ length: 41 }, (_, index) => at(index * 500)), at(30_000)];
const line = createRoadLine({
  line: points,
  interchanges: [
    { chainageKm: 0, ...points[0] },
    { chainageKm: 30, ...points.at(-1) },
  ],
  plazas: [],
});

/** A vehicle that gives a fix a second. Each move gives the whereabouts after each of its fixes. */
function vehicle(startM, { givesCourse = true, speed = (mps) => mps } = {}) {
  const state = { track: NO_TRACK, metres: startM, second: 0 };
  function fix(kmh, { besideM = 0, ...odd } = {}) {
    const timestamp = NOON + state.second * 1000;
    const courseDeg = givesCourse ? (kmh < 0 ? 210 : 30) : null;
    const reading = {
      ...at(state.metres, besideM),
      accuracyM: 5,
      speedMps: speed(Math.abs(kmh) / 3.6),
      courseDeg,
    };
    const arrival = { fix: { ...reading, timestamp, ...odd }, receivedAt: timestamp, steadyMs: timestamp };
    state.track = followFix(state.track, arrival, line);
    return state.track.here;
  }
  const skip = (seconds, metres) => void ((state.second += seconds), (state.metres += metres));
  const go = (kmh, seconds, odd = () => ({})) =>
    Array.from({ length: seconds }, (_, index) => (skip(1, kmh / 3.6), fix(kmh, odd(index))));
  return { go, skip, fix, state };
}

const directions = (seen) => seen.map(({ direction }) => direction);
const RECEIVERS = [
  ['a course', {}, ['UP', 'UP', 'UP']],
  ['a speed alone', { givesCourse: false }, [undefined, 'UP', 'UP']],
  ['neither', { givesCourse: false, speed: () => null }, [undefined, undefined, 'UP']],
];

describe.each(RECEIVERS)('a receiver that gives %s', (_, receiver, firstThree) => {
  test('gives the direction as soon as it can be known', () => {
    expect(directions(vehicle(5_000, receiver).go(90, 3))).toEqual(firstThree);
  });

  test('keeps it through a stop and a walk back, with the phone on or in a pocket', () => {
    const { go, skip } = vehicle(5_000, receiver);
    go(90, 10);
    const seen = [...go(0, 30), ...go(-5, 150)];
    skip(240, -120);
    expect(new Set(directions([...seen, ...go(0, 5)]))).toEqual(new Set(['UP']));
  });

  test('does not keep it for a stop at the same plaza hours later, which may be on the way back', () => {
    const { go, skip } = vehicle(5_000, receiver);
    go(90, 10);
    go(0, 30);
    skip(9 * 3_600, 100);
    expect(directions(go(0, 5))).not.toContain('UP');
  });

  test('drops it when a stop and a gap end in driving, however near', () => {
    const { go, skip } = vehicle(5_000, receiver);
    go(90, 10);
    go(0, 30);
    skip(100, -5);
    expect(directions([...go(-40, 4), ...go(0, 70)]).slice(3)).not.toContain('UP');
  });

  test.each([-90, 0])('never keeps it when a gap ends further back, at %d km/h', (kmh) => {
    const { go, skip } = vehicle(5_000, receiver);
    go(90, 10);
    skip(65, -900);
    const seen = directions(go(kmh, 5));
    expect(seen).not.toContain('UP');
    expect(seen.at(-1)).toBe(kmh ? 'DOWN' : undefined);
  });
});

test('just after a U-turn the direction is unknown, and then the new one', () => {
  const { go } = vehicle(5_000);
  go(90, 10);
  go(8, 5);
  expect(directions(go(-20, 3))).toEqual([undefined, 'DOWN', 'DOWN']);
});

test('a tunnel, and a wild fix at its end, change nothing', () => {
  const { go, skip, fix } = vehicle(5_000);
  go(100, 10);
  skip(60, 1_660);
  const wild = fix(-190, at(4_000));
  expect(new Set(directions([wild, ...go(100, 5)]))).toEqual(new Set(['UP']));
});

test('one stray fix neither gives a standing vehicle a direction nor takes its own away', () => {
  const receiver = { givesCourse: false, speed: () => 0 };
  const stray = (index) => (index === 5 ? at(4_000) : {});
  expect(directions(vehicle(5_000, receiver).go(0, 20, stray)).filter(Boolean)).toEqual([]);
  const { go } = vehicle(5_000, receiver);
  go(90, 10);
  expect(new Set(directions(go(0, 20, stray)))).toEqual(new Set(['UP']));
});

test.each([0, null, -1])(
  'a phone that says %j at 140 km/h has its speed from its fixes, and never 0',
  (said) => {
    const { go } = vehicle(5_000, { speed: () => said });
    expect(go(140, 4).map(({ speedKmh }) => speedKmh)).toEqual([undefined, 140, 140, 140]);
    expect(go(0, 4).at(-1).speedKmh).toBe(0);
  },
);

test('a fix is current for 10 s on the move, and 60 s at a standstill', () => {
  const ages = (here) => [10_000, 10_001, 60_000, 60_001].map((ms) => isCurrent(here, here.takenAt + ms));
  expect(ages(vehicle(5_000).fix(100))).toEqual([true, false, false, false]);
  expect(ages(vehicle(5_000).fix(0))).toEqual([true, true, true, false]);
});

test.each([
  [5_000, 90, 'on'],
  [5_000, 1_800, 'near'],
  [5_000, 2_100, 'off'],
  [-60, 0, 'near'],
  [31_800, 0, 'near'],
  [25_000, 90, 'on'],
  [25_000, 1_000, 'unsure'],
])('at %d m and %d m beside the line, it is %s', (metres, besideM, standing) => {
  expect(vehicle(metres).fix(0, { besideM }).standing).toBe(standing);
});

test('a vehicle that follows the road away from an approximate line is on it, until it turns off or is lost', () => {
  const following = () => {
    const car = vehicle(19_500);
    expect(car.go(130, 100, (index) => ({ besideM: Math.max(0, index - 20) * 12 })).at(-1)).toMatchObject({
      standing: 'on',
      offsetM: expect.closeTo(948, -1),
    });
    return car;
  };
  const turning = following();
  expect(turning.go(1, 15, (index) => ({ besideM: 948 + index * 20, speedMps: 20 })).at(-1).standing).toBe(
    'unsure',
  );
  const lost = following();
  lost.skip(60, 2_000);
  expect(lost.fix(130, { besideM: 948 }).standing).toBe('unsure');
});

test('a coarse fix names no km, and stands for the place only once it shows the last one to be left', () => {
  const { fix, skip, state } = vehicle(5_000);
  const here = fix(0);
  const knownAfter = (metres) => {
    skip(120, metres);
    expect(fix(0, { accuracyM: 2_000 })).toBe(here);
    return bestKnown(state.track.here, state.track.rough);
  };
  expect(knownAfter(1_000)).toBe(here);
  expect(knownAfter(5_000)).toMatchObject({ accuracyM: 2_000 });
});
