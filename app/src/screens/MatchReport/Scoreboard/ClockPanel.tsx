import { readMinute, type Modality } from '@league/rules';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button/Button';
import { Panel } from '../../../components/Layout/Panel';
import { useStoreSelector } from '../../../store/hooks';
import { selectGroup } from '../../../store/selectors';
import { clockTexts } from '../../../texts/report';
import { gaps } from '../../../theme';
import { MinuteStepper } from '../Entry/MinuteStepper';
import { Problem } from '../Entry/Problem';
import type { MatchClock } from './useMatchClock';

/** Where a half usually starts. */
const SHORTCUTS: Record<Modality, number[]> = {
  field: [0, 45, 90],
  society: [0, 20, 25],
};

interface ClockPanelProps {
  clock: MatchClock;
  groupId: string;
  onClose: () => void;
}

export const ClockPanel = ({
  clock,
  groupId,
  onClose,
}: ClockPanelProps): ReactElement => {
  const modality = useStoreSelector(
    state => selectGroup(state, groupId)?.modality ?? 'field',
  );
  const [typed, setTyped] = useState(() => String(clock.minute() ?? ''));
  const read = readMinute(typed);
  const set = (minute: number | null): void => {
    if (minute === null) {
      clock.clear();
    } else {
      clock.setMinute(minute);
    }
    onClose();
  };

  return (
    <Panel
      title={clockTexts.set}
      subtitle={clockTexts.hint}
      onClose={onClose}
      footer={
        <>
          <Button
            label={clockTexts.set}
            onPress={() => 'minute' in read && set(read.minute ?? 0)}
          />
          {clock.isSet && (
            <Button
              variant="link"
              label={clockTexts.clear}
              onPress={() => set(null)}
            />
          )}
        </>
      }
    >
      <Problem text={'error' in read ? read.error : undefined} />
      <View
        className="flex-row flex-wrap items-center justify-between pb-2"
        style={gaps.small}
      >
        <MinuteStepper value={typed} onChange={setTyped} />
        <View className="flex-row">
          {SHORTCUTS[modality].map(minute => (
            <Button
              key={minute}
              variant="link"
              label={clockTexts.shortcut(minute)}
              onPress={() => set(minute)}
            />
          ))}
        </View>
      </View>
    </Panel>
  );
};
