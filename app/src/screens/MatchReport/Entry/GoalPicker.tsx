import { dotted } from '@league/cards';
import { checkGoalTakesAssist } from '@league/rules';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Tappable } from '../../../components/Button/Tappable';
import { Notice } from '../../../components/Feedback/Notice';
import { Scroll } from '../../../components/Layout/Scroll';
import { Panel } from '../../../components/Layout/Panel';
import { AppText } from '../../../components/Text/AppText';
import { entryTexts as texts } from '../../../texts/report';
import { gaps } from '../../../theme';
import { EventIcon } from '../EventIcon';
import { entryOf, type StepProps } from '../model/steps';
import { timelineLines } from '../Timeline/timelineLines';
import type { Stage } from '../useStage';
import { Problem } from './Problem';

/** For an assist added later: the goals, newest first. */
export const GoalPicker = ({
  open,
  goTo,
  stage,
}: StepProps & { stage: Stage }): ReactElement => {
  const [problem, setProblem] = useState<string>();
  const goals = timelineLines(open).filter(line => line.score);
  return (
    <Panel
      dim={false}
      clearTop={stage.top}
      title={texts.whichGoal}
      onClose={() => goTo(null)}
    >
      <Problem text={problem} />
      {goals.length === 0 && <Notice text={texts.noGoalYet} />}
      <Scroll tabIndex={undefined} contentContainerStyle={gaps.small}>
        {goals.map(line => {
          const entry = entryOf(open, line.eventId);
          const refusal = entry && checkGoalTakesAssist(entry);
          return (
            <Tappable
              key={line.eventId}
              aria-label={dotted(line.spoken, refusal && texts.states.refused)}
              className={`min-h-[52px] flex-row items-center rounded-xl border border-keyLine px-3 py-1 ${refusal ? 'border-dashed' : 'bg-raised'}`}
              style={gaps.medium}
              onPress={() =>
                refusal
                  ? setProblem(refusal.message)
                  : goTo({ kind: 'assist', goalId: line.eventId })
              }
            >
              <EventIcon type={line.type} />
              <View
                className="h-6 w-1.5 rounded-full border border-ink/30"
                style={{ backgroundColor: open.teams[line.side].color }}
              />
              <View className="flex-1">
                <View className="flex-row items-center" style={gaps.medium}>
                  <AppText
                    weight="semibold"
                    numberOfLines={1}
                    className={`flex-1 ${refusal ? 'text-muted' : ''}`}
                  >
                    {line.name}
                  </AppText>
                  <AppText tabular className="text-sm text-muted">
                    {line.minute}
                  </AppText>
                  <AppText
                    tabular
                    weight="bold"
                    className={refusal ? 'text-muted' : 'text-gold'}
                  >
                    {line.score}
                  </AppText>
                </View>
                {line.detail ? (
                  <AppText numberOfLines={1} className="text-xs text-muted">
                    {line.detail}
                  </AppText>
                ) : null}
              </View>
            </Tappable>
          );
        })}
      </Scroll>
    </Panel>
  );
};
