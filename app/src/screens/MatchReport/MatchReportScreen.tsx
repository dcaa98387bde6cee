import { useEffect, useState, type ReactElement } from 'react';
import { Loading } from '../../components/Feedback/Loading';
import { MissingScreen } from '../../components/Feedback/MissingScreen';
import { Header } from '../../components/Layout/Header';
import { Screen } from '../../components/Layout/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { useStoreSelector } from '../../store/hooks';
import { selectMatch } from '../../store/selectors';
import { reportTexts } from '../../texts/report';
import { afterPaint } from './model/afterPaint';
import { useOpenMatch } from './model/useOpenMatch';
import { Recorder } from './Recorder';

export const MatchReportScreen = ({
  route,
}: ScreenProps<'MatchReport'>): ReactElement => {
  const { matchId } = route.params;
  const open = useOpenMatch(matchId);
  const exists = useStoreSelector(
    state => selectMatch(state, matchId) !== undefined,
  );
  // A tap paints the score alone; the rest of the editor follows a frame later.
  const [settled, setSettled] = useState(open);
  useEffect(() => afterPaint(() => setSettled(open)), [open]);
  if (open) {
    return (
      <Recorder
        key={matchId}
        open={settled?.match.id === matchId ? settled : open}
      />
    );
  }
  return exists ? (
    <Screen header={<Header title={reportTexts.title} />}>
      <Loading />
    </Screen>
  ) : (
    <MissingScreen />
  );
};
