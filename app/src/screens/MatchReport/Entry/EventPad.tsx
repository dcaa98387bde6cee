import type { EventType } from '@league/rules';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Tappable } from '../../../components/Button/Tappable';
import { AppText } from '../../../components/Text/AppText';
import {
  entryTexts,
  EVENT_NAMES,
  SHORT_EVENT_NAMES,
} from '../../../texts/report';
import { EventIcon } from '../EventIcon';
import { useIsShort } from '../useIsShort';

/** The goal is the largest key, on the row nearest the thumb. */
const ROWS: EventType[][] = [
  ['assist', 'save', 'foul', 'own_goal'],
  ['yellow', 'red', 'goal'],
];

interface EventPadProps {
  /** Leaves the lead to another key. */
  isCalm: boolean;
  onChoose: (type: EventType) => void;
}

export const EventPad = memo(
  ({ isCalm, onChoose }: EventPadProps): ReactElement => {
    const height = useIsShort() ? 'min-h-[46px]' : 'min-h-[58px]';
    return (
      <View role="group" aria-label={entryTexts.pad} className="-mx-[3px]">
        {ROWS.map(types => (
          <View key={types[0]} className="flex-row">
            {types.map(type => {
              const isGoal = type === 'goal';
              return (
                <View
                  key={type}
                  className={`p-[3px] ${isGoal ? 'w-1/2' : 'w-1/4'}`}
                >
                  <Tappable
                    aria-label={EVENT_NAMES[type]}
                    className={`grow items-center justify-center rounded-2xl border py-0.5 ${height} ${isGoal ? 'flex-row' : ''} ${isGoal && !isCalm ? 'border-actionLine bg-action' : 'border-keyLine bg-card'}`}
                    onPress={() => onChoose(type)}
                  >
                    <EventIcon type={type} size={isGoal ? 24 : 20} />
                    <AppText
                      weight={isGoal ? 'bold' : 'semibold'}
                      maxFontSizeMultiplier={1.5}
                      className={
                        isGoal
                          ? 'ml-2 text-[20px]'
                          : 'mt-0.5 text-center text-[13px]'
                      }
                    >
                      {SHORT_EVENT_NAMES[type]}
                    </AppText>
                  </Tappable>
                </View>
              );
            })}
          </View>
        ))}
      </View>
    );
  },
);
