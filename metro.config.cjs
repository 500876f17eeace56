const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm');
// Escaped, each Arabic letter would take six bytes instead of two.
config.transformer.minifierConfig.output.ascii_only = false;
config.cacheStores = ({ FileStore }) => [
  new FileStore({ root: path.join(__dirname, '.cache/metro') }),
];

module.exports = config;
