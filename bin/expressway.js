#!/usr/bin/env node
// Left to itself, tsx would read whichever tsconfig.json lies in the folder that the command is run from.
process.env.TSX_TSCONFIG_PATH = require.resolve('../tsconfig.json');
require('tsx/cjs');
require('../cli/main.ts');
