import {
  DEFAULT_TIME,
  editableFields,
  NO_ACCESS,
  type Match,
  type Refusal,
  type Sides,
  type Write,
} from '@league/rules';
import { matchIdOf, writesOf, type StuckWrite } from '../../sync/queue';
import type { StoreThunk } from '../createStore';
import { selectMatch } from '../selectors/matches';
import { preview, type DraftWrite } from './save';

/** The teams between which a refused report was recorded. */
const recordedSides = ({ write }: StuckWrite): Sides | undefined => {
  const { record } = write;
  const { homeTeamId, awayTeamId } = {
    ...('homeTeamId' in record && record),
    ...('shown' in record && record.shown),
  };
  return homeTeamId && awayTeamId ? { homeTeamId, awayTeamId } : undefined;
};

const movedTo = (id: string, { kind, record }: Write): Write =>
  ({
    kind,
    record: { ...record, [kind === 'matches' ? 'id' : 'matchId']: id },
  }) as Write;

/** Older than any write of the report, so that its own start or finish applies. */
const copyOf = (
  match: Match,
  sides: Sides,
  randomId: () => string,
): DraftWrite => {
  const record = {
    ...editableFields('matches', match),
    ...sides,
    id: randomId(),
    shareToken: randomId(),
    championshipId: match.championshipId,
    award: null,
    statusAt: DEFAULT_TIME,
  };
  return { kind: 'matches', record };
};

/**
 * Gives a fixture back the teams that a report was recorded between, and sends that report again.
 * If the fixture has since been played by its new teams, the report becomes a match of its own.
 */
export const placeReport =
  (stuck: StuckWrite): StoreThunk<Promise<Refusal | null>> =>
  async (dispatch, getState, { account, randomId }) => {
    const match = selectMatch(getState(), matchIdOf(stuck.write));
    const sides = recordedSides(stuck);
    if (!account || !match || !sides) {
      return NO_ACCESS;
    }
    const { id, championshipId } = match;
    const inPlace = await dispatch(
      preview([{ kind: 'matches', record: { id, championshipId, ...sides } }]),
    );
    const decided =
      'code' in inPlace || match.status === 'cancelled'
        ? await dispatch(preview([copyOf(match, sides, randomId)]))
        : inPlace;
    if ('code' in decided) {
      return decided;
    }
    const matchId = (decided.writes[0] && matchIdOf(decided.writes[0])) ?? id;
    const report = writesOf(stuck).flatMap(write =>
      write.kind === 'photo' ? [] : [movedTo(matchId, write)],
    );
    await account.replace(stuck, [...decided.writes, ...report]);
    return null;
  };
