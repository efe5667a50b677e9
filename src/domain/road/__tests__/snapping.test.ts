import fc from 'fast-check';
import { shippedRoad } from '../../../../testing/roads';
import { holds, travel } from '../../__tests__/support';
import { findDoublingBack } from '../doublingBack';
import { createPolyline, metresBetween } from '../polyline';
import { createRoadLine } from '../roadLine';

const START = { lat: 12.9, lng: 77.5 };
const place = (chainageKm, point) => ({ chainageKm, ...point });

describe('a line of points', () => {
  const EDGE_M = 50;
  const bearingOf = (edge) => 225 + 35 * Math.sin(edge / 120);
  const points = [START];
  for (let edge = 0; edge < 3_000; edge++) points.push(travel(points[edge], bearingOf(edge), EDGE_M));

  test('over 150 km, a point within 50 m snaps to within 1 m of WGS84', () => {
    const line = createPolyline(points);
    expect(Math.abs(line.lengthM - 150_000)).toBeLessThan(1);
    holds(
      fc.property(fc.nat(2_999), fc.nat(EDGE_M), fc.integer({ min: -50, max: 50 }), (edge, intoM, asideM) => {
        const onLine = travel(points[edge], bearingOf(edge), intoM);
        const { alongM, offsetM } = line.project(travel(onLine, bearingOf(edge) + 90, asideM), 2_000);
        expect(Math.abs(alongM - edge * EDGE_M - intoM)).toBeLessThan(1);
        expect(Math.abs(offsetM - Math.abs(asideM))).toBeLessThan(1);
      }),
    );
  });

  test('a search finds what trying every edge finds, on a line that doubles back or repeats a point', () => {
    const point = fc
      .tuple(fc.nat(359), fc.nat(8_000))
      .map(([bearing, metres]) => travel(START, bearing, metres));
    holds(
      fc.property(fc.array(point, { minLength: 2, maxLength: 40, size: 'max' }), point, (corners, target) => {
        const line = [corners[0], ...corners];
        const offsets = corners.map(
          (to, index) => createPolyline([line[index], to]).project(target, Infinity).offsetM,
        );
        const nearestM = Math.min(...offsets);
        expect(createPolyline(line).project(target, 2_000)?.offsetM).toBe(
          nearestM <= 2_000 ? nearestM : undefined,
        );
      }),
    );
  });

  test('the stretches near a point hold all of the line that is, to the detail asked for, and little else', () => {
    const line = createPolyline(points);
    holds(
      fc.property(fc.nat(3_000), fc.integer({ min: 500, max: 5_000 }), (centre, withinM) => {
        const [stretch, ...others] = line.stretchesNear(points[centre], withinM, 10);
        expect(others).toEqual([]);
        expect(stretch.points.length).toBeLessThan(60);
        const drawn = createPolyline(stretch.points);
        const near = points.filter((point) => metresBetween(point, points[centre]) < withinM - 1);
        expect(near.filter((point) => !drawn.project(point, 10))).toEqual([]);
      }),
    );
  });
});

describe('the road that ships', () => {
  const road = shippedRoad();

  test.each([
    ['its own line', road.line],
    ['its line given backwards', [...road.line].reverse()],
    ['its places joined', undefined],
  ])('on %s, every place has its stated km, and a point put on the line snaps back', (_, points) => {
    const line = createRoadLine({ ...road, line: points });
    for (const stated of [...road.interchanges, ...road.plazas]) {
      expect(line.snap(stated).chainageM).toBe(Math.round(stated.chainageKm * 1000));
    }
    holds(
      fc.property(fc.integer({ min: 17_352, max: 133_903 }), (chainageM) => {
        expect(Math.abs(line.snap(line.pointAt(chainageM)).chainageM - chainageM)).toBeLessThanOrEqual(1);
      }),
    );
  });

  test.each([0, 5, 11])(
    'interchange %d, misplaced anywhere on the line, spoils at most its neighbour',
    (misplaced) => {
      for (const { lat, lng } of road.interchanges) {
        const interchanges = road.interchanges.map((each, index) =>
          index === misplaced ? { ...each, lat, lng } : each,
        );
        const line = createRoadLine({ ...road, interchanges });
        const right = road.interchanges.filter(
          (stated) => Math.abs(line.snap(stated).chainageM - stated.chainageKm * 1000) < 1,
        );
        expect(right.length).toBeGreaterThanOrEqual(road.interchanges.length - 2);
      }
    },
  );
});

describe('a road whose data is at fault', () => {
  const road = shippedRoad();
  const sound = createRoadLine(road);
  const joined = createRoadLine({ ...road, line: undefined });
  const moved = (misplaced, { lat, lng }) =>
    road.interchanges.map((each, index) => (index === misplaced ? { ...each, lat, lng } : each));
  const without = (left) => road.interchanges.filter((_, index) => index !== left);
  const beside = (points) => points.map((point) => travel(point, 140, 30));
  const backwards = (points) => [...points].reverse();

  test.each([...road.interchanges.keys()])(
    'with no line, interchange %d is left out when its coordinates are swapped, zero or a degree off',
    (misplaced) => {
      const { lat, lng } = road.interchanges[misplaced];
      const expected = createRoadLine({ ...road, line: undefined, interchanges: without(misplaced) });
      for (const wrong of [
        { lat: lng, lng: lat },
        { lat: 0, lng: 0 },
        { lat: lat + 1, lng },
      ]) {
        const line = createRoadLine({ ...road, line: undefined, interchanges: moved(misplaced, wrong) });
        expect(line.points).toEqual(expected.points);
        expect(sound.snap(line.pointAt(84_000)).offsetM).toBeLessThan(2_000);
      }
    },
  );

  test('with no line, an end that lies back along the road is left out', () => {
    const line = createRoadLine({ interchanges: moved(0, sound.pointAt(36_000)), plazas: [] });
    expect(line.startM).toBe(29_139);
  });

  test('of two interchanges, the one outside India is left out', () => {
    const interchanges = [place(0, START), place(100, { lat: 77.4, lng: 12.1 })];
    expect(createRoadLine({ interchanges, plazas: [] }).pointAt(84_000)).toEqual(START);
  });

  test('an interchange on the line, but 5 km from its km, moves no other km', () => {
    const line = createRoadLine({
      ...road,
      interchanges: moved(4, sound.pointAt(road.interchanges[4].chainageKm * 1000 - 5_000)),
    });
    for (let chainageM = 20_000; chainageM < 130_000; chainageM += 1_000) {
      expect(Math.abs(line.snap(sound.pointAt(chainageM)).chainageM - chainageM)).toBeLessThan(50);
    }
  });

  test('the bundled line serves while most interchanges lie on it', () => {
    const shifted = (count) => ({
      plazas: [],
      interchanges: road.interchanges.map((each, index) =>
        index < count ? { ...each, lat: each.lat + 0.1 } : each,
      ),
    });
    expect(createRoadLine(shifted(5), road.line).points).toBe(road.line);
    expect(createRoadLine(shifted(6), road.line).points).not.toBe(road.line);
  });

  test.each([
    ['runs out and back', [...road.line, ...backwards(beside(road.line))]],
    ['retraces itself exactly', [...road.line, ...backwards(road.line)]],
    ['jumps back for the other carriageway', [...road.line, ...beside(road.line)]],
    [
      'goes back for a part',
      [...road.line.slice(0, 120), ...backwards(road.line.slice(100, 120)), ...road.line.slice(100)],
    ],
    [
      'has one point swapped',
      road.line.map((each, index) => (index === 50 ? { lat: each.lng, lng: each.lat } : each)),
    ],
  ])('a served line that %s gives way to the bundled one, or to the places', (_, line) => {
    expect(createRoadLine({ ...road, line }, road.line).points).toBe(road.line);
    expect(createRoadLine({ ...road, line }).points).toEqual(joined.points);
  });

  test('a turn back of a km or more is found wherever it is', () => {
    const dense = Array.from({ length: 1_100 }, (_, index) => sound.pointAt(18_000 + index * 100));
    holds(
      fc.property(fc.integer({ min: 200, max: 1_099 }), fc.integer({ min: 11, max: 200 }), (turn, edges) => {
        const line = [...dense.slice(0, turn), ...backwards(beside(dense.slice(turn - edges, turn)))];
        expect(findDoublingBack(createPolyline(line)).alongM).toBeGreaterThan((turn - 1) * 99);
      }),
    );
  });

  test('a ring road, and a loop that crosses itself, do not double back', () => {
    const arc = (centre, radiusM, degrees) =>
      Array.from({ length: degrees + 1 }, (_, turn) => travel(centre, turn, radiusM));
    const loop = arc(START, 400, 270);
    const crossing = [travel(loop[0], 270, 5_000), ...loop, travel(loop[270], 0, 5_000)];
    expect([arc(START, 25_000, 360), crossing].map(createPolyline).map(findDoublingBack)).toEqual([
      undefined,
      undefined,
    ]);
  });
});

describe('a straight road from km 0', () => {
  const end = travel(START, 0, 10_000);
  const road = { interchanges: [place(0, START), place(11, end)], plazas: [] };
  const beside = (metres) => [travel(START, 90, metres), travel(end, 90, metres)];

  test('km 0 is a value, and chainage follows the stated km, not the measured length', () => {
    const line = createRoadLine(road);
    expect(line.snap(START).chainageM).toBe(0);
    expect(line.snap(travel(START, 0, 5_000)).chainageM).toBe(5_500);
    expect(line.pointAt(-5_000)).toEqual(START);
  });

  test('bearing and distance along run with rising km, whichever way the line was drawn', () => {
    const snap = createRoadLine({ ...road, line: [end, START] }).snap(travel(START, 0, 1_000));
    expect([snap.bearing, snap.alongM]).toEqual([expect.closeTo(0), expect.closeTo(1_000, 0)]);
  });

  test('more than 2 km away is off the expressway, at the side and past the end', () => {
    const isOn = (bearing, metres) => createRoadLine(road).snap(travel(end, bearing, metres)) !== undefined;
    expect([isOn(90, 1_995), isOn(90, 2_005), isOn(0, 1_995), isOn(0, 2_005)]).toEqual([
      true,
      false,
      true,
      false,
    ]);
  });

  test('the line is the served one; else the bundled one if its interchanges are within 500 m; else the places', () => {
    expect(createRoadLine({ ...road, line: beside(900) }, beside(10)).points).toEqual(beside(900));
    expect(createRoadLine(road, beside(495)).points).toEqual(beside(495));
    expect(createRoadLine(road, beside(505)).points).toEqual([START, end]);
  });

  test.each([[[]], [[START]], [[START, START]], [beside(50_000)]])(
    'a served line that is of no use gives way to the places',
    (line) => {
      expect(createRoadLine({ ...road, line }).points).toEqual([START, end]);
    },
  );
});
