import fc from 'fast-check';
import { shippedRoad } from '../../../../testing/roads';
import { holds, travel } from '../../__tests__/support';
import { createPolyline } from '../polyline';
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

  test('the index finds what trying every edge finds, on a line that doubles back or repeats a point', () => {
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

  test('more than 2 km away is off the expressway, at the side and past the end', () => {
    const isOn = (bearing, metres) => createRoadLine(road).snap(travel(end, bearing, metres)) !== undefined;
    expect([isOn(90, 1_995), isOn(90, 2_005), isOn(0, 1_995), isOn(0, 2_005)]).toEqual([
      true,
      false,
      true,
      false,
    ]);
  });

  test('the line is the served one; else the bundled one if every interchange is within 500 m; else the places', () => {
    expect(createRoadLine({ ...road, line: beside(900) }, beside(10)).points).toEqual(beside(900));
    expect(createRoadLine(road, beside(495)).points).toEqual(beside(495));
    expect(createRoadLine(road, beside(505)).points).toEqual([START, end]);
  });

  test.each([[[]], [[START]], [beside(50_000)]])(
    'a served line that is of no use gives way to the places',
    (line) => {
      expect(createRoadLine({ ...road, line }).points).toEqual([START, end]);
    },
  );
});
