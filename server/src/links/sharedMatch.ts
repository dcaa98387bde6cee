import { matchSchema, toSharedMatch, type SharedMatch } from '@league/rules';
import type { Database } from '../database/tables';
import { findRecord, parseBodies } from '../league/records';
import { findMatchByToken, loadSheet } from '../league/sheets';

/** Nothing for a match that is unknown or cancelled. */
export const findSharedMatch = async (
  database: Database,
  shareToken: string,
): Promise<SharedMatch | undefined> => {
  const token = matchSchema.shape.shareToken.safeParse(shareToken);
  const match = token.data && (await findMatchByToken(database, token.data));
  if (!match || match.status === 'cancelled') {
    return undefined;
  }
  const [group, championship, homeTeam, awayTeam, sheet, athletes] =
    await Promise.all([
      findRecord(database, 'groups', match.groupId),
      findRecord(database, 'championships', match.championshipId),
      findRecord(database, 'teams', match.homeTeamId),
      findRecord(database, 'teams', match.awayTeamId),
      loadSheet(database, match),
      database
        .selectFrom('athletes')
        .select('body')
        .where('groupId', '=', match.groupId)
        .execute(),
    ]);
  if (!group || !championship || !homeTeam || !awayTeam) {
    return undefined;
  }
  return toSharedMatch(sheet, {
    championshipName: championship.name,
    homeTeam,
    awayTeam,
    athletes: parseBodies('athletes', athletes).filter(
      ({ deleted }) => !deleted,
    ),
    tier: group.tier,
  });
};
