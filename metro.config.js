const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
const getDefaultTransformOptions = config.transformer.getTransformOptions;

// Inline requires evaluate a module on first use, so start-up runs only the code that Home needs.
config.transformer.getTransformOptions = async (...args) => {
  const options = await getDefaultTransformOptions(...args);
  return { ...options, transform: { ...options.transform, inlineRequires: true } };
};

module.exports = config;
