import { once } from 'node:events';
import { request } from 'node:http';
import { MEDIA_LIMITS, MEGABYTE } from '../src/media/limits';
import { createLeague } from './support/league';
import { pictureForm, plainPicture } from './support/pictures';
import { serverForTests } from './support/server';

const server = serverForTests();

const FORM_START =
  '--edge\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nabc';

/** An upload of `size` bytes that stalls after its first few. Gives a function that hangs up. */
const stall = async (user, size = 1000) => {
  const upload = request(`${server.url}/media`, {
    method: 'POST',
    agent: false,
    headers: {
      authorization: `Bearer ${user.token}`,
      'content-type': 'multipart/form-data; boundary=edge',
      'content-length': size,
    },
  });
  upload.on('error', () => {});
  const arrived = once(server.app.server, 'request');
  upload.write(FORM_START);
  const [{ socket }] = await arrived;
  // A later request's round trip lets this one reach the queue.
  await user.must('GET', '/me');
  return async () => {
    upload.destroy();
    await new Promise(closed => socket.once('close', closed));
  };
};

const send = async (user, padding = 0) => {
  const picture = await plainPicture('red').jpeg().toBuffer();
  const bytes = Buffer.concat([picture, Buffer.alloc(padding)]);
  return (await user.post('/media', pictureForm(bytes))).status;
};

test("an account's crowd of uploads is capped, and holds up neither a card nor another account", async () => {
  const [crowd, other] = [await server.signUp(), await server.signUp()];
  const { match } = await createLeague(other);
  const hangUps = [];
  while (hangUps.length < MEDIA_LIMITS.uploadsAtOnce) {
    hangUps.push(await stall(crowd, 7 * MEGABYTE));
  }

  expect(await send(crowd)).toBe(429);
  expect(await send(other, 7 * MEGABYTE)).toBe(201);
  await other.must('GET', `/m/${match.shareToken}/card.png`);

  for (const hangUp of hangUps.reverse()) {
    await hangUp();
  }
  expect(await send(crowd)).toBe(201);
});

test('a large upload stays unread while the room is taken, and a small one passes it', async () => {
  const [first, second, large, small] = await Promise.all(
    [1, 2, 3, 4].map(() => server.signUp()),
  );
  const hangUp = await stall(first, 10 * MEGABYTE);
  const hangUpSecond = await stall(second, 10 * MEGABYTE);
  const arrived = once(server.app.server, 'request');
  const waiting = send(large, 7 * MEGABYTE);
  const [{ socket }] = await arrived;
  const readBefore = socket.bytesRead;

  expect(await send(small)).toBe(201);
  expect(socket.bytesRead - readBefore).toBeLessThan(MEGABYTE);

  await hangUp();
  expect(await waiting).toBe(201);
  await hangUpSecond();
});
