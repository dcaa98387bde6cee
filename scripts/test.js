// `npm test` runs every step, and `npm test -- lint postgres` only those named.
const { install } = require('./install');
const { run } = require('./run');
const { withPostgres } = require('./suite/postgres');

const { TEST_DATABASE_URL: ownCluster, ...environment } = process.env;

const script = (name, ...args) =>
  run('npm', ['run', '-s', name, '--', ...args], { env: environment });

const serverTestsOn = url =>
  run('npx', ['jest', '--selectProjects', 'server'], {
    env: { ...environment, TEST_DATABASE_URL: url },
  });

const STEPS = {
  lint: () => script('lint'),
  unused: () => script('lint:unused'),
  types: () => script('typecheck'),
  unit: () => script('test:unit'),
  postgres: () =>
    ownCluster ? serverTestsOn(ownCluster) : withPostgres(serverTestsOn),
  // Loaded late: it needs the dependencies.
  browser: () =>
    require('./suite/browser').ensureBrowser() && script('test:browser'),
  native: () => script('check:native'),
  bundles: () => script('test:bundles'),
  package: () => script('check:package'),
};

async function passes(name) {
  try {
    return await STEPS[name]();
  } catch (error) {
    console.error(error.message);
    return false;
  }
}

async function test(chosen) {
  const known = Object.keys(STEPS);
  if (!chosen.every(name => known.includes(name))) {
    throw new Error(`The steps are: ${known.join(', ')}.`);
  }
  install();
  const results = {};
  for (const name of chosen.length > 0 ? chosen : known) {
    console.log(`\n== ${name}`);
    const start = Date.now();
    const passed = await passes(name);
    results[name] = {
      passed,
      seconds: Math.round((Date.now() - start) / 1000),
    };
    process.exitCode ||= passed ? 0 : 1;
  }
  console.table(results);
}

test(process.argv.slice(2)).catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
