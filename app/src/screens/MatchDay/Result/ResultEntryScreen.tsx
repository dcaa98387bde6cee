import { kickoffText } from '@league/cards';
import { nextUnplayed, type Match } from '@league/rules';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button/Button';
import { MissingScreen } from '../../../components/Feedback/MissingScreen';
import { Notice } from '../../../components/Feedback/Notice';
import { useSaveAll } from '../../../components/Form/useSaveAll';
import { Header } from '../../../components/Layout/Header';
import { Row } from '../../../components/Layout/Row';
import { Screen } from '../../../components/Layout/Screen';
import { AppText } from '../../../components/Text/AppText';
import { useAppNavigation, useGoBack } from '../../../navigation/hooks';
import type { ScreenProps } from '../../../navigation/routes';
import { useStoreDispatch, useStoreSelector } from '../../../store/hooks';
import {
  selectMatch,
  selectMatches,
  selectTeam,
} from '../../../store/selectors';
import { useMatchSheet } from '../../../store/sheetHooks';
import { showToast } from '../../../store/slices/toast';
import { resultTexts as texts } from '../../../texts/matchDay';
import { scoreText } from '../../../texts/report';
import { gaps } from '../../../theme';
import { GoalKeys } from './GoalKeys';
import { scoreWrites } from './scoreWrites';

const ResultEntry = ({ match }: { match: Match }): ReactElement => {
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const dispatch = useStoreDispatch();
  const saveAll = useSaveAll(match.groupId);
  const sheet = useMatchSheet(match.id);
  const home = useStoreSelector(state => selectTeam(state, match.homeTeamId));
  const away = useStoreSelector(state => selectTeam(state, match.awayTeamId));
  const next = useStoreSelector(state =>
    nextUnplayed(match, selectMatches(state, match.championshipId)),
  );
  // By team, so that a swap of home and away on another phone cannot turn the score round.
  const [typed, setTyped] = useState<Record<string, string>>({});
  if (!home || !away) {
    return <MissingScreen />;
  }

  const goOn = (): void =>
    next ? navigation.setParams({ matchId: next.id }) : goBack();
  const submit = (): void => {
    const goalsOf = (teamId: string): number => Number(typed[teamId]);
    if (!saveAll(scoreWrites(match, goalsOf))) {
      return;
    }
    goOn();
    const score = { homeGoals: goalsOf(home.id), awayGoals: goalsOf(away.id) };
    const text = texts.saved(home.name, scoreText(score), away.name);
    dispatch(showToast({ tone: 'success', text }));
  };

  const isUnplayed = match.status === 'scheduled';
  return (
    <Screen
      scroll
      header={
        <Header title={texts.title} subtitle={kickoffText(match.kickoff)} />
      }
      footer={
        <Row>
          {next && (
            <Button variant="outline" label={texts.skip} onPress={goOn} />
          )}
          <Button
            className="flex-1"
            label={texts.save}
            disabled={
              !(sheet && isUnplayed && typed[home.id] && typed[away.id])
            }
            onPress={submit}
          />
        </Row>
      }
    >
      <View className="grow justify-end" style={gaps.medium}>
        {isUnplayed ? (
          <AppText className="text-[13px] text-muted">{texts.hint}</AppText>
        ) : (
          <Notice text={texts.alreadyRecorded} />
        )}
        {[home, away].map(team => (
          <GoalKeys
            key={team.id}
            team={team}
            goals={typed[team.id] ?? ''}
            onChange={goals => setTyped({ ...typed, [team.id]: goals })}
          />
        ))}
      </View>
    </Screen>
  );
};

export const ResultEntryScreen = ({
  route,
}: ScreenProps<'ResultEntry'>): ReactElement => {
  const match = useStoreSelector(state =>
    selectMatch(state, route.params.matchId),
  );
  return match ? (
    <ResultEntry key={match.id} match={match} />
  ) : (
    <MissingScreen />
  );
};
