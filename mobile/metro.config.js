const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
const { getTransformOptions } = config.transformer;

// In a browser each module runs at its first use, so that a launch does not wait for the charts.
// Phones keep Expo's order of loading, since no test here could show that a change is safe.
config.transformer.getTransformOptions = async (entryPoints, options, getDependenciesOf) => {
  const { transform } = await getTransformOptions(entryPoints, options, getDependenciesOf);
  return { transform: { ...transform, inlineRequires: options.platform === 'web' } };
};

module.exports = config;
