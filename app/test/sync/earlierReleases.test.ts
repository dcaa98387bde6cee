import { copyFileSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { byKickoff } from '@league/rules';
import { createSession } from '../../../server/src/access/sessions';
import { clientOf } from '../../../server/test/support/client';
import { openAdapter } from '../../src/database/adapter';
import { readSheets } from '../../src/store/actions/sheets';
import {
  selectGroupMatches,
  selectGroups,
  selectStuckWrites,
  selectUser,
} from '../../src/store/selectors';
import { Disk } from '../support/disk';
import { standInForTests } from '../support/network';
import { Phone, resultOf } from '../support/phone';

const FOLDER = join(__dirname, '../fixtures/phones');
const releases = readdirSync(FOLDER)
  .filter(name => name.endsWith('.db'))
  .map(name => name.slice(0, -'.db'.length));

const server = standInForTests();

test.each(releases)(
  'a phone of release %s opens, and its queue is sent',
  async release => {
    const copy = join(server.settings.DATA_DIR, `${release}.db`);
    copyFileSync(join(FOLDER, `${release}.db`), copy);
    const disk = new Disk(() => openAdapter(copy));
    disk.strings = new Map(
      Object.entries(
        JSON.parse(readFileSync(join(FOLDER, `${release}.json`), 'utf8')),
      ),
    );
    const phone = new Phone(server, 0, disk);
    phone.network.mode = 'offline';
    await phone.start();

    const [synced, unsent] = phone
      .select(selectGroups)
      .flatMap(group => phone.select(selectGroupMatches, group.id))
      .sort(byKickoff);
    expect([synced, unsent].map(resultOf)).toEqual([
      '1–0 finished',
      '2–0 finished',
    ]);
    const [{ events, attendance }] = await phone.dispatch(
      readSheets([synced.id]),
    );
    expect([events.length, attendance.length]).toEqual([2, 6]);
    expect(phone.select(selectStuckWrites)).toMatchObject([
      { refusal: { code: 'second_red' } },
    ]);
    expect(phone.status).toMatchObject({ pending: 12, hasSynced: true });

    const user = phone.select(selectUser);
    await server.database.insertInto('users').values(user).execute();
    await phone.signIn({ user });
    await phone.goOnline();
    await phone.sync();
    const token = await createSession(server.database, user.id);
    const sent = await clientOf(server.url, token).pull();
    expect(phone.status.pending).toBe(0);
    // This server never had the synced group, so that is given back too.
    expect(sent.matches.map(resultOf)).toEqual([
      '1–0 finished',
      '2–0 finished',
    ]);
    expect(sent.attendance.filter(mark => !mark.present)).toHaveLength(1);
    expect(sent.athletes.filter(athlete => athlete.photoUrl)).toHaveLength(1);
  },
);
