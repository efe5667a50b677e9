import * as v from 'valibot';
import { ReferenceReplySchema } from '../../../../contract/replies/reference';
import { FIRST, LAST, shippedRoad } from '../../../../testing/roads';
import { testWithSample } from '../../__tests__/support';
import { chooseRoute } from '../../road/journey';
import { dateInIndia } from '../../time';
import { adviseCommute } from '../commute';
import { estimateJourney } from '../estimate';
import { quoteToll } from '../quote';

function ask(road, { entryId = FIRST, exitId = LAST, vehicleClass = 'CAR', date = '2026-04-01' } = {}) {
  return { ...chooseRoute(road.interchanges, { entryId, exitId }), vehicleClass, date };
}

const BACK = { entryId: LAST, exitId: FIRST };
const plazaIds = ({ lines }) => lines.map(({ paidAt }) => paidAt.id);

const CASES = {
  'end to end is 116.6 km, 89 min and ₹355 both ways, through different plazas'(road) {
    const [out, back] = [ask(road), ask(road, BACK)].map((question) => estimateJourney(road, question));
    for (const { distanceM, minutes, toll } of [out, back]) {
      expect([(distanceM / 1000).toFixed(1), minutes, toll.total]).toEqual(['116.6', 89, 355]);
    }
    expect(plazaIds(out.toll)).toEqual(['kaniminike', 'gananguru']);
    expect(plazaIds(back.toll)).toEqual(['gananguru', 'sheshagirihalli']);
  },
  'Return is ₹525, Monthly ₹11,700 and LCV Return ₹850'(road) {
    for (const way of [{}, BACK]) {
      expect(quoteToll(road, ask(road, way), 'return').total).toBe(525);
      expect(quoteToll(road, ask(road, way), 'monthly').total).toBe(11_700);
      expect(quoteToll(road, ask(road, { ...way, vehicleClass: 'LCV' }), 'return').total).toBe(850);
    }
  },
  'with no directions it is the plain sum, ₹535'(road) {
    const plazas = road.plazas.map(({ direction: _, ...plaza }) => plaza);
    expect(quoteToll({ ...road, plazas }, ask(road), 'single').total).toBe(535);
  },
  'Bidadi East to Mandya West is ₹0, with no advice on passes'(road) {
    const question = ask(road, { entryId: 'bidadi-east', exitId: 'mandya-west' });
    expect(quoteToll(road, question, 'single')).toEqual({ lines: [], total: 0 });
    expect(adviseCommute(road, question, 20)).toBeUndefined();
  },
  'the annual pass wins for a private car, at no less than a twelfth of its price'(road) {
    const [at1, at22] = [1, 22].map((trips) => adviseCommute(road, ask(road), trips));
    expect(at22.options[0]).toEqual({ fare: 'annual', cost: 1_353 });
    expect(at1.options[0]).toEqual({ fare: 'annual', cost: 256 });
  },
  'without it, returns win at 22 round trips, the pass at 23, and the pass with one return at 26'(road) {
    const [at22, at23, at26] = [22, 23, 26].map((trips) => adviseCommute(road, ask(road), trips));
    expect(at22.options[1]).toEqual({ fare: 'returns', cost: 11_550 });
    expect(at23.options.slice(1, 3)).toEqual([
      { fare: 'pass', cost: 11_700 },
      { fare: 'returns', cost: 12_075 },
    ]);
    expect(at23.pass).toEqual({ breakEvenTrip: 23, tripsPastCap: 0 });
    expect([at26.options[1], at26.pass.tripsPastCap]).toEqual([{ fare: 'pass', cost: 12_225 }, 1]);
  },
  'the annual pass gives a car 50 round trips for ₹3,075, and nothing to an LCV'(road) {
    expect(adviseCommute(road, ask(road), 1).annual).toMatchObject({
      crossingsPerTrip: 4,
      roundTrips: 50,
      price: 3_075,
    });
    expect(adviseCommute(road, ask(road, { vehicleClass: 'LCV' }), 1).annual).toBeUndefined();
  },
  'Gananguru has no rate at 18:29 UTC on 31 March, and at 18:31 the toll is ₹355'(road) {
    const at = (time) =>
      quoteToll(road, ask(road, { date: dateInIndia(Date.parse(`2026-03-31T${time}Z`)) }), 'single');
    expect(at('18:29').total).toBeUndefined();
    expect(at('18:29').lines[1]).toMatchObject({ paidAt: { id: 'gananguru' }, fare: undefined });
    expect(at('18:31').total).toBe(355);
  },
};

describe('on the road that ships', () => {
  test.each(Object.entries(CASES))('%s', (_, check) => check(v.parse(ReferenceReplySchema, shippedRoad())));
});

describe('on the full sample road', () => {
  for (const [title, check] of Object.entries(CASES)) {
    testWithSample(title, 'bengaluru-mysuru.json', (text) =>
      check(v.parse(ReferenceReplySchema, JSON.parse(text))),
    );
  }
});
