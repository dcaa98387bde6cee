import {
  kickoffDay,
  nextGames,
  nextKickoff,
  teamsOnDay,
  type NextGame,
  type NextGames,
  type Sides,
} from '@league/rules';
import { useSaveAll } from '../../../components/Form/useSaveAll';
import { randomId } from '../../../device/randomId';
import { useAppNavigation } from '../../../navigation/hooks';
import { commonIds } from '../../../store/actions/commonIds';
import { useStoreDispatch, useStoreSelector } from '../../../store/hooks';
import {
  selectChampionshipTeams,
  selectDayMatches,
} from '../../../store/selectors';
import { storeClock } from '../Clock/storedClock';
import type { OpenMatch } from '../model/useOpenMatch';

/** An older result is opened to be read or corrected, not to play on. */
const OFFERED_FOR = 3 * 60 * 60_000;

/** Two phones that begin a pairing in one such span mean the same game. Later, it is a rematch. */
const SAME_GAME_SPAN = 5 * 60_000;

/** Two longer names would not fit on a button of full width. */
const LONGEST_NAME = 16;

export interface NextOffer extends NextGames {
  /** For one of `buttons` that stand side by side. */
  namesOf: (game: Sides, buttons?: number) => [home: string, away: string];
  /** Starts the game and its clock, and opens its report in place of this one. */
  begin: (game: NextGame) => void;
}

/** Undefined when nothing follows this finished match. */
export const useNextGames = (open: OpenMatch): NextOffer | undefined => {
  const { match: last, championship, athletes, day } = open;
  const { championshipId, venue, length } = last;
  const navigation = useAppNavigation();
  const dispatch = useStoreDispatch();
  const saveAll = useSaveAll(last.groupId);
  const teams = useStoreSelector(state =>
    selectChampionshipTeams(state, championshipId),
  );
  const matches = useStoreSelector(state =>
    selectDayMatches(state, championshipId, kickoffDay(last.kickoff)),
  );
  const serverTime = (): number => dispatch((_, __, { clock }) => clock.now());
  const nameOf = (teamId: string, buttons: number): string => {
    const { name = '', shortName = '' } =
      teams.find(({ id }) => id === teamId) ?? {};
    return name.length > LONGEST_NAME / buttons ? shortName : name;
  };

  const begin = (game: NextGame): void => {
    const fixture = 'id' in game ? game : undefined;
    if (fixture?.status === 'in_progress') {
      return navigation.replace('MatchReport', { matchId: fixture.id });
    }
    const details = fixture
      ? {
          id: fixture.id,
          ...(!fixture.venue && venue && { venue }),
          ...(!fixture.length && length && { length }),
        }
      : {
          ...dispatch(commonIds())(
            'matches',
            championshipId,
            last.id,
            ...[game.homeTeamId, game.awayTeamId].sort(),
            Math.floor(serverTime() / SAME_GAME_SPAN),
          ),
          homeTeamId: game.homeTeamId,
          awayTeamId: game.awayTeamId,
          shareToken: randomId(),
          kickoff: nextKickoff(last.kickoff, Date.now()),
          venue,
          length,
        };
    const { id } = details;
    // Starting is a write of its own, which carries the line-up that this phone shows.
    const isSaved = saveAll([
      { kind: 'matches', record: { championshipId, ...details } },
      {
        kind: 'matches',
        record: { id, championshipId, status: 'in_progress' },
      },
    ]);
    if (isSaved) {
      storeClock(id, { elapsed: 0, runningSince: Date.now() });
      navigation.replace('MatchReport', {
        matchId: id,
        after: last.id,
        ...(fixture && { wasFixture: true }),
      });
    }
  };

  const games = nextGames(last, {
    format: championship.format,
    teamIds: teamsOnDay(teams, [...athletes.values()], day),
    matches,
  });
  return games.proposed.length > 0 &&
    serverTime() - Date.parse(last.statusAt) < OFFERED_FOR
    ? {
        ...games,
        namesOf: (game, buttons = 1) => [
          nameOf(game.homeTeamId, buttons),
          nameOf(game.awayTeamId, buttons),
        ],
        begin,
      }
    : undefined;
};
