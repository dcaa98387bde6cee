const fs = require('node:fs');
const { chromium } = require('@playwright/test');
const { findProgram } = require('./findProgram');

/** CHROMIUM_PATH, else Playwright's own browser, else an installed Chromium or Chrome. */
exports.findBrowser = () =>
  process.env.CHROMIUM_PATH ||
  [chromium.executablePath()].find(file => fs.existsSync(file)) ||
  findProgram(
    ['chromium', 'chromium-browser', 'google-chrome', 'Google Chrome'],
    ['/Applications/Google Chrome.app/Contents/MacOS'],
  );
