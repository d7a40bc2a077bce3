const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const { unpackTiles } = require('./adapters/map/unpackTiles');

unpackTiles(__dirname);

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
