import * as v from 'valibot';
import { shippedRoad } from '../../testing/roads';
import { ReferenceSchema, RoadOutlineSchema } from '../reference';

test('the strict schema takes the shipped road, and no loose spelling of it', () => {
  const road = shippedRoad();
  expect(v.is(ReferenceSchema, road)).toBe(true);
  for (const fault of [{ single: '180' }, { vehicleClass: 'car' }, { plazaId: 7 }]) {
    expect(v.is(ReferenceSchema, { ...road, rates: [{ ...road.rates[0], ...fault }] })).toBe(false);
  }
});

test('the bundled outline holds no rates', () => {
  expect(v.parse(RoadOutlineSchema, shippedRoad())).not.toHaveProperty('rates');
});
