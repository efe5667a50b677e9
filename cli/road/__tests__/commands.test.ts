import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { RATES_HEADER, sampleSheets, shippedRoad, workspace } from './workspace';

const BIN = path.join(__dirname, '../../../bin/expressway.js');
const road = ({ folder }, ...args) =>
  spawnSync(process.execPath, [BIN, 'road', ...args], { cwd: folder, encoding: 'utf8' });

test('import, check and export take a new road from sheets and back', () => {
  const place = workspace(null);
  expect(road(place, 'import', '--into', 'road.json', ...sampleSheets())).toMatchObject({
    status: 0,
    stdout: expect.stringContaining('Wrote road.json, version 1.'),
  });
  expect(road(place, 'check', 'road.json')).toMatchObject({
    status: 0,
    stdout: expect.stringContaining('12 rates'),
  });
  expect(road(place, 'export', 'road.json', 'out').status).toBe(0);
  expect(fs.readdirSync(path.join(place.folder, 'out'))).toEqual(
    [...sampleSheets().map((file) => path.basename(file)), 'pair-fares.csv'].sort(),
  );
});

test('--dry-run prints the changes and warnings, exits 0 and writes nothing', () => {
  const place = workspace();
  const before = place.text();
  place.write('april.csv', [RATES_HEADER, 'Kaniminike,Car,270,280,6200,01/04/2027']);
  const { status, stdout } = road(place, 'import', '--dry-run', '--into', 'road.json', 'april.csv');
  expect(status).toBe(0);
  expect(stdout).toMatch(/₹180 → ₹270 \(\+50\.0%\).*\nWarning: april.csv, row 2, column Single.*\nDry run/);
  expect(place.text()).toBe(before);
});

test('a bad sheet exits 1 with its errors and no stack', () => {
  const place = workspace();
  place.write('april.csv', [RATES_HEADER, 'Kaniminike,Car,NA,280,6200,01/04/2027']);
  const { status, stderr } = road(place, 'import', '--into', 'road.json', 'april.csv');
  expect(status).toBe(1);
  expect(stderr).toMatch(/^Error: april.csv, row 2, column Single: .* Nothing was written to road.json.\n$/);
});

test('check exits 1 on an error', () => {
  const place = workspace({ ...shippedRoad(), segments: shippedRoad().segments.slice(1) });
  expect(road(place, 'check', 'road.json')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('gap'),
  });
});

test('a name stays text: no control character reaches the terminal, and no markup the page', () => {
  const faulty = shippedRoad();
  Object.assign(faulty.interchanges[4], { name: '\u001b[2J<script>Exit\u009b\u202e', lat: 12.9 });
  const place = workspace(faulty);
  const { status, stdout, stderr } = road(place, 'check', 'road.json', '--page', 'road.html');
  expect(status).toBe(1);
  expect(stderr).toContain('<script>Exit');
  expect(stdout + stderr).not.toMatch(/[\u001b\u009b\u202e]/);
  const page = fs.readFileSync(path.join(place.folder, 'road.html'), 'utf8');
  expect(page).not.toMatch(/<script|src=|href=/);
  expect(page).toMatch(/class="mark interchange faulty"[^>]*>\s*<title>[^<]*&lt;script&gt;Exit/);
  expect(page).toMatch(/Kaniminike \(UP only\)<\/th>\s*<td>180<small>265 · 5,920/);
});
