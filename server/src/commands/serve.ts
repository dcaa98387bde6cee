import { buildServer } from '../app';
import { describeStore, openDatabase } from '../database/open';
import { describeMail } from '../mail/mailer';
import type { Settings } from '../settings';

/** Gives the address that it listens on. */
export const serve = async (settings: Settings): Promise<string> => {
  const database = await openDatabase(settings);
  const app = await buildServer(settings, database);
  app.addHook('onClose', () => database.destroy());
  await app.listen({ port: settings.PORT, host: settings.HOST });

  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.once(signal, () => app.close());
  }
  console.log(`League Manager is running at ${app.listeningOrigin}`);
  console.log(`Data is kept in ${describeStore(settings)}`);
  console.log(describeMail(settings));
  return app.listeningOrigin;
};
