import fc from 'fast-check';
import { holds } from '../../__tests__/support';
import { readKmMarker, readMobileNumber } from '../typedNumbers';

test.each(['+91 90000 00000', '090000-00000', '९०००००००००', '\u202a+91 (0) 90000 00000\u202c'])(
  'Q17: %s is sent as 9000000000',
  (typed) => {
    expect(readMobileNumber(typed)).toBe('9000000000');
  },
);

test.each(['5000000000', '900abcdefg', '900000000', '90000000000', '+1 9000000000', '+91 90000000'])(
  'Q17: %s is refused',
  (typed) => {
    expect(readMobileNumber(typed)).toBeUndefined();
  },
);

test('any mobile number survives any usual prefix and spacing, even one that starts with 91', () => {
  const number = fc.stringMatching(/^(91|[6-9][0-9])[0-9]{8}$/);
  const prefix = fc.constantFrom('', '0', '91', '+91', '+91-', '0091 ');
  holds(
    fc.property(number, prefix, fc.nat(10), fc.constantFrom(' ', '-'), (digits, before, at, gap) => {
      expect(readMobileNumber(before + digits.slice(0, at) + gap + digits.slice(at))).toBe(digits);
    }),
  );
});

test.each([
  ['0', 0],
  ['84.3', 84_300],
  ['84,35', 84_350],
  ['Km. 84+050', 84_050],
  ['किमी ८४.३', 84_300],
  ['', undefined],
  ['-4', undefined],
  ['1e3', undefined],
  ['84.3.1', undefined],
])('the km marker "%s" is %s m', (typed, metres) => {
  expect(readKmMarker(typed)).toBe(metres);
});
