import { spawnSync } from 'node:child_process';
import * as fs from 'node:fs';
import { join, resolve } from 'node:path';
import { PACKAGE_ROOT } from '../packageRoot';
import { chosenRoadPath } from '../road/roadFile';
import { UserError } from '../UserError';
import { buildStamp, filesUnder } from './buildStamp';
import { precompress } from './precompress';

export const WEB_ROOT = join(PACKAGE_ROOT, 'dist/web');

/** Holds a hash of all that went into the build beside it. */
const STAMP_FILE = 'build-stamp.txt';

const bundledRoad = (): string => resolve(chosenRoadPath(process.env));

/** Whatever .env says, so that a report tried in the demo or made by a test never reaches a real control centre. */
export const forStandIn = (): NodeJS.ProcessEnv => ({ ...process.env, EXPO_PUBLIC_API_URL: '/api' });

/** For the web alone, where the browser tests run the very build that is served. */
export const TREE_SHAKING = { EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: '1', EXPO_UNSTABLE_TREE_SHAKING: '1' };

function exportWithExpo(folder: string, env: NodeJS.ProcessEnv): void {
  const { status } = spawnSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', '--platform', 'web', '--output-dir', folder],
    {
      cwd: PACKAGE_ROOT,
      stdio: ['ignore', process.stderr, process.stderr],
      env: {
        ...env,
        ...TREE_SHAKING,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPRESSWAY_ROAD: bundledRoad(),
      },
    },
  );
  if (status !== 0) throw new UserError('The web build failed. Expo’s output above says why.');
}

/** Replaces the build in a folder. The old one stays if the new one fails. */
export function buildWeb(folder: string, env: NodeJS.ProcessEnv): void {
  if (filesUnder(folder).length > 0 && !fs.existsSync(join(folder, '_expo'))) {
    throw new UserError(`${folder} holds files that are not a web build. Choose a new or empty folder.`);
  }
  const stamp = buildStamp(env, bundledRoad());
  const draft = join(PACKAGE_ROOT, 'dist', `draft-${process.pid}`);
  try {
    exportWithExpo(draft, env);
    precompress(draft);
    fs.rmSync(folder, { recursive: true, force: true });
    fs.cpSync(draft, folder, { recursive: true });
    fs.writeFileSync(join(folder, STAMP_FILE), stamp);
  } finally {
    fs.rmSync(draft, { recursive: true, force: true });
  }
}

/** The web build that talks to the stand-in. A checkout first brings it up to date; a package comes with it. */
export function currentWebBuild(): string {
  if (fs.existsSync(join(PACKAGE_ROOT, 'app.config.ts'))) {
    const stampFile = join(WEB_ROOT, STAMP_FILE);
    if (
      !fs.existsSync(stampFile) ||
      fs.readFileSync(stampFile, 'utf8') !== buildStamp(forStandIn(), bundledRoad())
    ) {
      console.error('Building the web app. The first build takes a minute or two.');
      buildWeb(WEB_ROOT, forStandIn());
    }
  } else if (!fs.existsSync(WEB_ROOT)) {
    throw new UserError(
      'This package was made without its web build. Install it again without --ignore-scripts.',
    );
  }
  return WEB_ROOT;
}
