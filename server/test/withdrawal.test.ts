import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import known from './fixtures/first-release-pictures.json';
import { clientOf } from './support/client';
import { openLeague, refusal } from './support/league';
import { addCoorganizer } from './support/members';
import { pictureForm, plainPicture } from './support/pictures';
import { anEvent, aTeam, edited } from './support/records';
import { serverForTests, startServer } from './support/server';
import { storesForTests } from './support/storage';

const server = serverForTests();
const newStore = storesForTests();

const CHILD = { name: 'Joana Prado', nickname: 'Jojo', birthYear: 2014 };
const DETAILS = /Joana|Jojo|\b2014\b|\/media\//;

const send = async (client, group, fields) =>
  client.post(
    '/media',
    pictureForm(await plainPicture('red').png().toBuffer(), {
      groupId: group.id,
      ...fields,
    }),
  );

const upload = async (client, group, fields = { purpose: 'photo' }) =>
  (await send(client, group, fields)).body.url;

const statusOf = async url => (await fetch(url)).status;

describe.each([
  ['athletes', 'photoUrl', league => league.a1],
  ['teams', 'crestUrl', league => aTeam(league.group)],
])('a picture of %s', (kind, field, recordIn) => {
  test.each([
    ['removed', async () => ({ [field]: null })],
    ['replaced', async another => ({ [field]: await another() })],
    ['deleted with its record', async () => ({ deleted: true })],
  ])('stops being served when it is %s', async (_, change) => {
    const league = await openLeague(server);
    const { owner, group } = league;
    const url = await upload(owner, group);
    const record = await owner.save(
      kind,
      edited(recordIn(league), { [field]: url }),
    );
    await owner.save(kind, edited(record, { name: 'Renamed' }));
    const served = await fetch(url);
    expect([served.status, served.headers.get('cache-control')]).toEqual([
      200,
      'no-store',
    ]);

    await owner.save(
      kind,
      edited(record, await change(() => upload(owner, group))),
    );
    expect(await statusOf(url)).toBe(404);
    expect(JSON.stringify(await owner.pull())).not.toContain(url);
  });
});

test("a picture stays while another record has it, and a stranger's record cannot end it", async () => {
  const { owner, group, a1, a2 } = await openLeague(server);
  const stranger = await openLeague(server);
  const photoUrl = await upload(owner, group);
  const addAndRemove = (client, athlete) =>
    client.saveAll({
      athletes: [
        edited(athlete, { photoUrl }),
        edited(athlete, { photoUrl: null }),
      ],
    });

  await addAndRemove(stranger.owner, stranger.a1);
  await owner.save('athletes', edited(a2, { photoUrl }));
  await addAndRemove(owner, a1);
  expect(await statusOf(photoUrl)).toBe(200);
});

test("a shared image ends with the photo that it shows or the athlete that it names, a co-organizer's too", async () => {
  const { owner, group, a1, a2 } = await openLeague(server);
  const helper = await server.signUp();
  await addCoorganizer(owner, group, helper);
  const photoUrl = await upload(owner, group);
  await owner.save('athletes', edited(a1, { photoUrl }));
  const images = [
    await upload(helper, group, { athleteIds: a1.id, showsPhoto: 'true' }),
    await upload(helper, group, { athleteIds: `${a2.id},${a1.id}` }),
    await upload(owner, group, { athleteIds: a2.id, showsPhoto: 'true' }),
    await upload(owner, group, {}),
  ];
  const statuses = () => Promise.all(images.map(statusOf));

  await owner.save('athletes', edited(a1, { photoUrl: null }));
  expect(await statuses()).toEqual([404, 200, 200, 200]);
  await owner.save('athletes', edited(a1, { deleted: true }));
  expect(await statuses()).toEqual([404, 404, 200, 200]);
  expect(await send(helper, group, { athleteIds: a1.id })).toMatchObject(
    refusal(422, 'athlete_deleted'),
  );
});

test("a deleted athlete's details reach nobody, until a late goal brings them back without the photo", async () => {
  const { owner, group, a1, record, pulled } = await openLeague(server);
  const photoUrl = await upload(owner, group);
  const child = await owner.save(
    'athletes',
    edited(a1, { ...CHILD, photoUrl }),
  );
  const { cursor } = await owner.pull();
  await owner.save('athletes', edited(child, { deleted: true }));
  const helper = await server.signUp();
  await addCoorganizer(owner, group, helper);

  for (const { athletes } of [await owner.pull(cursor), await helper.pull()]) {
    expect(athletes).toContainEqual(
      expect.objectContaining({ id: a1.id, deleted: true, number: null }),
    );
    expect(JSON.stringify(athletes)).not.toMatch(DETAILS);
  }

  await record('goal', a1);
  expect(await pulled('athletes', a1.id)).toMatchObject({
    ...CHILD,
    photoUrl: null,
    deleted: false,
    archived: true,
  });
});

test('what the first release still served of removed pictures and deleted athletes ends at the upgrade', async () => {
  const { DATA_DIR } = await newStore();
  copyFileSync(
    join(__dirname, 'fixtures/first-release-pictures.sqlite'),
    join(DATA_DIR, 'league.sqlite'),
  );
  const upgraded = await startServer({ DATA_DIR, DATABASE_URL: '' });
  try {
    const { email, password, cursor, deletedId, gone, kept } = known;
    const served = async paths => {
      const names = [];
      for (const [name, path] of Object.entries(paths)) {
        if ((await upgraded.nobody.get(path)).status === 200) {
          names.push(name);
        }
      }
      return names;
    };
    expect(await served({ ...gone, ...kept })).toEqual(Object.keys(kept));

    const { token } = await upgraded.nobody.must('POST', '/auth/signin', {
      email,
      password,
    });
    const owner = clientOf(upgraded.url, token);
    const { athletes } = await owner.pull(cursor);
    expect(athletes).toMatchObject([{ id: deletedId, deleted: true }]);
    expect(JSON.stringify(athletes)).not.toMatch(DETAILS);

    const all = await owner.pull();
    const match = all.matches.find(
      ({ groupId }) => groupId === athletes[0].groupId,
    );
    const scorer = { id: deletedId, teamId: match.homeTeamId };
    await owner.save('events', anEvent(match, 'goal', scorer));
    expect((await owner.pull(all.cursor)).athletes).toMatchObject([
      { name: CHILD.name, photoUrl: null, archived: true },
    ]);

    const pictured = all.athletes.find(({ photoUrl }) => photoUrl);
    await owner.save('athletes', edited(pictured, { photoUrl: null }));
    expect(await served(kept)).toEqual([
      'sharedInOtherGroup',
      'notYetAttached',
    ]);
  } finally {
    await upgraded.stop();
  }
});
