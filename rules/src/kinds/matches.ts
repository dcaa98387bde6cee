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
import { isLater } from '../time';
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
    return { ...next, status: first, declaredStatus: first, statusAt };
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

/** An award stays with its team when home and away swap. */
const withAwardKept = (match: Match, stored: Match | undefined): Match => {
  const { award } = match;
  return award &&
    award.to !== 'neither' &&
    award === stored?.award &&
    match.homeTeamId === stored.awayTeamId &&
    match.awayTeamId === stored.homeTeamId
    ? { ...match, award: { ...award, to: otherSide(award.to) } }
    : match;
};

const setsStatus = ({ stored, next }: MatchStep): boolean =>
  next.statusAt !== stored?.statusAt;

/** Whether the write starts or finishes a match between other teams than are now to play it. */
const isForOtherTeams = (step: MatchStep): boolean => {
  const { write, next } = step;
  const { homeTeamId = next.homeTeamId, awayTeamId = next.awayTeamId } =
    write.shown ?? write;
  return (
    setsStatus(step) &&
    (next.status === 'in_progress' || next.status === 'finished') &&
    !hasSameTeams(next, { homeTeamId, awayTeamId })
  );
};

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
    return withAwardKept(withStatus(step), step.stored);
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
        : { ...sheet, needsCheck: false };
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
