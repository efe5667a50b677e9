import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { sampleData, shippedRoad } from '../../../testing/roads';
import { importRoad } from '../importRoad';

export const NOW = Date.parse('2026-10-01T06:00:00Z');
export const RATES_HEADER = 'Plaza,Vehicle class,Single,Return,Monthly,Effective from';
export const FIXTURES = path.join(__dirname, '../../../testing/fixtures/road');
export const sampleSheets = (...names) =>
  (names.length > 0 ? names : fs.readdirSync(FIXTURES)).map((name) => path.join(FIXTURES, name));
export { shippedRoad };

export const REAL_ROAD_PATH = sampleData('bengaluru-mysuru.json');
export const testOnRealRoad = (name, body) =>
  REAL_ROAD_PATH ? test(name, body) : test.skip(`${name} (skipped: its data is absent)`, body);

const root = fs.mkdtempSync(path.join(os.tmpdir(), 'road-'));
afterAll(() => fs.rmSync(root, { recursive: true }));

/** A test that is given a folder of third-party samples, and says so when it is absent. */
export function testOnSamples(name, folder, body) {
  const found = sampleData(folder);
  if (found) test(name, () => body((...files) => files.map((file) => path.join(found, file))));
  else test.skip(`${name} (skipped: its data is absent)`, () => body());
}

/** A scratch folder with a road file in it, or with none for `null`. */
export function workspace(road = shippedRoad()) {
  const folder = fs.mkdtempSync(path.join(root, 'case-'));
  const roadFile = path.join(folder, 'road.json');
  if (road) fs.writeFileSync(roadFile, JSON.stringify(road));
  const write = (name, content) => {
    fs.writeFileSync(path.join(folder, name), Array.isArray(content) ? content.join('\n') : content);
    return path.join(folder, name);
  };
  const importFiles = async (files, options = {}) => {
    const result = await importRoad(roadFile, files, { now: NOW, ...options });
    const shorten = (lines) => lines.map((line) => line.replaceAll(folder + path.sep, ''));
    return { ...result, errors: shorten(result.errors), warnings: shorten(result.warnings) };
  };
  const importSheets = (sheets, options?) =>
    importFiles(
      Object.entries(sheets).map(([name, content]) => write(name, content)),
      options,
    );
  const text = () => fs.readFileSync(roadFile, 'utf8');
  return {
    folder,
    roadFile,
    write,
    importFiles,
    importSheets,
    importRates: (...rows) => importSheets({ 'rates.csv': [RATES_HEADER, ...rows] }),
    text,
    road: () => JSON.parse(text()),
  };
}

/** A scratch folder with the small invented road in it, built from all its sheets or from some. */
export async function sampleRoad(...sheets) {
  const place = workspace(null);
  expect((await place.importFiles(sampleSheets(...sheets))).errors).toEqual([]);
  return place;
}
