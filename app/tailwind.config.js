const { colors, fonts } = require('@league/cards/src/tokens.json');

const root = __dirname.replaceAll('\\', '/');

module.exports = {
  content: [
    `${root}/App.tsx`,
    `${root}/src/{components,navigation,screens}/**/*.{ts,tsx}`,
  ],
  // Each weight is a family of its own: given a fontWeight, Android falls back to the system font.
  corePlugins: { fontWeight: false },
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    fontFamily: fonts,
  },
};
