import fc from 'fast-check';
import { AMENITY_CATEGORIES } from '../../../contract/reference';
import { travelMinutes } from '../../../src/domain/road/segments';
import { checkRoad } from '../checkRoad';
import { readRoadFile } from '../roadFile';
import { NOW, REAL_ROAD_PATH, shippedRoad, testOnRealRoad } from './workspace';

const SOUND = { errors: [], warnings: [] };
const swap = (point) => Object.assign(point, { lat: point.lng, lng: point.lat });
const dropDirections = (road) => road.plazas.forEach((plaza) => delete plaza.direction);

function checkAfter(edit) {
  const road = shippedRoad();
  edit(road);
  return checkRoad(road, NOW);
}

describe('the road that ships', () => {
  const road = shippedRoad();

  test('is sound', () => expect(checkRoad(road, NOW)).toEqual(SOUND));

  test('has every kind of amenity, marks the invented ones, and invents no phone number', () => {
    expect(new Set(road.amenities.map(({ category }) => category))).toEqual(new Set(AMENITY_CATEGORIES));
    const unmarked = road.amenities.filter(({ name }) => !name.startsWith('Sample '));
    expect(new Set(unmarked.map(({ category }) => category))).toEqual(new Set(['TOLL_PLAZA']));
    const numbers = [
      ...road.amenities.flatMap(({ phone }) => phone ?? []),
      ...road.contacts.map(({ number }) => number),
    ];
    expect(new Set(numbers)).toEqual(new Set(['112', '1033']));
  });

  test('has Hindi for every name', () => {
    const named = [road, ...road.interchanges, ...road.plazas, ...road.amenities, ...road.contacts];
    expect(named.filter(({ nameHi, labelHi }) => !/\p{Script=Devanagari}/u.test(nameHi ?? labelHi))).toEqual(
      [],
    );
  });
});

testOnRealRoad('the full real road is sound, and has no errors without its optional fields', () => {
  const road = readRoadFile(REAL_ROAD_PATH);
  expect(checkRoad(road, NOW)).toEqual(SOUND);
  dropDirections(road);
  const { version, interchanges, plazas, rates, segments, amenities, contacts } = road;
  expect(
    checkRoad({ version, interchanges, plazas, rates, segments, amenities, contacts }, NOW).errors,
  ).toEqual([]);
});

test.each([
  ['a gap between segments', (road) => (road.segments[1].fromChainage = 75), /gap from km 74.2 to km 75/],
  [
    'segments that stop short',
    (road) => (road.segments[1].toChainage = 130),
    /gap from km 130 to km 133.903/,
  ],
  ['an overlap', (road) => (road.segments[1].fromChainage = 70), /overlap from km 70 to km 74.2/],
  ['order against km', (road) => (road.interchanges[0].order = 99), /Km must rise with order/],
  ['a shared order', (road) => (road.interchanges[1].order = 1), /both have order 1/],
  ['a shared id', (road) => (road.amenities[1].id = road.amenities[0].id), /Two amenities have the id/],
  ['a swapped plaza', (road) => swap(road.plazas[0]), /Kaniminike .*swapped/],
  ['a swapped amenity', (road) => swap(road.amenities[0]), /Sample .*swapped/],
  ['a swapped line', (road) => road.line.forEach(swap), /line has latitude and longitude swapped/],
  [
    'an interchange far from the line',
    (road) => (road.interchanges[4].lat += 0.1),
    /Channapatna is .* km from/,
  ],
  ['a class without a rate', (road) => road.rates.splice(1, 1), /Kaniminike has no rate for LCV/],
  ['a rate for no plaza', (road) => road.plazas.pop(), /rates for the plaza "gananguru"/],
  ['two rates for one day', (road) => road.rates.push(road.rates[0]), /two rates for Car/],
  ['two control centres', (road) => road.contacts.push(road.contacts[0]), /more than one CONTROL/],
  [
    'a contact that cannot be dialled',
    (road) => (road.contacts[0].number = '2000000'),
    /CONTROL contact has no whole number/,
  ],
  [
    'a line that runs out and back',
    (road) => road.line.push(...[...road.line].reverse()),
    /doubles back on itself near 12\./,
  ],
  ['too large a payload', (road) => (road.attribution = 'म'.repeat(1_700_000)), /5 MB at most/],
])('%s is an error', (_, edit, error) => {
  expect(checkAfter(edit).errors).toEqual([expect.stringMatching(error)]);
});

test.each([
  ['a likely one-way pair', dropDirections, /Kaniminike and Sheshagirihalli .*charged twice/],
  [
    'rates that start later',
    (road) => (road.rates[0].effectiveFrom = '2027-04-01'),
    /no rate in force yet for Car/,
  ],
  [
    'a plaza before the first interchange',
    (road) => (road.plazas[0].chainageKm = 17),
    /no journey pays there/,
  ],
  ['a km that its coordinates deny', (road) => (road.interchanges[4].chainageKm = 46), /apart by their km/],
  ['a distant amenity', (road) => (road.amenities[0].lat += 0.2), /km from the road's line/],
  ['a class without a limit', (road) => delete road.segments[0].speedLimitKmh.LCV, /no speed alert, for LCV/],
  ['an average above the limit', (road) => (road.segments[0].avgSpeedKmh = 110), /average speed above/],
  [
    'a place that is not at its km',
    (road) => (road.amenities[0].chainageKm += 5),
    /is given as km .*, but its coordinates are at km/,
  ],
  [
    'two numbers in one listing',
    (road) => (road.contacts[0].number = '1033 9000000001'),
    /The app dials 1033\./,
  ],
  ['an amenity that cannot be dialled', (road) => (road.amenities[0].phone = 'NA'), /offers no Call/],
  ['no control centre', (road) => road.contacts.shift(), /no CONTROL contact/],
  ['no line', (road) => delete road.line, /no line/],
])('%s is a warning', (_, edit, warning) => {
  expect(checkAfter(edit)).toEqual({
    errors: [],
    warnings: expect.arrayContaining([expect.stringMatching(warning)]),
  });
});

test('close plazas with different fares are not taken for a one-way pair', () => {
  const findings = checkAfter((road) => {
    dropDirections(road);
    road.rates[0].single = 185;
  });
  expect(findings).toEqual(SOUND);
});

test('it reports a gap exactly when the app has no end-to-end journey time', () => {
  const km = fc.constantFrom(0, 17.352, 17.353, 50, 74.2, 133.902, 133.903, 140);
  fc.assert(
    fc.property(fc.array(fc.tuple(km, km), { minLength: 1, maxLength: 5 }), (ends) => {
      const segments = ends.map(([fromChainage, toChainage]) => ({
        fromChainage,
        toChainage,
        avgSpeedKmh: 80,
        speedLimitKmh: {},
      }));
      const { errors } = checkAfter((road) => (road.segments = segments));
      const minutes = travelMinutes(segments, { lowM: 17_352, highM: 133_903 });
      expect(errors.some((error) => error.includes('gap'))).toBe(minutes === undefined);
    }),
    { seed: 275, numRuns: 200 },
  );
});
