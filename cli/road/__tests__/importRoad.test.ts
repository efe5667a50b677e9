import fs from 'node:fs';
import path from 'node:path';
import { checkRoad } from '../checkRoad';
import { readRoadFile } from '../roadFile';
import { FIXTURES, NOW, RATES_HEADER, sampleRoad, sampleSheets, shippedRoad, workspace } from './workspace';

const PLACE_HEADINGS = 'Km,Latitude,Longitude';

describe('a new road', () => {
  test('gets everything from sheets and a line', async () => {
    const road = (await sampleRoad()).road();
    expect(road).toMatchObject({
      format: 1,
      version: 1,
      name: 'Sample Expressway',
      nameHi: 'नमूना एक्सप्रेसवे',
      towards: { UP: 'Eastport', DOWN: 'Westgate' },
      monthlyTripCap: 50,
      annualPass: { price: 3075, crossings: 200 },
      interchanges: [
        { id: 'westgate', chainageKm: 0, order: 1 },
        { id: 'mill-road', name: 'Mill Road', nameHi: 'मिल रोड', lat: 21.15, lng: 78.3, order: 2 },
        { id: 'eastport', order: 3 },
      ],
      plazas: [{ id: 'hillside' }, { id: 'riverside', direction: 'UP' }],
      segments: [{ avgSpeedKmh: 90, speedLimitKmh: { CAR: 120, OVERSIZED: 60 } }, { toChainage: 53.05 }],
      amenities: [{ name: 'Sample fuel, Mill Road', category: 'FUEL', side: 'LHS' }, { phone: '112' }],
      contacts: [{ role: 'CONTROL', number: '1033' }, { role: 'POLICE' }, { role: 'HELPLINE' }],
    });
    expect(road.line[0]).toEqual({ lat: 21.1, lng: 78.1 });
    expect(road.rates[6]).toMatchObject({ plazaId: 'riverside', vehicleClass: 'CAR', single: 85 });
    expect(checkRoad(road, NOW)).toEqual({ errors: [], warnings: [] });
  });

  test('can be built one sheet at a time, and fails the check until it is whole', async () => {
    const place = workspace(null);
    await place.importFiles(sampleSheets('interchanges.csv'));
    expect((await place.importFiles(sampleSheets('plazas.csv'))).warnings).toContain(
      'road.json: The road has plazas but no rates yet.',
    );
    expect(checkRoad(readRoadFile(place.roadFile), NOW).errors).toHaveLength(2);
    for (const sheet of sampleSheets()) expect((await place.importFiles([sheet])).errors).toEqual([]);
    expect(place.road()).toEqual({ ...(await sampleRoad()).road(), version: 8 });
  });

  test('is not created without interchanges', async () => {
    const place = workspace(null);
    expect((await place.importFiles(sampleSheets('contacts.csv'))).errors).toEqual([
      expect.stringContaining('two interchanges'),
    ]);
    expect(fs.readdirSync(place.folder)).toEqual([]);
  });
});

describe('a list sheet', () => {
  test('replaces its list, and keeps ids and the columns that it lacks', async () => {
    const place = workspace();
    const [first, second, third] = shippedRoad().plazas;
    const { changes, warnings } = await place.importSheets({
      'p.csv': [
        `Plaza,${PLACE_HEADINGS}`,
        `Kaniminike,Km 23+950,${first.lat},${first.lng}`,
        `Sheshagirihalli,26.496,${second.lat},${second.lng}`,
      ],
    });
    expect(changes).toEqual(['Changed plaza Kaniminike: Km 23.9 → 23.95', 'Removed plaza Gananguru']);
    expect(warnings).toEqual(['p.csv: The sheet leaves out Gananguru, which removes 6 rates too.']);
    expect(place.road().plazas).toEqual([{ ...first, chainageKm: 23.95 }, second]);
    expect(place.road().rates).toEqual(shippedRoad().rates.filter(({ plazaId }) => plazaId !== third.id));
  });

  test('renames a place that it gives by id, which keeps its rates', async () => {
    const place = await sampleRoad();
    const { rates } = place.road();
    await place.importSheets({ 'p.csv': ['Id,Plaza,Km', ',Hillside,10.7', 'riverside,River Bank,42.5'] });
    expect(place.road()).toMatchObject({ rates, plazas: [{}, { name: 'River Bank', lat: 21.1167 }] });
  });

  test('lists and leaves out a real kind that the app has no place for, and refuses a misspelt one', async () => {
    const place = await sampleRoad();
    const amenities = (kind) => ['Amenity,Km,Side,Category', `Block A,10,,${kind}`, 'Pump,12,LHS,Fuel'];
    const { warnings } = await place.importSheets({
      'a.csv': amenities('Toilets'),
      'c.csv': ['Role,Label,Number', 'Crane,Crane 1,NA', 'Control,Desk,1033'],
    });
    expect(warnings).toEqual([
      'a.csv, row 2: Left out, since the app has no place for "Toilets".',
      'c.csv, row 2: Left out, since the app has no place for "Crane".',
    ]);
    expect(place.road()).toMatchObject({ amenities: [{ name: 'Pump' }], contacts: [{ label: 'Desk' }] });
    expect((await place.importSheets({ 'a.csv': amenities('Feul') })).errors).toContainEqual(
      expect.stringMatching(/column Category: "Feul" is not a category/),
    );
  });

  test('clears an optional value with a blank cell', async () => {
    const place = workspace();
    await place.importSheets({ 'c.csv': ['Role,Label,Hindi label,Number', 'Control room,Control,,1033'] });
    expect(place.road().contacts).toEqual([{ role: 'CONTROL', label: 'Control', number: '1033' }]);
  });

  test('numbers the interchanges by km when a new one has no order', async () => {
    const place = await sampleRoad();
    await place.importSheets({
      'i.csv': [
        `Name,${PLACE_HEADINGS},Order`,
        'Westgate,0,21.1,78.1,1',
        'Eastport,53.05,21.1,78.6,2',
        'Canal,32,21.133,78.4,',
      ],
    });
    expect(place.road().interchanges.map(({ id, order }) => `${order} ${id}`)).toEqual([
      '1 westgate',
      '2 canal',
      '3 eastport',
    ]);
  });

  test('gives places of one name their own ids, which a second import keeps', async () => {
    const place = await sampleRoad();
    const sheet = [
      `Name,${PLACE_HEADINGS},Category,Side`,
      'Pump,1,21.1,78.11,Petrol pump,Left',
      'Pump,2,21.1,78.12,Fuel,RHS',
    ];
    await place.importSheets({ 'a.csv': sheet });
    expect(place.road().amenities.map(({ id }) => id)).toEqual(['pump', 'pump-2']);
    expect((await place.importSheets({ 'a.csv': sheet })).changes).toEqual([]);
  });

  test.each([
    [
      'fits two kinds',
      [`Name,${PLACE_HEADINGS}`, 'A,0,21.1,78.1'],
      /row 1: This header fits both interchanges and plazas/,
    ],
    [
      'repeats an id',
      [`Id,Interchange,${PLACE_HEADINGS}`, 'a,A,0,21.1,78.1', 'a,B,53.05,21.1,78.6'],
      /row 3, column Id: This repeats the id of s.csv, row 2/,
    ],
    [
      'swaps latitude and longitude',
      [`Interchange,${PLACE_HEADINGS}`, 'Westgate,0,21.1,78.1', 'Eastport,53.05,78.6,21.1'],
      /row 3, column Latitude: .*swapped/,
    ],
    [
      'leaves a gap',
      ['From,To,Avg speed (km/h)', '0,20,80', '21,54,80'],
      /row 3, column From: .*gap from km 20 to km 21/,
    ],
    [
      'may be renaming a plaza that has rates',
      [`Plaza,${PLACE_HEADINGS}`, 'Hillside,10.7,21.125,78.2', 'River Bank,42.5,21.1167,78.5'],
      /adds River Bank and leaves out Riverside, which would remove 6 rates. To rename, add an Id column .*riverside/,
    ],
    [
      'adds a plaza without rates',
      [`Id,Plaza,${PLACE_HEADINGS}`, ',Hillside,10.7,21.125,78.2', 'canal,Canal,32,21.133,78.4'],
      /row 3, column Plaza: Canal has no rate for any class/,
    ],
  ])('is refused, with the place, when it %s', async (_, sheet, error) => {
    const place = await sampleRoad();
    const before = place.text();
    expect((await place.importSheets({ 's.csv': sheet })).errors).toEqual([expect.stringMatching(error)]);
    expect(place.text()).toBe(before);
  });
});

describe('the road sheet', () => {
  test('changes one half of the annual pass, or removes both, and never leaves one', async () => {
    const place = workspace();
    const importPass = async (cells) =>
      await place.importSheets({ 'r.csv': ['Demo,Annual pass price,Annual pass crossings', `Yes,${cells}`] });
    await place.importSheets({ 'r.csv': ['Annual pass price,Demo', '"₹3,200",Yes'] });
    expect(place.road().annualPass).toEqual({ price: 3200, crossings: 200 });
    expect((await importPass('3200,')).errors).toEqual([
      expect.stringMatching(/column Annual pass crossings: Give both/),
    ]);
    await importPass(',');
    expect(place.road()).not.toHaveProperty('annualPass');
  });

  test('sets the SMS number, if it is one', async () => {
    const place = workspace();
    const importNumber = (number) => place.importSheets({ 'r.csv': ['Demo,SMS number', `Yes,${number}`] });
    await importNumber('56070');
    expect((await importNumber('9000000001 or 9000000002')).errors).toEqual([
      expect.stringMatching(/^r.csv, row 2, column SMS number: .*not one whole number/),
    ]);
    expect(place.road().smsNumber).toBe('56070');
  });

  test('has one row', async () => {
    const { errors } = await workspace().importSheets({ 'r.csv': ['Road,Demo', 'A,No', 'B,No'] });
    expect(errors).toEqual([expect.stringMatching(/row 3.*this is a second/)]);
  });
});

describe('the road file', () => {
  const CHEAPER_CAR = 'Kaniminike,Car,175,265,5920,2026-04-01';

  test("keeps fields of the operator's own, at every depth", async () => {
    const road = { ...shippedRoad(), concession: { code: 'X1' }, features: ['photoUpload'] };
    road.rates[0].gazette = 'S.O. 1';
    road.contacts[0].shift = 'night';
    road.towards.via = 'Mandya';
    const place = workspace(road);
    await place.importRates(CHEAPER_CAR);
    await place.importSheets({
      'c.csv': ['Role,Label,Number', 'Control,Desk,1033'],
      'r.csv': ['Up towards,Down towards', 'A,B'],
    });
    expect(place.road()).toMatchObject({
      concession: { code: 'X1' },
      features: ['photoUpload'],
      towards: { UP: 'A', via: 'Mandya' },
      contacts: [{ label: 'Desk', shift: 'night' }],
    });
    expect(place.road().rates[0]).toMatchObject({ single: 175, gazette: 'S.O. 1' });
  });

  test('is left untouched when it is of a newer format', async () => {
    const place = workspace({ ...shippedRoad(), format: 3 });
    const before = place.text();
    await expect(place.importRates(CHEAPER_CAR)).rejects.toThrow('road format 3');
    expect(place.text()).toBe(before);
  });

  test.each([1, 2])(
    'of format %d opens whole, and keeps its format and all that an import does not change',
    async (format) => {
      const text = fs.readFileSync(path.join(FIXTURES, `../road-file/format-${format}.json`), 'utf8');
      const place = workspace(JSON.parse(text));
      expect({ format, ...readRoadFile(place.roadFile) }).toEqual(JSON.parse(text));
      await place.importSheets({ 'r.csv': ['Road,Monthly trip cap', 'Sample Expressway,40'] });
      expect(place.road()).toEqual({ ...JSON.parse(text), version: 2, monthlyTripCap: 40 });
    },
  );

  test('stays a link, and keeps its permissions', async () => {
    const place = workspace();
    const target = path.join(place.folder, 'served.json');
    fs.renameSync(place.roadFile, target);
    fs.chmodSync(target, 0o600);
    fs.symlinkSync(target, place.roadFile);
    await place.importRates(CHEAPER_CAR);
    expect(readRoadFile(target).version).toBe(2);
    expect(fs.statSync(target).mode & 0o777).toBe(0o600);
    expect(fs.readdirSync(place.folder).sort()).toEqual(['rates.csv', 'road.json', 'served.json']);
  });

  test('stays whole when the disk fills during the write', async () => {
    const place = workspace();
    const before = place.text();
    const sheet = place.write('c.csv', ['Role,Label,Number', 'Control,Desk,1033']);
    const { writeFileSync } = fs;
    jest.spyOn(fs, 'writeFileSync').mockImplementationOnce((file, text) => {
      writeFileSync(file, text.slice(0, 100));
      throw new Error('no space left on device');
    });
    await expect(place.importFiles([sheet])).rejects.toThrow(/Cannot write .*no space left/);
    expect(place.text()).toBe(before);
    expect(fs.readdirSync(place.folder).sort()).toEqual(['c.csv', 'road.json']);
  });

  test.each([
    ['over 10 MB', Buffer.alloc(10_000_001, ' '), /over the limit of 10 MB/],
    ['cut-off JSON', '{"version": 1,\n', /is not JSON/],
    [
      'no interchanges',
      JSON.stringify({ ...shippedRoad(), interchanges: undefined }),
      /interchanges is missing/,
    ],
    [
      'a fare as text',
      JSON.stringify(shippedRoad()).replace('"single":180', '"single":"180"'),
      /rates\.0\.single/,
    ],
  ])('is refused in one line when it has %s', (_, text, cause) => {
    const file = workspace(null).write('bad.json', text);
    expect(() => readRoadFile(file)).toThrow(cause);
    expect(() => readRoadFile(file)).toThrow(/^[^\n]+$/);
  });
});

test('errors in several files come at once, and a good sheet beside them is not applied', async () => {
  const place = workspace();
  const before = place.text();
  const { errors } = await place.importFiles([
    place.write('good.csv', ['Role,Label,Number', 'Control,Desk,1033']),
    path.join(place.folder, 'absent.csv'),
    place.write('bad.csv', ['From km,To km,Average speed', '0,far,80']),
  ]);
  expect(errors).toEqual([
    expect.stringMatching(/^absent.csv: Cannot read it: no such file/),
    expect.stringMatching(/^bad.csv, row 2, column To km/),
  ]);
  expect(place.text()).toBe(before);
});

test.each([
  ['a blank name', `Id,Plaza,${PLACE_HEADINGS}\ncanal,,32,12.8,77.4`, /^p.csv, row 2, column Plaza: .*blank/],
  [
    'a stray cell',
    `Plaza,${PLACE_HEADINGS}\nCanal,32,12.8,77.4,new`,
    /^p.csv, row 2: .*past the last heading/,
  ],
  ['a missing column', 'Plaza,Km,Latitude\nCanal,32,12.8', /^p.csv, row 1: .*no Longitude column/],
])(
  'a plazas sheet with %s is not blamed on the rates, whose own faults still show',
  async (_, plazas, cause) => {
    const rates = [RATES_HEADER, 'Canal,Car,NA,90,2000,01/04/2026'];
    expect((await workspace().importSheets({ 'p.csv': plazas, 'r.csv': rates })).errors).toEqual([
      expect.stringMatching(cause),
      expect.stringMatching(/^r.csv, row 2, column Single/),
    ]);
  },
);
