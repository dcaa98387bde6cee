import { join } from 'node:path';
import { Resvg } from '@resvg/resvg-js';
import fc from 'fast-check';
import unescape from 'lodash-es/unescape.js';
import {
  contrast,
  drawResultCard,
  readableTextOn,
  resultText,
  tokens,
} from '../src';
import { textWidth } from '../src/text/measure';
import { write } from '../src/text/write';
import {
  crowdedPlays,
  longName,
  ORDINARY_PLAYS,
  playerCard,
  rankingCard,
  SAMPLE_CARDS,
  sharedMatch,
  tableCard,
} from './samples';

const font = {
  loadSystemFonts: false,
  fontDirs: [join(__dirname, '..', 'fonts')],
};

const textElements = svg => svg.match(/<text .*?<\/text>/g);

const wordsOf = markup =>
  unescape(markup.replace(/<[^>]*>/g, '')).replace(/\u00A0/g, ' ');

const linesOf = card => textElements(card.svg).map(wordsOf);

/** Where the engine really puts the letters. */
const inkBox = markup =>
  new Resvg(
    `<svg xmlns="http://www.w3.org/2000/svg" width="1080" height="1350">${markup}</svg>`,
    { font },
  ).getBBox();

const overlap = (a, b) =>
  a.x < b.x + b.width &&
  b.x < a.x + a.width &&
  a.y < b.y + b.height &&
  b.y < a.y + a.height;

const everyKind = (name, showsFooter = true) => [
  drawResultCard(
    sharedMatch([['home', 'goal', 'Tico', 9]], { home: name, showsFooter }),
  ),
  tableCard([name, 'Ferro'], showsFooter),
  rankingCard([name], showsFooter),
  playerCard({ name }, { showsFooter }),
];

test.each(Object.entries(SAMPLE_CARDS))(
  '%s: a 1080×1350 PNG whose text is inside the margins and never overlaps',
  (_, { svg }) => {
    const png = new Resvg(svg, { font }).render().asPng();
    expect([png.readUInt32BE(16), png.readUInt32BE(20)]).toEqual([1080, 1350]);

    const texts = textElements(svg).map(markup => {
      const { x, y, width, height } = inkBox(markup);
      return { words: wordsOf(markup), x, y, width, height };
    });
    expect(
      texts.filter(
        ({ x, y, width, height }) =>
          !(x > 50 && x + width < 1030 && y > 40 && y + height < 1330),
      ),
    ).toEqual([]);
    expect(
      texts.filter(a => texts.some(b => a !== b && overlap(a, b))),
    ).toEqual([]);
  },
  30_000,
);

test('the result card credits each team, with the own goal marked on the side it counts for', () => {
  const card = drawResultCard(sharedMatch(ORDINARY_PLAYS));
  const column = anchor =>
    textElements(card.svg)
      .filter(markup => markup.includes(`text-anchor="${anchor}"`))
      .map(wordsOf);

  expect(column('middle')).toEqual(
    expect.arrayContaining([
      'Sun 14 Mar 2027, 09:30 · Campo do Bairro',
      'Vila Nova',
      '3–2',
      'FULL TIME',
    ]),
  );
  expect(column('end')).toEqual([
    ...['Tico 9’', 'Nando 34’ 71’'],
    ...['Tico', 'Léo'],
    'Gato ×1',
  ]);
  expect(column('start')).toEqual([
    ...['Caio 22’ (own goal)', 'Rafa 80’'],
    'Didi',
    'Muralha ×2',
    'Beto 15’ 31’',
    'Beto 31’',
  ]);
});

test('goals without an athlete or a minute are still counted', () => {
  const plays = [
    ['home', 'goal', null, 4],
    ['home', 'goal', null],
  ];
  expect(linesOf(drawResultCard(sharedMatch(plays)))).toContain('Unknown ×2');
});

test('an unfinished match is labelled, and a fixture shows no score', () => {
  expect(linesOf(SAMPLE_CARDS['quiet result'])).toContain('IN PROGRESS');
  expect(linesOf(SAMPLE_CARDS.fixture)).toContain('NOT STARTED');
  expect(linesOf(SAMPLE_CARDS.fixture)).not.toContain('0–0');
});

test('a 12–9 with 40-character names leaves nobody out', () => {
  const shared = sharedMatch(crowdedPlays(longName));
  const text = linesOf(drawResultCard(shared)).join(' ');
  for (const { name } of shared.athletes) {
    expect(text).toContain(name.split(' ').pop());
  }
  expect(text).not.toContain('more');
});

test('a list that does not fit says so', () => {
  const says = name => linesOf(SAMPLE_CARDS[name]).join('|');
  expect(says('ranking of 52')).toContain('Showing the first 15 of 52');
  expect(says('table of 40')).toContain('Showing the first 24 of 40');
  expect(says('table of 20')).not.toContain('Showing');
  expect(says('widest result')).toMatch(/\+\d+ more/);
});

test('the table and the player card show their figures in order', () => {
  expect(linesOf(SAMPLE_CARDS.table).join(' ')).toContain(
    'Team P W D L GF GA GD Pts 1 Estrela 10 7 2 1 27 13 +14 23 2 Bairro',
  );
  expect(linesOf(SAMPLE_CARDS.player).join(' ')).toContain(
    '9 FWD Fernando Lima “Nando” · Vila Nova Career · Sunday Friends 48 Matches 31 Goals 12 Assists 0 Saves 5 Yellow cards 1 Red cards 27 Fouls',
  );
});

test.each([true, false])('every image has the footer: %s', showsFooter => {
  for (const card of everyKind('Unidos', showsFooter)) {
    expect(linesOf(card).includes('Made with League Manager')).toBe(
      showsFooter,
    );
  }
});

test('markup in a name stays text in every image', () => {
  for (const card of everyKind(`<script>&"'`)) {
    expect(linesOf(card)).toContain(`<script>&"'`);
    expect(card.svg).not.toContain('<script');
  }
});

test('emoji are left out rather than drawn as boxes', () => {
  for (const card of everyKind('Águia ⚽️🇧🇷👍🏽 FC')) {
    expect(linesOf(card)).toContain('Águia FC');
  }
});

test('a name made only of emoji gives way to what else tells who it is', () => {
  const shared = sharedMatch([['home', 'goal', '🔥', 9]], { home: '🦁🦁' });
  shared.homeTeam.shortName = 'LEO';
  shared.athletes[0].number = 7;
  const result = linesOf(drawResultCard(shared));
  expect(result.filter(line => line === 'LEO')).toHaveLength(2);
  expect(result).toContain('Number 7 9’');

  expect(linesOf(playerCard({ name: '🔥', nickname: 'Fogo' }))).toEqual(
    expect.arrayContaining(['F', 'Fogo', 'Vila Nova']),
  );
  expect(linesOf(playerCard({ name: 'Ana', nickname: '🔥' }))).toContain(
    'Vila Nova',
  );
  const counts = name => everyKind(name).map(card => linesOf(card).length);
  expect(counts('🦁')).toEqual(counts('Leo'));
});

test.each(['محمد', 'محمد صلاح', 'דוד', '\u202Bمحمد'])(
  'the minutes stay together after the right-to-left name %s',
  name => {
    const plays = [9, 71].map(minute => ['away', 'goal', name, minute]);
    const line = textElements(drawResultCard(sharedMatch(plays)).svg).at(-2);
    const { pixels } = new Resvg(
      `<svg xmlns="http://www.w3.org/2000/svg" width="1080" height="1350">${line}</svg>`,
      { font },
    ).render();
    const columnsOf = color => {
      const columns = [];
      for (let at = 0; at < pixels.length; at += 4) {
        if (pixels.readUInt32BE(at) === parseInt(`${color.slice(1)}FF`, 16)) {
          columns.push((at / 4) % 1080);
        }
      }
      expect(columns).not.toHaveLength(0);
      return columns;
    };
    expect(Math.max(...columnsOf(tokens.colors.ink))).toBeLessThan(
      Math.min(...columnsOf(tokens.colors.gold)),
    );
  },
);

test('a stray right-to-left mark in a name does not reach the score', () => {
  expect(resultText('Rovers\u200F', '2–1', 'B')).toContain('\u200E 2–1 B');
});

test('any name gives an image that the engine can read', () => {
  const names = fc.string({ unit: 'binary', minLength: 1, maxLength: 80 });
  fc.assert(
    fc.property(names, name => {
      for (const { svg } of everyKind(name)) {
        expect(new Resvg(svg, { font }).width).toBe(1080);
      }
    }),
    { seed: 5, numRuns: 15, examples: [['\uFFFF\uD800'], ['⚽']] },
  );
}, 30_000);

test.each(['regular', 'semibold', 'bold'])(
  'the letter widths are those of the %s font',
  face => {
    const style = { face, size: 100, x: 0, y: 100 };
    for (let code = 32; code < 127; code += 1) {
      const text = `o${String.fromCharCode(code)}o`;
      const added =
        inkBox(write(text, style)).width - inkBox(write('oo', style)).width;
      // Kerning can take much away, but adds little.
      expect(textWidth(text[1], style) - added).toBeGreaterThan(-3);
    }
  },
  30_000,
);

test('text on any team colour reaches a contrast of 4.5', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^#[0-9A-F]{6}$/), color => {
      expect(contrast(readableTextOn(color), color)).toBeGreaterThan(4.5);
    }),
    { seed: 5 },
  );
  expect(contrast('#FFFFFF', '#767676')).toBeCloseTo(4.54, 2);
});

test('the result card keeps added time, in the order of play', () => {
  const shared = sharedMatch([
    ['home', 'goal', 'Nando', 47],
    ['home', 'goal', 'Nando', 45],
  ]);
  shared.events[1].addedTime = 3;
  expect(linesOf(drawResultCard(shared))).toContain('Nando 45+3’ 47’');
});

test('a crowded result card does not shorten two names to the same initial', () => {
  const names = ['João Silva', 'José Silva', 'Ana Souza'].concat(
    Array.from({ length: 20 }, (_, index) => `Wellington Nascimento${index}`),
  );
  const plays = names.flatMap(name =>
    ['goal', 'save', 'yellow'].map(type => ['home', type, name]),
  );
  const text = linesOf(drawResultCard(sharedMatch(plays))).join(' ');
  expect(text).toContain('João, José, A. Souza');
  expect(text).not.toContain('J. Silva');
});

test('an awarded match says so, and credits its cards but no goal', () => {
  const shared = sharedMatch(ORDINARY_PLAYS);
  Object.assign(shared.match, {
    homeGoals: 0,
    awayGoals: 3,
    award: { to: 'away', goals: 3 },
  });
  const card = drawResultCard(shared);
  expect(linesOf(card)).toEqual(
    expect.arrayContaining(['0–3', 'AWARDED', 'Beto 31’']),
  );
  expect(linesOf(card).join()).not.toMatch(/FULL TIME|Nando|Léo/);
  expect(card.description).toContain('Awarded 3–0 to Praia FC');
});
