module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // Jest runs CommonJS, where import() would reach Node's own loader.
  plugins: api.env('test') ? ['@babel/plugin-transform-dynamic-import'] : [],
});
