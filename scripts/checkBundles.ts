// Exports the Android and iOS bundles, which catches imports that only the web accepts, then checks their
// size and what is in them.
import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { chosenRoadPath, readRoadFile } from '../cli/road/roadFile';

const ROOT = join(__dirname, '..');
const PLATFORMS = ['android', 'ios'] as const;
type Platform = (typeof PLATFORMS)[number];

const MAX_ANDROID_BYTECODE_BYTES = 5_200_000;
const MAX_ASSET_BYTES = 1_800_000;

// Source maps name modules from the project's root.
const COMMAND_MODULE = /^\/?cli\/|\/node_modules\/(hono|@hono|@fastify|libsql|sharp|commander|csv-[a-z]+)\//;

// Hermes ships no compiler for Arm Linux.
const canBuildBytecode = !(process.platform === 'linux' && process.arch.startsWith('arm'));

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string; assets: { path: string }[] }>;
}

const megabytes = (bytes: number): string => `${(bytes / 1e6).toFixed(2)} MB`;
const readJson = <T>(file: string): T => JSON.parse(readFileSync(file, 'utf8')) as T;

/** Returns what went wrong, if anything. */
function exportBundles(folder: string): string[] {
  const { status, stdout, stderr, error } = spawnSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export',
      ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
      ...['--output-dir', folder],
      // As in a Gradle release build, this also moves debug tables out of the bytecode.
      '--source-maps',
      ...(canBuildBytecode ? [] : ['--no-bytecode']),
    ],
    {
      cwd: ROOT,
      encoding: 'utf8',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
    },
  );
  return status === 0 ? [] : [`The export failed.\n${error?.message ?? stdout + stderr}`];
}

function checkBundle(folder: string, platform: Platform): string[] {
  const { bundle, assets } = readJson<ExportMetadata>(join(folder, 'metadata.json')).fileMetadata[platform];
  const bytesOf = (file: string): number => statSync(join(folder, file)).size;
  const bundleBytes = bytesOf(bundle);
  const assetFiles = [...new Set(assets.map(({ path }) => path))];
  const assetBytes = assetFiles.reduce((total, file) => total + bytesOf(file), 0);
  console.log(
    `${platform}: ${canBuildBytecode ? 'bytecode' : 'JavaScript'} ${megabytes(bundleBytes)}, ` +
      `assets ${megabytes(assetBytes)} in ${assetFiles.length} files`,
  );

  const problems = [...commandCodeIn(join(folder, bundle)), ...ratesIn(join(folder, bundle))];
  if (platform === 'android' && canBuildBytecode && bundleBytes > MAX_ANDROID_BYTECODE_BYTES) {
    problems.push(`bytecode is over ${megabytes(MAX_ANDROID_BYTECODE_BYTES)}`);
  }
  if (assetBytes > MAX_ASSET_BYTES) problems.push(`assets are over ${megabytes(MAX_ASSET_BYTES)}`);
  return problems.map((problem) => `${platform}: ${problem}`);
}

function commandCodeIn(bundleFile: string): string[] {
  const { sources } = readJson<{ sources: string[] }>(`${bundleFile}.map`);
  const found = sources.filter((source) => COMMAND_MODULE.test(source));
  return found.length === 0 ? [] : [`the command’s code is bundled, starting with ${found[0]}`];
}

/** Source maps leave JSON files out, so this looks for the rates' dates, which bytecode keeps as text. */
function ratesIn(bundleFile: string): string[] {
  const { rates } = readRoadFile(resolve(ROOT, chosenRoadPath(process.env)));
  const bundle = readFileSync(bundleFile);
  const found = [...new Set(rates.map((rate) => rate.effectiveFrom))].find((date) => bundle.includes(date));
  return found ? [`toll rates are bundled: found their date, ${found}`] : [];
}

const folder = mkdtempSync(join(tmpdir(), 'expressway-bundles-'));
try {
  const problems = exportBundles(folder);
  if (problems.length === 0) problems.push(...PLATFORMS.flatMap((platform) => checkBundle(folder, platform)));
  if (!canBuildBytecode)
    console.log('The bytecode size check was skipped: Hermes cannot compile on Arm Linux.');
  for (const problem of problems) console.error(problem);
  process.exitCode = problems.length === 0 ? 0 : 1;
} finally {
  rmSync(folder, { recursive: true, force: true });
}
