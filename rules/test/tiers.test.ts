import { checkTier } from '../src';

const dated = (...ids) =>
  ids.map((id, index) => ({
    id,
    createdAt: `2026-01-0${index + 1}T00:00:00Z`,
  }));
const usage = fields => ({
  tier: 'free',
  groups: dated('g'),
  championships: [],
  activeTeams: 0,
  coorganizers: 0,
  ...fields,
});

test.each([
  ['group', {}, 'The Free tier includes 1 group.'],
  ['group', { tier: 'basic' }, undefined],
  [
    'group',
    { tier: 'premium', groups: dated('g', 'h', 'i') },
    'The Premium tier includes 3 groups.',
  ],
  ['championship', {}, undefined],
  [
    'championship',
    { championships: dated('c') },
    'The Free tier includes 1 championship.',
  ],
  ['team', { activeTeams: 7 }, undefined],
  ['team', { activeTeams: 8 }, 'The Free tier includes 8 teams.'],
  [
    'coorganizer',
    { tier: 'basic' },
    'The Basic tier includes no co-organizers.',
  ],
  [
    'coorganizer',
    { tier: 'pro', coorganizers: 5 },
    'The Pro tier includes 5 co-organizers.',
  ],
  ['coorganizer', { tier: 'premium', coorganizers: 99 }, undefined],
  ['photo', { tier: 'basic' }, 'The Basic tier includes no crests or photos.'],
  ['photo', { tier: 'pro' }, undefined],
])('adding a %s with %j', (kind, fields, message) => {
  expect(checkTier({ kind, groupId: 'g' }, usage(fields))?.message).toBe(
    message,
  );
});

test('after a downgrade the newest groups and championships take nothing new', () => {
  const over = usage({
    groups: dated('old', 'new').reverse(),
    championships: dated('first', 'second'),
  });
  const limit = addition => checkTier(addition, over)?.limit;
  expect(limit({ kind: 'athlete', groupId: 'old' })).toBeUndefined();
  expect(limit({ kind: 'athlete', groupId: 'new' })).toBe('groups');
  expect(
    limit({ kind: 'match', groupId: 'old', championshipId: 'first' }),
  ).toBeUndefined();
  expect(
    limit({ kind: 'match', groupId: 'old', championshipId: 'second' }),
  ).toBe('championships');
});
