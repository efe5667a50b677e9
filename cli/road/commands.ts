import { Command, InvalidArgumentError } from 'commander';
import { UserError } from '../UserError';
import { CellError } from './cells/cell';
import { readVehicleClass } from './cells/choices';
import { readDate } from './cells/dates';
import { checkRoad } from './checkRoad';
import { exportRoad } from './exportRoad';
import { importRoad, type ImportOptions } from './importRoad';
import { readRoadFile } from './roadFile';
import { counted, grouped, printable } from './words';

interface ImportFlags extends Pick<ImportOptions, 'dryRun' | 'plazaFaresAddUp'> {
  into: string;
  class?: ImportOptions['vehicleClass'];
  from?: string;
}

const MOST_LINES = 200;

function labelled(label: string, messages: string[]): string[] {
  const lines = messages.slice(0, MOST_LINES).map((each) => label + each);
  return messages.length > MOST_LINES
    ? [...lines, `${label}… and ${grouped(messages.length - MOST_LINES)} more.`]
    : lines;
}

const asText = (lines: string[]): string => lines.map(printable).join('\n');

function print(lines: string[]): void {
  if (lines.length > 0) console.log(asText(lines));
}

/** One error is one line. */
function failure(errors: string[], outcome: string): UserError {
  const lines = labelled('Error: ', errors);
  return new UserError(
    asText(
      errors.length === 1
        ? [`${lines[0]} ${outcome}`]
        : [...lines, `${counted(errors.length, 'error')}. ${outcome}`],
    ),
  );
}

const asOption =
  <Value>(read: (text: string) => Value) =>
  (text: string): Value => {
    try {
      return read(text);
    } catch (error) {
      throw error instanceof CellError ? new InvalidArgumentError(error.message) : error;
    }
  };

async function runImport(
  files: string[],
  { into, class: vehicleClass, from, ...flags }: ImportFlags,
): Promise<void> {
  const { errors, warnings, changes, version } = await importRoad(into, files, {
    ...flags,
    vehicleClass,
    effectiveFrom: from,
  });
  if (errors.length > 0) throw failure(errors, `Nothing was written to ${into}.`);
  const tally = `${counted(changes.length, 'change')}, ${counted(warnings.length, 'warning')}`;
  const outcome = flags.dryRun
    ? `Dry run: ${tally}. Nothing was written; ${into} would be version ${version}.`
    : `${tally}. Wrote ${into}, version ${version}.`;
  print([
    ...labelled('', changes),
    ...labelled('Warning: ', warnings),
    changes.length > 0 ? outcome : `No changes. ${into} stays at version ${version}.`,
  ]);
}

function runExport(file: string, folder: string): void {
  print(exportRoad(readRoadFile(file), folder).map((written) => `Wrote ${written}`));
}

async function runCheck(file: string, { page }: { page?: string }): Promise<void> {
  const road = readRoadFile(file);
  const { errors, warnings } = checkRoad(road);
  print(labelled('Warning: ', warnings));
  if (page) {
    await (await import('./page/roadPage')).writeRoadPage(road, page);
    print([`Wrote ${page}`]);
  }
  if (errors.length > 0) throw failure(errors, `${file} is not fit to serve.`);
  const contents = [
    counted(road.interchanges.length, 'interchange'),
    counted(road.plazas.length, 'plaza'),
    counted(road.rates.length, 'rate'),
    ...(road.pairRates?.length ? [counted(road.pairRates.length, 'pair fare')] : []),
  ];
  print([`${file} is sound: version ${road.version}, ${contents.join(', ')}.`]);
}

export function roadCommand(): Command {
  const road = new Command('road').description('build a road file from sheets, and check it');
  road
    .command('import')
    .description('read sheets and a line into a new or existing road file')
    .argument(
      '<files...>',
      'CSV sheets or .xlsx workbooks, and at most one .kml, .kmz, .gpx or .geojson line',
    )
    .requiredOption('--into <road.json>', 'the road file to create or update')
    .option(
      '--class <class>',
      'the vehicle class of fares whose sheet does not say',
      asOption(readVehicleClass),
    )
    .option('--from <date>', 'the starting date of fares whose sheet does not say', asOption(readDate))
    .option(
      '--plaza-fares-add-up',
      'confirm that a driver pays at every plaza, though it looks like an entry–exit tariff',
    )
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
    .option('--page <file.html>', 'also write a page that draws the line, the places and the fares')
    .action(runCheck);
  return road;
}
