import { isReopened, type EventType } from '@league/rules';
import { usePreventRemove } from '@react-navigation/native';
import { useCallback, memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { StatusBadge } from '../../components/Badge/StatusBadge';
import { Button } from '../../components/Button/Button';
import { Screen } from '../../components/Layout/Screen';
import { useAppNavigation } from '../../navigation/hooks';
import { useStoreDispatch } from '../../store/hooks';
import { showToast } from '../../store/slices/toast';
import { reportTexts, statusTexts } from '../../texts/report';
import { DoubleTapShield } from './Entry/DoubleTapShield';
import { EventPad } from './Entry/EventPad';
import type { Step } from './model/steps';
import { useEditHistory } from './model/useEditHistory';
import type { OpenMatch } from './model/useOpenMatch';
import { ReportBody } from './ReportBody';
import { ReportHeader } from './ReportHeader';
import type { ReportTab } from './ReportTabs';
import { ClockControl } from './Scoreboard/ClockControl';
import { Scoreboard } from './Scoreboard/Scoreboard';
import { useMatchClock } from './Scoreboard/useMatchClock';
import { ActionBar } from './Status/ActionBar';
import { useSetStatus } from './Status/useSetStatus';
import { StepPanel } from './StepPanel';
import { useStage } from './useStage';

/** The editor of a match that is loaded. */
export const Recorder = memo(({ open }: { open: OpenMatch }): ReactElement => {
  const { match } = open;
  const { id: matchId, status } = match;
  const navigation = useAppNavigation();
  const dispatch = useStoreDispatch();
  const history = useEditHistory();
  const clock = useMatchClock(matchId);
  const setStatus = useSetStatus(matchId);
  const { stage, bodyHeight, ...bodyProps } = useStage();
  const [tab, setTab] = useState<ReportTab>('events');
  const [{ step, moves }, setPlace] = useState({
    step: null as Step | null,
    moves: 0,
  });
  const goTo = useCallback(
    (next: Step | null) =>
      setPlace(place => ({ step: next, moves: place.moves + 1 })),
    [],
  );

  usePreventRemove(isReopened(match), ({ data }) =>
    goTo({ kind: 'finish', leave: () => navigation.dispatch(data.action) }),
  );

  const chooseType = useCallback(
    (type: EventType) =>
      goTo(
        type === 'assist'
          ? { kind: 'goal' }
          : { kind: 'athlete', type, minute: String(clock.minute() ?? '') },
      ),
    [clock, goTo],
  );
  const chooseTab = useCallback((next: ReportTab) => {
    setTab(next);
    setPlace(place => ({ ...place, step: null }));
  }, []);
  const startClock = useCallback(() => {
    clock.start();
    if (status === 'scheduled') {
      void setStatus('in_progress');
    }
  }, [clock, setStatus, status]);
  const setClock = useCallback(() => goTo({ kind: 'clock' }), [goTo]);
  const openMenu = useCallback(() => goTo({ kind: 'menu' }), [goTo]);
  const share = useCallback(
    () =>
      navigation.navigate('SharePreview', {
        subject: { kind: 'result', matchId },
      }),
    [matchId, navigation],
  );
  const andClose = (action: () => void) => (): void => {
    action();
    goTo(null);
  };
  const finish = async (): Promise<void> => {
    goTo(null);
    if (await setStatus('finished')) {
      clock.clear();
      // One stray tap on Undo must not take a finished match out of the table.
      history.forget();
      dispatch(showToast({ tone: 'success', text: statusTexts.finished }));
    }
  };

  const isUnderWay = status === 'scheduled' || status === 'in_progress';
  const footer =
    status === 'cancelled' ? (
      <Button
        label={statusTexts.restore}
        onPress={() => setStatus('scheduled')}
      />
    ) : (
      <>
        {tab !== 'attendance' && <EventPad onChoose={chooseType} />}
        {isUnderWay ? (
          <ActionBar
            undoLabel={history.undoable?.label}
            redoLabel={history.redoable?.label}
            onUndo={andClose(history.undo)}
            onRedo={andClose(history.redo)}
            onFinish={() => goTo({ kind: 'finish' })}
          />
        ) : (
          <Button
            variant="outline"
            className="min-h-[48px]"
            label={reportTexts.share}
            onPress={share}
          />
        )}
      </>
    );

  return (
    <Screen
      header={
        <ReportHeader
          subtitle={open.championship.name}
          onShare={isUnderWay ? share : undefined}
          onMenu={openMenu}
        />
      }
      footer={footer}
    >
      <Scoreboard
        view={open}
        liveMatchId={matchId}
        status={<StatusBadge match={match} />}
        clock={
          isUnderWay && (
            <ClockControl clock={clock} onStart={startClock} onSet={setClock} />
          )
        }
      />
      <View className="flex-1" {...bodyProps}>
        <ReportBody
          open={open}
          apply={history.apply}
          goTo={goTo}
          tab={tab}
          onTab={chooseTab}
          offeredGoalId={step?.kind === 'assistOffer' ? step.goalId : undefined}
          width={stage.width}
          height={bodyHeight}
        />
      </View>
      <StepPanel
        open={open}
        apply={history.apply}
        goTo={goTo}
        step={step}
        stage={stage}
        clock={clock}
        onFinish={finish}
      />
      {moves > 0 && <DoubleTapShield key={moves} />}
    </Screen>
  );
});
