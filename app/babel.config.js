module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    '@babel/plugin-transform-export-namespace-from',
    [
      'nativewind/babel',
      { tailwindConfigPath: require.resolve('./tailwind.config.js') },
    ],
  ],
};
