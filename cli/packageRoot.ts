import { dirname } from 'node:path';

/** Right in the sources and in dist/cli.js alike, as both lie one folder down. No other file can trust __dirname. */
export const PACKAGE_ROOT = dirname(__dirname);
