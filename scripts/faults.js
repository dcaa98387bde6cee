// `npm run test:faults` runs the fault tests at full size; `npm test` runs a small part of each.
// Set FAULT_RUNS, FAULT_REPEATS or FAULT_SEED to change the size or the seed.
const { install } = require('./install');
const { run } = require('./run');

const env = { FAULT_RUNS: '1000', FAULT_REPEATS: '20', ...process.env };

install();
const passed =
  run('npx', ['jest', 'app/test/faults'], { env }) &&
  require('./suite/browser').ensureBrowser() &&
  run('npx', ['playwright', 'test', 'e2e/sync/crashes'], { env });
process.exitCode = passed ? 0 : 1;
