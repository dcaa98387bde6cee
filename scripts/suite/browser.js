const { findBrowser } = require('../findBrowser');
const { run } = require('../run');
const { findOrInstall, installWithApt } = require('./systemPackages');

// Ubuntu's chromium package can be a stub that does not start.
const workingBrowser = () => {
  const browser = findBrowser();
  return browser && run(browser, ['--version']) && browser;
};

exports.ensureBrowser = () =>
  findOrInstall(
    workingBrowser,
    [
      () => installWithApt('chromium'),
      () => run('npx', ['playwright', 'install', '--with-deps', 'chromium']),
    ],
    'No browser could be installed. Install Chromium, or set CHROMIUM_PATH.',
  );
