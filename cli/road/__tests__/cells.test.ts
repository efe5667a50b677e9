import fc from 'fast-check';
import { readVehicleClass } from '../cells/choices';
import { readDate } from '../cells/dates';
import { readKm, readLatitude, readLongitude, readRupees, readSpeed } from '../cells/numbers';
import { readHindi, readPhone } from '../cells/text';

const SEEDED = { seed: 275, numRuns: 200 };

describe('rupees', () => {
  test.each([
    ['₹1,23,450', 123450],
    ['Rs. 180/-', 180],
    ['180.00', 180],
    ['123,450.50', 123450.5],
    ['180,00', 180],
    ['INR 5 920', 5920],
    ['१८०', 180],
    ['0', 0],
  ])('%s is %d', (text, amount) => expect(readRupees(text)).toBe(amount));

  test.each(['NA', '16+5', '-180', '180/265', '1,2,3', '18 0', '$180', '1e3', '₹', '99999999999'])(
    '%s is refused',
    (text) => expect(() => readRupees(text)).toThrow(text),
  );

  test('5.920 is refused, since it has two readings', () => {
    expect(() => readRupees('5.920')).toThrow('could be 5920 or 5.92');
  });

  test('any amount survives Indian and Western currency formats', () => {
    fc.assert(
      fc.property(fc.nat(999_999_999), fc.constantFrom('en-IN', 'en-US'), (paise, locale) => {
        const text = (paise / 100).toLocaleString(locale, { style: 'currency', currency: 'INR' });
        expect(readRupees(text)).toBe(paise / 100);
      }),
      SEEDED,
    );
  });
});

describe('km', () => {
  test.each(['Km 23+900', '23.900', 'Km. 23.9', 'Ch. 23+900', '23/900', '23.9 km', '23,9'])(
    '%s is 23.9',
    (text) => expect(readKm(text)).toBe(23.9),
  );

  test.each([
    ['23+9', 'not a km'],
    ['23900', 'looks like metres'],
    ['1,250', 'could be km 1250 or km 1.25'],
  ])('%s is refused', (text, cause) => expect(() => readKm(text)).toThrow(cause));

  test('km+metres agrees with the decimal to the metre', () => {
    fc.assert(
      fc.property(fc.nat(4_000_000), (metres) => {
        const stone = `${Math.floor(metres / 1000)}+${String(metres % 1000).padStart(3, '0')}`;
        expect(readKm(stone)).toBe(metres / 1000);
      }),
      SEEDED,
    );
  });
});

describe('dates', () => {
  test.each([
    '01/04/2026',
    '01-Apr-2026',
    '1.4.2026',
    '1/4/26',
    '1/4/2026',
    '01-APR-26',
    '01Apr2026',
    '1st April, 2026',
    'April 1, 2026',
    'Wednesday, 1 April 2026',
    'w.e.f. 01.04.2026',
    '01/04/2026 12:00:00 AM',
    '2026-04-01',
    '2026/4/1',
    '20260401',
    '2026-04-01T00:00:00',
    '2026-04-01T00:00:00+05:30',
    '2026-03-31T18:30:00.000Z',
  ])('%s is 2026-04-01', (text) => expect(readDate(text)).toBe('2026-04-01'));

  test('a second before midnight in India is still the day before', () => {
    expect(readDate('2026-03-31T18:29:59Z')).toBe('2026-03-31');
  });

  test.each([
    ['04/13/2026', 'month first'],
    ['4/1/2026', 'Write 01-Apr-2026 or 04-Jan-2026'],
    ['07-01-26', 'may have the month first'],
    ['6/3/2024', 'may have the month first'],
    ['46113', 'day number'],
    ['30/02/2026', 'not a date'],
    ['2026-02-30T00:00:00Z', 'not a date'],
    ['April 2026', 'not a date'],
    ['Apr-26', 'not a date'],
    ['01/04/0226', 'not a date'],
  ])('%s is refused', (text, cause) => expect(() => readDate(text)).toThrow(cause));

  test('any day survives each of the date styles used in India, unless it could be a US first of the month', () => {
    const days = fc.date({ min: new Date('2010-01-01'), max: new Date('2068-01-01'), noInvalidDate: true });
    fc.assert(
      fc.property(days, fc.constantFrom('short', 'medium', 'long', 'full'), (day, dateStyle) => {
        const text = day.toLocaleDateString('en-IN', { dateStyle, timeZone: 'UTC' });
        fc.pre(!/^([2-9]|1[0-2])\/0?1\//.test(text.replace(/^0/, '')));
        expect(readDate(text)).toBe(day.toISOString().slice(0, 10));
      }),
      SEEDED,
    );
  });
});

test.each([
  ['Car/Jeep/Van', 'CAR'],
  ['Car, Jeep or Van', 'CAR'],
  ['LCV', 'LCV'],
  ['Bus/Truck', 'BUS_TRUCK'],
  ['BUS_TRUCK', 'BUS_TRUCK'],
  ['Upto 3 Axle', 'THREE_AXLE'],
  ['Up to 3 Axle Vehicle', 'THREE_AXLE'],
  ['4 to 6 Axle', 'HCM_EME'],
  ['HCM/EME', 'HCM_EME'],
  ['7 or more Axle', 'OVERSIZED'],
  ['7 or more axles', 'OVERSIZED'],
])('%s is %s, in any case', (text, code) => {
  expect([text, text.toUpperCase(), text.toLowerCase()].map(readVehicleClass)).toEqual([code, code, code]);
});

test('coordinates are decimal or in degrees, minutes and seconds', () => {
  expect(['12.86', '12.86° N', '12,86', `12°51'36"N`].map(readLatitude)).toEqual([
    12.86, 12.86, 12.86, 12.86,
  ]);
  expect(() => readLatitude('77.43 E')).toThrow('not a latitude');
  expect(() => readLongitude('774311')).toThrow('not a longitude');
});

test('a speed may carry its unit, and must be plausible', () => {
  expect(['100', '100 km/h', '100kmph'].map(readSpeed)).toEqual([100, 100, 100]);
  for (const text of ['0', '1000', '60 mph']) expect(() => readSpeed(text)).toThrow('not a speed');
});

test('Hindi that was saved as question marks is refused', () => {
  expect(() => readHindi('???? ???')).toThrow('CSV UTF-8');
});

test('a phone cell holds digits', () => {
  expect(readPhone('1033.0')).toBe('1033');
  expect(() => readPhone('ask at the desk')).toThrow('not a phone number');
});
