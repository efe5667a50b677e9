import { resolve } from 'node:path';
import { Command } from 'commander';
import { buildWeb, forStandIn, WEB_ROOT } from '../cli/webBuild/webBuild';
import { runCommand } from '../cli/runCommand';

runCommand(
  new Command('npm run build:web --')
    .argument('[folder]', 'where to write the web build', WEB_ROOT)
    .option('--demo', 'talk to the stand-in, whatever EXPO_PUBLIC_API_URL says')
    .action((folder: string, { demo }: { demo?: boolean }) => {
      buildWeb(resolve(folder), demo ? forStandIn() : process.env);
      console.error(`The web build is in ${folder}`);
    }),
);
