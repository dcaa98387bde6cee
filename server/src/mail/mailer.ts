import { existsSync } from 'node:fs';
import { mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { FastifyInstance } from 'fastify';
import { fingerprint, randomToken } from '../access/secrets';
import type { Settings } from '../settings';

/** Always plain text, so that nothing a user typed can become markup. */
export interface Letter {
  to: string;
  subject: string;
  text: string;
}

/** An invite waits for the mail server, and must be answered before the phone gives up. */
const SMTP_TIMEOUT_MS = 5000;

const mailFolder = ({ DATA_DIR }: Settings): string => join(DATA_DIR, 'mail');

/** The start-up line. It leaves out the credentials in `SMTP_URL`. */
export const describeMail = (settings: Settings): string =>
  settings.SMTP_URL
    ? `Mail is sent through ${new URL(settings.SMTP_URL).host}`
    : `SMTP_URL is not set, so mail is written to ${mailFolder(settings)}`;

/** Ends the name of each file for this address, so that they can be found again. */
const fileEnding = (address: string): string => `-${fingerprint(address)}.txt`;

const writeToFolder = async (
  folder: string,
  { to, subject, text }: Letter,
): Promise<void> => {
  const file = join(folder, `${Date.now()}-${randomToken()}`);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  await writeFile(file, `To: ${to}\nSubject: ${subject}\n\n${text}\n`);
  // Whoever watches the folder sees a letter only once it is whole.
  await rename(file, file + fileEnding(to));
};

/** Removes what was written to the folder for this address. */
export const removeLetters = async (
  settings: Settings,
  address: string,
): Promise<void> => {
  const folder = mailFolder(settings);
  const names = existsSync(folder) ? await readdir(folder) : [];
  for (const name of names.filter(each => each.endsWith(fileEnding(address)))) {
    await rm(join(folder, name), { force: true });
  }
};

/** Tells whether a mail server took the letter. A failure is logged, never thrown. */
export const sendLetter = async (
  { settings, log }: FastifyInstance,
  letter: Letter,
): Promise<boolean> => {
  try {
    if (!settings.SMTP_URL) {
      await writeToFolder(mailFolder(settings), letter);
      return false;
    }
    const { createTransport } = await import('nodemailer');
    await createTransport({
      url: settings.SMTP_URL,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    }).sendMail({
      ...letter,
      from: settings.MAIL_FROM,
      to: { name: '', address: letter.to },
    });
    return true;
  } catch (error) {
    // Only the code: a mail server's reply can quote the letter.
    const { code } = error as NodeJS.ErrnoException;
    log.error({ code }, 'A message could not be sent');
    return false;
  }
};
