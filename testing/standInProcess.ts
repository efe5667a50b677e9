// The child process behind startStandIn. It takes its options in one message and answers with its port.
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DEFAULT_ROAD_PATH, readRoadFile } from '../cli/road/roadFile';
import { noFaults } from '../cli/standIn/switches/faults';
import { openStore } from '../cli/standIn/store/openStore';
import { startServer } from '../cli/standIn/startServer';
import type { StandInOptions } from './standIn';

function temporaryFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'stand-in-'));
  process.on('exit', () => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

async function serve(options: StandInOptions & { operatorToken: string }): Promise<number> {
  const { road = DEFAULT_ROAD_PATH, webRoot = join(__dirname, '../dist/web'), operatorToken } = options;
  const state = {
    road: typeof road === 'string' ? readRoadFile(road) : road,
    faults: noFaults(options),
    ...openStore(options.dataDir ?? temporaryFolder()),
  };
  if (options.notices) state.notices.replaceAll(options.notices);
  return startServer(state, {
    host: '127.0.0.1',
    port: 0,
    operatorToken,
    webRoot: existsSync(webRoot) ? webRoot : undefined,
  });
}

// The channel closes when the parent ends, however it ends.
for (const event of ['disconnect', 'SIGINT', 'SIGTERM']) process.on(event, () => process.exit());
process.on('message', (options: Parameters<typeof serve>[0]) =>
  serve(options).then(
    (port) => process.send!({ port }),
    (error: Error) => process.send!({ failure: error.message }),
  ),
);
