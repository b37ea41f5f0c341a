const path = require('node:path');
const config = require('../../mobile/metro.config');

// Metro serves no entry outside its server root, and this one is outside mobile/.
module.exports = {
  ...config,
  server: { ...config.server, unstable_serverRoot: path.resolve(__dirname, '../..') },
};
