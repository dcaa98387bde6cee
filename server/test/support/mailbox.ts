import { EventEmitter, once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback that keeps what it receives. Give its `url` as `SMTP_URL`. */
export const startMailbox = async () => {
  const unread = [];
  const arrivals = new EventEmitter();
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    onAuth: ({ username, password }, _session, done) =>
      password === 'smtp-secret'
        ? done(null, { user: username })
        : done(new Error('Wrong password')),
    onData: async (stream, { envelope }, done) => {
      const message = await PostalMime.parse(await buffer(stream));
      const recipients = envelope.rcptTo.map(({ address }) => address);
      unread.push({ ...message, recipients });
      arrivals.emit('message');
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  /** Waits for the oldest unread message to the address. */
  const nextFor = async address => {
    const index = unread.findIndex(one => one.recipients.includes(address));
    if (index >= 0) {
      return unread.splice(index, 1)[0];
    }
    await once(arrivals, 'message');
    return nextFor(address);
  };

  const codeFor = async address =>
    /\d{6}/.exec((await nextFor(address)).text)[0];

  return {
    url: `smtp://league:smtp-secret@127.0.0.1:${smtp.server.address().port}`,
    unread,
    nextFor,
    codeFor,
    /** Enters the code that sign-up mailed to the account, and gives its user. */
    confirm: async account => {
      const code = await codeFor(account.email);
      return (await account.must('POST', '/me/email/confirm', { code })).user;
    },
    linkFor: async address => /http\S+/.exec((await nextFor(address)).text)[0],
    stop: () => new Promise(resolve => smtp.close(resolve)),
  };
};
