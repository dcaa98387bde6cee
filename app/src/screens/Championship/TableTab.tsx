import type { Championship } from '@league/rules';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button/Button';
import { Row } from '../../components/Layout/Row';
import { Scroll } from '../../components/Layout/Scroll';
import { MatchRow } from '../../components/Match/MatchRow';
import { StandingsTable } from '../../components/Standings/StandingsTable';
import { AppText } from '../../components/Text/AppText';
import { SectionTitle } from '../../components/Text/Heading';
import { useOpenNew } from '../../navigation/useOpenNew';
import { useShownSelector } from '../../navigation/useShownSelector';
import { useStoreSelector } from '../../store/hooks';
import {
  selectChampionshipTeams,
  selectMatches,
  selectStandings,
} from '../../store/selectors';
import { championshipTexts as texts, matchTexts } from '../../texts/setup';
import { ShareButton } from './ShareButton';

export const TableTab = ({
  championship: { id, groupId },
}: {
  championship: Championship;
}): ReactElement => {
  const openNew = useOpenNew(groupId);
  const teams = useStoreSelector(state => selectChampionshipTeams(state, id));
  const rows = useShownSelector(state => selectStandings(state, id));
  const matches = useShownSelector(state => selectMatches(state, id));
  const uncounted = matches.filter(match => match.status === 'in_progress');

  return (
    <>
      <Scroll>
        {uncounted.length > 0 && (
          <AppText className="mb-1 text-[13px] text-amber">
            {texts.leavesOut(uncounted.length)}
          </AppText>
        )}
        <StandingsTable rows={rows} teams={teams} />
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
