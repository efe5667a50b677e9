import fc from 'fast-check';
import { DIRECTIONS } from '../../../../contract/fields';
import { INCIDENT_TYPES } from '../../../../contract/incidents';
import { shortCodeOf } from '../shortCode';
import { MAX_SMS_LENGTH, smsOf, smsRecipient } from '../sms';

const REPORT = {
  type: 'BREAKDOWN',
  lat: 12.575641,
  lng: 77.018932,
  chainageKm: 84.25,
  direction: 'UP',
  observedAt: '2027-01-06T19:30:00Z',
  description: 'Flat tyre',
  callbackPhone: '9000000000',
};
const NAMES = { road: 'Bengaluru–Mysuru Expressway (NH-275)', towards: 'Mysūru' };
const ENDING = `GPS 12.57564,77.01893 Code ${shortCodeOf(REPORT)}`;

test('it gives the type, road, km, side, time in India, coordinates and code', () => {
  expect(smsOf(REPORT, NAMES)).toBe(
    `BREAKDOWN on Bengaluru-Mysuru Expressway (NH-275), km 84.3, towards Mysuru, at 01:00. ${ENDING}`,
  );
});

test.each([
  ['no side', { direction: undefined }, {}, 'on the expressway, km 84.3, side not known'],
  ['km 0', { chainageKm: 0 }, { towards: 'Pune' }, 'on the expressway, km 0.0, towards Pune'],
  ['no km', { chainageKm: undefined }, { towards: 'Pune' }, 'off the expressway'],
  [
    'names in Devanagari only',
    { direction: 'DOWN' },
    { road: 'यमुना एक्सप्रेसवे (1)', towards: 'आगरा' },
    'on the expressway, km 84.3, km numbers falling',
  ],
])('with %s it says only what is known', (_, fields, names, place) => {
  expect(smsOf({ ...REPORT, ...fields }, names)).toBe(`BREAKDOWN ${place}, at 01:00. ${ENDING}`);
});

test('whatever the names, it is one part in the SMS alphabet, and ends in the coordinates and code', () => {
  const name = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 200, size: 'max' }),
    fc.string({ maxLength: 400, size: 'max' }),
  );
  const degrees = (most) => fc.double({ min: -most, max: most, noNaN: true });
  const report = fc.record({
    type: fc.constantFrom(...INCIDENT_TYPES),
    lat: degrees(90),
    lng: degrees(180),
    chainageKm: fc.option(fc.double({ min: 0, max: 9999, noNaN: true }), { nil: undefined }),
    direction: fc.constantFrom(undefined, ...DIRECTIONS),
    observedAt: fc.constant(REPORT.observedAt),
  });
  fc.assert(
    fc.property(report, name, name, (content, road, towards) => {
      const text = smsOf(content, { road, towards });
      expect(text).toMatch(/^[A-Za-z\d ().,:&/'-]+$/);
      expect(text.length).toBeLessThanOrEqual(MAX_SMS_LENGTH);
      expect(text).toContain(
        `${content.lat.toFixed(5)},${content.lng.toFixed(5)} Code ${shortCodeOf(content)}`,
      );
    }),
    { seed: 15 },
  );
});

test.each([
  ['56 070', '56070'],
  ['+91 90000-00000', '+919000000000'],
  ['9000000000?body=x&cc=1', '9000000000'],
  ['ask at the plaza', undefined],
  [undefined, undefined],
])('the listing %s goes to %s', (listing, recipient) => {
  expect(smsRecipient(listing)).toBe(recipient);
});
