import fc from 'fast-check';
import * as v from 'valibot';
import { holds } from '../../src/domain/__tests__/support';
import { chooseRoute } from '../../src/domain/road/journey';
import { quoteToll } from '../../src/domain/tolls/quote';
import { FIRST, LAST, shippedRoad } from '../../testing/roads';
import { ReferenceSchema } from '../reference';
import { ReferenceReplySchema } from '../replies/reference';

const ROAD = v.parse(ReferenceSchema, shippedRoad());
const NOTHING_BAD = { unreadableAmenities: 0, spoiltPlazaIds: [] };
const read = (change) => v.parse(ReferenceReplySchema, { ...ROAD, ...change });
const CAR_RATE = ROAD.rates.find((rate) => rate.plazaId === 'gananguru' && rate.vehicleClass === 'CAR');
const NEWER_RATE = { ...CAR_RATE, effectiveFrom: '2027-04-01' };
const PAIR = { entryId: FIRST, exitId: LAST, vehicleClass: 'CAR', single: 510, effectiveFrom: '2026-04-01' };
const OTHER_PAIRS = [
  { ...PAIR, exitId: 'maddur' },
  { ...PAIR, vehicleClass: 'LCV' },
];

/** The car's toll in 2027, or undefined where the reply is refused or gives none. */
function tollBy(change, entryId = FIRST, exitId = LAST) {
  const { success, output } = v.safeParse(ReferenceReplySchema, { ...ROAD, ...change });
  if (!success) return undefined;
  const route = chooseRoute(output.interchanges, { entryId, exitId });
  return quoteToll(output, { ...route, vehicleClass: 'CAR', date: '2027-06-01' }, 'single').total;
}

/** The row with some of its fields spoilt, or no row at all. */
function broken(row) {
  const junk = fc.constantFrom(undefined, null, '', [], {}, true);
  return fc.oneof(
    junk,
    fc
      .constantFrom({ vehicleClass: 'Car/Jeep/Van' }, { single: -1 }, { single: 'NA' })
      .map((fault) => ({ ...row, ...fault })),
    fc
      .dictionary(fc.constantFrom(...Object.keys(row)), junk, { minKeys: 1 })
      .map((faults) => ({ ...row, ...faults })),
  );
}

test("the spec's fields are enough, unknown ones are ignored, and an unreadable optional one is blank", () => {
  const { version, interchanges, plazas, rates, segments, amenities, contacts } = ROAD;
  const bare = { version, interchanges, plazas, rates, segments, amenities, contacts };
  const extras = { surprise: 1, towards: null, pairRates: '', annualPass: 'yes', line: [...ROAD.line, null] };
  expect(v.parse(ReferenceReplySchema, { ...bare, ...extras })).toEqual({ ...bare, ...NOTHING_BAD });
});

test('a road spelt loosely is the same road', () => {
  const road = { ...ROAD, pairRates: [PAIR] };
  const loose = JSON.stringify({ ...road, pairRates: [{ ...PAIR, monthly: '' }] }, (field, value) => {
    if (field === 'effectiveFrom') return `${value} 00:00:00`;
    if (field === 'number') return Number(value);
    return typeof value === 'number' ? String(value) : value;
  }).replace(/"[A-Z_]{2,}"(?<!"name":"\w+")/g, (value) => value.toLowerCase());
  expect(read(JSON.parse(loose))).toEqual({ ...road, ...NOTHING_BAD });
});

test.each([
  ['one interchange', { interchanges: ROAD.interchanges.slice(0, 1) }, /two interchanges/],
  ['a bad plaza', { plazas: [{ ...ROAD.plazas[0], chainageKm: null }] }, /^plazas\.0\.chainageKm/],
  ['plazas and no fares', { rates: [] }, /no fare/],
  ['a null among the rates', { rates: [...ROAD.rates, null] }, /names no plaza/],
  ['rates and none of their plazas', { plazas: [] }, /one of its plazas/],
  [
    'a bad pair fare with no exit',
    { pairRates: [PAIR, { ...PAIR, exitId: null }] },
    /names no entry and exit/,
  ],
  [
    'pair fares and none of their interchanges',
    { pairRates: [{ ...PAIR, exitId: 'x' }] },
    /its interchanges/,
  ],
  ['pair fares that are all bad', { pairRates: [{ ...PAIR, single: null }] }, /No readable row/],
  ['pair fares that are no list', { pairRates: { rows: [PAIR] } }, /Not a list/],
  ['amenities that are all bad', { amenities: [null, { id: 1 }] }, /amenities/],
])('a reply with %s is refused whole', (_, change, reason) => {
  expect(() => read(change)).toThrow(reason);
});

test('a bad amenity, contact or segment is dropped alone, and such amenities are counted', () => {
  const road = read({
    amenities: [null, { ...ROAD.amenities[0], category: 'SPA' }, ...ROAD.amenities],
    contacts: [{ role: 'CONTROL', label: 'Control', number: 'NA' }, ...ROAD.contacts],
    segments: [{ ...ROAD.segments[0], avgSpeedKmh: 0 }, ...ROAD.segments],
  });
  expect(road).toEqual({ ...ROAD, ...NOTHING_BAD, unreadableAmenities: 2 });
  expect(v.is(ReferenceSchema, road)).toBe(true);
});

test.each([{ single: null }, { returnTrip: '' }, { monthly: -1 }, { effectiveFrom: '2027-02-30' }])(
  'a rate row with %j makes its plaza and class unavailable, and no other',
  (fault) => {
    const { rates } = read({ rates: [...ROAD.rates, { ...NEWER_RATE, ...fault }] });
    expect(rates).toEqual(ROAD.rates.filter((rate) => rate !== CAR_RATE));
  },
);

test('a bad pair fare makes its pair and class unavailable, and no other', () => {
  expect(read({ pairRates: [PAIR, { ...PAIR, single: null }, ...OTHER_PAIRS] }).pairRates).toEqual(
    OTHER_PAIRS,
  );
});

test('a fare for a class that this release does not know costs nothing', () => {
  const vehicleClass = 'two_wheeler';
  const road = read({
    rates: [...ROAD.rates, { ...NEWER_RATE, vehicleClass }],
    pairRates: [PAIR, { ...PAIR, vehicleClass }],
  });
  expect([road.rates, road.pairRates]).toEqual([ROAD.rates, [PAIR]]);
});

test('however a newer rate is broken, its plaza is neither free nor at the older rate, with pair fares or without', () => {
  const roads = [{ rates: ROAD.rates }, { rates: [CAR_RATE], pairRates: [PAIR] }];
  expect(roads.map((road) => tollBy(road))).toEqual([355, 685]);
  holds(
    fc.property(broken(NEWER_RATE), fc.constantFrom(...roads), (row, road) => {
      expect(tollBy({ ...road, rates: [row, ...road.rates] })).toBeUndefined();
    }),
  );
});

test('however a pair fare is broken, no older or reverse fare stands in for it', () => {
  const road = { rates: [], pairRates: [PAIR, ...OTHER_PAIRS] };
  expect(tollBy(road, LAST, FIRST)).toBe(510);
  for (const [entryId, exitId] of [
    [FIRST, LAST],
    [LAST, FIRST],
  ]) {
    holds(
      fc.property(broken({ ...PAIR, entryId, exitId, effectiveFrom: '2027-04-01' }), (row) => {
        expect(tollBy({ ...road, pairRates: [...road.pairRates, row] }, entryId, exitId)).toBeUndefined();
      }),
    );
  }
});
