import { dotted } from '@league/cards';
import {
  readMinute,
  writeMinute,
  type MatchEvent,
  type TimelineEntry,
} from '@league/rules';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button/Button';
import { Choices } from '../../../components/Input/Choices';
import { Scroll } from '../../../components/Layout/Scroll';
import { Panel } from '../../../components/Layout/Panel';
import { ListRow } from '../../../components/List/ListRow';
import {
  correctionTexts as texts,
  SHORT_EVENT_NAMES,
} from '../../../texts/report';
import { gaps } from '../../../theme';
import { useIsNarrow } from '../../../theme/useIsNarrow';
import { EventIcon } from '../EventIcon';
import { removeEvent } from '../model/edits';
import type { Step, StepProps } from '../model/steps';
import { useRecordEvent } from '../model/useRecordEvent';
import type { Stage } from '../useStage';
import { MinuteStepper } from './MinuteStepper';
import { Problem } from './Problem';

const TYPES = (
  ['goal', 'own_goal', 'save', 'foul', 'yellow', 'red'] as const
).map(value => ({
  value,
  label: SHORT_EVENT_NAMES[value],
}));

interface EventPanelProps extends StepProps {
  entry: TimelineEntry<MatchEvent>;
  step: Step;
  stage: Stage;
}

/** Changes or removes one event. An automatic red opens the second yellow behind it. */
export const EventPanel = ({
  open,
  apply,
  goTo,
  entry,
  step,
  stage,
}: EventPanelProps): ReactElement => {
  const { event, assist } = entry;
  const [type, setType] = useState(entry.type);
  const [minute, setMinute] = useState(writeMinute(event));
  const { problem, setProblem, record } = useRecordEvent({ open, apply }, step);

  const saveThen = (next: Step | null): void => {
    const read = readMinute(minute);
    if ('error' in read) {
      setProblem(read.error);
    } else {
      record({ ...event, type, ...read }, event, () => goTo(next));
    }
  };

  const remove = (): void => {
    apply(removeEvent(open, event));
    goTo(null);
  };

  return (
    <Panel
      dim={false}
      clearTop={stage.top}
      title={texts.title}
      accessory={
        <MinuteStepper
          boxOnly={useIsNarrow()}
          value={minute}
          onChange={typed => {
            setMinute(typed);
            setProblem(undefined);
          }}
        />
      }
      onClose={() => goTo(null)}
      footer={
        <View className="flex-row" style={gaps.small}>
          <Button variant="danger" label={texts.remove} onPress={remove} />
          <Button
            className="flex-1"
            label={texts.save}
            onPress={() => saveThen(null)}
          />
        </View>
      }
    >
      <Problem text={problem} />
      <Scroll>
        <ListRow
          title={open.nameOf(event.athleteId)}
          subtitle={dotted(texts.athlete, open.teams[entry.side].name)}
          leading={<EventIcon type={type} />}
          onPress={() =>
            goTo({
              kind: 'athlete',
              type,
              minute,
              eventId: event.id,
              version: event.updatedAt,
            })
          }
        />
        {type === 'goal' && (
          <ListRow
            title={assist ? open.nameOf(assist.athleteId) : texts.addAssist}
            subtitle={assist ? texts.changeAssist : undefined}
            leading={<EventIcon type="assist" />}
            onPress={() => saveThen({ kind: 'assist', goalId: event.id })}
          />
        )}
        <Choices
          inThirds
          label={texts.type}
          options={TYPES}
          value={type}
          onChange={setType}
        />
      </Scroll>
    </Panel>
  );
};
