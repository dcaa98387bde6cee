import type { Group } from '@league/rules';
import type { ReactElement } from 'react';
import { MissingScreen } from '../../components/Feedback/MissingScreen';
import { Header } from '../../components/Layout/Header';
import { Screen } from '../../components/Layout/Screen';
import type { ScreenProps, ShareSubject } from '../../navigation/routes';
import { useStoreSelector, type StoreState } from '../../store/hooks';
import {
  selectAthlete,
  selectChampionship,
  selectGroup,
  selectMatch,
} from '../../store/selectors';
import { shareTexts as texts } from '../../texts/share';
import {
  PlayerPreview,
  RankingPreview,
  ResultPreview,
  TablePreview,
} from './previews';

const groupIdOf = (
  state: StoreState,
  subject: ShareSubject,
): string | undefined => {
  switch (subject.kind) {
    case 'table':
      return selectChampionship(state, subject.championshipId)?.groupId;
    case 'ranking':
      return subject.groupId;
    case 'player':
      return selectAthlete(state, subject.athleteId)?.groupId;
    case 'result':
      return selectMatch(state, subject.matchId)?.groupId;
  }
};

const previewOf = (subject: ShareSubject, group: Group): ReactElement => {
  switch (subject.kind) {
    case 'table':
      return <TablePreview group={group} {...subject} />;
    case 'ranking':
      return <RankingPreview group={group} {...subject} />;
    case 'player':
      return <PlayerPreview group={group} {...subject} />;
    case 'result':
      return <ResultPreview group={group} {...subject} />;
  }
};

export const SharePreviewScreen = ({
  route,
}: ScreenProps<'SharePreview'>): ReactElement => {
  const { subject } = route.params;
  const group = useStoreSelector(state =>
    selectGroup(state, groupIdOf(state, subject)),
  );
  return group ? (
    <Screen header={<Header title={texts.titles[subject.kind]} />}>
      {previewOf(subject, group)}
    </Screen>
  ) : (
    <MissingScreen />
  );
};
