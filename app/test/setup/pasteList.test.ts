import fc from 'fast-check';
import uniqueId from 'lodash-es/uniqueId.js';
import { listWrites } from '../../src/screens/PasteList/listWrites';
import { planList } from '../../src/screens/PasteList/planList';

const team = (name, fields = {}) => ({
  id: `team ${name}`,
  name,
  archived: false,
  ...fields,
});
const athlete = (name, fields = {}) => ({
  id: `${name} ${JSON.stringify(fields)}`,
  name,
  nickname: null,
  number: null,
  birthYear: null,
  teamId: null,
  archived: false,
  ...fields,
});

const plan = (text, group = {}, numbering = undefined) =>
  planList(
    text,
    { athletes: [], teams: [], teamRoom: 99, noTeamRoom: 'No room', ...group },
    numbering,
  );

/** The preview without its headings: "name: details" for a new athlete, else with the outcome. */
const read = (...given) => {
  const { rows, refusal } = plan(...given);
  return (
    refusal ??
    rows
      .filter(row => row.outcome !== 'heading')
      .map(({ outcome, title, detail }) =>
        [outcome !== 'new' && outcome, title, detail.replace(' (new team)', '')]
          .filter(Boolean)
          .join(': '),
      )
  );
};

const foundIds = (text, athletes, teams = []) =>
  plan(text, { athletes, teams }).rows.map(row => row.athleteId ?? row.outcome);

describe('a chat message', () => {
  test.each([
    'Ivo\nTó Zé\nRui',
    'Ivo, Tó Zé,Rui,',
    'Ivo;Tó Zé;Rui',
    'Ivo\tTó Zé\tRui',
    'Tonight: Ivo, Tó Zé and Rui.',
    'Playing on Friday:\nIvo, Tó Zé, Rui',
    '1. Ivo, 2. Tó Zé, 3. Rui',
    'Friday: 1. Ivo 2. Tó Zé 3) Rui',
    '@Ivo\n@Tó Zé\n@Rui',
    '1.Ivo\r\n2)Tó Zé\r\n03 - Rui\r\n4.\r\n5 -',
    '1.\tIvo\r2.\tTó Zé\r3.\tRui',
    '1\tIvo\n2\tTó Zé\n3\tRui',
    '1️⃣ Ivo 🧤\n2️⃣ Tó Zé 👍🏽\n3️⃣ Rui ✅',
    '\uFEFF1. \u2060Ivo\n2. \u2060To\u0301\u00A0 Zé\n2. \u2060Rui',
    '- Ivo\n• Tó Zé\n* Rui',
    '✅ Ivo\n✅ Tó Zé\n✅ Rui',
    '*Ivo*\n*Tó Zé*\n*Rui*',
    '1. *Ivo* (paid, late)\n2. Tó Zé - arrives 20:30\n3. Rui +1',
    '5-a-side at the park\nCentral Park\n1. Ivo\n2. Tó Zé\n\nSubs\n1. Rui',
    '12/03, 20h, Central Park\n1 Ivo\n2 Tó Zé\n3 Rui\nBring a white shirt and a dark one!',
    'Players, please confirm\n1. Ivo\n2. Tó Zé\nRui',
    'Quinta dos Amigos\n\nIvo\nTó Zé\nRui',
    'Ivo\n\nTó Zé\n\nRui',
    'Name\nIvo\nTó Zé\nRui',
    'Name\t\t\nIvo\t\t\n\t\t\nTó Zé\t\t\nRui\t\t',
    '[14/03, 19:02] Ivo: Ivo\n[14/03, 19:05] Mum: Tó Zé\n[14/03, 19:06] Rui: Rui',
    '\u001B[1;32mIvo\u001B[0m\n\u001B[38;5;208mTó Zé\u001B[m\nRui',
    'Central Park\n- Ivo\n- Tó Zé\n- Rui',
    '```\n1. Ivo\n2. Tó Zé\n-----\n3. Rui\n```',
  ])('%j names three athletes and nothing else', text => {
    expect(read(text)).toEqual(['Ivo', 'Tó Zé', 'Rui']);
  });

  test('numbers that do not count up are shirts, wherever they stand', () => {
    expect(
      read(
        "Hill FC\n1 Bea Luz (goalkeeper)\n#5 Cris O'Hara\n12. Di Sá-Mota DEF\nEli 30\nFay, 8, FW\nGil #0\nLia Paz",
      ),
    ).toEqual([
      'Bea Luz: No. 1 · GK',
      "Cris O'Hara: No. 5",
      'Di Sá-Mota: No. 12 · DEF',
      'Eli: No. 30',
      'Fay: No. 8 · FWD',
      'Gil: No. 0',
      'Lia Paz',
    ]);
  });

  test('the user has the last word on the numbers', () => {
    expect(read('1 Ivo\n2 Rui', {}, 'shirts')).toEqual([
      'Ivo: No. 1',
      'Rui: No. 2',
    ]);
    expect(read('1 Ivo\n3 Rui', {}, 'places')).toEqual(['Ivo', 'Rui']);
  });

  test('names that look like something else are kept', () => {
    expect(
      read('1. Sunday Okoro\n2. CR7\n3. H. Lane\n4. Amir\n5. 李明\n6. Иван'),
    ).toEqual(['Sunday Okoro', 'CR7', 'H. Lane', 'Amir', '李明', 'Иван']);
  });

  test.each([
    'Ivo\nRui\n- Sunday',
    'Ivo\n- Sunday\nRui',
    'Central Park\n- Sunday\n- Ivo\n- Rui',
    'Central Park\n1. Sunday\nIvo\nRui',
  ])('%j keeps a name that sounds like a heading, and the others', text => {
    expect(read(text).sort()).toEqual(['Ivo', 'Rui', 'Sunday']);
  });

  test('a heading that names a team puts those below it in that team', () => {
    const teams = [team('Reds'), team('Blues')];
    expect(
      read('*REDS*\nIvo\nTeam Blues:\nRui\nWaiting list\nGil', { teams }),
    ).toEqual(['Ivo: Reds', 'Rui: Blues', 'Gil']);
  });

  test.each([
    'In:\nIvo\nOut:\nGil\nMaybe:\nRui',
    'IN\nIvo\nRui\n\nOUT (1)\nGil',
    '1. Ivo\n2. Rui\n*Can’t make it this week* 😢\n1. Gil',
    'Ivo\nRui\nOut: Gil',
    'Ivo\nInjured: Gil\nRui',
    '1. Ivo\n2. Gil (out)\n3. Rui - out of change',
  ])('%j leaves out the one who is not coming', text => {
    const rows = read(text);
    expect(rows.filter(row => !row.includes('Gil'))).toEqual(['Ivo', 'Rui']);
    expect(rows).toContainEqual(expect.stringMatching(/Gil.*Marked as out/));
  });

  test('what cannot be used says why', () => {
    expect(read('1. Ivo\n2. ~Rui~\n3. Gil, Eli\n4. IVO')).toEqual([
      'Ivo',
      'problem: 2. ~Rui~: Marked as out.',
      expect.stringMatching(/^problem: 3. Gil, Eli: One name or two/),
      expect.stringMatching(/^problem: 4. IVO: Listed twice/),
    ]);
  });
});

describe('spreadsheet cells', () => {
  const HEADER = ['Club', 'Shirt No.', 'Player name', 'Pos.', 'Date of birth'];
  const BODY = [
    ['Águias', '01', 'Ivo Paz', 'Keeper', '1990'],
    ['AGUIAS ', '7', 'Sá, "Tó"; Jr', 'cb', '3/12/2004'],
    ['Lobos', '', 'Rui Luz', '', '2001-02-03'],
    ['lobos', '9.0', 'Gil Mota', 'ST', '05.06.98'],
  ];
  const READ = [
    'Ivo Paz: No. 1 · GK · 1990 · Águias',
    'Sá, "Tó"; Jr: No. 7 · DEF · 2004 · Águias',
    'Rui Luz: 2001 · Lobos',
    'Gil Mota: No. 9 · FWD · 1998 · Lobos',
  ];

  test('read the same whatever the separator, line ends, case, order, title or empty rows', () =>
    fc.assert(
      fc.property(
        fc.record({
          separator: fc.constantFrom('\t', ';', ',', '|'),
          lineEnd: fc.constantFrom('\n', '\r\n', '\r'),
          order: fc.shuffledSubarray([0, 1, 2, 3, 4], { minLength: 5 }),
          title: fc.constantFrom('', 'Squads', 'Squads, 2027; by team'),
          header: fc.constantFrom(
            HEADER,
            HEADER.map(cell => cell.toUpperCase()),
            [],
          ),
          hasGaps: fc.boolean(),
        }),
        ({ separator, lineEnd, order, title, header, hasGaps }) => {
          const quoted = (cell = '') =>
            /[",;]/.test(cell) ? `"${cell.replace(/"/g, '""')}"` : cell;
          const text = [[title], header, ...BODY]
            .flatMap(row => (hasGaps ? [row, []] : [row]))
            .map(row => order.map(at => quoted(row[at])).join(separator))
            .join(lineEnd);

          expect(read(text)).toEqual(READ);
        },
      ),
      { seed: 15, numRuns: 300 },
    ));

  test.each([
    'First name\tSurname\tTeam\tPhone\nIvo\tPaz\tReds\t555\nRui\tLuz\tBlues\t556\nTotal\t\t\t',
    'Reds\tBlues\nIvo Paz\tRui Luz',
    'Ivo Paz\tReds\nRui Luz\tBlues',
    'Reds\nName\tNo\nIvo Paz\t\n\nBlues\nName\tNo\nRui Luz\t',
  ])('%j is two athletes in two teams', text => {
    expect(read(text, { teams: [team('Reds'), team('Blues')] })).toEqual([
      'Ivo Paz: Reds',
      'Rui Luz: Blues',
    ]);
  });

  test('a team in a merged cell holds for its squad, and a lone gap stays a gap', () => {
    expect(read('Team\tName\nReds\tIvo\n\tRui\nBlues\tGil\n\tEli')).toEqual([
      'Ivo: Reds',
      'Rui: Reds',
      'Gil: Blues',
      'Eli: Blues',
    ]);
    expect(read('Team\tName\nReds\tIvo\nReds\tRui\n\tGil')).toContain('Gil');
  });

  test('each unusable row has its cause, and the others stay', () => {
    expect(
      read(
        'Name,No,Pos,Born\nIvo,100,,\nRui,,coach,\nGil,,,2999\n,4,,\nEli,5,GK,2000,x\nFay,6,,',
      ),
    ).toEqual([
      expect.stringMatching(/^problem: Ivo · 100: Shirt number .* 0 to 99/),
      expect.stringMatching(/^problem: Rui.*“coach” is not a position/),
      expect.stringMatching(/^problem: Gil.*Birth year/),
      'problem: 4: Name is required.',
      expect.stringMatching(/^problem: Eli.*more cells than the header/),
      'Fay: No. 6',
    ]);
  });

  test.each([
    ['Ivo\tPaz\nRui\tLuz', /what each column holds/],
    ['Team\tNo\nReds\t4', /No column is headed Name/],
    ['Name\tNo\tName\tNo\nIvo\t4\tRui\t5', /More than one column holds names/],
    ['Name,No\n"Ivo,4\nRui,5', /quotation mark is out of place, near: Ivo/],
  ])('%j is refused, not guessed at', (text, cause) => {
    expect(read(text)).toMatch(cause);
  });

  test('teams are created while there is room', () => {
    const text = 'Name,Team\nIvo,Old\nRui,New\nGil,Newer\nEli,new';
    expect(read(text, { teams: [team('Old')], teamRoom: 1 })).toEqual([
      'Ivo: Old',
      'Rui: New',
      'problem: Gil · Newer: No room',
      'Eli: New',
    ]);
  });
});

describe('athletes that the group has', () => {
  test('are found by name or nickname, however it is typed', () => {
    const known = [
      athlete("Inês D'Ávila"),
      athlete('José Luz', { nickname: 'Zé' }),
    ];
    expect(foundIds('ines d’avila\nZE\nJosé Luz\nInês', known)).toEqual([
      ...known.map(({ id }) => id),
      'problem',
      'new',
    ]);
  });

  test('are told apart by team or shirt, and never guessed between', () => {
    const teams = [team('Reds'), team('Blues')];
    const known = teams.map(({ id }, at) =>
      athlete('Ivo', { teamId: id, number: at + 4 }),
    );
    expect(foundIds('Ivo 5', known, teams)).toEqual([known[1].id]);
    expect(foundIds('Name,Team\nIvo,Reds', known, teams)).toEqual([
      known[0].id,
    ]);
    expect(foundIds('Ivo', known, teams)).toEqual(['problem']);
  });

  test('stay in their team, unless another birth year shows someone else', () => {
    const teams = [team('Reds'), team('Blues')];
    const athletes = [athlete('Ivo', { teamId: teams[0].id, birthYear: 2012 })];
    expect(read('Name,Team\nIvo,Blues', { athletes, teams })).toEqual([
      expect.stringMatching(/^found: Ivo: Already in Reds/),
    ]);
    expect(read('Name,Born\nIvo,2015', { athletes, teams })).toEqual([
      'Ivo: 2015',
    ]);
  });

  test('are all that a second paste finds, namesakes included', () => {
    const row = fc.tuple(
      fc.constantFrom('Ivo', 'IVO', 'Rui'),
      fc.constantFrom('', 'Reds', 'Blues'),
      fc.constantFrom('', '4', '7'),
      fc.constantFrom('', '2000', '2001'),
    );
    const list = fc
      .array(row, { minLength: 1, maxLength: 6 })
      .map(rows => ['Name,Team,No,Born', ...rows].join('\n'));
    const pasteInto = (group, text) => {
      const { writes } = listWrites(
        plan(text, group),
        'group',
        group.teams,
        () => ({ id: uniqueId() }),
      );
      const added = kind =>
        writes.filter(write => write.kind === kind).map(write => write.record);
      return {
        teams: [...group.teams, ...added('teams')],
        athletes: [...group.athletes, ...added('athletes')],
      };
    };

    fc.assert(
      fc.property(list, list, (earlier, text) => {
        const before = pasteInto({ teams: [], athletes: [] }, earlier);
        const once = pasteInto(before, text);

        expect(pasteInto(once, text)).toEqual(once);
      }),
      { seed: 15, numRuns: 500 },
    );
  });
});

test('2,000 rows are read, and one more is refused', () => {
  const names = count => Array.from({ length: count }, (_, at) => `Ivo n${at}`);

  expect(read(['Name,No', ...names(2000)].join(',\n'))).toHaveLength(2000);
  for (const text of [
    names(2001).join('\n'),
    names(2001).join(','),
    names(200_000).join('\n'),
  ]) {
    expect(read(text)).toMatch(/at most 2,000 rows/);
  }
});
