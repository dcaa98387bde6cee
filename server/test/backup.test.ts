import { readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { clientOf, register } from './support/client';
import { everythingStored, fillWithCopies } from './support/history';
import { pictureForm, plainPicture } from './support/pictures';
import { runCommand } from './support/process';
import { createLeague } from './support/league';
import { anEvent, edited } from './support/records';
import { serverForTests, startServer } from './support/server';
import { storesForTests } from './support/storage';

const server = serverForTests();
const newStore = storesForTests();

const failure = words => ({ code: 1, stderr: expect.stringContaining(words) });

let live;
let file;
let owner;
let picturePath;

beforeAll(async () => {
  const { DATA_DIR, DATABASE_URL } = server.settings;
  live = { DATA_DIR, DATABASE_URL };
  file = join(DATA_DIR, 'league.backup');
  owner = await register(server.url);
  const { match, a1 } = await createLeague(owner);
  await owner.save('events', anEvent(match, 'foul', a1));
  await owner.save('matches', edited(match, { status: 'finished' }));
  await fillWithCopies(server, (await owner.pull()).events[0], 250);
  const form = pictureForm(await plainPicture('red').png().toBuffer());
  picturePath = new URL((await owner.must('POST', '/media', form)).url)
    .pathname;
  expect(await runCommand(['backup', file], live)).toMatchObject({ code: 0 });
});

test('a backup of a running server restores to the same rows, and phones carry on', async () => {
  const target = await newStore();
  const bytes = readFileSync(file);
  expect(await runCommand(['restore', file], target)).toMatchObject({
    code: 0,
  });
  expect(readFileSync(file).equals(bytes)).toBe(true);

  const restored = await startServer(target);
  try {
    expect(await everythingStored(restored.database)).toBe(
      await everythingStored(server.database),
    );
    const phone = clientOf(restored.url, owner.token);
    const {
      cursor,
      events: [event],
    } = await owner.pull();
    await phone.save('events', edited(event, { minute: 5 }));
    expect((await phone.pull(cursor)).events).toMatchObject([{ minute: 5 }]);
    expect((await phone.get(picturePath)).body).toEqual(
      (await owner.get(picturePath)).body,
    );
  } finally {
    await restored.stop();
  }
});

test('only its owner can read a backup', () => {
  expect(statSync(file).mode.toString(8)).toMatch(/600$/);
});

test('neither command overwrites anything', async () => {
  expect(await runCommand(['backup', file], live)).toMatchObject(
    failure('already exists'),
  );
  expect(await runCommand(['restore', file], live)).toMatchObject(
    failure('already data'),
  );
});

test('an empty store is not backed up, and another kind of file is not restored', async () => {
  const empty = await newStore();
  const other = join(empty.DATA_DIR, 'notes.txt');
  expect(await runCommand(['backup', other], empty)).toMatchObject(
    failure('nothing to back up'),
  );
  writeFileSync(other, 'These are not the data you are looking for.');
  expect(await runCommand(['restore', other], empty)).toMatchObject(
    failure('not a database'),
  );
});
