const { projects } = require('../jest.config');

const { transform, transformIgnorePatterns } = projects[0];

// Slow checks of what is shipped, kept apart from the unit tests.
module.exports = {
  transform,
  transformIgnorePatterns,
  testTimeout: 20 * 60_000,
};
