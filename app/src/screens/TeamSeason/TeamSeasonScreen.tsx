import { pointsChangeText } from '@league/cards';
import { sideOf } from '@league/rules';
import type { ReactElement } from 'react';
import { TeamBadge } from '../../components/Badge/TeamBadge';
import { Button } from '../../components/Button/Button';
import { MissingScreen } from '../../components/Feedback/MissingScreen';
import { Header } from '../../components/Layout/Header';
import { Screen } from '../../components/Layout/Screen';
import { List } from '../../components/List/List';
import { ListRow } from '../../components/List/ListRow';
import { MatchRow } from '../../components/Match/MatchRow';
import { AppText } from '../../components/Text/AppText';
import { SectionTitle } from '../../components/Text/Heading';
import type { ScreenProps } from '../../navigation/routes';
import { useShownSelector } from '../../navigation/useShownSelector';
import { useStoreSelector } from '../../store/hooks';
import {
  selectAdjustments,
  selectChampionship,
  selectMatches,
  selectMayWrite,
  selectTeam,
} from '../../store/selectors';
import { adjustmentTexts as texts } from '../../texts/rulings';

/** One team in one championship: its points adjustments and its matches. */
export const TeamSeasonScreen = ({
  navigation,
  route,
}: ScreenProps<'TeamSeason'>): ReactElement => {
  const { championshipId, teamId } = route.params;
  const championship = useStoreSelector(state =>
    selectChampionship(state, championshipId),
  );
  const team = useStoreSelector(state => selectTeam(state, teamId));
  const matches = useShownSelector(state =>
    selectMatches(state, championshipId),
  );
  const adjustments = useStoreSelector(state =>
    selectAdjustments(state, championshipId),
  ).filter(adjustment => adjustment.teamId === teamId);
  const mayAdjust = useStoreSelector(state =>
    selectMayWrite(state, championship?.groupId, 'adjustments'),
  );
  if (!championship || !team) {
    return <MissingScreen />;
  }
  const openEditor = (adjustmentId?: string): void =>
    navigation.navigate('AdjustmentEditor', {
      championshipId,
      teamId,
      adjustmentId,
    });

  return (
    <Screen
      header={
        <Header title={team.name} subtitle={championship.name}>
          <TeamBadge team={team} />
        </Header>
      }
      footer={
        mayAdjust && (
          <Button
            variant="outline"
            label={texts.add}
            onPress={() => openEditor()}
          />
        )
      }
    >
      <List
        data={matches.filter(match => sideOf(match, teamId))}
        fit={{ rowHeight: 68, taken: mayAdjust ? 170 : 100 }}
        keyExtractor={match => match.id}
        renderItem={({ item }) => <MatchRow match={item} />}
        ListHeaderComponent={
          <>
            {adjustments.length > 0 && (
              <SectionTitle>{texts.title}</SectionTitle>
            )}
            {adjustments.map(({ id, points, reason }) => (
              <ListRow
                key={id}
                title={pointsChangeText(points)}
                subtitle={reason}
                onPress={mayAdjust ? () => openEditor(id) : undefined}
              />
            ))}
            <SectionTitle>{texts.matches}</SectionTitle>
          </>
        }
        ListEmptyComponent={
          <AppText className="text-sm text-muted">{texts.noMatches}</AppText>
        }
      />
    </Screen>
  );
};
