import { countedTwice, type Championship } from '@league/rules';
import { useCallback, type ReactElement } from 'react';
import { Button } from '../../components/Button/Button';
import { Row } from '../../components/Layout/Row';
import { Scroll } from '../../components/Layout/Scroll';
import { MatchRow } from '../../components/Match/MatchRow';
import { StandingsTable } from '../../components/Standings/StandingsTable';
import {
  TableWarnings,
  tableWarnings,
} from '../../components/Standings/TableWarnings';
import { AppText } from '../../components/Text/AppText';
import { SectionTitle } from '../../components/Text/Heading';
import { useAppNavigation } from '../../navigation/hooks';
import { useOpenNew } from '../../navigation/useOpenNew';
import { useShownSelector } from '../../navigation/useShownSelector';
import { useStoreSelector } from '../../store/hooks';
import {
  selectAdjustments,
  selectChampionshipTeams,
  selectMatches,
  selectStandings,
} from '../../store/selectors';
import { championshipTexts as texts, matchTexts } from '../../texts/setup';
import { standingsTexts } from '../../texts/table';
import { ShareButton } from './ShareButton';
import { SuspensionLists } from './SuspensionLists';

export const TableTab = ({
  championship,
}: {
  championship: Championship;
}): ReactElement => {
  const { id, groupId } = championship;
  const openNew = useOpenNew(groupId);
  const teams = useStoreSelector(state => selectChampionshipTeams(state, id));
  const rows = useShownSelector(state => selectStandings(state, id));
  const matches = useShownSelector(state => selectMatches(state, id));
  const adjustments = useStoreSelector(state => selectAdjustments(state, id));
  const navigation = useAppNavigation();
  const openTeam = useCallback(
    (teamId: string) =>
      navigation.navigate('TeamSeason', { championshipId: id, teamId }),
    [id, navigation],
  );
  const uncounted = matches.filter(match => match.status === 'in_progress');
  const repeated = countedTwice(championship, matches).flat();

  return (
    <>
      <Scroll>
        <TableWarnings warnings={tableWarnings(championship, teams, matches)} />
        <StandingsTable
          rows={rows}
          teams={teams}
          tiebreak={championship.tiebreak}
          adjustments={adjustments}
          onOpenTeam={openTeam}
        />
        {rows.every(row => row.played === 0) && (
          <AppText className="mt-3 text-center text-sm text-muted">
            {texts.nothingPlayed}
          </AppText>
        )}
        {uncounted.length > 0 && (
          <SectionTitle>{texts.notCounted}</SectionTitle>
        )}
        {uncounted.map(match => (
          <MatchRow key={match.id} match={match} />
        ))}
        {repeated.length > 0 && (
          <SectionTitle>{standingsTexts.cancelOne}</SectionTitle>
        )}
        {repeated.map(match => (
          <MatchRow key={match.id} match={match} />
        ))}
        <SuspensionLists championship={championship} />
      </Scroll>
      <Row className="pb-3 pt-2">
        <ShareButton
          variant="outline"
          className="grow"
          subject={{ kind: 'table', championshipId: id }}
        />
        <Button
          className="shrink grow"
          label={matchTexts.add}
          onPress={() => openNew.match(id)}
        />
      </Row>
    </>
  );
};
