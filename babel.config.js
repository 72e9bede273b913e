// These folders hand functions to a browser as source text, which must not call Babel's helpers.
const BROWSER_DRIVERS = ['./e2e', './bench/browser'];

module.exports = {
  overrides: [
    {
      exclude: BROWSER_DRIVERS,
      presets: ['module:@react-native/babel-preset'],
      plugins: [['transform-inline-environment-variables', {include: ['RELAY_URL']}]],
    },
    {include: BROWSER_DRIVERS, plugins: ['@babel/plugin-transform-modules-commonjs']},
  ],
};
