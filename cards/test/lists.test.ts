import fc from 'fast-check';
import { rankingCard, SAMPLE_CARDS, tableCard, tiedRanking } from './samples';

const linesOf = ({ svg }) =>
  svg.match(/<text .*?<\/text>/g).map(text => text.replace(/<[^>]*>/g, ''));

const athletesOn = card =>
  linesOf(card).filter(line => /^Athlete \d/.test(line)).length;

test("the table's image marks and footnotes adjustments, and keeps its warnings", () => {
  const card = SAMPLE_CARDS['table with rulings'];
  const lines = linesOf(card);
  expect(lines.filter(line => line === '*')).toHaveLength(2);
  for (const note of [
    '* Unidos −10 points: Fielded a suspended athlete',
    'One unfinished match is not counted.',
  ]) {
    expect(lines).toContain(note);
    expect(card.description).toContain(note);
  }
  expect(linesOf(SAMPLE_CARDS['table of 12 with rulings'])).toContain(
    '* And 4 more points adjustments',
  );
  expect(linesOf(SAMPLE_CARDS.table).join()).not.toContain('*');
});

test.each([
  ['18 joint leaders', [18, 4], 18, 'Showing the first 18 of 22'],
  ['a tie across 15th place', [1, 12, 6], 19, 'Made with League Manager'],
  ['a tie too long for it', [1, 2, 30, 5], 3, '30 more with 2 each'],
  ['40 joint leaders', [40], 40, 'Made with League Manager'],
  ['60 joint leaders', [60], 48, '12 more with 1 each'],
])(
  "a ranking's image with %s leaves nobody out unsaid",
  (_, ties, shown, note) => {
    const card = tiedRanking(ties);
    expect(athletesOn(card)).toBe(shown);
    expect(linesOf(card)).toContain(note);
  },
);

test('long names that differ anywhere are never cut alike', () => {
  const club = 'Associação Esportiva e Recreativa Internacional de Santa Maria';
  const names = fc.uniqueArray(
    fc
      .tuple(
        fc.constantFrom(
          '',
          ' Sub-15',
          ' Sub-17',
          ' Veteranos do Bairro Alto da Boa Vista',
        ),
        fc.constantFrom('', ' A', ' B', ' Azul', ' Branco', 'II'),
      )
      .map(parts => club + parts.join('')),
    { minLength: 13, maxLength: 15 },
  );
  fc.assert(
    fc.property(names, all => {
      for (const card of [tableCard(all), rankingCard(all)]) {
        const drawn = linesOf(card).filter(line => line.startsWith('Ass'));
        expect(new Set(drawn).size).toBe(all.length);
      }
    }),
    { seed: 14, numRuns: 25 },
  );
});
