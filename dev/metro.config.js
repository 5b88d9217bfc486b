const { resolve } = require('node:path');

const createMetroConfig = require('../scripts/createMetroConfig.cjs');

module.exports = { ...createMetroConfig(__dirname), watchFolders: [resolve(__dirname, '..')] };
