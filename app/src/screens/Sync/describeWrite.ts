import { dotted, kickoffText } from '@league/cards';
import type { StoreState } from '../../store/hooks';
import {
  selectAthlete,
  selectAthleteNames,
  selectMatch,
  selectTeam,
  selectUnlisted,
} from '../../store/selectors';
import { findStored } from '../../sync/localFacts';
import type { StuckWrite } from '../../sync/queue';
import { STATUS_NAMES } from '../../texts/common';
import { EVENT_NAMES, minuteText } from '../../texts/report';
import { attentionTexts as texts } from '../../texts/sync';

export interface Description {
  title: string;
  detail: string;
}

/** What the user did, in their words. */
export const describeWrite = (
  state: StoreState,
  { kind, record }: StuckWrite['write'],
): Description => {
  const unlisted = selectUnlisted(state);
  const nameOf = (id?: string | null): string | undefined => {
    const athlete = selectAthlete(state, id);
    return athlete
      ? selectAthleteNames(state, athlete.groupId).get(athlete.id)
      : (selectTeam(state, id) ?? unlisted[id ?? ''])?.name;
  };
  const fixture = (
    id = '',
    edit?: (typeof unlisted)[string] | null,
  ): string => {
    const match = { ...(selectMatch(state, id) ?? unlisted[id]), ...edit };
    const [home, away] = [match.homeTeamId, match.awayTeamId].map(nameOf);
    return dotted(
      home && away && texts.versus(home, away),
      match.kickoff && kickoffText(match.kickoff),
    );
  };
  const removal = 'deleted' in record && record.deleted ? texts.removal : null;

  switch (kind) {
    case 'events':
      return {
        title: dotted(
          removal,
          EVENT_NAMES[record.type],
          nameOf(record.athleteId),
          nameOf(record.teamId),
          minuteText(record),
        ),
        detail: fixture(record.matchId, record.shown),
      };
    case 'attendance': {
      const mark = record.present ? texts.present : texts.absent;
      return {
        title: dotted(
          removal ? texts.offMatch : mark,
          nameOf(record.athleteId),
          nameOf(record.teamId),
        ),
        detail: fixture(record.matchId, record.shown),
      };
    }
    case 'matches':
      return {
        title: dotted(
          texts.kinds.matches,
          record.status && STATUS_NAMES[record.status],
        ),
        detail: dotted(
          fixture(record.id, { ...record.shown, ...record }),
          record.venue,
        ),
      };
    case 'adjustments':
      return {
        title: dotted(removal, texts.kinds[kind]),
        detail: dotted(nameOf(record.teamId), record.reason),
      };
    case 'dayTeams':
      return { title: texts.kinds[kind], detail: record.day ?? '' };
    case 'photo':
      return {
        title: texts.kinds.photo,
        detail: nameOf(record.id) ?? '',
      };
    default:
      return {
        title: dotted(removal, texts.kinds[kind]),
        detail:
          record.name ??
          findStored(state.replica.ledger, kind, record)?.name ??
          nameOf(record.id) ??
          '',
      };
  }
};

/** A line for each write that waits with the refused one, without what its card says already. */
export const describeDependents = (
  state: StoreState,
  { write, dependents }: StuckWrite,
): string => {
  const said = describeWrite(state, write).detail;
  return dependents
    .map(dependent => describeWrite(state, dependent))
    .map(({ title, detail }) => dotted(title, detail === said ? null : detail))
    .join('\n');
};
