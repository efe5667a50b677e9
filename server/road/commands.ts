import { Command } from 'commander';
import { UserError } from '../UserError';
import { checkRoad } from './checkRoad';
import { readRoadFile } from './roadFile';

export function roadCommand(): Command {
  const road = new Command('road').description('build and check a road file');
  road
    .command('check')
    .description('look for faults in a road file')
    .argument('<road.json>')
    .action((file: string) => {
      const { errors, warnings } = checkRoad(readRoadFile(file));
      for (const warning of warnings) console.log(`Warning: ${warning}`);
      if (errors.length > 0) throw new UserError(errors.join('\n'));
      console.log(`${file} has no errors.`);
    });
  return road;
}
