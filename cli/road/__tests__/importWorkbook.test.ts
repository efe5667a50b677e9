import fs from 'node:fs';
import path from 'node:path';
import { parse } from 'csv-parse/sync';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { workbookOf } from '../../../testing/workbooks';
import { RATES_HEADER, sampleRoad, sampleSheets, workspace } from './workspace';

const SHEET = 'xl/worksheets/sheet1.xml';
const BOOK = 'xl/workbook.xml';
const APRIL_CAR = [RATES_HEADER.split(','), ['Kaniminike', 'Car', 190, 280, 6200, new Date('2027-04-01')]];

const typed = (text) =>
  /^\d{4}-/.test(text)
    ? new Date(text)
    : text === ''
      ? null
      : Number.isNaN(Number(text))
        ? text
        : Number(text);

async function editedWorkbook(edit, part = SHEET, sheets = { Rates: APRIL_CAR }) {
  const parts = unzipSync(await workbookOf(sheets));
  return Buffer.from(zipSync({ ...parts, [part]: strToU8(edit(strFromU8(parts[part]))) }));
}

const withReturnCell = (cell) => editedWorkbook((xml) => xml.replace(/<c r="D2".*?<\/c>/, cell));

async function imported(workbook) {
  const place = workspace();
  return { ...place, ...(await place.importSheets({ 'b.xlsx': await workbook })) };
}

test('one workbook, with number and date cells, a cover and an empty sheet, gives the same road as the CSV files', async () => {
  const tabs = sampleSheets()
    .filter((file) => file.endsWith('.csv'))
    .map((file) => [path.basename(file), parse(fs.readFileSync(file)).map((row) => row.map(typed))]);
  const place = workspace(null);
  const book = place.write(
    'b.xlsx',
    await workbookOf({ Cover: [['Tariff 2026']], Empty: [[]], ...Object.fromEntries(tabs) }),
  );
  const { warnings } = await place.importFiles([book, ...sampleSheets('line.geojson')]);
  expect(warnings).toEqual(['b.xlsx, sheet "Cover": Not read, since it has no header that import knows.']);
  expect(place.text()).toBe((await sampleRoad()).text());
});

test("a grid takes its class from the tab's name and its date from a date cell, and a sum's noise is dropped", async () => {
  const place = await sampleRoad('interchanges.csv');
  const grid = [
    ['Effective from', new Date('2026-03-04')],
    [],
    [null, 'Westgate', 'Eastport'],
    ['Westgate', null, 100 * 1.1],
    ['Eastport'],
  ];
  await place.importSheets({ 'b.xlsx': await workbookOf({ LCV: grid }) });
  expect(place.road().pairRates).toMatchObject([
    { vehicleClass: 'LCV', single: 110, effectiveFrom: '2026-03-04' },
  ]);
});

test('a formula gives its result', async () => {
  const { changes } = await imported(withReturnCell('<c r="D2"><f>C2*1.5</f><v>285</v></c>'));
  expect(changes).toEqual([expect.stringContaining('→ ₹285')]);
});

test('dates that count from 1904 are read as LibreOffice marks them', async () => {
  const from1904 = (xml) => xml.replace('<workbookPr', '<workbookPr date1904="true"');
  const { changes } = await imported(editedWorkbook(from1904, BOOK));
  expect(changes).toEqual([expect.stringContaining('from 2031-04-02')]);
});

describe('a second tab', () => {
  const sheets = { Rates: APRIL_CAR, Draft: [APRIL_CAR[0], APRIL_CAR[1].with(5, '01-Oct-2027')] };

  test('is left out, with a warning, when it is hidden', async () => {
    const hide = (xml) => xml.replace('name="Draft"', 'name="Draft" state="hidden"');
    const { changes, warnings } = await imported(editedWorkbook(hide, BOOK, sheets));
    expect(changes).toEqual([expect.stringContaining('from 2027-04-01')]);
    expect(warnings).toContain('b.xlsx, sheet "Draft": Not read, since it is hidden.');
  });

  test('is passed over when it is a chart', async () => {
    const toChart = (xml) => xml.replace(/worksheet(?="[^>]*sheet2)/, 'chartsheet');
    const { changes } = await imported(editedWorkbook(toChart, 'xl/_rels/workbook.xml.rels', sheets));
    expect(changes).toEqual([expect.stringContaining('from 2027-04-01')]);
  });
});

test('a merged cell serves each row beside it, and a merged figure each column too', async () => {
  const place = await sampleRoad();
  const book = await workbookOf({
    Plazas: [
      [{ value: 'Fee plazas', columnSpan: 3 }, null, null],
      [
        { value: 'Plaza', rowSpan: 2 },
        { value: 'Km', rowSpan: 2 },
        { value: 'Direction', rowSpan: 2 },
      ],
      [null, null, null],
      ['Hillside', 10.7, { value: 'UP', rowSpan: 2 }],
      ['Riverside', 42.5, null],
    ],
    Segments: [
      ['From km', 'To km', 'Average speed', 'Car', 'LCV'],
      [0, 53.05, 80, { value: 90, columnSpan: 2 }, null],
    ],
  });
  expect((await place.importSheets({ 'b.xlsx': book })).errors).toEqual([]);
  expect(place.road()).toMatchObject({
    plazas: [{ direction: 'UP' }, { direction: 'UP' }],
    segments: [{ speedLimitKmh: { CAR: 90, LCV: 90 } }],
  });
});

test.each([
  [
    'a bad cell',
    () => workbookOf({ Rates: [['Title'], [], APRIL_CAR[0], APRIL_CAR[1].with(2, 'NA')] }),
    /^b.xlsx, sheet "Rates", row 4, column Single: "NA"/,
  ],
  [
    "a formula's error",
    () => withReturnCell('<c r="D2" t="e"><v>#REF!</v></c>'),
    /row 2, column Return: "#REF!"/,
  ],
  [
    'a formula that was never worked out',
    () => withReturnCell('<c r="D2"><f>C2*1.5</f><v /></c>'),
    /formula in cell D2 of "Rates" has no result/,
  ],
  [
    'a date that a US spreadsheet made of 01/04/2027',
    () => workbookOf({ Rates: [APRIL_CAR[0], APRIL_CAR[1].with(5, new Date('2027-01-04'))] }),
    /Write 01-Apr-2027 or 04-Jan-2027/,
  ],
  ['no sheet that is known', () => workbookOf({ Notes: [['Hello']] }), /sheet "Notes": No header row/],
  [
    'a cell in its far corner',
    () =>
      editedWorkbook((xml) =>
        xml.replace('</sheetData>', '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData>'),
      ),
    /reaches cell XFD1048576/,
  ],
  [
    'too much inside',
    () => editedWorkbook((xml) => xml + ' '.repeat(20_000_000)),
    /unpacks to more than the limit of 20 MB/,
  ],
  [
    'more inside than it says',
    async () => {
      const bytes = await editedWorkbook((xml) => xml + ' '.repeat(1_000_000));
      // The unpacked size stands 22 bytes before the name, in the archive's directory.
      bytes.writeUInt32LE(100, bytes.lastIndexOf(SHEET) - 22);
      return bytes;
    },
    /cannot be unpacked/,
  ],
  ['only text in it', () => RATES_HEADER, /cannot be unpacked/],
  ['no sheets in it', () => zipSync({ 'doc.kml': strToU8('<kml/>') }), /not a workbook/],
])('a workbook with %s is refused for that cause', async (_, make, cause) => {
  const place = workspace();
  const before = place.text();
  expect((await place.importSheets({ 'b.xlsx': await make() })).errors).toEqual([
    expect.stringMatching(cause),
  ]);
  expect(place.text()).toBe(before);
});
