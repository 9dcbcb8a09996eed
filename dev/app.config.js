const productionConfig = require('../app.config');

// Asset paths are relative to the project root, which is this directory for the dev entry.
const config = JSON.parse(JSON.stringify(productionConfig).replaceAll('./assets/', '../assets/'));

module.exports = {
  ...config,
  platforms: [...config.platforms, 'web'],
};
