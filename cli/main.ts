import { Command } from 'commander';
import { version } from '../package.json';
import { checkBackendCommand } from './backendCheck/checkBackendCommand';
import { demoCommand } from './demo/demoCommand';
import { roadCommand } from './road/commands';
import { runCommand } from './runCommand';

runCommand(
  new Command('expressway')
    .description('The demo, road sheets and backend check of Expressway Commuter Assistance')
    .version(version)
    .addCommand(demoCommand())
    .addCommand(roadCommand())
    .addCommand(checkBackendCommand()),
);
