const { dropUnusedExports } = require('./config/dropUnusedExports');

module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  plugins: [
    // Jest runs CommonJS, so import() has to become require().
    api.env('test') && '@babel/plugin-transform-dynamic-import',
    api.env('production') && dropUnusedExports,
  ].filter(Boolean),
});
