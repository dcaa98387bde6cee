import { dotted, kickoffText } from '@league/cards';
import type { Sides } from '@league/rules';
import type { StoreState } from '../../store/hooks';
import {
  selectAthlete,
  selectAthleteNames,
  selectMatch,
  selectTeam,
} from '../../store/selectors';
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
  { op, payload }: StuckWrite['write'],
): Description => {
  const athleteName = (id: string | null): string | undefined => {
    const athlete = selectAthlete(state, id);
    return (
      athlete && selectAthleteNames(state, athlete.groupId).get(athlete.id)
    );
  };
  const fixture = (match?: Sides & { kickoff: string }): string => {
    const home = selectTeam(state, match?.homeTeamId);
    const away = selectTeam(state, match?.awayTeamId);
    return dotted(
      home && away && texts.versus(home.name, away.name),
      match && kickoffText(match.kickoff),
    );
  };
  const removal = op !== 'photo' && payload.deleted ? texts.removal : null;

  switch (op) {
    case 'events':
      return {
        title: dotted(
          removal,
          EVENT_NAMES[payload.type],
          athleteName(payload.athleteId) ??
            selectTeam(state, payload.teamId)?.name,
          minuteText(payload),
        ),
        detail: fixture(selectMatch(state, payload.matchId)),
      };
    case 'attendance': {
      const mark = payload.present ? texts.present : texts.absent;
      return {
        title: dotted(
          removal ? texts.offMatch : mark,
          athleteName(payload.athleteId),
        ),
        detail: fixture(selectMatch(state, payload.matchId)),
      };
    }
    case 'matches':
      return {
        title: dotted(texts.kinds.matches, STATUS_NAMES[payload.status]),
        detail: dotted(fixture(payload), payload.venue),
      };
    case 'photo':
      return {
        title: texts.kinds.photo,
        detail:
          athleteName(payload.id) ?? selectTeam(state, payload.id)?.name ?? '',
      };
    default:
      return { title: dotted(removal, texts.kinds[op]), detail: payload.name };
  }
};
