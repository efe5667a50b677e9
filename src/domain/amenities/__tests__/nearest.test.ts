import fc from 'fast-check';
import { holds, travel } from '../../__tests__/support';
import { isAhead, metresTo, nearestFirst, servedDirection } from '../nearest';

const HERE = { lat: 12.6, lng: 77 };

test('at km 50 going up, fuel is on the other side, behind and ahead', () => {
  expect(servedDirection({ chainageKm: 50.2, side: 'RHS' })).toBe('DOWN');
  expect(isAhead({ chainageKm: 49.5 }, 50_000, 'UP')).toBe(false);
  expect(isAhead({ chainageKm: 56 }, 50_000, 'UP')).toBe(true);
  expect(isAhead({ chainageKm: 56 }, 50_000, 'DOWN')).toBe(false);
  expect(['LHS', 'BOTH'].map((side) => servedDirection({ side }))).toEqual(['UP', undefined]);
});

test('a category is listed alone, nearest first by straight line', () => {
  const spot = fc.record({
    hundredsOfM: fc.nat(1_500),
    bearing: fc.nat(359),
    category: fc.constantFrom('FUEL', 'HOSPITAL'),
  });
  holds(
    fc.property(fc.array(spot), (spots) => {
      const amenities = spots.map((each) => ({
        ...each,
        ...travel(HERE, each.bearing, each.hundredsOfM * 100),
      }));
      const expected = spots
        .filter(({ category }) => category === 'HOSPITAL')
        .map(({ hundredsOfM }) => hundredsOfM);
      const listed = nearestFirst(amenities, { point: HERE }, 'HOSPITAL');
      expect(listed.map((amenity) => Math.round(metresTo(amenity, { point: HERE }) / 100))).toEqual(
        expected.sort((a, b) => a - b),
      );
    }),
  );
});

test('without a position they are listed by km from an interchange, either way', () => {
  const amenities = [60, 47, 51].map((chainageKm) => ({ chainageKm }));
  expect(nearestFirst(amenities, { chainageM: 50_000 }).map(({ chainageKm }) => chainageKm)).toEqual([
    51, 47, 60,
  ]);
});
