import path from 'node:path';
import { InputError, type ImportLog, type Source } from '../importLog';
import type { Piece } from '../line/piece';
import { readSheet, type Sheet } from '../sheets/readSheet';
import { NoHeaderError, type Table } from '../sheets/table';
import type { FareOptions } from '../sheets/title';
import { MAX_FILE_BYTES, readBytes, toText } from './contents';
import { csvTables } from './csv';
import { parseGeoJson } from './geoJson';

export interface Inputs {
  sheets: Sheet[];
  /** A sheet that cannot be read could be of any kind. */
  hasUnreadSheet: boolean;
  line?: { file: string; pieces: Piece[] };
}

// Each library is loaded only when its format is met, since every run of the command would pay for it.
const readXml = async (bytes: Buffer): Promise<Piece[]> =>
  (await import('./xmlLine')).parseXmlLine(toText(bytes));
const readJson = (bytes: Buffer): Piece[] => parseGeoJson(toText(bytes));

async function readKmz(bytes: Buffer): Promise<Piece[]> {
  const { unzip } = await import('./unzip');
  const [first, second] = (await unzip(bytes, /^(?!__MACOSX).*\.kml$/i, MAX_FILE_BYTES)).values();
  if (!first) throw new InputError('It holds no .kml file.');
  if (second)
    throw new InputError('It holds several .kml files. Unzip it, and import the one with the line.');
  return readXml(first);
}

const LINE_READERS: Record<string, (bytes: Buffer) => Piece[] | Promise<Piece[]>> = {
  '.geojson': readJson,
  '.json': readJson,
  '.kml': readXml,
  '.gpx': readXml,
  '.kmz': readKmz,
};
const WORKBOOK = /\.xls[xm]$/i;
const UNREAD_FORMATS: [RegExp, string][] = [
  [/\.(xls|xlsb|ods|numbers)$/i, 'Save it as .xlsx or as CSV UTF-8.'],
  [/\.(pdf|docx?|html?|jpe?g|png)$/i, 'Copy its table into a spreadsheet.'],
  [/\.(shp|shx|dbf|prj|dwg|dxf|gpkg)$/i, 'Export the line as KML or GeoJSON, in WGS 84.'],
  [/\.(zip|rar|7z|gz)$/i, 'Unpack it, and import the files in it.'],
];

function readCsv(file: string): Table[] {
  const [, remedy] = UNREAD_FORMATS.find(([ending]) => ending.test(file)) ?? [];
  if (remedy) throw new InputError(`Import does not read ${path.extname(file)} files. ${remedy}`);
  const text = toText(readBytes(file), 'In the spreadsheet, save it as "CSV UTF-8", or as .xlsx.');
  if (/^\s*(<\?xml|<kml|<gpx|\{\s*")/.test(text)) {
    throw new InputError(
      'This is XML or JSON, not a sheet. If it is the line, end its name in .kml, .gpx or .geojson.',
    );
  }
  return csvTables(text);
}

/** Reads every file that it can, and logs why it cannot read the others. */
export async function readInputs(files: string[], options: FareOptions, log: ImportLog): Promise<Inputs> {
  const inputs: Inputs = { sheets: [], hasUnreadSheet: false };
  function fail(source: Source, error: unknown, isSheet = true): void {
    if (!(error instanceof InputError)) throw error;
    inputs.hasUnreadSheet ||= isSheet;
    log.errors.push({ source: { ...source, row: error.row }, message: error.message });
  }

  async function readWorkbook(file: string): Promise<void> {
    const bytes = readBytes(file);
    const all = await (await import('./workbook')).readTabs(bytes);
    for (const { tab } of all.filter(({ isHidden }) => isHidden))
      log.warnings.push({ source: { file, tab }, message: 'Not read, since it is hidden.' });
    const tabs = all.filter(({ isHidden }) => !isHidden);
    if (tabs.length === 0)
      throw new InputError(`The workbook is empty${all.length > 0 ? ', apart from hidden sheets' : ''}.`);
    const strangers: [Source, NoHeaderError][] = [];
    for (const { tab, rows } of tabs) {
      try {
        inputs.sheets.push(readSheet({ file, tab }, [{ top: rows, rows: () => rows }], options, log));
      } catch (error) {
        if (error instanceof NoHeaderError) strangers.push([{ file, tab }, error]);
        else fail({ file, tab }, error);
      }
    }
    // Beside real sheets, one with no header is a cover or a page of notes.
    for (const [source, error] of strangers) {
      if (strangers.length === tabs.length) fail(source, error);
      else log.warnings.push({ source, message: 'Not read, since it has no header that import knows.' });
    }
  }

  for (const file of files) {
    const readLine = LINE_READERS[path.extname(file).toLowerCase()];
    try {
      if (WORKBOOK.test(file)) await readWorkbook(file);
      else if (!readLine) inputs.sheets.push(readSheet({ file }, readCsv(file), options, log));
      else if (inputs.line)
        throw new InputError(`A road has one line, and ${inputs.line.file} already gives it.`);
      else inputs.line = { file, pieces: await readLine(readBytes(file)) };
    } catch (error) {
      fail({ file }, error, !readLine);
    }
  }
  return inputs;
}
