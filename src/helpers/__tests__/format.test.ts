import fc from 'fast-check';
import { shippedRoad } from '../../../testing/roads';
import { formatFor } from '../format';
import { placeSentence } from '../placeWords';

const english = formatFor('en', 'km');
const hindi = formatFor('hi', 'km');
const miles = formatFor('en', 'miles');

test('rupees use Indian grouping', () => {
  expect(english.rupees(123450)).toBe('₹1,23,450');
  fc.assert(
    fc.property(fc.nat(), (amount) => english.rupees(amount) === `₹${amount.toLocaleString('en-IN')}`),
    { seed: 1 },
  );
});

test('distance rounds to 0.1, and km markers stay in km', () => {
  expect([english.distance(116_550), english.distance(1_049), hindi.distance(0)]).toEqual([
    '116.6 km',
    '1.0 km',
    '0.0 किमी',
  ]);
  expect([miles.distance(116_551), miles.speed(100), miles.marker(84_300)]).toEqual([
    '72.4 mi',
    '62 mph',
    'km 84.3',
  ]);
});

test('times and days are India’s', () => {
  const now = Date.parse('2026-04-01T19:00:00Z');
  expect(english.when(Date.parse('2026-04-01T18:45:00Z'), now)).toBe('00:15');
  expect(english.when(Date.parse('2026-04-01T18:15:00Z'), now)).toBe('Yesterday, 23:45');
  expect(hindi.when(Date.parse('2026-03-01T06:30:00Z'), now)).toBe('1 मार्च 2026, 12:00');
});

test.each([
  [59_999, 'just now'],
  [-5_000, 'just now'],
  [60_000, '1 min ago'],
  [3_600_000, '1 h ago'],
  [5_400_000, '1 h 30 min ago'],
  [2 * 86_400_000, '2 days ago'],
])('%i ms ago reads "%s"', (ms, words) => {
  expect(english.ago(0, ms)).toBe(words);
});

test('a place is a sentence to read out, named after the end interchanges when the road has no "towards"', () => {
  const road = shippedRoad();
  const spot = { standing: 'on', chainageM: 84_300, direction: 'DOWN' };
  expect(placeSentence(road, spot, english)).toBe('km 84.3, towards Bengaluru, 10.0 km after Mandya East');
  expect(placeSentence(road, { ...spot, direction: 'UP' }, hindi)).toBe(
    'किमी 84.3, मैसूरु की ओर, मद्दूर से 4.6 किमी आगे',
  );
  expect(placeSentence({ ...road, towards: undefined }, spot, english)).toContain(
    'towards Bengaluru (NICE Road, Kengeri)',
  );
});

test('in miles, a speed just over the limit still shows above it', () => {
  const { speed, speedBeside } = formatFor('en', 'miles');
  expect([speed(80), speedBeside(80, 80), speedBeside(81, 80)]).toEqual(['50 mph', '50 mph', '51 mph']);
});
