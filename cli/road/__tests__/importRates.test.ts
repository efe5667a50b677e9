import { VEHICLE_CLASSES } from '../../../contract/reference';
import { checkRoad } from '../checkRoad';
import { readRoadFile } from '../roadFile';
import { NOW, RATES_HEADER, shippedRoad, workspace } from './workspace';

const APRIL_CAR = 'Kaniminike,Car/Jeep/Van,190,280,6200,01/04/2027';
const APRIL_CAR_RATE = {
  plazaId: 'kaniminike',
  vehicleClass: 'CAR',
  single: 190,
  returnTrip: 280,
  monthly: 6200,
  effectiveFrom: '2027-04-01',
};

test("next April's rates join the earlier ones, with old fare, new fare and per cent", async () => {
  const place = workspace();
  expect(await place.importRates(APRIL_CAR)).toEqual({
    errors: [],
    warnings: [],
    changes: [
      'Added rate Kaniminike, Car/Jeep/Van, from 2027-04-01: Single ₹180 → ₹190 (+5.6%), Return ₹265 → ₹280 (+5.7%), Monthly ₹5,920 → ₹6,200 (+4.7%)',
    ],
    version: 2,
  });
  expect(place.road()).toEqual({
    ...shippedRoad(),
    version: 2,
    rates: [...shippedRoad().rates, APRIL_CAR_RATE],
  });
});

test('a row for a stored plaza, class and date corrects it', async () => {
  const place = workspace();
  const { changes } = await place.importRates('Kaniminike,Car,175,265,5920,2026-04-01');
  expect(changes).toEqual([expect.stringMatching(/^Changed rate .*₹180 → ₹175 \(-2\.8%\)/)]);
  const [first, ...rest] = shippedRoad().rates;
  expect(place.road().rates).toEqual([{ ...first, single: 175 }, ...rest]);
});

test('importing a sheet again changes nothing, not even the version', async () => {
  const place = workspace();
  await place.importRates(APRIL_CAR);
  const before = place.text();
  expect(await place.importRates(APRIL_CAR)).toMatchObject({ changes: [], version: 2 });
  expect(place.text()).toBe(before);
});

test.each(['kaniminike', 'KANIMINIKE', 'Kaniminike Toll Plaza', 'कणिमिणिके'])(
  'the plaza may be %s',
  async (plaza) => {
    const place = workspace();
    await place.importRates(APRIL_CAR.replace('Kaniminike', plaza));
    expect(place.road().rates.at(-1)).toEqual(APRIL_CAR_RATE);
  },
);

test('a name that two plazas share is refused, and their ids work', async () => {
  const road = shippedRoad();
  road.plazas[0].name = road.plazas[1].name = 'Bidadi';
  const place = workspace(road);
  expect((await place.importRates(APRIL_CAR.replace('Kaniminike', 'Bidadi'))).errors).toEqual([
    'rates.csv, row 2, column Plaza: "Bidadi" names more than one plaza. Use an id: kaniminike, sheshagirihalli.',
  ]);
  expect((await place.importRates(APRIL_CAR.replace('Kaniminike', 'kaniminike'))).errors).toEqual([]);
});

test('bad fares, an unknown plaza and a repeat all come at once with row and column, and nothing is written', async () => {
  const place = workspace();
  const before = place.text();
  const { errors } = await place.importSheets({
    'rates.csv': [
      '"Fee rates,\nApril 2027"',
      '',
      RATES_HEADER,
      'Kaniminike,Car,,280,6200,01/04/2027',
      'Kaniminike,LCV,300,NA,9900,01/04/2027',
      ',,,,,',
      'Kaniminike,Bus/Truck,620,930,16+5,01/04/2027',
      'Hosur,Car,190,280,6200,01/04/2027',
      '',
      'kaniminike,CAR,190,280,6200,1-Apr-2027',
      'Gananguru,Car,180,270,5900,01/04/2027',
    ],
  });
  expect(errors).toEqual([
    expect.stringMatching(/^rates.csv, row 4, column Single: .*blank/),
    expect.stringMatching(/^rates.csv, row 5, column Return: "NA"/),
    expect.stringMatching(/^rates.csv, row 7, column Monthly: "16\+5"/),
    expect.stringMatching(/^rates.csv, row 8, column Plaza: "Hosur" is an unknown plaza/),
    expect.stringMatching(/^rates.csv, row 10, column Effective from: .*repeats.* row 4/),
  ]);
  expect(place.text()).toBe(before);
});

test.each([
  ['a fare of 0', '190,280,0', /column Monthly: .* is ₹0/],
  ['a return below the single', '220,210,6200', /column Return: .*₹210, is below the Single, ₹220/],
  ['a rise over 25%', '226,280,6200', /column Single: .*rises by over 25%, ₹180 → ₹226 \(\+25\.6%\)/],
  ['a fall over 25%', '190,280,620', /column Monthly: .*falls by over 25%/],
])('%s is imported, with a warning', async (_, fares, warning) => {
  const place = workspace();
  const { warnings } = await place.importRates(`Kaniminike,Car,${fares},01/04/2027`);
  expect(warnings).toEqual([expect.stringMatching(warning)]);
  expect(place.road().rates).toHaveLength(19);
});

test('a rise of exactly 25% passes in silence', async () => {
  expect(await workspace().importRates('Kaniminike,Car,225,280,6200,01/04/2027')).toMatchObject({
    warnings: [],
    version: 2,
  });
});

describe('a tariff with the classes as columns', () => {
  const rows = (date) => [`Kaniminike,Car,190,280,6200,${date}`, `Kaniminike,LCV,300,450,9900,${date}`];

  test.each([
    [
      'a row for each journey',
      {
        'r.csv': [
          'Plaza,Journey,Car/Jeep/Van,LCV,Effective from',
          'Kaniminike,Single journey,190,300,01/04/2027',
          'Kaniminike,Return,280,450,01/04/2027',
          'Kaniminike,Monthly pass,6200,9900,01/04/2027',
        ],
      },
    ],
    [
      'class and journey in each heading',
      {
        'r.csv': [
          'Notified on 25.03.2027, w.e.f. 01.04.2027',
          'Plaza,car_single,Car return (Rs.),Car monthly pass,LCV single,LCV return,LCV monthly',
          'Kaniminike,190,280,6200,300,450,9900',
        ],
      },
    ],
    [
      'a header of two rows',
      {
        'r.csv': [
          'Rates from 1st April 2027',
          'Plaza,Car/Jeep/Van,,,LCV,,',
          ',Single,Return,Monthly,Single,Return,Monthly',
          'Kaniminike,190,280,6200,300,450,9900',
        ],
      },
    ],
    [
      'a sheet for each journey',
      Object.fromEntries(
        [
          ['Single', '190,300'],
          ['Return', '280,450'],
          ['Monthly', '6200,9900'],
        ].map(([name, fares]) => [
          `${name}.csv`,
          [`${name} fares 2027-04-01`, 'Plaza,Car,LCV', `Kaniminike,${fares}`],
        ]),
      ),
    ],
  ])('and %s gives the same road as a list', async (_, sheets) => {
    const [list, wide] = [workspace(), workspace()];
    expect(await wide.importSheets(sheets)).toEqual(await list.importRates(...rows('01/04/2027')));
    expect(wide.text()).toBe(list.text());
  });
});

describe('plazas at every interchange, with fares that rise from one end', () => {
  const road = { ...shippedRoad(), plazas: shippedRoad().interchanges.slice(1, 6), rates: [] };
  const ratesOf = (singles) => ({
    'r.csv': [
      RATES_HEADER,
      ...road.plazas.flatMap(({ id }, index) =>
        VEHICLE_CLASSES.map((each) => `${id},${each},${singles[index]},900,9000,01/04/2026`),
      ),
    ],
  });

  test.each([[[50, 80, 120, 190, 260]], [[260, 190, 120, 80, 50]]])(
    'are refused as an entry–exit tariff until the operator confirms them',
    async (singles) => {
      const place = workspace(road);
      expect((await place.importSheets(ratesOf(singles))).errors).toEqual([
        expect.stringMatching(/entry–exit tariff.*₹700 end to end, not ₹260.*--plaza-fares-add-up/),
      ]);
      await place.importSheets(ratesOf(singles), { plazaFaresAddUp: true });
      const confirmed = readRoadFile(place.roadFile);
      expect(checkRoad(confirmed, NOW).errors).toEqual([]);
      expect(checkRoad({ ...confirmed, plazaFaresAddUp: undefined }, NOW).errors).toHaveLength(1);
    },
  );

  test('are told from plazas whose fares go up and down', async () => {
    expect((await workspace(road).importSheets(ratesOf([50, 120, 80, 190, 260]))).errors).toEqual([]);
  });
});

test.each([
  ['a BOM', `\uFEFF${RATES_HEADER}\n${APRIL_CAR}`],
  ['CRLF', `${RATES_HEADER}\r\n${APRIL_CAR}\r\n`],
  ['semicolons', [RATES_HEADER.replaceAll(',', ';'), 'Kaniminike;Car;190,00;280;₹6,200;01.04.2027']],
  ['tabs', `\t${RATES_HEADER}\n\t${APRIL_CAR}`.replaceAll(',', '\t')],
  ['a title above the header', ['Rates; by plaza, and class', 'Plaza,Kaniminike', RATES_HEADER, APRIL_CAR]],
  ['empty rows', ['', RATES_HEADER, '', ',,,,,', APRIL_CAR, ' ', ',,,,,']],
  [
    'reordered columns',
    ['Effective from,Monthly,Return,Single,Vehicle class,Plaza', '1/4/27,6200,280,190,Car,Kaniminike'],
  ],
  ['spaces round cells', [RATES_HEADER, ' Kaniminike , Car , 190 , 280 , "6,200" , 01/04/2027 ']],
  ['every column of a spreadsheet', [RATES_HEADER, APRIL_CAR].map((row) => row + ','.repeat(16_378))],
  ['the header again on a second page', [RATES_HEADER, APRIL_CAR, RATES_HEADER]],
  [
    "NHAI's headings",
    ['Toll Plaza,Type of vehicle,Single Journey (Rs.),Return Journey (₹),Monthly Pass,w.e.f.', APRIL_CAR],
  ],
])('a sheet with %s gives the same result as a clean one', async (_, sheet) => {
  const [clean, saved] = [workspace(), workspace()];
  expect(await saved.importSheets({ 'rates.csv': sheet })).toEqual(await clean.importRates(APRIL_CAR));
  expect(saved.text()).toBe(clean.text());
});

test('an unknown column is named in a warning, since it may be a misspelt one', async () => {
  const result = await workspace().importSheets({
    'rates.csv': [`S. No.,${RATES_HEADER}`, `1,${APRIL_CAR}`],
  });
  expect(result).toMatchObject({
    version: 2,
    warnings: [expect.stringMatching(/row 1: Not read.*"S. No."/)],
  });
});

test.each([
  [
    'an unquoted comma in a fare',
    [RATES_HEADER, 'Kaniminike,Car,190,280,6,200,01/04/2027'],
    /row 2: .*past the last heading/,
  ],
  [
    'an unclosed quotation mark',
    [RATES_HEADER, '', APRIL_CAR, '"Gananguru,Car', APRIL_CAR],
    /row 4: A quotation mark/,
  ],
  ['a note under the table', [RATES_HEADER, APRIL_CAR, 'Source: NHAI'], /row 3: .*delete it if it is a note/],
  [
    'scientific notation',
    [RATES_HEADER, APRIL_CAR.replace('6200', '6.2E+03')],
    /column Monthly: .*scientific/,
  ],
  [
    'a runaway cell',
    [RATES_HEADER, APRIL_CAR.replace('190', '1'.repeat(2000))],
    /column Single: .*over 1000 characters/,
  ],
  [
    'a missing column',
    ['Plaza,Vehicle class,Single,Return,Effective from'],
    /row 1: This rates sheet has no Monthly column/,
  ],
  [
    'single fares only, by class',
    ['Plaza,Car,LCV,w.e.f.', 'Kaniminike,190,300,01/04/2027'],
    /row 2, column Car: This rate has no Return or Monthly fare/,
  ],
  [
    'no plaza column',
    ['Location,Car,LCV,Bus/Truck', 'Kaniminike,190,300,620'],
    /This rates sheet has no Plaza column \("Location"/,
  ],
  [
    'a date that may be American',
    [RATES_HEADER, APRIL_CAR.replace('01/04', '4/1')],
    /row 2, column Effective from: .*Write 01-Apr-2027 or 04-Jan-2027/,
  ],
  ['KML in it', '<?xml version="1.0"?><kml/>', /XML or JSON, not a sheet/],
  ['a doubled column', [`${RATES_HEADER},Single`], /more than one Single column/],
  ['no header', [APRIL_CAR], /No header row/],
  ['no rows', [RATES_HEADER], /a header but no rates/],
  ['no content', '', /No header row/],
  ['another encoding', Buffer.from(`${RATES_HEADER}\nCafé`, 'latin1'), /save it as "CSV UTF-8"/],
  ['a runaway row', [RATES_HEADER, APRIL_CAR + ','.repeat(120_000)], /row 2: The row is over 1,00,000/],
  [
    'more rows than a road can hold',
    `${RATES_HEADER}\n${'a,,,,,\n'.repeat(50_001)}`,
    /row 50001: The sheet has over 50,000 rows/,
  ],
  ['over 5 MB', Buffer.alloc(5_000_001, 'x'), /over the limit of 5 MB/],
])('a sheet with %s is refused for that cause', async (_, sheet, cause) => {
  const place = workspace();
  const before = place.text();
  expect((await place.importSheets({ 'rates.csv': sheet })).errors).toEqual([expect.stringMatching(cause)]);
  expect(place.text()).toBe(before);
});

test("rates that take the road past the app's limit are refused", async () => {
  const place = workspace();
  const before = place.text();
  const days = Array.from({ length: 22_500 }, (_, day) =>
    new Date(Date.UTC(2030, 0, day + 1)).toJSON().slice(0, 10),
  );
  const { errors } = await place.importSheets({
    'cars.csv': [RATES_HEADER, ...days.map((day) => `Kaniminike,Car,180,265,5920,${day}`)],
    'vans.csv': [RATES_HEADER, ...days.map((day) => `Kaniminike,LCV,290,430,9565,${day}`)],
  });
  expect(errors).toEqual([expect.stringMatching(/accepts 5 MB at most\. It has 45,018 rates/)]);
  expect(place.text()).toBe(before);
});
