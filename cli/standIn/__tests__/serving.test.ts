import { mkdtempSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startStandIn } from '../../../testing/standIn';
import { precompress } from '../../webBuild/precompress';
import { getJson } from './asPhone';

const SCRIPT = 'index-0123456789abcdef0123456789abcdef.js';
const webRoot = mkdtempSync(join(tmpdir(), 'web-root-'));

let standIn;
beforeAll(async () => {
  writeFileSync(join(webRoot, 'index.html'), '<title>The app</title>');
  writeFileSync(join(webRoot, SCRIPT), 'console.log(1);'.repeat(500));
  precompress(webRoot);
  standIn = await startStandIn({ webRoot });
});
afterAll(async () => {
  await standIn.stop();
  rmSync(webRoot, { recursive: true });
});

const headersOf = async (path) => Object.fromEntries((await fetch(standIn.url + path)).headers);

it.each(['/api/reference', '/api/incidents'])('compresses %s, and lets no phone cache it', async (path) => {
  expect(await headersOf(path)).toMatchObject({ 'content-encoding': 'gzip', 'cache-control': 'no-store' });
});

it('lets a CDN share the feed that every phone asks for, but not one phone’s look for its report', async () => {
  const cdnAge = async (since) => (await headersOf(`/api/incidents?since=${since}`))['cdn-cache-control'];
  expect(await cdnAge('2026-04-01T10:05:00Z')).toBe('max-age=5');
  expect(await cdnAge('2026-04-01T10:05:17Z')).toBeUndefined();
});

it('sends a hashed script as the build compressed it, and lets it be kept for good', async () => {
  expect(await (await fetch(`${standIn.url}/${SCRIPT}`)).text()).toBe('console.log(1);'.repeat(500));
  expect(await headersOf(`/${SCRIPT}`)).toMatchObject({
    'content-length': String(statSync(join(webRoot, `${SCRIPT}.gz`)).size),
    'content-encoding': 'gzip',
    'cache-control': 'public, max-age=31536000, immutable',
  });
});

it.each(['/', '/history', '/history/EX-1001'])('serves the app afresh at %s', async (path) => {
  const response = await fetch(standIn.url + path);
  expect(await response.text()).toBe('<title>The app</title>');
  expect(response.headers.get('Cache-Control')).toBe('no-cache');
});

it.each(['/api/nothing', `/missing-${SCRIPT}`])('answers %s with 404, not with the app', async (path) => {
  const response = await fetch(standIn.url + path);
  expect([response.status, await response.json()]).toEqual([
    404,
    { message: `There is no GET ${path} here.` },
  ]);
  expect(response.headers.get('Cache-Control')).not.toContain('immutable');
});

it('serves a replaced road and notices as they are given', async () => {
  const notice = { id: 'n', title: 'Closed', body: 'Until noon.', validUntil: '2030-01-01T12:00:00+05:30' };
  await standIn.setRoad({ version: 7, interchanges: [] });
  await standIn.setNotices([notice]);
  expect(await getJson(standIn, '/reference')).toMatchObject({ version: 7, interchanges: [] });
  expect(await getJson(standIn, '/notices')).toEqual([notice]);
});
