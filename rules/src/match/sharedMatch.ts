import { nameAthletes, type NameFacts } from '../athleteNames';
import { TIER_ALLOWANCES } from '../billing/tiers';
import { sortByName } from '../names';
import type { MatchSheet, Tier } from '../records/types';
import type { PublicTeam, SharedMatch } from '../records/wire';
import { awardedScore, awardInForce } from './award';
import { isStanding, readReport } from './report';

export interface MatchSetting {
  championshipName: string;
  homeTeam: PublicTeam;
  awayTeam: PublicTeam;
  /** The whole group, for its namesakes. Only those with an event are shared. */
  athletes: readonly NameFacts[];
  /** The group owner's. */
  tier: Tier;
}

const publicTeam = (team: PublicTeam): PublicTeam => ({
  id: team.id,
  name: team.name,
  shortName: team.shortName,
  color: team.color,
  crestUrl: team.crestUrl,
});

/** Copies field by field, so that nothing added to a record later leaks through a link. */
export const toSharedMatch = (
  { match, events }: Pick<MatchSheet, 'match' | 'events'>,
  setting: MatchSetting,
): SharedMatch => {
  const report = readReport(match, events);
  const award = awardInForce(match);
  const score = award ? awardedScore(award) : report;
  const names = nameAthletes(setting.athletes);
  const assists = new Set(report.timeline.map(entry => entry.assist));
  return {
    match: {
      id: match.id,
      homeTeamId: match.homeTeamId,
      awayTeamId: match.awayTeamId,
      kickoff: match.kickoff,
      venue: match.venue,
      status: match.status,
      homeGoals: score.homeGoals,
      awayGoals: score.awayGoals,
      award: award && { to: award.to, goals: award.goals },
      shareToken: match.shareToken,
    },
    championshipName: setting.championshipName,
    homeTeam: publicTeam(setting.homeTeam),
    awayTeam: publicTeam(setting.awayTeam),
    athletes: sortByName(
      setting.athletes
        .filter(athlete => report.athletes.has(athlete.id))
        .map(athlete => ({
          id: athlete.id,
          name: names.get(athlete.id) ?? '',
          number: athlete.number,
        })),
    ),
    events: events
      .filter(event =>
        event.type === 'assist' ? assists.has(event) : isStanding(event),
      )
      .map(event => ({
        id: event.id,
        type: event.type,
        teamId: event.teamId,
        athleteId: event.athleteId,
        relatedEventId: event.relatedEventId,
        minute: event.minute,
        addedTime: event.addedTime ?? null,
        createdAt: event.createdAt,
        deleted: false,
      })),
    showsFooter: TIER_ALLOWANCES[setting.tier].footer,
  };
};
