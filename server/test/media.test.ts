import sharp from 'sharp';
import { MEDIA_LIMITS, MEGABYTE } from '../src/media/limits';
import { createLeague } from './support/league';
import { decode, pictureForm, plainPicture } from './support/pictures';
import { edited, newId } from './support/records';
import { serverForTests } from './support/server';

const server = serverForTests();

const redPng = () => plainPicture('red').png().toBuffer();
const download = url => server.nobody.get(new URL(url).pathname);

const upload = async (client, bytes, fields = {}) =>
  (await client.must('POST', '/media', pictureForm(bytes, fields))).url;

const changeStored = (url, changes) =>
  server.database
    .updateTable('media')
    .set(changes)
    .where('name', '=', url.split('/').pop())
    .execute();

const joinAsCoorganizer = async (owner, group) => {
  const helper = await server.signUp({ tier: 'free' });
  const { link } = await owner.must('POST', `/groups/${group.id}/invites`, {
    email: helper.user.email,
  });
  await helper.must('POST', '/invites/accept', {
    token: link.split('/').pop(),
  });
  return helper;
};

test.each([
  ['jpeg', 'image/jpeg'],
  ['png', 'image/png'],
  ['webp', 'image/jpeg'],
  ['gif', 'image/png'],
])('reads %s from its bytes, whatever it claims', async (format, type) => {
  const user = await server.signUp({ tier: 'free' });
  const bytes = await plainPicture('red').toFormat(format).toBuffer();
  const form = pictureForm(bytes, {}, 'text/plain');
  const { url } = await user.must('POST', '/media', form);

  expect(url).toMatch(new RegExp(`^${server.url}/media/[0-9a-f]{32}\\.`));
  const { headers, body } = await download(url);
  expect(headers.get('content-type')).toBe(type);
  expect((await decode(body)).count([255, 0, 0])).toBe(60 * 40);
});

test('a photo comes back upright, smaller and without its metadata', async () => {
  const owner = await server.signUp();
  const { group } = await createLeague(owner);
  // Red on the left as stored, which is the top once the phone's turn is applied.
  const sideways = await plainPicture('red', 2800, 2800)
    .extend({ right: 2800, background: 'blue' })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Copyright: 'Rua das Flores 12' } })
    .jpeg()
    .toBuffer();
  expect(sideways.includes('Rua das Flores')).toBe(true);

  const { body } = await download(
    await upload(owner, sideways, { purpose: 'photo', groupId: group.id }),
  );

  const photo = await decode(body);
  expect([photo.width, photo.height]).toEqual([320, 640]);
  expect(photo.at(160, 100)[0]).toBeGreaterThan(240);
  expect(photo.at(160, 540)[2]).toBeGreaterThan(240);
  expect(body.includes('Rua das Flores')).toBe(false);
  expect((await sharp(body).metadata()).exif).toBeUndefined();
});

test('a crest keeps its transparency, and a card its size', async () => {
  const user = await server.signUp();
  const clear = await plainPicture('red', 1080, 1350)
    .ensureAlpha(0)
    .webp()
    .toBuffer();
  const image = await decode((await download(await upload(user, clear))).body);
  expect([image.width, image.height]).toEqual([1080, 1350]);
  expect(image.at(5, 5)[3]).toBe(0);
});

test.each([
  ['an empty file', () => Buffer.alloc(0), 422, /JPEG, PNG, WebP or GIF/],
  ['text', () => Buffer.from('Sunday'), 422, /JPEG, PNG, WebP or GIF/],
  [
    'an SVG',
    () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    422,
    /JPEG, PNG, WebP or GIF/,
  ],
  [
    'half a photo',
    async () =>
      (await plainPicture('red', 900, 900).jpeg().toBuffer()).subarray(0, 2500),
    422,
    /damaged/,
  ],
  ['a large file', () => Buffer.alloc(10 * MEGABYTE + 1), 413, /10 MB/],
  [
    'too many pixels',
    () => plainPicture('red', 3001, 2000).png().toBuffer(),
    413,
    /6 megapixels/,
  ],
])('refuses %s with the reason', async (_, make, status, message) => {
  const user = await server.signUp();
  const reply = await user.post('/media', pictureForm(await make()));
  expect(reply.status).toBe(status);
  expect(reply.body.message).toMatch(message);
});

test('says what a request without a file lacks', async () => {
  const user = await server.signUp();
  const noFile = new FormData();
  noFile.append('file', 'me.png');
  for (const body of [noFile, { file: 'me.png' }, undefined]) {
    const reply = await user.post('/media', body);
    expect([reply.status, reply.body.message]).toEqual([
      400,
      expect.stringMatching(/multipart/),
    ]);
  }
});

test("photos follow the group owner's tier, and shared images need none", async () => {
  const owner = await server.signUp({ tier: 'basic' });
  const { group } = await createLeague(owner);
  const send = async (client, purpose) =>
    client.post(
      '/media',
      pictureForm(await redPng(), { purpose, groupId: group.id }),
    );

  expect(await send(owner, 'photo')).toMatchObject({
    status: 402,
    body: { limit: 'photos' },
  });
  expect((await send(owner, 'share')).status).toBe(201);
  expect((await send(await server.signUp(), 'photo')).status).toBe(404);
  expect((await send(server.nobody, 'share')).status).toBe(401);

  await owner.must('POST', '/me/tier', { tier: 'pro' });
  const helper = await joinAsCoorganizer(owner, group);
  expect((await send(owner, 'photo')).status).toBe(201);
  expect((await send(helper, 'photo')).status).toBe(403);
});

test("a co-organizer's shared images fill their own room, not the owner's", async () => {
  const owner = await server.signUp();
  const { group } = await createLeague(owner);
  const helper = await joinAsCoorganizer(owner, group);
  const fields = { groupId: group.id };
  await changeStored(await upload(helper, await redPng(), fields), {
    size: MEDIA_LIMITS.accountMegabytes * MEGABYTE,
  });

  const form = pictureForm(await redPng(), fields);
  expect((await helper.post('/media', form)).status).toBe(413);
  expect((await owner.post('/media', form)).status).toBe(201);
});

test("pictures go with their group or their uploader's account", async () => {
  const owner = await server.signUp();
  const { group } = await createLeague(owner);
  const helper = await joinAsCoorganizer(owner, group);
  const fields = { purpose: 'photo', groupId: group.id };
  const crest = await upload(owner, await redPng(), fields);
  const own = await upload(helper, await redPng());

  await helper.must('DELETE', '/account', { confirm: 'DELETE' });
  expect((await download(own)).status).toBe(404);
  expect((await download(crest)).status).toBe(200);

  await owner.save('groups', edited(group, { deleted: true }));
  expect((await download(crest)).status).toBe(404);
});

test('an upload is taken back only by its sender, and only while no record has it', async () => {
  const owner = await server.signUp();
  const { group, teamA } = await createLeague(owner);
  const helper = await joinAsCoorganizer(owner, group);
  const fields = { purpose: 'photo', groupId: group.id };
  const crestUrl = await upload(owner, await redPng(), fields);
  const unused = await upload(owner, await redPng(), fields);
  await owner.save('teams', edited(teamA, { crestUrl }));
  const takeBack = async (caller, url) => {
    await caller.must('DELETE', new URL(url).pathname);
    return (await download(url)).status;
  };

  expect(await takeBack(helper, unused)).toBe(200);
  expect(await takeBack(owner, crestUrl)).toBe(200);
  expect(await takeBack(owner, unused)).toBe(404);
});

test('a full account is refused until an unused picture grows old', async () => {
  const owner = await server.signUp();
  const { group, teamA } = await createLeague(owner);
  const fields = { purpose: 'photo', groupId: group.id };
  const crestUrl = await upload(owner, await redPng(), fields);
  await owner.save('teams', edited(teamA, { crestUrl }));
  const shared = await upload(owner, await redPng());
  const longAgo = { createdAt: '2020-01-01T00:00:00.000Z' };
  await changeStored(crestUrl, longAgo);
  await changeStored(shared, {
    size: MEDIA_LIMITS.accountMegabytes * MEGABYTE,
  });

  expect(await owner.post('/media', pictureForm(await redPng()))).toMatchObject(
    {
      status: 413,
      body: { code: 'storage_full' },
    },
  );

  await changeStored(shared, longAgo);
  await upload(owner, await redPng());
  expect((await download(shared)).status).toBe(404);
  expect((await download(crestUrl)).status).toBe(200);
});

test.each([`${newId()}.png`, '%00'])('has no picture %s', async name => {
  expect((await server.nobody.get(`/media/${name}`)).status).toBe(404);
});
