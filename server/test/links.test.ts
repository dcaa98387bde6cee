import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { createLeague } from './support/league';
import { decode, pictureForm, plainPicture } from './support/pictures';
import { aMark, anEvent, edited, newId } from './support/records';
import { serverForTests, startServer } from './support/server';

const server = serverForTests();

const AS_JSON = { accept: 'application/json' };

const openLink = (match, headers = {}) =>
  server.nobody.get(`/m/${match.shareToken}`, headers);

const tag = (page, name) =>
  new RegExp(`property="og:${name}" content="([^"]*)"`).exec(page)[1];

const cardOf = async match => {
  const image = tag((await openLink(match)).body, 'image');
  const response = await fetch(image);
  expect(response.headers.get('content-type')).toBe('image/png');
  return { image, bytes: Buffer.from(await response.arrayBuffer()) };
};

/** A finished 2–1, with an own goal, an assist and a removed goal. */
const playedMatch = async (tier = 'pro') => {
  const owner = await server.signUp({ tier });
  const league = await createLeague(owner);
  const { match, a1, a2, b1, b2 } = league;
  const goal = anEvent(match, 'goal', a1, { minute: 9 });
  await owner.saveAll({
    events: [
      goal,
      anEvent(match, 'assist', a2, { relatedEventId: goal.id }),
      anEvent(match, 'own_goal', b1, { minute: 30 }),
      anEvent(match, 'goal', b1, { minute: 50 }),
      anEvent(match, 'goal', b2, { deleted: true }),
    ],
    matches: [edited(match, { status: 'finished' })],
  });
  return { owner, ...league };
};

const setCrest = async (owner, team, picture) => {
  const fields = { purpose: 'photo', groupId: team.groupId };
  const form = pictureForm(await picture.png().toBuffer(), fields);
  const { url } = await owner.must('POST', '/media', form);
  await owner.save('teams', edited(team, { crestUrl: url }));
};

test('the page has the result, its preview tags, a way into the app and no script', async () => {
  const { match } = await playedMatch();
  const { status, body } = await openLink(match);

  expect(status).toBe(200);
  expect(tag(body, 'title')).toBe('A 2–1 B');
  expect(tag(body, 'url')).toBe(`${server.url}/m/${match.shareToken}`);
  expect(tag(body, 'description')).toBe(
    'Full time · Spring Cup · Sun 3 May 2026, 10:00 · A: A1 9’, B1 30’ (own goal) · B: B1 50’',
  );
  expect(body).toContain(
    `href="leaguemanager://m/${match.shareToken}">Open in the app`,
  );
  expect(body).not.toContain('<script');
});

test('the page gives each athlete a line of their own', async () => {
  const { body } = await openLink((await playedMatch()).match);
  expect(body).toContain('<li>A1 9’</li><li>B1 30’ (own goal)</li>');
});

test('a link with a slash after it is the same link', async () => {
  const { match } = await playedMatch();
  const slashed = await server.nobody.get(`/m/${match.shareToken}/`);
  expect(slashed.body).toBe((await openLink(match)).body);
  const unknown = await server.nobody.get(`/m/${newId()}/`);
  expect(unknown.body).toContain('<h1>Match unavailable</h1>');
});

test('the JSON has the score and only the events that stand', async () => {
  const { body } = await openLink((await playedMatch()).match, AS_JSON);
  expect(body.match).toMatchObject({
    status: 'finished',
    homeGoals: 2,
    awayGoals: 1,
  });
  expect(body.events).toHaveLength(4);
  expect(body.athletes.map(({ name }) => name)).toEqual(['A1', 'A2', 'B1']);
});

test('the image is the current card: 1080×1350, with crests, under 300 KB', async () => {
  const { owner, match, teamA, teamB } = await playedMatch();
  const before = await cardOf(match);
  const plain = await decode(before.bytes);
  expect([plain.width, plain.height]).toEqual([1080, 1350]);
  expect(plain.count([0x22, 0xc5, 0x5e])).toBeGreaterThan(20_000);
  expect(plain.count([255, 0, 255])).toBe(0);

  await setCrest(owner, teamA, plainPicture('#FF00FF'));
  const after = await cardOf(match);
  expect(after.image).not.toBe(before.image);
  expect((await decode(after.bytes)).count([255, 0, 255])).toBeGreaterThan(
    9000,
  );

  // Noise is the crest that compresses worst.
  const raw = { width: 200, height: 200, channels: 3 };
  await setCrest(owner, teamA, sharp(randomBytes(120_000), { raw }));
  await setCrest(owner, teamB, sharp(randomBytes(120_000), { raw }));
  expect((await cardOf(match)).bytes.length).toBeLessThan(300_000);
}, 30_000);

test("the footer goes when the group's owner becomes Premium", async () => {
  const { owner, match } = await playedMatch('free');
  const footerInk = async () => {
    const strip = await sharp((await cardOf(match)).bytes)
      .extract({ left: 0, top: 1280, width: 1080, height: 70 })
      .toBuffer();
    return (await decode(strip)).count([0xa3, 0xa3, 0xa3]);
  };
  expect(await footerInk()).toBeGreaterThan(300);
  await owner.must('POST', '/me/tier', { tier: 'premium' });
  expect(await footerInk()).toBe(0);
}, 30_000);

test('neither page nor JSON holds an e-mail, birth year, athlete photo or absence', async () => {
  const { owner, match, a1, a3 } = await playedMatch();
  await owner.saveAll({
    athletes: [
      edited(a1, {
        name: 'Joana Prado',
        nickname: 'Jojo',
        birthYear: 2014,
        photoUrl: '/media/portrait.jpeg',
      }),
      edited(a3, { name: 'Missing Mia' }),
    ],
    attendance: [aMark(match, a3, false)],
  });
  const page = (await openLink(match)).body;
  const json = JSON.stringify((await openLink(match, AS_JSON)).body);

  for (const text of [page, json]) {
    expect(text).toContain('Jojo');
    expect(text).not.toMatch(
      /@|\b2014\b|birthYear|portrait|Joana|Missing Mia|present|absen/i,
    );
    expect(text).not.toContain(a3.id);
    expect(text).not.toContain(owner.user.id);
  }
});

test("users' names stay text on the page and in its tags", async () => {
  const { owner, match, teamA, a1, championship } = await playedMatch();
  const name = `<script>&"'`;
  await owner.saveAll({
    teams: [edited(teamA, { name, shortName: `<&"'` })],
    athletes: [edited(a1, { name })],
    championships: [edited(championship, { name })],
  });
  const { body } = await openLink(match);

  expect(tag(body, 'title')).toBe('&lt;script&gt;&amp;&quot;&#39; 2–1 B');
  expect(body).not.toContain('<script');
  expect((await decode((await cardOf(match)).bytes)).width).toBe(1080);
});

test.each([
  ['unknown', async () => ({ shareToken: newId() })],
  ['mistyped', async () => ({ shareToken: 'a%00b' })],
  ...[
    ['cancelled', 'matches', 'match', { status: 'cancelled' }],
    ['in a deleted group', 'groups', 'group'],
  ].map(([title, kind, key, change = { deleted: true }]) => [
    title,
    async () => {
      const league = await playedMatch();
      await cardOf(league.match);
      await league.owner.save(kind, edited(league[key], change));
      return league.match;
    },
  ]),
])('a match that is %s is unavailable', async (_, prepare) => {
  const match = await prepare();
  expect(await openLink(match)).toMatchObject({
    status: 404,
    body: expect.stringContaining('<h1>Match unavailable</h1>'),
  });
  expect(await openLink(match, AS_JSON)).toMatchObject({
    status: 404,
    body: { message: 'Match unavailable' },
  });
  const card = await server.nobody.get(`/m/${match.shareToken}/card.png`);
  expect(card.status).toBe(404);
});

test('the /.well-known files name the apps of the settings, or none', async () => {
  const files = ({ nobody }) =>
    Promise.all(
      ['apple-app-site-association', 'assetlinks.json'].map(name =>
        nobody.must('GET', `/.well-known/${name}`),
      ),
    );
  expect(await files(server)).toEqual([{ applinks: { details: [] } }, []]);

  const fingerprint = Array(32).fill('ab').join(':');
  const published = await startServer({
    APPLE_APP_ID: 'ABCDE12345.com.example.league',
    ANDROID_PACKAGE: 'com.example.league',
    ANDROID_CERT_SHA256: fingerprint,
  });
  const [apple, android] = await files(published).finally(published.stop);
  expect(apple.applinks.details).toEqual([
    {
      appIDs: ['ABCDE12345.com.example.league'],
      components: [{ '/': '/m/*' }, { '/': '/invite/*' }],
    },
  ]);
  expect(android[0].target).toEqual({
    namespace: 'android_app',
    package_name: 'com.example.league',
    sha256_cert_fingerprints: [fingerprint.toUpperCase()],
  });
}, 30_000);
