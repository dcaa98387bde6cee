const { mergeConfig } = require('@react-native/metro-config');
const app = require('../../../app/metro.config');

// The app's own configuration, but for the server's address, which a release must have.
module.exports = mergeConfig(app, {
  resolver: {
    resolveRequest: (context, name, platform) =>
      app.resolver.resolveRequest(
        context,
        name.endsWith('/app.json') ? require.resolve('./app.json') : name,
        platform,
      ),
  },
});
