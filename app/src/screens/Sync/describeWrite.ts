import { dotted, kickoffText } from '@league/cards';
import type { Sides } from '@league/rules';
import type { StoreState } from '../../store/hooks';
import {
  selectAthlete,
  selectAthleteNames,
  selectMatch,
  selectTeam,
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

/** What the user did, in their words. Names that are no longer on the phone are left out. */
export const describeWrite = (
  state: StoreState,
  { kind, record }: StuckWrite['write'],
): Description => {
  const athleteName = (id: string | null): string | undefined => {
    const athlete = selectAthlete(state, id);
    return (
      athlete && selectAthleteNames(state, athlete.groupId).get(athlete.id)
    );
  };
  const fixture = (match?: Partial<Sides & { kickoff: string }>): string => {
    const home = selectTeam(state, match?.homeTeamId);
    const away = selectTeam(state, match?.awayTeamId);
    return dotted(
      home && away && texts.versus(home.name, away.name),
      match?.kickoff && kickoffText(match.kickoff),
    );
  };
  const removal = kind !== 'photo' && record.deleted ? texts.removal : null;

  switch (kind) {
    case 'events':
      return {
        title: dotted(
          removal,
          EVENT_NAMES[record.type],
          athleteName(record.athleteId) ??
            selectTeam(state, record.teamId)?.name,
          minuteText(record),
        ),
        detail: fixture(selectMatch(state, record.matchId)),
      };
    case 'attendance': {
      const mark = record.present ? texts.present : texts.absent;
      return {
        title: dotted(
          removal ? texts.offMatch : mark,
          athleteName(record.athleteId),
        ),
        detail: fixture(selectMatch(state, record.matchId)),
      };
    }
    case 'matches': {
      const match = { ...selectMatch(state, record.id), ...record };
      return {
        title: dotted(
          texts.kinds.matches,
          record.status && STATUS_NAMES[record.status],
        ),
        detail: dotted(fixture(match), record.venue),
      };
    }
    case 'adjustments':
      return {
        title: dotted(removal, texts.kinds[kind]),
        detail: dotted(selectTeam(state, record.teamId)?.name, record.reason),
      };
    case 'photo':
      return {
        title: texts.kinds.photo,
        detail:
          athleteName(record.id) ?? selectTeam(state, record.id)?.name ?? '',
      };
    default:
      return {
        title: dotted(removal, texts.kinds[kind]),
        detail:
          record.name ??
          findStored(state.replica.ledger, kind, record)?.name ??
          '',
      };
  }
};
