import { copyFileSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Database from 'libsql';
import sharp from 'sharp';
import { startStandIn } from '../../../testing/standIn';
import { DATABASE_FILE, DATABASE_VERSION } from '../store/database';
import { getBytes, getJson, jpeg, postMessage, postReport } from './asPhone';

const FIXTURES = join(__dirname, '../../../testing/fixtures/stand-in');
/** Where SQLite's file header holds user_version. */
const VERSION_OFFSET = 60;

let dataDir;
let file;
beforeEach(() => {
  dataDir = mkdtempSync(join(tmpdir(), 'stand-in-data-'));
  file = join(dataDir, DATABASE_FILE);
});
afterEach(() => rmSync(dataDir, { recursive: true }));

async function whileRunning(action) {
  const standIn = await startStandIn({ dataDir });
  try {
    return await action(standIn);
  } finally {
    await standIn.stop();
  }
}

it('loses nothing in a restart', async () => {
  const photo = await jpeg();
  const before = await whileRunning(async (standIn) => {
    const { id } = await standIn.addIncident({ photos: [photo], callbackPhone: '9000000000' });
    await standIn.setStatus(id, 'TEAM_DISPATCHED', 'On the way');
    return standIn.incidents();
  });
  expect(readFileSync(file).readUInt32BE(VERSION_OFFSET)).toBe(DATABASE_VERSION);

  await whileRunning(async (standIn) => {
    expect(await standIn.incidents()).toEqual(before);
    expect(await getBytes(standIn.url + before[0].photoUrls[0])).toEqual(photo);
  });
});

it.each([1, 2])('opens a format %i database whole, and carries on from it', async (format) => {
  copyFileSync(join(FIXTURES, `format-${format}.sqlite`), file);
  const expected = JSON.parse(readFileSync(join(FIXTURES, `format-${format}.json`), 'utf8'));

  await whileRunning(async (standIn) => {
    expect(await standIn.incidents()).toEqual(
      expected.incidents.map((incident) => ({ messages: [], ...incident })),
    );
    expect(await getJson(standIn, '/notices')).toEqual(expected.notices ?? []);
    const photoUrls = expected.incidents.flatMap((incident) => incident.photoUrls);
    expect(photoUrls).toHaveLength(2);
    for (const url of photoUrls) {
      expect(await sharp(await getBytes(standIn.url + url)).metadata()).toMatchObject({
        format: 'jpeg',
        width: 320,
      });
    }
    const retry = await postReport(
      standIn,
      {},
      { headers: { 'Idempotency-Key': expected.firstIdempotencyKey } },
    );
    expect((await retry.json()).ref).toBe('EX-1001');
    expect((await standIn.addIncident()).ref).toBe('EX-1004');

    const [{ id, installId }] = expected.incidents;
    const reply = await postMessage(standIn, id, {}, { installId, key: expected.firstMessageKey });
    expect([reply.status, await reply.json()]).toEqual([expected.firstMessageKey ? 200 : 201, { id: '1' }]);
  });
  expect(readFileSync(file).readUInt32BE(VERSION_OFFSET)).toBe(DATABASE_VERSION);
});

function fromNewerRelease() {
  const bytes = readFileSync(join(FIXTURES, 'format-1.sqlite'));
  bytes.writeUInt32BE(DATABASE_VERSION + 1, VERSION_OFFSET);
  return bytes;
}

/** Format 1, with the name of a table that format 2 makes last. */
function withNoticesTable() {
  const folder = mkdtempSync(join(tmpdir(), 'stand-in-data-'));
  const copy = join(folder, DATABASE_FILE);
  copyFileSync(join(FIXTURES, 'format-1.sqlite'), copy);
  new Database(copy).exec('CREATE TABLE notices (mine)');
  const bytes = readFileSync(copy);
  rmSync(folder, { recursive: true });
  return bytes;
}

it.each([
  ['a database from a newer release', fromNewerRelease(), /newer release/],
  ['a database whose upgrade fails halfway', withNoticesTable(), /already exists/],
  ['a file that is no database', Buffer.from('Not SQLite. '.repeat(100)), /not a database/],
])('refuses %s, and leaves it untouched', async (_, bytes, reason) => {
  writeFileSync(file, bytes);
  await expect(startStandIn({ dataDir })).rejects.toThrow(reason);
  expect(readFileSync(file).equals(bytes)).toBe(true);
  expect(readdirSync(dataDir)).toEqual([DATABASE_FILE]);
});
