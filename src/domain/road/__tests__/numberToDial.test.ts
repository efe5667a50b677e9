import fc from 'fast-check';
import { holds } from '../../__tests__/support';
import { numberToDial } from '../numberToDial';

test.each([
  ['112', '112'],
  ['9000000001  9000000002', '9000000001'],
  ['1033 9000000001', '1033'],
  ['112 100 1033', '112'],
  ['1033 (24x7)', '1033'],
  ['Toll free: 10-33', '1033'],
  ['14567', '14567'],
  ['1800 425 1111 24x7', '18004251111'],
  ['1800 4251 111 9000000001', '18004251111'],
  ['1800-11-4000', '1800114000'],
  ['+91 (0)821 2000000', '+918212000000'],
  ['91 90000 00001', '+919000000001'],
  ['9120000001 78', '9120000001'],
  ['(0821) 200 0000', '08212000000'],
  ['1429 - 200000', '01429200000'],
  ['90000 00001', '9000000001'],
  ['९०००० ००००१', '9000000001'],
  ['90000000019000000002', '9000000001'],
  ['1) 90000 00001 (Day) 2) 90000 00002', '9000000001'],
  ['NH-101 patrol, gate 120: 9000000001', '9000000001'],
  ['900000001, 9000000002', '9000000002'],
  ['0821 20000 9000000002', '9000000002'],
])('the listing "%s" dials %s', (listing, number) => {
  expect(numberToDial(listing)).toBe(number);
});

test.each([
  'NA',
  '',
  '0',
  '&nbsp;',
  '2000000',
  '900000001',
  '90000000012',
  '9.19E+11',
  '+1 2125550100',
  '9000 90001 90000 00002',
])('the listing "%s" holds no whole number', (listing) => expect(numberToDial(listing)).toBeUndefined());

test('of several mobiles, however they are grouped and separated, the first is dialled, and reads as itself', () => {
  const mobile = fc.integer({ min: 6e9, max: 1e10 - 1 }).map(String);
  const within = fc.constantFrom('', ' ', '-');
  const between = fc.constantFrom(' ', '-', ', ', '/', '\r\n', ' (Day) ', ' or ');
  holds(
    fc.property(
      fc.array(mobile, { minLength: 1, maxLength: 4 }),
      within,
      between,
      (numbers, gap, separator) => {
        const listing = numbers.map((each) => each.slice(0, 5) + gap + each.slice(5)).join(separator);
        expect([numberToDial(listing), numberToDial(numbers[0])]).toEqual([numbers[0], numbers[0]]);
      },
    ),
  );
});
