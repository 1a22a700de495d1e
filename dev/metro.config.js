const { availableParallelism } = require('node:os');
const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const repositoryRoot = path.dirname(__dirname);

module.exports = withNativeWind(
  {
    ...getDefaultConfig(__dirname),
    watchFolders: [repositoryRoot],
    // The default is one worker on two cores.
    maxWorkers: availableParallelism(),
  },
  {
    input: path.join(repositoryRoot, 'global.css'),
    configPath: path.join(repositoryRoot, 'tailwind.config.js'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  },
);
