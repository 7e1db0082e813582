const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// The preview, the dev server and the tests create and delete these directories while Metro runs.
// Without Watchman, Metro crashes when a directory disappears just before it is watched.
const GENERATED_DIRECTORIES =
  /\/(\.vite[^/]*|node_modules\/\.cache|\.data|test-results|apps\/[^/]+\/build)(\/|$)/;

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [path.resolve(__dirname, '../..')],
  resolver: { blockList: [GENERATED_DIRECTORIES] },
});
