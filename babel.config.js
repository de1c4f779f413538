module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Jest runs CommonJS, which has no native import().
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
