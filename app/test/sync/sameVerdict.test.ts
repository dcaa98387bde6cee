import { keyOf, RECORD_KINDS, tombstoneOf } from '@league/rules';
import fc from 'fast-check';
import { createLeague } from '../../../server/test/support/league';
import { addCoorganizer } from '../../../server/test/support/members';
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

test('a synced phone and the server give the same verdict and the same records for every kind', async () => {
  const verdicts = new Set();
  const property = fc.asyncProperty(
    steps,
    fc.constantFrom('free', 'premium'),
    async (script, tier) => {
      const [owner, member] = [await server.signUp(), await server.signUp()];
      const { group } = await createLeague(owner);
      await addCoorganizer(owner, group, member);
      await owner.must('POST', '/me/tier', { tier });
      const phones = new Map([
        [owner, await Phone.of(server, owner)],
        [member, await Phone.of(server, member)],
      ]);

      for (const { kind, byOwner, numbers } of script) {
        const account = byOwner ? owner : member;
        const phone = phones.get(account);
        await phone.sync();
        await phone.openAll();
        const { ledger } = phone.store.getState().replica;
        const left = [...numbers];
        const pick = list => list[left.pop() % list.length];
        const draft = { kind, record: DRAFTS[kind](recordsIn(ledger), pick) };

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
        verdicts.add(decided.code ?? `${kind} accepted`);
      }
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 25, endOnFailure: true });
  expect([...verdicts]).toEqual(
    expect.arrayContaining([
      ...RECORD_KINDS.map(kind => `${kind} accepted`),
      'championship_deleted',
      'championship_has_matches',
      'championship_needs_team',
      'owner_only',
      'team_has_matches',
      'team_not_in_championship',
      'teams_locked',
      'tier_limit',
    ]),
  );
}, 180_000);
