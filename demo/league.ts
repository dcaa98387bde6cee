import type { EventType } from '@league/rules';
import dayjs from 'dayjs';
import chunk from 'lodash-es/chunk.js';
import {
  aChampionship,
  aGroup,
  aMark,
  aMatch,
  anAthlete,
  anEvent,
  aTeam,
  edited,
} from '../server/test/support/records';
import { diceFrom, type Batch, type Made, type Roll } from './makeUp';

const CLUBS = [
  ['Vila Nova', 'VIL', '#22C55E'],
  ['Praia FC', 'PRA', '#38BDF8'],
  ['Unidos', 'UNI', '#F472B6'],
  ['Ferroviário', 'FER', '#F97316'],
  ['Estrela', 'EST', '#FFFFFF'],
  ['Bairro Alto', 'BAI', '#A78BFA'],
];
const FIRST_NAMES =
  'Caio Duda Tico Léo Nando Zeca Rafa Beto Juca Kiko Didi Nino Ivo Gui Theo Davi Enzo'.split(
    ' ',
  );
const SURNAMES =
  'Alves Braga Costa Dias Faria Gomes Lima Melo Nunes Pires Rocha'.split(' ');
const SHIRTS = [1, 2, 3, 4, 6, 8, 9, 10, 11];
const POSITIONS = 'GK DEF DEF DEF MID MID FWD MID FWD'.split(' ');

/** Indexes into CLUBS, three matches to a round. */
const FIRST_LEG = '05 14 23 40 35 12 03 42 51 20 31 45 01 25 34'.split(' ');
const FIXTURES = [
  ...FIRST_LEG,
  ...FIRST_LEG.map(pair => [...pair].reverse().join('')),
];

const playSide = (
  match: Made,
  squad: Made[],
  minutes: number,
  roll: Roll,
): Made[] => {
  const event = (type: EventType, shirt: number, fields = {}): Made =>
    anEvent(match, type, squad[shirt], {
      minute: 1 + roll(minutes),
      ...fields,
    });
  const upTo = (most: number, make: () => Made | Made[]): Made[] =>
    Array.from({ length: roll(most + 1) }, make).flat();
  return [
    ...upTo(3, () => {
      const scorer = 4 + roll(5);
      const goal = event('goal', scorer);
      const assist = { relatedEventId: goal.id, minute: goal.minute };
      return [goal, ...upTo(1, () => event('assist', scorer - 1, assist))];
    }),
    ...upTo(2, () => event('save', 0)),
    ...upTo(2, () => event('foul', 2 + roll(7))),
    ...upTo(2, () => event('yellow', 2 + roll(4))),
  ];
};

/** A made-up league with its first leg played and one match under way, as batches to write in order. */
export const madeUpLeague = (): Batch[] => {
  const roll = diceFrom(7);
  const played = FIRST_LEG.length;
  const firstDay = dayjs()
    .startOf('day')
    .subtract(played / 3, 'week');
  const group = aGroup({ name: 'Sunday League', modality: 'society' });
  const teams = CLUBS.map(([name, shortName, color]) =>
    aTeam(group, { name, shortName, color }),
  );
  const squads = teams.map((team, club) =>
    SHIRTS.map((number, shirt) => {
      const index = club * SHIRTS.length + shirt;
      return anAthlete(team, {
        name: `${FIRST_NAMES[index % FIRST_NAMES.length]} ${SURNAMES[index % SURNAMES.length]}`,
        number,
        position: POSITIONS[shirt],
        birthYear: 1985 + roll(20),
      });
    }),
  );
  const championship = aChampionship(teams, {
    name: 'City Cup',
    year: firstDay.year(),
    seasonLabel: 'Opening',
  });

  const fixtures = chunk(FIXTURES, 3).flatMap((pairs, round) =>
    pairs.map((pair, slot) => {
      const sides = [...pair].map(Number);
      const kickoff = firstDay.add(round, 'week').hour(9 + slot);
      const [home, away] = sides.map(club => teams[club]);
      return {
        squads: squads.filter((_, club) => sides.includes(club)),
        match: aMatch(championship, home, away, {
          kickoff: kickoff.format(),
          venue: 'Riverside pitch',
        }),
      };
    }),
  );
  const finished = fixtures.slice(0, played);
  const events = fixtures
    .slice(0, played + 1)
    .flatMap((fixture, index) =>
      fixture.squads.flatMap(squad =>
        playSide(fixture.match, squad, index < played ? 50 : 20, roll),
      ),
    );
  // The second shirt has no events, so it is the one that can be absent.
  const attendance = finished.flatMap(fixture =>
    fixture.squads
      .filter(() => roll(4) === 0)
      .map(squad => aMark(fixture.match, squad[1], false)),
  );

  return [
    {
      groups: [group],
      teams,
      athletes: squads.flat(),
      championships: [championship],
      matches: fixtures.map(({ match }) => match),
      attendance,
      events,
    },
    {
      matches: finished.map(({ match }) =>
        edited(match, { status: 'finished' }),
      ),
    },
  ];
};
