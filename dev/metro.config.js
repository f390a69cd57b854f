const path = require('node:path');

const { withNativeWind } = require('nativewind/metro');

const createBaseConfig = require('../metro.base');

const repositoryRoot = path.dirname(__dirname);

module.exports = withNativeWind(
  { ...createBaseConfig(__dirname), watchFolders: [repositoryRoot] },
  {
    input: path.join(repositoryRoot, 'global.css'),
    configPath: path.join(repositoryRoot, 'tailwind.config.js'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  }
);
