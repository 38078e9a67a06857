module.exports = {
  presets: ['babel-preset-expo'],
  // Jest runs CommonJS modules, so import() must be compiled to require().
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
