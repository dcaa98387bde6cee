const { spawnSync } = require('node:child_process');
const path = require('node:path');

const root = path.dirname(__dirname);

/** Runs a program from the repository's root, with its output shown, and says whether it succeeded. */
const run = (program, args, options = {}) =>
  spawnSync(program, args, {
    cwd: root,
    stdio: 'inherit',
    // On Windows npm and npx are batch files.
    shell: process.platform === 'win32' && program.startsWith('np'),
    ...options,
  }).status === 0;

module.exports = { root, run };
