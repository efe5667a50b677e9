import { Command } from 'commander';
import { UserError } from '../UserError';
import { checkRoad } from './checkRoad';
import { exportRoad } from './exportRoad';
import { importRoad } from './importRoad';
import { readRoadFile } from './roadFile';
import { counted } from './words';

const labelled = (label: string, messages: string[]): string[] => messages.map((each) => `${label}: ${each}`);

function print(lines: string[]): void {
  if (lines.length > 0) console.log(lines.join('\n'));
}

function runImport(files: string[], { into, dryRun }: { into: string; dryRun?: boolean }): void {
  const { errors, warnings, changes, version } = importRoad(into, files, { dryRun });
  if (errors.length > 0) {
    const summary = `${counted(errors.length, 'error')}. Nothing was written to ${into}.`;
    throw new UserError([...labelled('Error', errors), summary].join('\n'));
  }
  const tally = `${counted(changes.length, 'change')}, ${counted(warnings.length, 'warning')}`;
  const outcome = dryRun
    ? `Dry run: ${tally}. Nothing was written; ${into} would be version ${version}.`
    : `${tally}. Wrote ${into}, version ${version}.`;
  print([
    ...changes,
    ...labelled('Warning', warnings),
    changes.length > 0 ? outcome : `No changes. ${into} stays at version ${version}.`,
  ]);
}

function runExport(file: string, folder: string): void {
  print(exportRoad(readRoadFile(file), folder).map((written) => `Wrote ${written}`));
}

function runCheck(file: string): void {
  const road = readRoadFile(file);
  const { errors, warnings } = checkRoad(road);
  print(labelled('Warning', warnings));
  if (errors.length > 0) {
    throw new UserError(
      [...labelled('Error', errors), `${file} has ${counted(errors.length, 'error')}.`].join('\n'),
    );
  }
  const contents = [
    counted(road.interchanges.length, 'interchange'),
    counted(road.plazas.length, 'plaza'),
    counted(road.rates.length, 'rate'),
  ];
  print([`${file} is sound: version ${road.version}, ${contents.join(', ')}.`]);
}

export function roadCommand(): Command {
  const road = new Command('road').description('build a road file from sheets, and check it');
  road
    .command('import')
    .description('read CSV sheets and a GeoJSON line into a new or existing road file')
    .argument('<files...>', 'sheets, each recognised by its header, and at most one .geojson line')
    .requiredOption('--into <road.json>', 'the road file to create or update')
    .option('--dry-run', 'print what would change, and write nothing')
    .action(runImport);
  road
    .command('export')
    .description('write a road as CSV sheets and a GeoJSON line')
    .argument('<road.json>')
    .argument('<folder>', 'created if need be; sheets of the same names in it are replaced')
    .action(runExport);
  road
    .command('check')
    .description('look for faults in a road file')
    .argument('<road.json>')
    .action(runCheck);
  return road;
}
