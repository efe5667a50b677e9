import fs from 'node:fs';
import path from 'node:path';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { AMENITY_CATEGORIES, SIDES, VEHICLE_CLASSES } from '../../../contract/reference';
import { oneLine } from '../cells/cell';
import { exportRoad } from '../exportRoad';
import { readRoadFile } from '../roadFile';
import { RATES_HEADER, REAL_ROAD_PATH, shippedRoad, testOnRealRoad, workspace } from './workspace';

const SEEDED = { seed: 275, numRuns: 60 };

function exported(road) {
  const place = workspace(road);
  const files = exportRoad(readRoadFile(place.roadFile), path.join(place.folder, 'sheets'));
  return {
    ...place,
    files,
    sheet: (name) => fs.readFileSync(path.join(place.folder, 'sheets', name), 'utf8'),
  };
}

async function expectNoChange(road) {
  const place = exported(road);
  const before = place.text();
  expect(await place.importFiles(place.files)).toMatchObject({
    errors: [],
    changes: [],
    version: road.version,
  });
  expect(place.text()).toBe(before);
}

async function rebuilt(road) {
  const fresh = workspace(null);
  expect((await fresh.importFiles(exported(road).files)).errors).toEqual([]);
  return fresh.road();
}

const awkwardText = fc
  .string({ unit: fc.constantFrom(...`=+-@'",;\t\n 01aB.मि₹`), minLength: 1, maxLength: 8 })
  .filter((text) => /[\p{L}\p{N}]/u.test(text));

const roadsNamedWith = (text) =>
  fc
    .record({
      name: text,
      plazaNames: fc.tuple(text, text, fc.constantFrom('kaniminike', 'Gananguru', 'NA')),
      direction: fc.constantFrom('UP', 'BOTH', undefined),
      paise: fc.nat(99_999_999),
      amenities: fc.array(
        fc.record({
          name: text,
          nameHi: fc.option(text, { nil: undefined }),
          category: fc.constantFrom(...AMENITY_CATEGORIES),
          side: fc.constantFrom(...SIDES),
          chainageKm: fc.integer({ min: -2_000, max: 140_000 }).map((metres) => metres / 1000),
          lat: fc.double({ min: 12.3, max: 12.9, noNaN: true }),
          lng: fc.double({ min: 76.6, max: 77.5, noNaN: true }),
          phone: fc.constantFrom('112', '+91 90000 00000', '09000000000', undefined),
        }),
        { maxLength: 4 },
      ),
      limited: fc.subarray([...VEHICLE_CLASSES]),
    })
    .map(({ name, plazaNames, direction, paise, amenities, limited }) => {
      const road = shippedRoad();
      road.name = road.towards.UP = road.interchanges[1].name = road.contacts[0].label = name;
      road.plazas.forEach((plaza, index) => Object.assign(plaza, { name: plazaNames[index], direction }));
      road.rates[0].single = paise / 100;
      road.smsNumber = '+91 90000 00000';
      road.plazaFaresAddUp = true;
      road.amenities = amenities.map((amenity, index) => ({ ...amenity, id: `0${index}` }));
      road.segments[0].speedLimitKmh = Object.fromEntries(limited.map((each) => [each, 80]));
      return road;
    });

test('export then import changes nothing, whatever the names and figures', () => {
  return fc.assert(fc.asyncProperty(roadsNamedWith(awkwardText), expectNoChange), SEEDED);
});

test('the sheets alone rebuild any road', async () => {
  await fc.assert(
    fc.asyncProperty(roadsNamedWith(awkwardText.map(oneLine)), async (road) => {
      expect(await rebuilt(road)).toEqual(road);
    }),
    SEEDED,
  );
});

test('no cell can run as a formula', () => {
  fc.assert(
    fc.property(roadsNamedWith(awkwardText), (road) => {
      const sheets = exported(road).files.filter((file) => file.endsWith('.csv'));
      const cells = sheets.flatMap((file) => parse(fs.readFileSync(file), { bom: true }).flat());
      expect(cells.filter((cell) => /^\s*[=+\-@]/.test(cell) && !/^-[\d.]+$/.test(cell))).toEqual([]);
    }),
    SEEDED,
  );
});

test('nulls in a stored road are no change either', async () => {
  const road = { ...shippedRoad(), towardsHi: null, annualPass: null, line: null };
  road.plazas[2].direction = road.amenities[0].phone = null;
  await expectNoChange(road);
});

test('sheets have the mark and line ends that Excel needs, and numbers keep a leading 0', () => {
  const road = shippedRoad();
  road.contacts[0].number = '09000000000';
  const { sheet } = exported(road);
  expect(sheet('rates.csv').split('\r\n', 2)).toEqual([
    `\uFEFF${RATES_HEADER}`,
    'Kaniminike,Car/Jeep/Van,180,265,5920,2026-04-01',
  ]);
  expect(sheet('plazas.csv')).toContain('कणिमिणिके');
  expect(sheet('contacts.csv')).toContain(",'09000000000");
});

test('text that a spreadsheet would read as a figure gets an apostrophe, and other text does not', async () => {
  const fragile = ['1.10', '1,200', '1-2-3', '(1033)', '50%', '१२३', 'May 5', '12 AM', '12E3', 'false'];
  const stable = ['1033', '9000000000', 'Exit 5', '24x7', 'Mayur 2 Dhaba', 'May'];
  const road = shippedRoad();
  road.amenities = [...fragile, ...stable].map((name, index) => ({
    ...road.amenities[0],
    id: `a${index}`,
    name,
  }));
  const rows = parse(exported(road).sheet('amenities.csv'), { bom: true, columns: true });
  expect(rows.map((row) => row.Amenity)).toEqual([...fragile.map((text) => `'${text}`), ...stable]);
  await expectNoChange(road);
});

testOnRealRoad('the full real road survives export and import', async () => {
  const road = JSON.parse(fs.readFileSync(REAL_ROAD_PATH, 'utf8'));
  await expectNoChange(road);
  expect(await rebuilt(road)).toEqual({ ...road, format: 1 });
});
