// Installs and builds whatever is missing. npm also runs it after an install and before a pack.
const { build } = require('./build');
const { install } = require('./install');

async function prepare() {
  if (!process.env.LEAGUE_INSTALLING) {
    install();
    await build();
  }
}

prepare().catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
