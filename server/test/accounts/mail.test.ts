import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describeMail } from '../../src/mail/mailer';
import { startMailbox } from '../support/mailbox';
import { invite, newEmail } from '../support/members';
import { aGroup } from '../support/records';
import { startServer } from '../support/server';

let server;
afterEach(() => server.stop());

const sendInvite = async email => {
  const owner = await server.signUp();
  return invite(owner, await owner.save('groups', aGroup()), email);
};

test('with no SMTP_URL a letter goes to the data folder, and the start-up line says where', async () => {
  server = await startServer();
  const email = newEmail();
  const { link, mailed } = await sendInvite(email);

  const folder = join(server.settings.DATA_DIR, 'mail');
  const [file] = readdirSync(folder);
  const letter = readFileSync(join(folder, file), 'utf8');
  expect(mailed).toBe(false);
  expect(letter).toContain(`To: ${email}\n`);
  expect(letter).toContain(link);
  expect(describeMail(server.settings)).toContain(folder);
});

test('deleting an account removes the letters to it, and no others', async () => {
  server = await startServer();
  const leaver = await server.signUp();
  const other = newEmail();
  await sendInvite(leaver.user.email.toUpperCase());
  await sendInvite(other);
  const folder = join(server.settings.DATA_DIR, 'mail');
  expect(readdirSync(folder)).toHaveLength(2);

  await leaver.must('DELETE', '/account', { confirm: 'DELETE' });

  expect(
    readdirSync(folder).map(file => readFileSync(join(folder, file), 'utf8')),
  ).toEqual([expect.stringContaining(`To: ${other}\n`)]);
});

test('an invite that the mail server refuses still works, and no secret is printed', async () => {
  const mailbox = await startMailbox();
  const SMTP_URL = mailbox.url.replace('smtp-secret', 'outdated-secret');
  server = await startServer({ SMTP_URL });
  const logged = jest.spyOn(server.app.log, 'error').mockImplementation();

  const { token, mailed } = await sendInvite(newEmail()).finally(mailbox.stop);
  expect(mailed).toBe(false);
  expect(logged.mock.calls).toEqual([
    [{ code: 'EAUTH' }, 'A message could not be sent'],
  ]);
  expect(describeMail(server.settings)).toMatch(/through 127\.0\.0\.1:\d+$/);
  expect((await server.nobody.get(`/invite/${token}`)).status).toBe(200);
});
