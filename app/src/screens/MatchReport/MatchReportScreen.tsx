import { useDeferredValue, type ReactElement } from 'react';
import { Loading } from '../../components/Feedback/Loading';
import { MissingScreen } from '../../components/Feedback/MissingScreen';
import { Header } from '../../components/Layout/Header';
import { Screen } from '../../components/Layout/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { useStoreSelector } from '../../store/hooks';
import { selectMatch } from '../../store/selectors';
import { reportTexts } from '../../texts/report';
import { useOpenMatch } from './model/useOpenMatch';
import { Recorder } from './Recorder';

export const MatchReportScreen = ({
  route,
}: ScreenProps<'MatchReport'>): ReactElement | null => {
  const { matchId } = route.params;
  const open = useOpenMatch(matchId);
  const exists = useStoreSelector(
    state => selectMatch(state, matchId) !== undefined,
  );
  // The sheet usually loads sooner than a loading screen could be drawn.
  const isSlow = useDeferredValue(true, false);
  if (open) {
    return <Recorder key={matchId} open={open} />;
  }
  if (!exists) {
    return <MissingScreen />;
  }
  return isSlow ? (
    <Screen header={<Header title={reportTexts.title} />}>
      <Loading />
    </Screen>
  ) : null;
};
