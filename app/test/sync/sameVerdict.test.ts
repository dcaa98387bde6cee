import { keyOf, RECORD_KINDS, tombstoneOf } from '@league/rules';
import fc from 'fast-check';
import { createLeague } from '../../../server/test/support/league';
import { addCoorganizer } from '../../../server/test/support/members';
import { newId } from '../../../server/test/support/records';
import { preview } from '../../src/store/actions/save';
import { stamp } from '../../src/sync/stamp';
import { standInForTests } from '../support/network';
import { Phone } from '../support/phone';
import { DRAFTS, recordsIn } from '../support/drafts';

const server = standInForTests();

const steps = fc.noBias(
  fc.array(
    fc.record({
      kind: fc.constantFrom(
        ...RECORD_KINDS,
        'teams',
        'championships',
        'matches',
        'matches',
        'events',
      ),
      byOwner: fc.constantFrom(true, true, true, true, false),
      numbers: fc.array(fc.nat(999), { minLength: 12, maxLength: 12 }),
    }),
    { maxLength: 60, size: 'max' },
  ),
);

const inGroup = (records, group) =>
  Object.fromEntries(
    RECORD_KINDS.flatMap(kind =>
      records[kind]
        .filter(record => (record.groupId ?? record.id) === group.id)
        .map(record => [`${kind} ${keyOf(kind, record)}`, record]),
    ),
  );

/** Only the server keeps a deleted athlete's details, so only it can fill in one who comes back. */
const asPulled = (decided, before, pulled) => {
  const records = recordsIn(decided);
  const athletes = records.athletes.map(athlete => {
    if (athlete.deleted) {
      return tombstoneOf(athlete);
    }
    if (!before.athletes.get(athlete.id)?.deleted) {
      return athlete;
    }
    const whole = pulled.athletes.find(({ id }) => id === athlete.id);
    const { deleted, archived, updatedAt } = athlete;
    return {
      ...whole,
      name: expect.stringMatching(/./),
      deleted,
      archived,
      updatedAt,
    };
  });
  return { ...records, athletes };
};

const ACCEPTED = 'accepted';

/** A league with an owner and a co-organizer, each with a phone. */
const openComparison = async (tier = 'premium') => {
  const [owner, member] = [await server.signUp(), await server.signUp()];
  const league = await createLeague(owner);
  const { group } = league;
  await addCoorganizer(owner, group, member);
  await owner.must('POST', '/me/tier', { tier });
  const phones = new Map([
    [owner, await Phone.of(server, owner)],
    [member, await Phone.of(server, member)],
  ]);

  /** Has both sides decide one write, expects them to agree, and gives the verdict. */
  const compare = async (kind, recordOf, byOwner = true) => {
    const account = byOwner ? owner : member;
    const phone = phones.get(account);
    await phone.sync();
    await phone.openAll();
    const { ledger } = phone.store.getState().replica;
    const draft = { kind, record: recordOf(recordsIn(ledger)) };

    const decided = await phone.dispatch(preview([draft]));
    const reply = await account.post(
      `/${kind}`,
      decided.writes?.[0]?.record ??
        stamp(ledger, draft, { now: Date.now(), deviceId: group.id }),
    );
    expect([draft, reply.body.code]).toEqual([draft, decided.code]);
    const pulled = await account.pull();
    expect(inGroup(pulled, group)).toEqual(
      inGroup(asPulled(decided.ledger ?? ledger, ledger, pulled), group),
    );
    return decided.code ?? ACCEPTED;
  };

  const edit = (kind, { id, groupId, championshipId }, fields, byOwner) =>
    compare(kind, () => ({ id, groupId, championshipId, ...fields }), byOwner);

  return { ...league, compare, edit };
};

const DELETED = { deleted: true };

describe('a synced phone and the server give the same verdict and the same records', () => {
  test('for any writes of every kind', async () => {
    const property = fc.asyncProperty(
      steps,
      fc.constantFrom('free', 'premium'),
      async (script, tier) => {
        const { compare } = await openComparison(tier);
        for (const { kind, byOwner, numbers } of script) {
          const left = [...numbers];
          const pick = list => list[left.pop() % list.length];
          await compare(kind, records => DRAFTS[kind](records, pick), byOwner);
        }
      },
    );
    await fc.assert(property, { seed: 1, numRuns: 12, endOnFailure: true });
  }, 180_000);

  // The rest is what the property must not be left to reach by chance.

  test.each(RECORD_KINDS)('for an accepted write of %s', async kind => {
    const { compare } = await openComparison();
    let turn = 0;
    const pick = list => list[turn++ % list.length];
    let verdict;
    while (verdict !== ACCEPTED && turn < 200) {
      verdict = await compare(kind, records => DRAFTS[kind](records, pick));
    }
    expect(verdict).toBe(ACCEPTED);
  });

  test('for deleting a team, before and after its match goes with its championship', async () => {
    const { edit, teamA, championship, match } = await openComparison();
    expect([
      await edit('championships', championship, DELETED),
      await edit('matches', match, { status: 'cancelled' }),
      await edit('teams', teamA, DELETED),
      await edit('championships', championship, DELETED),
      await edit('teams', teamA, DELETED),
      await edit('matches', match, { status: 'scheduled' }),
    ]).toEqual([
      'championship_has_matches',
      ACCEPTED,
      'team_has_matches',
      ACCEPTED,
      ACCEPTED,
      'championship_deleted',
    ]);
  });

  test("for changing a match's or a championship's teams", async () => {
    const { edit, teamA, teamB, championship, match } = await openComparison();
    const [third, fourth] = [0, 1].map(() => ({ ...teamA, id: newId() }));
    const bears = { name: 'Bears', shortName: 'BEA', color: '#123456' };
    const pair = {
      name: 'Cup',
      year: 2026,
      format: 'league',
      teamIds: [third.id, fourth.id],
    };
    await edit('teams', third, bears);
    await edit('teams', fourth, bears);
    await edit('championships', { ...championship, id: newId() }, pair);
    expect([
      await edit('teams', fourth, DELETED),
      await edit('matches', match, { awayTeamId: third.id }),
      await edit('championships', championship, {
        teamIds: [teamA.id, teamB.id, third.id],
      }),
      await edit('matches', match, { status: 'finished' }),
      await edit('matches', match, { awayTeamId: third.id }),
    ]).toEqual([
      'championship_needs_team',
      'team_not_in_championship',
      ACCEPTED,
      ACCEPTED,
      'teams_locked',
    ]);
  });

  test('for what a role or a tier does not allow', async () => {
    const { edit, teamA } = await openComparison('free');
    expect([
      await edit('teams', teamA, { name: 'Lions' }, false),
      await edit('teams', teamA, { crestUrl: 'https://example.com/crest.png' }),
    ]).toEqual(['owner_only', 'tier_limit']);
  });
});
