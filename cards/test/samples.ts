import { computeStandings, readReport } from '@league/rules';
import {
  drawPlayerCard,
  drawRankingCard,
  drawResultCard,
  drawTableCard,
} from '../src';

const COLORS = ['#22C55E', '#38BDF8', '#F472B6', '#000000', '#FFFFFF'];

export const team = (name, index = 0) => ({
  id: `team${index}`,
  name,
  shortName: [...name].slice(0, 3).join('').toUpperCase(),
  color: COLORS[index % COLORS.length],
  crestUrl: null,
});

/** Each play is `[side, type, athlete, minute, assister]`. */
export const sharedMatch = (plays, options = {}) => {
  const {
    home = 'Vila Nova',
    away = 'Praia FC',
    status = 'finished',
  } = options;
  const teams = { home: team(home, 0), away: team(away, 1) };
  const events = plays.flatMap(([side, type, name, minute, helper], index) => {
    const event = {
      id: `event${index}`,
      type,
      teamId: teams[side].id,
      athleteId: name,
      relatedEventId: null,
      minute: minute ?? null,
      createdAt: new Date(index * 1000).toISOString(),
      deleted: false,
    };
    const assist = {
      ...event,
      id: `assist${index}`,
      type: 'assist',
      athleteId: helper,
      relatedEventId: event.id,
    };
    return helper ? [event, assist] : [event];
  });
  const sides = { homeTeamId: 'team0', awayTeamId: 'team1' };
  const { homeGoals, awayGoals, athletes } = readReport(sides, events);
  return {
    match: {
      ...sides,
      homeGoals,
      awayGoals,
      status,
      kickoff: '2027-03-14T09:30:00-03:00',
      venue: options.venue ?? 'Campo do Bairro',
    },
    championshipName: options.championshipName ?? 'Sunday League',
    homeTeam: teams.home,
    awayTeam: teams.away,
    athletes: [...athletes.keys()].map(name => ({ id: name, name })),
    events,
    showsFooter: options.showsFooter ?? true,
  };
};

export const ORDINARY_PLAYS = [
  ['home', 'goal', 'Tico', 9],
  ['away', 'yellow', 'Beto', 15],
  ['home', 'own_goal', 'Caio', 22],
  ['away', 'yellow', 'Beto', 31],
  ['home', 'goal', 'Nando', 34, 'Tico'],
  ['home', 'goal', 'Nando', 71, 'Léo'],
  ['away', 'goal', 'Rafa', 80, 'Didi'],
  ['home', 'save', 'Gato'],
  ['away', 'save', 'Muralha'],
  ['away', 'save', 'Muralha'],
];

const times = (count, make) =>
  Array.from({ length: count }, (_, index) => make(index));

export const longName = index =>
  `Maximiliano Wanderley de Albuquerque N${10 + index}`;

/** 12–9, every goal by another athlete and assisted, with saves and cards on both sides. */
export const crowdedPlays = nameOf =>
  [
    ['home', 12, 0],
    ['away', 9, 20],
  ].flatMap(([side, goals, first]) => [
    ...times(goals, n => [
      side,
      'goal',
      nameOf(first + n),
      n * 7,
      nameOf(first + n + 1),
    ]),
    ...times(14, n => [side, 'save', nameOf(first + (n % 2))]),
    ...times(5, n => [side, 'yellow', nameOf(first + n), 50 + n]),
    [side, 'red', nameOf(first + 6), 88],
  ]);

export const tableCard = (names, showsFooter = true, more = {}) => {
  const teams = names.map(team);
  const results = teams.flatMap((home, h) =>
    teams
      .filter(away => away !== home)
      .map((away, a) => ({
        status: 'finished',
        homeTeamId: home.id,
        awayTeamId: away.id,
        homeGoals: (h * h + a) % (h + 3),
        awayGoals: (h + a * 3) % 4,
      })),
  );
  const scheme = { ptsWin: 3, ptsDraw: 1, ptsLoss: 0 };
  return drawTableCard({
    championshipName: 'Sunday League',
    season: 'Spring 2027',
    rows: computeStandings(teams, results, scheme, more.adjustments).map(
      row => ({
        ...row,
        team: teams.find(({ id }) => id === row.teamId),
      }),
    ),
    showsFooter,
    ...more,
  });
};

export const rankingCard = (names, showsFooter = true) =>
  drawRankingCard({
    category: 'scorers',
    scopeName: 'Sunday League · Spring 2027',
    rows: names.map((name, index) => ({
      rank: index + 1,
      name,
      team: team(name, index),
      count: (names.length - index) * 3,
    })),
    showsFooter,
  });

/** `tiedRanking([2, 3])` has two leaders, and three athletes on one goal fewer. */
export const tiedRanking = (ties, nameOf = index => `Athlete ${index}`) => {
  const counts = ties.flatMap((size, step) =>
    times(size, () => ties.length - step),
  );
  return drawRankingCard({
    category: 'scorers',
    scopeName: 'Sunday League · Spring 2027',
    rows: counts.map((count, index) => ({
      rank: counts.indexOf(count) + 1,
      name: nameOf(index),
      team: team('WWWW', index),
      count,
    })),
    showsFooter: true,
  });
};

const ruledTable = (names, adjusted) =>
  tableCard(names, true, {
    adjustments: times(adjusted, n => ({
      teamId: `team${n}`,
      points: n ? -10 * n : 1,
      reason: n % 2 ? 'Fielded a suspended athlete' : longName(n).repeat(3),
    })),
    warnings: [
      'One unfinished match is not counted.',
      'One pair counts twice.',
    ],
  });

export const playerCard = (athlete, more = {}) =>
  drawPlayerCard({
    athlete: { nickname: null, number: null, position: null, ...athlete },
    team: team('Vila Nova'),
    groupName: 'Sunday Friends',
    totals: {
      played: 48,
      scorers: 31,
      assists: 12,
      saves: 0,
      yellow: 5,
      red: 1,
      fouls: 27,
      ownGoals: 2,
      absences: 6,
    },
    photo: null,
    showsFooter: true,
    ...more,
  });

const WIDE = 'W'.repeat(80);
const TEAMS = ['Vila Nova', 'Unidos', 'Praia FC', 'Ferro', 'Estrela', 'Bairro'];

export const SAMPLE_CARDS = {
  result: drawResultCard(sharedMatch(ORDINARY_PLAYS)),
  'quiet result': drawResultCard(
    sharedMatch([['home', 'goal', 'Tico', 9]], { status: 'in_progress' }),
  ),
  fixture: drawResultCard(sharedMatch([], { status: 'scheduled' })),
  '12–9': drawResultCard(sharedMatch(crowdedPlays(n => `Zé Silva ${n}`))),
  '12–9 with long names': drawResultCard(
    sharedMatch(crowdedPlays(longName), {
      home: 'Associação Atlética Unidos de Vila Nova!',
      away: 'Wolverhampton Wanderers Veterans Academy',
    }),
  ),
  'widest result': drawResultCard(
    sharedMatch(
      crowdedPlays(n => `${n}${WIDE}`),
      { home: WIDE, away: WIDE, venue: WIDE, championshipName: WIDE },
    ),
  ),
  table: tableCard(TEAMS),
  'table of 20': tableCard(
    times(20, n => (n % 2 ? longName(n) : TEAMS[n % 6])),
  ),
  'table of 40': tableCard(times(40, n => `${n}${WIDE}`)),
  'table with rulings': ruledTable(TEAMS, 2),
  'table of 12 with rulings': ruledTable(times(12, longName), 9),
  'table of 30 with rulings': ruledTable(times(30, longName), 9),
  '24 tied': tiedRanking([2, 22, 5], longName),
  '60 joint leaders': tiedRanking([60], longName),
  ranking: rankingCard(['Nando', 'Tico', 'Rafael Souza', 'Léo', 'Didi']),
  'ranking of 52': rankingCard(times(52, longName)),
  'empty ranking': rankingCard([]),
  player: playerCard({
    name: 'Fernando Lima',
    nickname: 'Nando',
    number: 9,
    position: 'FWD',
  }),
  'bare player': playerCard({ name: longName(0) }, { team: null }),
  'widest player': playerCard({ name: WIDE, nickname: WIDE, number: 88 }),
};
