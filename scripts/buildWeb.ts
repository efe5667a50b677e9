import { resolve } from 'node:path';
import { Command } from 'commander';
import { buildWeb, WEB_ROOT } from '../server/demo/webBuild';
import { runCommand } from '../server/runCommand';

runCommand(
  new Command('npm run build:web --')
    .argument('[folder]', 'where to write the web build', WEB_ROOT)
    .action((folder: string) => {
      buildWeb(resolve(folder));
      console.error(`The web build is in ${folder}`);
    }),
);
