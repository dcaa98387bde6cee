import {
  computeStandings,
  hasSuspensions,
  LIMITS,
  listCardRecords,
  rankAthletes,
  RANKING_CATEGORIES,
  readCardRecords,
  refuse,
  totalsByAthlete,
  type Championship,
  type RankingScope,
} from '@league/rules';
import type { FastifyInstance } from 'fastify';
import omit from 'lodash-es/omit.js';
import { z } from 'zod';
import { noAccess, requireRole } from '../access/roles';
import type { Database } from '../database/tables';
import { ApiError, readInput } from '../http/errors';
import { findRecord, listRecords } from './records';
import { listMatches, listSheets } from './sheets';

const id = z
  .string()
  .regex(/^[A-Za-z0-9]+$/, 'An id has only letters and digits.');
const paramsSchema = z.object({ id });

const yearError = `year must be from ${LIMITS.year.min} to ${LIMITS.year.max}.`;
const rankingSchema = z.object({
  category: z.enum(
    RANKING_CATEGORIES,
    `category must be one of: ${RANKING_CATEGORIES.join(', ')}.`,
  ),
  championshipId: id.optional(),
  year: z.coerce
    .number(yearError)
    .int(yearError)
    .min(LIMITS.year.min, yearError)
    .max(LIMITS.year.max, yearError)
    .optional(),
});

const scopeOf = ({
  championshipId,
  year,
}: z.output<typeof rankingSchema>): RankingScope => {
  if (championshipId && !year) {
    return { championshipId };
  }
  if (year && !championshipId) {
    return { year };
  }
  throw new ApiError(
    400,
    refuse('invalid_input', 'Give either championshipId or year.'),
  );
};

const requireChampionship = async (
  database: Database,
  championshipId: string,
): Promise<Championship> => {
  const championship = await findRecord(
    database,
    'championships',
    championshipId,
  );
  if (!championship || championship.deleted) {
    throw noAccess();
  }
  return championship;
};

export const competitionRoutes = async (
  app: FastifyInstance,
): Promise<void> => {
  const { database } = app;

  app.get('/championships/:id/standings', async ({ user, params }) => {
    const championshipId = readInput(paramsSchema, params).id;
    const championship = await requireChampionship(database, championshipId);
    const { groupId, teamIds } = championship;
    await requireRole(database, groupId, user.id);

    const teams = await listRecords(database, 'teams', groupId);
    const adjustments = await listRecords(database, 'adjustments', groupId);
    const rows = computeStandings(
      teams.filter(team => !team.deleted && teamIds.includes(team.id)),
      await listMatches(database, championshipId),
      championship,
      adjustments.filter(
        each => each.championshipId === championshipId && !each.deleted,
      ),
    );
    return { rows: rows.map(row => omit(row, 'aheadOn')) };
  });

  app.get('/championships/:id/suspensions', async ({ user, params }) => {
    const championshipId = readInput(paramsSchema, params).id;
    const championship = await requireChampionship(database, championshipId);
    const { groupId } = championship;
    await requireRole(database, groupId, user.id);

    const athletes = await listRecords(database, 'athletes', groupId);
    const sheets = hasSuspensions(championship)
      ? await listSheets(database, groupId, { championshipId })
      : [];
    const records = readCardRecords(
      championship,
      sheets,
      athletes,
      await listRecords(database, 'dayTeams', groupId),
    );
    return { rows: listCardRecords(championship, records, athletes) };
  });

  app.get('/groups/:id/rankings', async ({ user, params, query }) => {
    const groupId = readInput(paramsSchema, params).id;
    await requireRole(database, groupId, user.id);
    const ranking = readInput(rankingSchema, query);
    const scope = scopeOf(ranking);
    if (
      'championshipId' in scope &&
      (await requireChampionship(database, scope.championshipId)).groupId !==
        groupId
    ) {
      throw noAccess();
    }
    // Marks are most of a sheet, and every other category counts events.
    const sheets = await listSheets(database, groupId, scope, {
      withMarks: ranking.category === 'absences',
    });
    return {
      rows: rankAthletes(
        ranking.category,
        totalsByAthlete(sheets),
        await listRecords(database, 'athletes', groupId),
      ),
    };
  });
};
