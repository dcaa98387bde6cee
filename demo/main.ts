import { join } from 'node:path';
import { serve } from '../server/src/commands/serve';
import { readSettings } from '../server/src/settings';
import { clientOf } from '../server/test/support/client';
import { madeUpLeague } from './league';
import { madeUpPickup } from './pickup';

const ACCOUNT = {
  email: 'demo@example.com',
  password: 'sunday league',
  displayName: 'Demo organizer',
};

/** The first run creates the account and its groups; later runs find them as they were left. */
const seed = async (url: string): Promise<void> => {
  const { status, body } = await clientOf(url).post('/auth/signup', ACCOUNT);
  if (status < 300) {
    const organizer = clientOf(url, body.token);
    await organizer.must('POST', '/me/tier', { tier: 'pro' });
    for (const batch of [...madeUpLeague(), ...madeUpPickup()]) {
      await organizer.saveAll(batch);
    }
  } else if (body.code !== 'email_taken') {
    throw new Error(body.message);
  }
};

const run = async (): Promise<void> => {
  const { PORT, HOST, PUBLIC_URL, WEB_DIR, DEMO_DIR } = process.env;
  const settings = readSettings({
    PORT,
    HOST,
    PUBLIC_URL,
    WEB_DIR,
    DATA_DIR: DEMO_DIR ?? join(__dirname, '../.cache/demo'),
    LOG_LEVEL: 'warn',
  });
  const url = await serve(settings);
  await seed(url);
  console.log(`
Open ${url} and sign in:
  E-mail    ${ACCOUNT.email}
  Password  ${ACCOUNT.password}
Tap a match in progress, then Goal. To start over, delete the data folder.`);
};

run().catch(error => {
  console.error(error.message);
  process.exit(1);
});
