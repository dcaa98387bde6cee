import { buildServer } from '../app';
import { openDatabase } from '../database/open';
import { describeMail } from '../mail/mailer';
import type { Settings } from '../settings';

export const serve = async (settings: Settings): Promise<void> => {
  const database = await openDatabase(settings);
  const app = await buildServer(settings, database);
  app.addHook('onClose', () => database.destroy());
  await app.listen({ port: settings.PORT, host: settings.HOST });

  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.once(signal, () => app.close());
  }
  console.log(`League Manager is running at ${app.listeningOrigin}`);
  console.log(
    `Data is kept in ${settings.DATABASE_URL ? 'PostgreSQL' : settings.DATA_DIR}`,
  );
  console.log(describeMail(settings));
};
