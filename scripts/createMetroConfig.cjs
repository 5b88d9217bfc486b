const { getDefaultConfig } = require('expo/metro-config');

/** The bundler settings that the production and development entries share. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.resolver.assetExts.push('mapdata');
  // Modules load on first use, which keeps the card parser's word lists out of start-up.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
