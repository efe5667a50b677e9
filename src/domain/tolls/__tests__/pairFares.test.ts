import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { VEHICLE_CLASSES } from '../../../../contract/reference';
import { sampleData } from '../../../../testing/roads';
import { holds, testWithSample } from '../../__tests__/support';
import { chooseRoute } from '../../road/journey';
import { adviseCommute } from '../commute';
import { nextTollChange, quoteToll, tollLeft, TRIP_TYPES } from '../quote';
import { chargingOf } from '../tariff';

const IDS = ['a', 'b', 'c', 'd'];
const INTERCHANGES = IDS.map((id, index) => ({ id, chainageKm: index * 10 }));
const DATED = { vehicleClass: 'CAR', effectiveFrom: '2026-01-01' };
const TODAY = '2026-06-01';

const fare = ([entryId, exitId], single, fields = {}) => ({ entryId, exitId, single, ...DATED, ...fields });
const roadOf = (...pairRates) => ({ plazas: [{ id: 'booth', chainageKm: 10 }], rates: [], pairRates });
const withBridge = (road, plaza = {}) => ({
  ...road,
  plazas: [...road.plazas, { id: 'bridge', chainageKm: 15, ...plaza }],
  rates: [{ plazaId: 'bridge', single: 40, returnTrip: 60, monthly: 900, ...DATED }],
});
const ask = ([entryId, exitId], fields = {}, interchanges = INTERCHANGES) => ({
  ...chooseRoute(interchanges, { entryId, exitId }),
  vehicleClass: 'CAR',
  date: TODAY,
  ...fields,
});
const totals = (road, ends) => TRIP_TYPES.map((tripType) => quoteToll(road, ask(ends), tripType).total);
const payments = ({ lines }) => lines.map(({ paidAt, fare }) => [paidAt.id, fare]);

testWithSample(
  'every pair and class of a real tariff costs the sheet’s fare, both ways',
  'pair-fares/fares.csv',
  (text) => {
    const places = parse(readFileSync(sampleData('pair-fares/interchanges.csv')), { from: 2 });
    const interchanges = places.map(([id, km]) => ({ id, chainageKm: Number(km) }));
    const rows = parse(text, { from: 2 });
    const classNames = [...new Set(rows.map((row) => row[2]))];
    const road = roadOf(
      ...rows.map((row) =>
        fare(row, Number(row[3]), { vehicleClass: VEHICLE_CLASSES[classNames.indexOf(row[2])] }),
      ),
    );
    const total = (ends, vehicleClass) =>
      quoteToll(road, ask(ends, { vehicleClass }, interchanges), 'single').total;

    expect(road.pairRates).toHaveLength(28 * 6);
    for (const { entryId, exitId, vehicleClass, single } of road.pairRates) {
      expect([total([entryId, exitId], vehicleClass), total([exitId, entryId], vehicleClass)]).toEqual([
        single,
        single,
      ]);
    }
    expect(total(['Aix Sud', 'Allonzier'], 'CAR')).toBe(510);
  },
);

test('the fare is the latest row in force for that way, else for the reverse, else there is no total', () => {
  const ends = fc.shuffledSubarray(IDS, { minLength: 2, maxLength: 2 });
  const dates = ['2025-04-01', TODAY, '2026-06-02'];
  const row = fc.tuple(ends, fc.constantFrom('CAR', 'LCV'), fc.constantFrom(...dates));
  holds(
    fc.property(
      fc.uniqueArray(row, { minLength: 1, maxLength: 40, size: 'max', selector: String }),
      ends,
      (rows, [from, to]) => {
        const road = roadOf(
          ...rows.map(([pair, vehicleClass, effectiveFrom], index) =>
            fare(pair, index, { vehicleClass, effectiveFrom }),
          ),
        );
        const preferred = [`${from},${to}`, `${to},${from}`].flatMap((way) => [
          `${way},CAR,${dates[1]}`,
          `${way},CAR,${dates[0]}`,
        ]);
        const expected = preferred.map((key) => rows.map(String).indexOf(key)).find((index) => index >= 0);
        expect(quoteToll(road, ask([from, to]), 'single').total).toBe(expected);
      },
    ),
  );
});

test('a missing pair is not made up from its hops', () => {
  expect(totals(roadOf(fare('ab', 100), fare('bc', 100)), 'ac')).toEqual([undefined, undefined, undefined]);
});

test('with single fares only, a return is each way’s own single, and no pass is offered', () => {
  const road = roadOf(fare('ac', 100.4), fare('ca', 120.4));
  expect(totals(road, 'ac')).toEqual([100, 220, undefined]);
  expect(payments(quoteToll(road, ask('ca'), 'return'))).toEqual([
    ['a', 120],
    ['c', 100],
  ]);
  expect(quoteToll(withBridge(road), ask('ac'), 'monthly')).toEqual({ lines: [], hasNoPass: true });
  expect(adviseCommute(road, ask('ac'), 10)).toEqual({ options: [{ fare: 'singles', cost: 2_200 }] });
});

test('a plaza with rates of its own is added, and a booth with none is not', () => {
  const road = roadOf(
    fare('ac', 100, { returnTrip: 150, monthly: 3_000 }),
    fare('ac', 160, { vehicleClass: 'LCV' }),
  );
  expect([chargingOf(road), totals(road, 'ac')]).toEqual(['pairs', [100, 150, 3_000]]);
  expect([chargingOf(withBridge(road)), totals(withBridge(road), 'ac')]).toEqual(['both', [140, 210, 3_900]]);
  expect(quoteToll(withBridge(road), ask('ac', { vehicleClass: 'LCV' }), 'single').total).toBeUndefined();
});

test('an entry and its exit are one crossing of the annual pass', () => {
  const road = { ...roadOf(fare('ac', 100)), annualPass: { price: 3_000, crossings: 200 } };
  expect(adviseCommute(road, ask('ac'), 20).options[0]).toEqual({ fare: 'annual', cost: 600 });
  expect(adviseCommute(withBridge(road), ask('ac'), 20).annual.crossingsPerTrip).toBe(4);
});

test('a coming change is foretold from either way’s row', () => {
  const road = roadOf(fare('ac', 100), fare('ac', 110, { effectiveFrom: '2027-04-01' }));
  for (const ends of ['ac', 'ca']) {
    expect(nextTollChange(road, ask(ends), 'return')).toEqual({ date: '2027-04-01', total: 220 });
  }
});

describe('on the road', () => {
  const road = withBridge(roadOf(fare('ac', 100), fare('ad', 130), fare('ab', 60)));

  test('a plaza drops out once it is behind, and the whole fare stays due at the exit', () => {
    expect(payments(tollLeft(road, ask('ac'), 15_000))).toEqual([
      ['bridge', 40],
      ['c', 100],
    ]);
    expect(payments(tollLeft(road, ask('ac'), 15_001))).toEqual([['c', 100]]);
  });

  test('another exit is priced from the entry, also after turning round', () => {
    expect(tollLeft(road, ask('ad'), 20_500).total).toBe(130);
    expect(payments(tollLeft(road, ask('ab'), 19_000))).toEqual([
      ['bridge', 40],
      ['b', 60],
    ]);
  });

  test('a one-way plaza at the exit is due up to the exit itself', () => {
    const atExit = withBridge(roadOf(), { chainageKm: 0, direction: 'DOWN' });
    expect([1, 0].map((atM) => tollLeft(atExit, ask('ca'), atM).total)).toEqual([40, 40]);
  });
});
