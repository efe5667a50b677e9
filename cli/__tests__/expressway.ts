import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

/** Starts the real command. `ended` gives its exit code and all that it printed. */
export function expressway(args, cwd?) {
  const child = spawn(process.execPath, [join(__dirname, '../../bin/expressway.js'), ...args], {
    cwd,
    env: { ...process.env, EXPRESSWAY_ROAD: '' },
  });
  const output = { stdout: '', stderr: '' };
  for (const stream of ['stdout', 'stderr']) {
    child[stream].setEncoding('utf8').on('data', (text) => (output[stream] += text));
  }
  return { child, output, ended: once(child, 'close').then(([code]) => ({ code, ...output })) };
}
