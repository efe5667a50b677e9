import path from 'node:path';
import fc from 'fast-check';
import { VEHICLE_CLASSES } from '../../../contract/reference';
import { checkRoad } from '../checkRoad';
import { exportRoad } from '../exportRoad';
import { fareTable } from '../fareTable';
import { readRoadFile } from '../roadFile';
import { NOW, sampleRoad, testOnSamples, workspace } from './workspace';

const HEADER = 'Entry,Exit,Vehicle class,Single,Effective from';
const TITLE = 'Car/Jeep/Van fares w.e.f. 01.04.2026';
const TOP = 'From / To,Westgate,Mill Road,Eastport';
const WHOLE = [TOP, 'Westgate,-,40,90', 'Mill Road,40,-,60', 'Eastport,90,60,-'];
const listFor = (vehicleClass, date = '01-Apr-2026') =>
  ['Westgate,Mill Road,_,40', 'Westgate,Eastport,_,90', 'Mill Road,Eastport,_,60'].map(
    (row) => `${row.replace('_', vehicleClass)},${date}`,
  );
const EVERY_CLASS = VEHICLE_CLASSES.flatMap((each) => listFor(each));

const unpricedRoad = () => sampleRoad('interchanges.csv', 'segments.csv', 'line.geojson', 'contacts.csv');

async function roadWith(lines, options?) {
  const place = await unpricedRoad();
  return { ...place, ...(await place.importSheets({ 'f.csv': lines }, options)) };
}

function singles(place, date = '2026-04-01') {
  const road = readRoadFile(place.roadFile);
  return fareTable(road, road.interchanges, 'CAR', date).map((row) => row.map((rate) => rate?.single));
}

test('a list of single fares gives one row a pair, in a road file of format 2', async () => {
  const place = await roadWith([HEADER, ...listFor('Car')]);
  expect(place.changes[0]).toBe(
    'Added fare Westgate to Mill Road and back, Car/Jeep/Van, from 2026-04-01: Single ₹40',
  );
  expect(place.road().format).toBe(2);
  expect(place.road().pairRates).toEqual(
    [
      ['westgate', 'mill-road', 40],
      ['westgate', 'eastport', 90],
      ['mill-road', 'eastport', 60],
    ].map(([entryId, exitId, single]) => ({
      entryId,
      exitId,
      vehicleClass: 'CAR',
      single,
      effectiveFrom: '2026-04-01',
    })),
  );
});

test.each([
  ['a whole grid under a title', [TITLE, '', ...WHOLE]],
  [
    'a grid with its class and date given as options',
    WHOLE,
    { vehicleClass: 'CAR', effectiveFrom: '2026-04-01' },
  ],
  ['a grid with a bare date in its title', ['Car toll rates, 01.04.2026', ...WHOLE]],
  ['a grid with another date nearer to it', [TITLE, 'Revised 15.03.2026', ...WHOLE]],
  ['the upper triangle', [TITLE, TOP, 'Westgate,0,40,90', 'Mill Road,,0,60', 'Eastport']],
  [
    'the lower triangle, without its empty row and column',
    [TITLE, 'Entry;Westgate;Mill Road', 'Mill Road;₹40', 'Eastport;90;60'],
  ],
  [
    'a grid with serial numbers, km, remarks and no corner',
    [
      TITLE,
      'No.,,Km,Westgate,Mill Road,Eastport,Remarks',
      '1,Westgate,0,X,40,90,New',
      '2,Mill Road,21.4,40,X,60',
    ],
  ],
  [
    'a list with the classes as columns',
    [
      'Printed on 05/03/2026',
      'From 1 April 2026',
      'From,To,Car',
      'Eastport,Westgate,90',
      'Westgate,Mill Road,40',
      'Mill Road,Eastport,60',
      'Eastport,Eastport,0',
    ],
  ],
])('%s gives the same road as a list', async (_, lines, options = {}) => {
  const other = await roadWith(lines, options);
  expect(other.errors).toEqual([]);
  expect(other.text()).toBe((await roadWith([HEADER, ...listFor('Car')])).text());
});

test('grids under one another each take their class and kind of fare from their own title', async () => {
  const place = await roadWith([
    'Tariff from 01-Apr-2026',
    'Car',
    ...WHOLE,
    '',
    '4 to 6 Axle',
    ...WHOLE,
    'Car: return journey',
    TOP,
    'Westgate,,65',
  ]);
  expect(place.road().pairRates.slice(0, 2)).toMatchObject([
    { vehicleClass: 'CAR', single: 40, returnTrip: 65 },
    { vehicleClass: 'HCM_EME', single: 40, effectiveFrom: '2026-04-01' },
  ]);
});

test('a revision that lacks the return fares of the last one says so', async () => {
  const place = await roadWith([`${HEADER},Return`, ...listFor('Car').map((row) => `${row},120`)]);
  const { warnings } = await place.importSheets({ 'f.csv': [HEADER, ...listFor('Car', '01-Apr-2027')] });
  expect(warnings).toContainEqual(
    expect.stringContaining('From 2027-04-01 there is no Return fare for 3 trips'),
  );
});

test('a correction given one way sets both, unless the two ways are known to differ', async () => {
  const place = await roadWith([HEADER, ...listFor('Car'), 'Eastport,Westgate,Car,95,01-Apr-2026']);
  await place.importSheets({
    'f.csv': [HEADER, 'Mill Road,Westgate,Car,45,01-Apr-2026', 'Eastport,Westgate,Car,100,01-Apr-2026'],
  });
  expect(singles(place)).toEqual([
    [undefined, 45, 90],
    [45, undefined, 60],
    [100, 60, undefined],
  ]);
});

test('whatever tariffs are imported, in any order, the app quotes each on its date, and export then import changes nothing', async () => {
  const fare = fc.constantFrom(50, 55);
  const tariff = fc.record({
    year: fc.integer({ min: 2026, max: 2028 }),
    fares: fc.oneof(fc.tuple(fare, fare), fc.tuple(fare, fc.constant('')), fc.tuple(fc.constant(''), fare)),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.uniqueArray(tariff, { minLength: 1, selector: ({ year }) => year }),
      async (tariffs) => {
        const place = await unpricedRoad();
        for (const { year, fares } of tariffs) {
          await place.importSheets({
            'f.csv': [`Car from 01-Apr-${year}`, TOP, `Westgate,,${fares[0]}`, `Mill Road,${fares[1]}`],
          });
        }
        for (const {
          year,
          fares: [up, down],
        } of tariffs) {
          const table = singles(place, `${year}-04-01`);
          expect([table[0][1], table[1][0]]).toEqual([up || down, down || up]);
        }
        const sheets = exportRoad(readRoadFile(place.roadFile), path.join(place.folder, 'out'));
        expect(await place.importFiles(sheets)).toMatchObject({ errors: [], changes: [] });
      },
    ),
    { seed: 275, numRuns: 60 },
  );
});

test.each([
  ['no class', WHOLE, /row 1: Nothing gives the vehicle class .* --class/],
  [
    'only the date of its notification',
    ['Car, notification dated 25.03.2026', ...WHOLE],
    /Nothing gives the starting date .* --from/,
  ],
  [
    'only the date of its expiry',
    ['Car, valid through 31.03.2027', ...WHOLE],
    /Nothing gives the starting date/,
  ],
  [
    'a class that it is not for',
    ['More than 3 Axle, from 01.04.2026', ...WHOLE],
    /Nothing gives the vehicle class/,
  ],
  [
    'fares that may be returns',
    [`${TITLE}, two way`, ...WHOLE],
    /says "two way". .* add Single, Return or Monthly/,
  ],
  [
    'km in one triangle',
    [TITLE, TOP, 'Westgate,-,40,90', 'Mill Road,21.4,-,60', 'Eastport,53,31.6,-'],
    /row 2: The two triangles differ/,
  ],
  [
    'the exits down its first column, and fares that differ by direction',
    [TITLE, ...WHOLE.with(0, TOP.replace('From / To', 'Exit / Entry')).with(2, 'Mill Road,45,-,60')],
    /may mean that the exits run down/,
  ],
  [
    'a row that has slipped',
    [TITLE, TOP, 'Westgate,40,90'],
    /column Westgate: .*the entry and the exit are the same/,
  ],
  [
    'return fares under a heading that is not known',
    [`${HEADER},Return within 24 hrs`, `${listFor('Car')[0]},60`],
    /"Return within 24 hrs" may hold fares/,
  ],
  [
    'old and revised fares',
    [`${HEADER},Revised fee`, `${listFor('Car')[0]},45`],
    /"Revised fee" may hold fares/,
  ],
  [
    'more columns than a road needs',
    [HEADER + ',x'.repeat(150), ...listFor('Car')],
    /row 1: The sheet has over 150 columns/,
  ],
  ['two classes in its title', ['Car and LCV from 01.04.2026', ...WHOLE], /more than one vehicle class/],
  [
    'a title that the option contradicts',
    [TITLE, ...WHOLE],
    /another vehicle class than --class/,
    { vehicleClass: 'LCV' },
  ],
  [
    'an American date in its title',
    ['Car from 4/1/2026', ...WHOLE],
    /In the title, "4\/1\/2026" may have the month first/,
  ],
  [
    'a bad fare',
    [TITLE, ...WHOLE.with(2, 'Mill Road,40,-,6O')],
    /row 4, column Eastport: "6O" is not an amount/,
  ],
  [
    'an unknown exit',
    [TITLE, ...WHOLE.with(0, TOP.replace('Eastport', 'Eastprot'))],
    /row 2, column Eastprot: "Eastprot" is an unknown interchange/,
  ],
  [
    'a 0 for a blank',
    [TITLE, ...WHOLE.with(2, 'Mill Road,0,-,60')],
    /row 4, column Westgate: This is 0, and the way back is not/,
  ],
  ['a note under it', [TITLE, ...WHOLE, 'Source: NHAI'], /row 6: .*Delete it if it is a note/],
  ['return fares only', [`${TITLE} (return)`, ...WHOLE], /has no Single fare/],
  [
    'a repeated pair',
    [HEADER, ...listFor('Car'), listFor('Car')[0]],
    /row 5, .*repeats the entry, exit, class and date of f.csv, row 2/,
  ],
  [
    'a fare to its own entry',
    [HEADER, 'Westgate,Westgate,Car,10,01-Apr-2026'],
    /row 2, column Exit: .*are the same/,
  ],
])('a sheet with %s is refused for that cause', async (_, lines, cause, options = {}) => {
  const place = await roadWith(lines, options);
  expect(place.errors).toEqual([expect.stringMatching(cause)]);
  expect(place.road()).not.toHaveProperty('pairRates');
});

test('an interchange takes its fares with it, but not when it may only have been renamed', async () => {
  const place = await roadWith([HEADER, ...EVERY_CLASS]);
  const ends = ['Interchange,Km', 'Westgate,0', 'Eastport,53.05'];
  expect((await place.importSheets({ 'i.csv': [...ends, 'Mill Lane,21.4'] })).errors).toEqual([
    expect.stringMatching(/would remove 12 pair fares. To rename/),
  ]);
  expect((await place.importSheets({ 'i.csv': ends })).warnings).toEqual([
    expect.stringMatching(/removes 12 pair fares too/),
  ]);
  expect(place.road().pairRates).toHaveLength(6);
});

describe('the road check', () => {
  const check = async (rows) => checkRoad(readRoadFile((await roadWith([HEADER, ...rows])).roadFile), NOW);

  test('passes a whole tariff, beside plazas that only collect it', async () => {
    const place = await roadWith([HEADER, ...EVERY_CLASS]);
    await place.importSheets({ 'p.csv': ['Plaza,Km', 'Mill Road,21.4'] });
    expect(checkRoad(readRoadFile(place.roadFile), NOW)).toMatchObject({ errors: [], warnings: [] });
    expect(place.road().plazas).toHaveLength(1);
  });

  test('fails a road that lacks a class', async () => {
    expect((await check(EVERY_CLASS.slice(3))).errors).toEqual(['There are no pair fares for Car/Jeep/Van.']);
  });

  test.each([
    ['a missing pair', EVERY_CLASS.slice(1), /no fare.* for 1 pair: Westgate – Mill Road \(Car\/Jeep\/Van\)/],
    [
      'a longer trip that costs less',
      [...EVERY_CLASS, 'Eastport,Westgate,LCV,55,01-Apr-2026'],
      /Eastport to Westgate, LCV.*₹55 is less than the ₹60 of the shorter trip/,
    ],
    [
      'a pair that a revision left out',
      [...EVERY_CLASS, ...listFor('Car', '01-Apr-2027').slice(1)],
      /From 2027-04-01, .* an older fare .* Westgate – Mill Road/,
    ],
  ])('warns of %s', async (_, rows, warning) => {
    expect(await check(rows)).toEqual({ errors: [], warnings: [expect.stringMatching(warning)] });
  });
});

testOnSamples('a real entry–exit tariff imports whole, and is not added up', 'pair-fares', async (files) => {
  const place = workspace(null);
  await place.importFiles(files('interchanges.csv', 'segments.csv', 'fares.csv'));
  expect(place.road().pairRates).toHaveLength(28 * 6);
  expect([singles(place)[1][7], singles(place)[7][1]]).toEqual([510, 510]);
});
