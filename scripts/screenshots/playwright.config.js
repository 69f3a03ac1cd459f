const { use } = require('../../playwright.config');

module.exports = {
  outputDir: '../../test-results',
  timeout: 120_000,
  use: { ...use, deviceScaleFactor: 2 },
};
