import {
  dotted,
  drawPlayerCard,
  drawRankingCard,
  drawTableCard,
} from '@league/cards';
import {
  isToCheck,
  rankAthletes,
  TIER_ALLOWANCES,
  type Championship,
  type Group,
} from '@league/rules';
import keyBy from 'lodash-es/keyBy.js';
import type { ReactElement } from 'react';
import { usePicture } from '../../components/Badge/usePicture';
import { Loading } from '../../components/Feedback/Loading';
import { tableWarnings } from '../../components/Standings/TableWarnings';
import { linkAddress } from '../../device/serverAddress';
import type { ShareSubject } from '../../navigation/routes';
import { useStoreSelector } from '../../store/hooks';
import {
  selectAdjustments,
  selectAthlete,
  selectAthleteNames,
  selectAthletes,
  selectChampionship,
  selectChampionshipTeams,
  selectDayMatches,
  selectDayStandings,
  selectIsMatchSynced,
  selectMatch,
  selectMatches,
  selectStandings,
  selectTeam,
  selectTeams,
} from '../../store/selectors';
import { useAthleteTotals, useCareer } from '../../store/sheetHooks';
import { checkTexts } from '../../texts/checkResult';
import { dayText } from '../../texts/matchList';
import { shareTexts as texts } from '../../texts/share';
import { CardPreview } from './CardPreview';
import { useResultCard } from './useResultCard';
import { useSharedMatch } from './useSharedMatch';

type PreviewProps<Kind> = Extract<ShareSubject, { kind: Kind }> & {
  group: Group;
};

const showsFooter = (group: Group): boolean =>
  TIER_ALLOWANCES[group.tier].footer;

const seasonOf = ({ seasonLabel, year }: Championship): string =>
  seasonLabel.includes(String(year))
    ? seasonLabel
    : `${seasonLabel} ${year}`.trim();

export const TablePreview = ({
  group,
  championshipId: id,
  day,
}: PreviewProps<'table'>): ReactElement => {
  const championship = useStoreSelector(state => selectChampionship(state, id));
  const rows = useStoreSelector(state =>
    day ? selectDayStandings(state, id, day) : selectStandings(state, id),
  );
  const matches = useStoreSelector(state =>
    day ? selectDayMatches(state, id, day) : selectMatches(state, id),
  );
  const teams = useStoreSelector(state => selectChampionshipTeams(state, id));
  const adjustments = useStoreSelector(state => selectAdjustments(state, id));
  if (!championship) {
    return <Loading />;
  }
  const card = drawTableCard({
    championshipName: championship.name,
    season: day ? dayText(day) : seasonOf(championship),
    rows: rows.flatMap(row => {
      const team = teams.find(each => each.id === row.teamId);
      return team ? { ...row, team } : [];
    }),
    adjustments: day ? [] : adjustments,
    warnings: tableWarnings(championship, teams, matches),
    showsFooter: showsFooter(group),
  });
  return <CardPreview card={card} groupId={group.id} />;
};

export const RankingPreview = ({
  group,
  category,
  scope,
}: PreviewProps<'ranking'>): ReactElement => {
  const totals = useAthleteTotals(group.id, scope);
  const athletes = useStoreSelector(state => selectAthletes(state, group.id));
  const names = useStoreSelector(state => selectAthleteNames(state, group.id));
  const teams = useStoreSelector(state => selectTeams(state, group.id));
  const scopeName = useStoreSelector(state => {
    if ('year' in scope) {
      return dotted(group.name, String(scope.year));
    }
    const championship = selectChampionship(state, scope.championshipId);
    return dotted(championship?.name, championship && seasonOf(championship));
  });
  if (!totals) {
    return <Loading />;
  }
  const byId = keyBy(athletes, 'id');
  const ranked = rankAthletes(category, totals, athletes);
  const card = drawRankingCard({
    category,
    scopeName,
    rows: ranked.map(row => ({
      ...row,
      name: names.get(row.athleteId) ?? '',
      number: byId[row.athleteId]?.number,
      team:
        teams.find(({ id }) => id === totals.get(row.athleteId)?.teamId) ??
        null,
    })),
    showsFooter: showsFooter(group),
  });
  return (
    <CardPreview
      card={card}
      groupId={group.id}
      athleteIds={ranked.map(row => row.athleteId)}
    />
  );
};

export const PlayerPreview = ({
  group,
  athleteId,
}: PreviewProps<'player'>): ReactElement => {
  const athlete = useStoreSelector(state => selectAthlete(state, athleteId));
  const team = useStoreSelector(state => selectTeam(state, athlete?.teamId));
  const career = useCareer(athleteId);
  const photo = usePicture(athleteId, athlete?.photoUrl);
  if (!athlete || !career) {
    return <Loading />;
  }
  const card = drawPlayerCard({
    athlete,
    team: team ?? null,
    groupName: group.name,
    totals: career.totals,
    photo,
    showsFooter: showsFooter(group),
  });
  return (
    <CardPreview
      card={card}
      groupId={group.id}
      athleteIds={[athleteId]}
      showsPhoto={photo !== null}
    />
  );
};

export const ResultPreview = ({
  group,
  matchId: id,
}: PreviewProps<'result'>): ReactElement => {
  const match = useStoreSelector(state => selectMatch(state, id));
  const isSynced = useStoreSelector(state => selectIsMatchSynced(state, id));
  const card = useResultCard(useSharedMatch(match));
  if (!match || !card) {
    return <Loading />;
  }
  const link =
    match.status === 'cancelled'
      ? { notice: texts.cancelled }
      : {
          matchLink: `${linkAddress()}/m/${match.shareToken}`,
          notice: [
            isToCheck(match) && checkTexts.beforeSharing,
            !isSynced && texts.notSynced,
          ]
            .filter(Boolean)
            .join(' '),
        };
  return <CardPreview card={card} groupId={group.id} {...link} />;
};
