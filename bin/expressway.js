#!/usr/bin/env node
const { existsSync } = require('node:fs');
const { join } = require('node:path');

const compiler = join(__dirname, '../scripts/compileCli.js');
const compiled = join(__dirname, '../dist/cli.js');

// A checkout has the compiler, and brings the code up to date. A package comes compiled.
if (existsSync(compiler)) require(compiler);

if (existsSync(compiled)) {
  require(compiled);
} else {
  console.error('This package was made without its code. Install it again without --ignore-scripts.');
  process.exitCode = 1;
}
