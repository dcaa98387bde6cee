import {
  athleteSchema,
  findNamesake,
  groupSchema,
  matchSchema,
  registrationSchema,
  teamSchema,
} from '../src';

const id = 'a'.repeat(16);
const base = { id, groupId: id, updatedAt: '2026-03-14T12:00:00Z' };
const team = { ...base, name: 'Vila Nova', shortName: 'VIL', color: '#22C55E' };
const message = (schema, value) =>
  schema.safeParse(value).error?.issues[0].message;

test('typed text gives the same record as clean text', () => {
  expect(
    teamSchema.parse({
      ...team,
      name: '  Vila\u00a0\tNova\0',
      color: ' 22C55E ',
    }),
  ).toEqual(teamSchema.parse(team));
  expect(teamSchema.parse({ ...team, color: '#fa0' }).color).toBe('#ffaa00');
  expect(
    athleteSchema.parse({ ...base, name: 'Le\u0301o', nickname: '  ' }),
  ).toMatchObject({ name: 'Léo', nickname: null, number: null });
  expect(
    registrationSchema.parse({
      email: ' Ana@Example.COM ',
      password: '12345678',
      displayName: 'Ana',
    }).email,
  ).toBe('ana@example.com');
});

test('a value out of range is refused in words that name it', () => {
  expect(
    message(groupSchema, { ...base, name: ' x ', modality: 'field' }),
  ).toBe('Name must have 2 to 40 characters.');
  expect(message(teamSchema, { ...team, shortName: 'VILLA' })).toBe(
    'Short name can have at most 4 characters.',
  );
  expect(message(teamSchema, { ...team, color: 'red"/>' })).toMatch(/hex code/);
  expect(message(athleteSchema, { ...base, name: 'Ana', number: 100 })).toBe(
    'Shirt number must be a whole number from 0 to 99.',
  );
});

test('a kickoff keeps its offset and must have one', () => {
  const match = {
    ...base,
    championshipId: id,
    homeTeamId: id,
    awayTeamId: id,
    shareToken: 'a'.repeat(22),
  };
  expect(
    matchSchema.parse({ ...match, kickoff: '2026-12-31T22:00:00-03:00' })
      .kickoff,
  ).toBe('2026-12-31T22:00:00-03:00');
  expect(
    message(matchSchema, { ...match, kickoff: '2026-12-31T22:00:00' }),
  ).toMatch(/UTC offset/);
});

test('a namesake differs only by case, accents or spaces', () => {
  const others = [{ id, name: 'João Silva' }];
  expect(findNamesake(' joao  SILVA', others)).toBe(others[0]);
  expect(findNamesake('Joana Silva', others)).toBeUndefined();
});
