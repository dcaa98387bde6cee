import {
  checkMatch,
  deriveMatch,
  fixLineUp,
  hasEvents,
  mergeMatch,
  needsLineUpFixed,
  refuse,
  rosterPlaces,
  type Match,
  type Place,
  type Written,
} from '@league/rules';
import { noAccess } from '../access/roles';
import { ApiError, enforce } from '../http/errors';
import { findRecord, listRecords, storeRecord } from '../league/records';
import { findMatchByToken, loadSheet } from '../league/sheets';
import {
  enforceAllowance,
  findReplaced,
  referTo,
  type Writer,
} from './context';

/** An athlete whom the server never got is left out, so that the finish still goes through. */
const placesToFix = async (
  { group }: Writer,
  match: Match,
  lineUp: Place[] | null,
): Promise<Place[]> => {
  if (!needsLineUpFixed(match)) {
    return [];
  }
  const athletes = await listRecords(group.transaction, 'athletes', group.id);
  const known = new Set(athletes.map(athlete => athlete.id));
  return (
    lineUp?.filter(place => known.has(place.athleteId)) ??
    rosterPlaces(match, athletes)
  );
};

export const writeMatch = async (
  writer: Writer,
  record: Written<'matches'>,
): Promise<void> => {
  const { group } = writer;
  const { transaction } = group;
  const championship = await findRecord(
    transaction,
    'championships',
    record.championshipId,
  );
  if (!championship) {
    throw noAccess();
  }
  const stored = await findReplaced(writer, 'matches', record.id);
  const merged = mergeMatch(record, stored, group.id);
  if (merged === stored) {
    return;
  }
  await enforceAllowance(writer, { kind: 'matches', record }, stored && {});
  const sheet = await loadSheet(transaction, merged);
  enforce(
    checkMatch(merged, { stored, championship, hasEvents: hasEvents(sheet) }),
  );
  if (!stored && (await findMatchByToken(transaction, record.shareToken))) {
    throw new ApiError(
      422,
      refuse(
        'share_token_taken',
        'Another match already has that share token.',
      ),
    );
  }
  await referTo(writer, 'teams', [merged.homeTeamId, merged.awayTeamId]);

  const { match, added } = fixLineUp(
    sheet,
    await placesToFix(writer, merged, record.lineUp),
  );
  await referTo(
    writer,
    'athletes',
    added.map(mark => mark.athleteId),
  );
  await storeRecord(group, 'matches', deriveMatch({ ...sheet, match }));
  for (const mark of added) {
    await storeRecord(group, 'attendance', mark);
  }
};
