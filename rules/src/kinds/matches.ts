import difference from 'lodash-es/difference.js';
import { receiveFinish } from '../match/confirmation';
import { currentMarks, isDefaultMark } from '../match/lineUp';
import { otherSide, type Sides } from '../match/report';
import {
  hasSameTeams,
  NO_ROWS,
  settleSheet,
  TEAMS_CHANGED,
} from '../match/sheet';
import { hasEvents, restoredStatus } from '../match/status';
import { touched } from '../records/merge';
import type { Championship, Match, MatchSheet } from '../records/types';
import { refuse, type Refusal } from '../refusal';
import { DEFAULT_TIME, isLater } from '../time';
import { ask, type Deciding } from '../writes/facts';
import { CHAMPIONSHIP_DELETED } from './championships';
import { OF_CHAMPIONSHIP, type Kind, type Step } from './kind';

type MatchStep = Step<'matches'>;

/** Once a match has started or has a mark, its teams can swap home and away but not change. */
export const hasFixedTeams = (sheet: MatchSheet): boolean => {
  const { match } = sheet;
  const status =
    match.status === 'cancelled' ? restoredStatus(match) : match.status;
  return (
    status !== 'scheduled' ||
    hasEvents(sheet) ||
    !currentMarks(sheet).every(isDefaultMark)
  );
};

/** `fixed` are the teams that the match must keep, if it must. */
export const checkTeams = (
  match: Sides & Pick<Match, 'status'>,
  { teamIds }: Pick<Championship, 'teamIds'>,
  fixed: Sides | undefined,
): Refusal | null => {
  const { homeTeamId, awayTeamId, status } = match;
  if (homeTeamId === awayTeamId) {
    return refuse('same_team', 'Home and away must be different teams.');
  }
  if (
    status !== 'cancelled' &&
    !(teamIds.includes(homeTeamId) && teamIds.includes(awayTeamId))
  ) {
    return refuse(
      'team_not_in_championship',
      'Both teams must be in the championship.',
    );
  }
  return fixed && !hasSameTeams(match, fixed)
    ? refuse(
        'teams_locked',
        'Once a match has started or has attendance marked, its teams can only swap home and away.',
      )
    : null;
};

/** The status merges by its own time, so that a stale venue edit cannot undo a finish. */
const withStatus = ({ write, stored, next }: MatchStep): Match => {
  const { deleted, updatedAt } = write;
  const status = deleted ? 'cancelled' : write.status;
  const statusAt = (!deleted && write.statusAt) || updatedAt;
  if (!stored) {
    const first = status ?? 'scheduled';
    return {
      ...next,
      status: first,
      declaredStatus: first,
      // A kick-off is timed just after this, and must not beat a finish on the phone that was first.
      statusAt: write.ifMissing ? DEFAULT_TIME : statusAt,
    };
  }
  if (!status || !isLater(statusAt, stored.statusAt)) {
    return next;
  }
  const wasCancelled = stored.status === 'cancelled';
  const before = wasCancelled ? stored.cancelledFrom : stored.status;
  return {
    ...touched(next, updatedAt),
    status,
    declaredStatus: status,
    statusAt,
    cancelledFrom: status === 'cancelled' ? before : null,
    // Cancelling and restoring confirm nothing.
    needsCheck: stored.needsCheck && (wasCancelled || status === 'cancelled'),
  };
};

const setsStatus = ({ stored, next }: MatchStep): boolean =>
  next.statusAt !== stored?.statusAt;

const setsAward = ({ stored, next }: MatchStep): boolean =>
  next.award !== null && next.award !== stored?.award;

/** Home and away as the writer had them. */
const sidesShown = ({ write, next }: MatchStep): Sides => {
  const { homeTeamId = next.homeTeamId, awayTeamId = next.awayTeamId } =
    write.shown ?? write;
  return { homeTeamId, awayTeamId };
};

/** An award stays with its team when home and away swap, also if its writer had not heard of the swap. */
const withAwardKept = (step: MatchStep): Match => {
  const { stored, next } = step;
  const { award } = next;
  const meant = setsAward(step) ? sidesShown(step) : stored;
  return award &&
    award.to !== 'neither' &&
    next.homeTeamId === meant?.awayTeamId &&
    next.awayTeamId === meant.homeTeamId
    ? { ...next, award: { ...award, to: otherSide(award.to) } }
    : next;
};

/** The award's own finish is forgotten with it, so that a match under way does not come back reopened. */
const withAwardUndone = ({ stored, next }: MatchStep): Match =>
  stored?.award?.statusBefore === 'in_progress' &&
  !next.award &&
  next.declaredStatus === 'in_progress'
    ? { ...next, lineUpFixed: false }
    : next;

/** Whether the write starts, finishes or awards a match between other teams than are now to play it. */
const isForOtherTeams = (step: MatchStep): boolean => {
  const { next } = step;
  const isPlayed = next.status === 'in_progress' || next.status === 'finished';
  return (
    (setsAward(step) || (setsStatus(step) && isPlayed)) &&
    !hasSameTeams(next, sidesShown(step))
  );
};

/** An award that arrives after a later finish overrules a result that was confirmed without it. */
const isLateAward = (step: MatchStep): boolean =>
  step.write.status === 'finished' && setsAward(step) && !setsStatus(step);

function* sheetOf(match: Match, isStored: boolean): Deciding<MatchSheet> {
  return {
    match,
    ...(isStored ? yield* ask(facts => facts.rowsOf(match.id)) : NO_ROWS),
  };
}

export const matches: Kind<'matches'> = {
  noun: 'match',
  key: ['id'],
  parent: OF_CHAMPIONSHIP,
  replaces: 'fields',
  unmerged: ['shareToken', 'status', 'statusAt', 'deleted'],
  derived: {
    cancelledFrom: null,
    needsCheck: false,
    lineUpFixed: false,
    homeGoals: 0,
    awayGoals: 0,
  },
  coorganizerMay: 'edit',
  references: ({ homeTeamId, awayTeamId }) => ({
    teams: [homeTeamId, awayTeamId],
  }),
  additions: ({ stored, next: { groupId, championshipId } }) => [
    !stored && { kind: 'match', groupId, championshipId },
  ],
  *revise(step) {
    return [withStatus, withAwardKept, withAwardUndone].reduce(
      (next, revise) => revise({ ...step, next }),
      step.next,
    );
  },
  *check(step) {
    const { stored, next } = step;
    const championship = yield* ask(facts =>
      facts.find('championships', { id: next.championshipId }),
    );
    if (!championship || championship.deleted) {
      return CHAMPIONSHIP_DELETED;
    }
    if (
      !stored &&
      (yield* ask(facts => facts.matchWithToken(next.shareToken)))
    ) {
      return refuse(
        'share_token_taken',
        'Another match already has that share token.',
      );
    }
    const isFixed =
      stored &&
      !hasSameTeams(next, stored) &&
      hasFixedTeams(yield* sheetOf(stored, true));
    return (
      checkTeams(next, championship, isFixed ? stored : undefined) ??
      (isForOtherTeams(step) ? TEAMS_CHANGED : null)
    );
  },
  *store(step) {
    const { write, stored, next } = step;
    if (
      !setsStatus(step) &&
      next.award === stored?.award &&
      next.homeTeamId === stored.homeTeamId &&
      next.awayTeamId === stored.awayTeamId
    ) {
      return [{ kind: 'matches', record: next }];
    }
    const sheet = yield* sheetOf(next, stored !== undefined);
    const { events, needsCheck } =
      setsStatus(step) && next.declaredStatus === 'finished'
        ? receiveFinish(sheet, write.confirmed ?? undefined)
        : { ...sheet, needsCheck: isLateAward(step) };
    const match = needsCheck ? { ...next, needsCheck } : next;
    return [
      ...(yield* settleSheet(
        stored,
        { ...sheet, match, events },
        write.lineUp,
      )),
      ...difference(events, sheet.events).map(
        record => ({ kind: 'events', record }) as const,
      ),
    ];
  },
};
