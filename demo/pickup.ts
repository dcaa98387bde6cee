import dayjs, { type Dayjs } from 'dayjs';
import sortBy from 'lodash-es/sortBy.js';
import {
  aChampionship,
  aDay,
  aGroup,
  aMatch,
  anAthlete,
  anEvent,
  aTeam,
  edited,
} from '../server/test/support/records';
import { diceFrom, type Batch, type Made, type Roll } from './makeUp';

const BIBS = [
  ['Orange', 'ORA', '#F97316'],
  ['Blue', 'BLU', '#38BDF8'],
  ['Green', 'GRE', '#22C55E'],
];
const KEEPERS = ['Marcão', 'Olu', 'Sven'];
const OTHERS =
  'Ana Bia Chico Dani Edu Fabi Hugo Inês Jonas Kofi Lia Mateo Noor Pedrinho'.split(
    ' ',
  );
const OUT_EACH_NIGHT = 2;
const LENGTH = { periods: 1, minutes: 10 };
const MINUTES_BETWEEN_KICKOFFS = 12;

/** Each side's index into BIBS and its goals. The winner stays on. */
const LAST_WEEK = ['0:2 1:1', '0:0 2:1', '2:1 1:3', '1:2 0:0', '1:1 2:1'];
const TODAY = ['1:0 2:2', '2:1 0:3', '0:1 1:2', '1:1 2:0'];

interface Regulars {
  championship: Made;
  teams: Made[];
  keepers: Made[];
  others: Made[];
}

/** Everyone with their team of the day, which is none for those who are out. */
const draw = ({ teams, keepers, others }: Regulars, roll: Roll): Made[] => {
  const shuffled = (athletes: Made[]): Made[] =>
    sortBy(athletes, () => roll(1000));
  const queue = [...shuffled(keepers), ...shuffled(others)];
  return queue.map((athlete, place) => ({
    ...athlete,
    teamId:
      place < queue.length - OUT_EACH_NIGHT
        ? teams[place % teams.length].id
        : null,
  }));
};

const playNight = (
  regulars: Regulars,
  games: string[],
  lastKickoff: Dayjs,
  roll: Roll,
): Required<Pick<Batch, 'dayTeams' | 'matches' | 'events'>> => {
  const { championship, teams } = regulars;
  const drawn = draw(regulars, roll);
  const events: Made[] = [];
  const matches = games.map((game, index) => {
    const sides = game.split(' ').map(side => {
      const [bib = 0, goals = 0] = side.split(':').map(Number);
      return { team: teams[bib], goals };
    });
    const earlier = (games.length - 1 - index) * MINUTES_BETWEEN_KICKOFFS;
    const kickoff = lastKickoff.subtract(earlier, 'minute');
    const [home, away] = sides.map(side => side.team);
    const match = aMatch(championship, home, away, {
      kickoff: kickoff.format(),
      venue: 'School yard',
      length: LENGTH,
    });
    for (const { team, goals } of sides) {
      const [, ...outfield] = drawn.filter(({ teamId }) => teamId === team.id);
      for (let goal = 0; goal < goals; goal++) {
        const scorer = outfield[roll(outfield.length)];
        const minute = 1 + roll(LENGTH.minutes);
        events.push(anEvent(match, 'goal', scorer, { minute }));
      }
    }
    return match;
  });
  const places = drawn.map(athlete => [
    athlete,
    teams.find(team => team.id === athlete.teamId),
  ]);
  const day = lastKickoff.format('YYYY-MM-DD');
  return { dayTeams: [aDay(championship, places, { day })], matches, events };
};

/** A made-up pickup group with last week's night played and today's under way, as batches to write in order. */
export const madeUpPickup = (): Batch[] => {
  const roll = diceFrom(11);
  const group = aGroup({ name: 'Pickup Night', modality: 'society' });
  const teams = BIBS.map(([name, shortName, color]) =>
    aTeam(group, { name, shortName, color }),
  );
  const withoutTeam = (fields: object): Made =>
    anAthlete(teams[0], { teamId: null, ...fields });
  const keepers = KEEPERS.map(name => withoutTeam({ name, position: 'GK' }));
  const others = OTHERS.map(name => withoutTeam({ name }));
  const now = dayjs().startOf('minute');
  // Just after midnight it is an hour later, so that the games before it are today's too.
  const underWay = now.hour(now.hour() || 1).subtract(LENGTH.minutes, 'minute');
  const championship = aChampionship(teams, {
    name: 'Winner Stays On',
    year: now.year(),
    seasonLabel: '',
  });
  const regulars = { championship, teams, keepers, others };
  const nights = [
    playNight(regulars, LAST_WEEK, now.subtract(1, 'week').hour(20), roll),
    playNight(regulars, TODAY, underWay, roll),
  ];
  const finished = nights.flatMap(night => night.matches).slice(0, -1);

  return [
    {
      groups: [group],
      teams,
      athletes: [...keepers, ...others],
      championships: [championship],
    },
    ...nights,
    { matches: finished.map(match => edited(match, { status: 'finished' })) },
  ];
};
