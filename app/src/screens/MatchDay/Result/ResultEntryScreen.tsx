import { kickoffText } from '@league/cards';
import { nextUnplayed, type Match } from '@league/rules';
import { useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button/Button';
import { MissingScreen } from '../../../components/Feedback/MissingScreen';
import { Notice } from '../../../components/Feedback/Notice';
import { useSaveAll } from '../../../components/Form/useSaveAll';
import { Header } from '../../../components/Layout/Header';
import { Row } from '../../../components/Layout/Row';
import { Screen } from '../../../components/Layout/Screen';
import { MatchRow } from '../../../components/Match/MatchRow';
import { AppText } from '../../../components/Text/AppText';
import { useAppNavigation, useGoBack } from '../../../navigation/hooks';
import type { ScreenProps } from '../../../navigation/routes';
import { useStoreSelector } from '../../../store/hooks';
import {
  selectMatch,
  selectMatches,
  selectTeam,
} from '../../../store/selectors';
import { useMatchSheet } from '../../../store/sheetHooks';
import { resultTexts as texts } from '../../../texts/matchDay';
import { gaps } from '../../../theme';
import { GoalKeys } from './GoalKeys';
import { scoreWrites } from './scoreWrites';

interface ResultEntryProps {
  match: Match;
  /** The result entered before, which opens its report to put a slip right. */
  saved: Match | undefined;
}

const ResultEntry = ({ match, saved }: ResultEntryProps): ReactElement => {
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const saveAll = useSaveAll(match.groupId);
  const sheet = useMatchSheet(match.id);
  const home = useStoreSelector(state => selectTeam(state, match.homeTeamId));
  const away = useStoreSelector(state => selectTeam(state, match.awayTeamId));
  const next = useStoreSelector(state =>
    nextUnplayed(match, selectMatches(state, match.championshipId)),
  );
  // By team, so that a swap of home and away on another phone cannot turn the score round.
  const [typed, setTyped] = useState<Record<string, string>>({});
  const type = useCallback(
    (teamId: string, goals: string) =>
      setTyped(before => ({ ...before, [teamId]: goals })),
    [],
  );
  if (!home || !away) {
    return <MissingScreen />;
  }

  const submit = (): void => {
    const goalsOf = (teamId: string): number => Number(typed[teamId]);
    if (!saveAll(scoreWrites(match, goalsOf))) {
      return;
    }
    if (next) {
      navigation.setParams({ matchId: next.id, after: match.id });
    } else {
      goBack();
    }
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
            <Button
              variant="outline"
              label={texts.skip}
              onPress={() => navigation.setParams({ matchId: next.id })}
            />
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
        {saved ? (
          <MatchRow match={saved} caption={texts.saved} />
        ) : (
          <AppText className="text-[13px] text-muted">{texts.hint}</AppText>
        )}
        {!isUnplayed && <Notice text={texts.alreadyRecorded} />}
        {[home, away].map(team => (
          <GoalKeys
            key={team.id}
            team={team}
            goals={typed[team.id] ?? ''}
            onChange={type}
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
  const saved = useStoreSelector(state =>
    selectMatch(state, route.params.after),
  );
  return match ? (
    <ResultEntry key={match.id} match={match} saved={saved} />
  ) : (
    <MissingScreen />
  );
};
