import { dotted } from '@league/cards';
import type {
  MatchReport,
  MatchTime,
  PublicEvent,
  PublicTeam,
  Score,
  SharedMatch,
  Side,
} from '@league/rules';
import { EVENT_NAMES, minuteText } from '../../../texts/report';

/** All that the scoreboard and the timeline need, whether it comes from the phone or a link. */
export interface ReportView<E extends PublicEvent = PublicEvent> {
  match: Pick<
    SharedMatch['match'],
    'kickoff' | 'venue' | 'status' | 'award' | keyof Score
  >;
  teams: Record<Side, PublicTeam>;
  report: MatchReport<E>;
  nameOf: (athleteId: string | null) => string;
}

export const SIDES = ['home', 'away'] as const;

/** Such as "Goal · Nando · 34'". */
export const describeEvent = (
  event: Pick<PublicEvent, 'type' | 'athleteId'> & MatchTime,
  { nameOf }: Pick<ReportView, 'nameOf'>,
): string =>
  dotted(EVENT_NAMES[event.type], nameOf(event.athleteId), minuteText(event));
