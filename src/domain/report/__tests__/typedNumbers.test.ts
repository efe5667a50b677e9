import fc from 'fast-check';
import { holds } from '../../__tests__/support';
import { readKmMarker, readMobileNumber, withoutMobileNumbers } from '../typedNumbers';

test.each(['+91 90000 00000', '090000-00000', '९०००००००००', '\u202a+91 (0) 90000 00000\u202c'])(
  '%s is sent as 9000000000',
  (typed) => {
    expect(readMobileNumber(typed)).toBe('9000000000');
  },
);

test.each(['5000000000', '900abcdefg', '900000000', '90000000000', '+1 9000000000', '+91 90000000'])(
  '%s is refused',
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

test.each([
  ['call +91 90000-00001, truck down', 'call, truck down'],
  ['km 84 09000000001 please', 'km 84 please'],
  ['मोबाइल ९०००० ००००१ है', 'मोबाइल है'],
  ['Ph:9000000001', 'Ph'],
  ['No.900.000.0001 or 9000000002', 'No. or'],
  ['(+91) 9 0 0 0 0 0 0 0 0 1', ''],
])('the mobile number in "%s" is taken out', (typed, text) => {
  const found = withoutMobileNumbers(typed);
  expect([found.text, found.numbers[0]]).toEqual([text, '9000000001']);
});

test.each([
  'KA 09 AB 1234 at km 84.3',
  'at 12.57568371, 77.01894782',
  'on 7-01-2027 100 m back',
  'bill 123456789012',
])('"%s" holds none', (text) => expect(withoutMobileNumbers(text)).toEqual({ text, numbers: [] }));
