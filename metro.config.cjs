const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm');
config.cacheStores = ({ FileStore }) => [
  new FileStore({ root: path.join(__dirname, '.cache/metro') }),
];

module.exports = config;
