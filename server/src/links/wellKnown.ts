import type { FastifyInstance } from 'fastify';

export const APP_PATHS = ['/m/*', '/invite/*'];

/** What lets iOS and Android open this server's links in the app. Unset, they name no app. */
export const wellKnownRoutes = async (app: FastifyInstance): Promise<void> => {
  const { APPLE_APP_ID, ANDROID_PACKAGE, ANDROID_CERT_SHA256 } = app.settings;
  const options = { config: { open: true } };

  app.get('/.well-known/apple-app-site-association', options, async () => ({
    applinks: {
      details: APPLE_APP_ID
        ? [
            {
              appIDs: [APPLE_APP_ID],
              components: APP_PATHS.map(path => ({ '/': path })),
            },
          ]
        : [],
    },
  }));

  app.get('/.well-known/assetlinks.json', options, async () =>
    ANDROID_CERT_SHA256
      ? [
          {
            relation: ['delegate_permission/common.handle_all_urls'],
            target: {
              namespace: 'android_app',
              package_name: ANDROID_PACKAGE,
              sha256_cert_fingerprints: ANDROID_CERT_SHA256,
            },
          },
        ]
      : [],
  );
};
