import { dotted } from '@league/cards';
import type {
  Match,
  MatchReport,
  MatchTime,
  PublicEvent,
  PublicTeam,
  Side,
} from '@league/rules';
import { EVENT_NAMES, minuteText } from '../../../texts/report';

/** All that the scoreboard and the timeline need, whether it comes from the phone or a link. */
export interface ReportView<E extends PublicEvent = PublicEvent> {
  match: Pick<Match, 'kickoff' | 'venue'>;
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
