import { isReopened } from '@league/rules';
import { usePreventRemove } from '@react-navigation/native';
import { useCallback, memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Screen } from '../../components/Layout/Screen';
import { useAppNavigation } from '../../navigation/hooks';
import { useStoreDispatch } from '../../store/hooks';
import { showToast } from '../../store/slices/toast';
import { statusTexts } from '../../texts/report';
import { gaps } from '../../theme';
import { useMatchClock } from './Clock/useMatchClock';
import { StandbyPicker } from './Entry/StandbyPicker';
import { useEditHistory } from './model/useEditHistory';
import type { OpenMatch } from './model/useOpenMatch';
import { useStep } from './model/useStep';
import { ReportBody } from './ReportBody';
import { ReportHeader } from './ReportHeader';
import type { ReportTab } from './ReportTabs';
import { ReportScoreboard } from './Scoreboard/ReportScoreboard';
import { ReportFooter } from './Status/ReportFooter';
import { useSetStatus } from './Status/useSetStatus';
import { useShareResult } from './Status/useShareResult';
import { StepPanel } from './StepPanel';
import { useStage } from './useStage';

/** The editor of a match that is loaded. */
export const Recorder = memo(({ open }: { open: OpenMatch }): ReactElement => {
  const { match } = open;
  const { id: matchId, status } = match;
  const navigation = useAppNavigation();
  const dispatch = useStoreDispatch();
  const history = useEditHistory();
  const clock = useMatchClock(match);
  const setStatus = useSetStatus(matchId);
  const { stage, body, isOnSide, ...bodyProps } = useStage();
  const [tab, setTab] = useState<ReportTab>('events');
  const [step, goTo] = useStep(open);
  const share = useShareResult(matchId);

  usePreventRemove(isReopened(match), ({ data }) =>
    goTo({ kind: 'finish', leave: () => navigation.dispatch(data.action) }),
  );

  const chooseTab = useCallback(
    (next: ReportTab) => {
      setTab(next);
      goTo(null);
    },
    [goTo],
  );
  const openMenu = useCallback(() => goTo({ kind: 'menu' }), [goTo]);
  const finish = async (): Promise<void> => {
    goTo(null);
    if (await setStatus('finished')) {
      // One stray tap on Undo must not take a finished match out of the table.
      history.forget();
      dispatch(showToast({ tone: 'success', text: statusTexts.finished }));
    }
  };

  const isUnderWay = status === 'scheduled' || status === 'in_progress';
  // Not before the room is measured, which decides the size of every key.
  const expectsEvents = isUnderWay && body.height > 0;
  const footer = (
    <ReportFooter
      open={open}
      goTo={goTo}
      history={history}
      clock={clock}
      hasPad={isOnSide || tab !== 'attendance'}
    />
  );

  return (
    <>
      <Screen
        ignoresKeyboard
        header={
          <ReportHeader
            subtitle={open.championship.name}
            onShare={isUnderWay ? share : undefined}
            onMenu={openMenu}
          />
        }
        footer={!isOnSide && footer}
      >
        <View
          className={`flex-1 flex-row ${isOnSide ? 'pb-3' : ''}`}
          style={gaps.medium}
        >
          <View className="flex-1">
            <ReportScoreboard
              matchId={matchId}
              teams={open.teams}
              clock={isUnderWay ? clock : null}
              goTo={goTo}
            />
            <View className="flex-1" {...bodyProps}>
              <ReportBody
                open={open}
                apply={history.apply}
                goTo={goTo}
                tab={tab}
                onTab={chooseTab}
                offer={step?.kind === 'assistOffer' ? step : null}
                isOfferExpected={expectsEvents}
                room={body}
              />
            </View>
          </View>
          {isOnSide && (
            <View className="flex-1 justify-end" style={gaps.small}>
              {footer}
            </View>
          )}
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
      </Screen>
      <StandbyPicker
        open={open}
        apply={history.apply}
        goTo={goTo}
        step={step}
        stage={stage}
        isExpected={expectsEvents}
      />
    </>
  );
});
