import fc from 'fast-check';
import { foldName, nameAthletes, nameShortener } from '../src';

const named = (...athletes) => [
  ...nameAthletes(
    athletes.map((fields, index) => ({
      id: `athlete${index}`,
      nickname: null,
      number: null,
      createdAt: `2026-01-0${index + 1}T00:00:00.000Z`,
      ...fields,
    })),
  ).values(),
];
const shortened = (style, ...names) => names.map(nameShortener(names, style));

test('an athlete without a namesake is shown as they are called', () => {
  expect(
    named(
      { name: 'Paulo Souza', nickname: 'Paulinho', number: 9 },
      { name: 'Paulo Lima' },
    ),
  ).toEqual(['Paulinho', 'Paulo Lima']);
});

test('namesakes go by number, then by their surname’s initial, then by who was registered first', () => {
  expect(
    named(
      { name: 'Paulo Souza', nickname: 'Paulinho', number: 9 },
      { name: 'Paulo Lima', nickname: 'paulinho', number: 4 },
      { name: 'Paulo Reis', nickname: 'Paulinho', number: 4 },
      { name: 'Paulinho' },
      { name: 'Paulínho' },
    ),
  ).toEqual([
    'Paulinho #9',
    'paulinho (L.)',
    'Paulinho (R.)',
    'Paulinho (4)',
    'Paulínho (5)',
  ]);
});

test('an initial is used only where it tells athletes apart', () => {
  expect(
    shortened('initial', 'Ana Maria Souza', 'João Silva', 'José Silva', 'Zé'),
  ).toEqual(['A. Souza', 'João', 'José', 'Zé']);
});

test('one word is the word that nobody else has', () => {
  expect(
    shortened(
      'word',
      'Wellington Nascimento',
      'João da Silva',
      'João Souza',
      'Ana Lima',
      'Ana',
      'Guest 1',
      'Guest 2',
      'Rui Costa #4',
      'Rui Costa #9',
    ),
  ).toEqual([
    'Wellington',
    'Silva',
    'Souza',
    'Lima',
    'Ana',
    'Guest 1',
    'Guest 2',
    'Rui #4',
    'Rui #9',
  ]);
});

test('no two athletes are ever shown alike, in full or shortened', () => {
  const name = fc
    .array(fc.constantFrom('João', 'joao', 'José', 'Silva', 'da', 'Souza'), {
      minLength: 1,
      maxLength: 3,
    })
    .map(words => words.join(' '));
  const athlete = fc.record({
    name,
    nickname: fc.option(name, { freq: 2 }),
    number: fc.option(fc.nat(2), { freq: 2 }),
  });
  fc.assert(
    fc.property(fc.array(athlete, { maxLength: 9 }), athletes => {
      const names = named(...athletes);
      for (const shown of [
        names,
        shortened('initial', ...names),
        shortened('word', ...names),
      ]) {
        expect(new Set(shown.map(foldName)).size).toBe(athletes.length);
      }
    }),
    { seed: 13, numRuns: 500 },
  );
});
