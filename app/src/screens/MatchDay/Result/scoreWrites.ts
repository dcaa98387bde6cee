import type { Match } from '@league/rules';
import times from 'lodash-es/times.js';
import { randomId } from '../../../device/randomId';
import type { DraftWrite } from '../../../store/actions/save';

/** A finished match of Unknown goals. Its line-up is empty, so it gives nobody an appearance. */
export const scoreWrites = (
  { id, championshipId, homeTeamId, awayTeamId }: Match,
  goalsOf: (teamId: string) => number,
): DraftWrite[] => [
  ...[homeTeamId, awayTeamId].flatMap(teamId =>
    times(goalsOf(teamId), (): DraftWrite => ({
      kind: 'events',
      record: { id: randomId(), matchId: id, type: 'goal', teamId, lineUp: [] },
    })),
  ),
  {
    kind: 'matches',
    record: { id, championshipId, status: 'finished', lineUp: [] },
  },
];
