import { Command } from 'commander';
import { version } from '../package.json';
import { demoCommand } from './demo/demoCommand';
import { roadCommand } from './road/commands';
import { runCommand } from './runCommand';

runCommand(
  new Command('expressway')
    .description('The demo, road sheets and backend check of Expressway Commuter Assistance')
    .version(version)
    .addCommand(demoCommand())
    .addCommand(roadCommand()),
);
