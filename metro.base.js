const { getDefaultConfig } = require('expo/metro-config');

/** The Metro settings that the production and dev roots share. */
module.exports = function createBaseConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // Babel compiles the imports, as in Jest. Expo's own transform adds a getter for every export,
  // which takes the bytecode over its size limit.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: false, inlineRequires: false },
  });
  return config;
};
