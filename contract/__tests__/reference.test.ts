import fc from 'fast-check';
import * as v from 'valibot';
import { holds } from '../../src/domain/__tests__/support';
import { shippedRoad } from '../../testing/roads';
import { ReferenceReplySchema, ReferenceSchema, RoadOutlineSchema } from '../reference';

const ROAD = { ...shippedRoad(), line: undefined };
const read = (change) => v.parse(ReferenceReplySchema, { ...ROAD, ...change });
const pairOf = ({ plazaId, vehicleClass }) => `${plazaId} ${vehicleClass}`;
const CAR_RATE = ROAD.rates.find((rate) => pairOf(rate) === 'gananguru CAR');
const NEWER_RATE = { ...CAR_RATE, effectiveFrom: '2027-04-01' };

test("the spec's fields are enough, unknown ones are ignored, and null is absent", () => {
  const { version, interchanges, plazas, rates, segments, amenities, contacts } = ROAD;
  const bare = { version, interchanges, plazas, rates, segments, amenities, contacts };
  expect(v.parse(ReferenceReplySchema, { ...bare, surprise: 1, towards: null, line: null })).toEqual(bare);
});

test.each([[[]], [ROAD.interchanges.slice(0, 1)], [undefined]])(
  'T9: a road needs two interchanges',
  (interchanges) => {
    expect(() => read({ interchanges })).toThrow(v.ValiError);
  },
);

test('a bad plaza refuses the whole reply, since leaving it out would lower the toll', () => {
  expect(() => read({ plazas: [{ ...ROAD.plazas[0], chainageKm: null }] })).toThrow(v.ValiError);
});

test('a bad amenity or contact is dropped alone', () => {
  const { amenities, contacts } = read({
    amenities: [null, { ...ROAD.amenities[0], category: 'SPA' }, ...ROAD.amenities],
    contacts: [{ role: 'CONTROL', label: 'Control', number: 'NA' }, ...ROAD.contacts],
  });
  expect([amenities, contacts]).toEqual([ROAD.amenities, ROAD.contacts]);
});

test.each([{ single: null }, { returnTrip: '260' }, { monthly: -1 }, { effectiveFrom: '2027-02-30' }])(
  'a rate row with %j makes its plaza and class unavailable, and no other',
  (fault) => {
    const { rates } = read({ rates: [...ROAD.rates, { ...NEWER_RATE, ...fault }] });
    expect(rates).toEqual(ROAD.rates.filter((rate) => rate !== CAR_RATE));
  },
);

test('a rate for a class that this release does not know costs nothing', () => {
  expect(read({ rates: [...ROAD.rates, { ...NEWER_RATE, vehicleClass: 'TWO_WHEELER' }] }).rates).toEqual(
    ROAD.rates,
  );
});

test('however a newer row is broken, the older rate never stands in for it, and the result can be cached', () => {
  const junk = fc.constantFrom(undefined, null, '', -1, [], {}, true);
  const broken = fc.oneof(
    junk,
    fc.constant({ ...NEWER_RATE, vehicleClass: 'Car' }),
    fc
      .dictionary(fc.constantFrom(...Object.keys(NEWER_RATE)), junk, { minKeys: 1 })
      .map((faults) => ({ ...NEWER_RATE, ...faults })),
  );
  holds(
    fc.property(broken, (row) => {
      const reference = read({ rates: [row, ...ROAD.rates] });
      expect(reference.rates.map(pairOf)).not.toContain('gananguru CAR');
      expect(v.is(ReferenceSchema, reference)).toBe(true);
    }),
  );
});

test('the bundled outline holds no rates', () => {
  expect(v.parse(RoadOutlineSchema, ROAD)).not.toHaveProperty('rates');
});
