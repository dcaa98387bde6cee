import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Tappable } from '../../../components/Button/Tappable';
import { AppText } from '../../../components/Text/AppText';
import { gaps } from '../../../theme';
import { EventIcon } from '../EventIcon';
import type { TimelineLine } from './timelineLines';

interface TimelineRowProps extends TimelineLine {
  onOpen?: (eventId: string) => void;
}

/** Home events run to the left of the minute, away events to the right. */
export const TimelineRow = memo(
  ({ onOpen, ...line }: TimelineRowProps): ReactElement => {
    const Row = onOpen ? Tappable : View;
    const isHome = line.side === 'home';
    const direction = isHome ? 'flex-row' : 'flex-row-reverse';
    const align = isHome ? 'text-right' : 'text-left';
    return (
      <Row
        accessible
        role={onOpen ? 'button' : 'img'}
        aria-label={line.spoken}
        testID="timeline-row"
        className="min-h-[48px] justify-center border-b border-line py-1"
        onPress={onOpen && (() => onOpen(line.eventId))}
      >
        <View className={`items-center ${direction}`}>
          <View
            className={`flex-1 items-center ${direction}`}
            style={gaps.small}
          >
            <AppText
              weight="semibold"
              numberOfLines={2}
              className={`flex-1 text-[15px] ${align}`}
            >
              {line.name}
            </AppText>
            <EventIcon type={line.type} />
          </View>
          <AppText
            tabular
            weight="semibold"
            className="min-w-[54px] px-1 text-center text-[13px] text-gold"
          >
            {line.minute || '·'}
          </AppText>
          <View className={`flex-1 ${direction}`}>
            {line.score ? (
              <AppText
                tabular
                weight="bold"
                className="overflow-hidden rounded-lg bg-raised px-2 py-0.5 text-[15px]"
              >
                {line.score}
              </AppText>
            ) : null}
          </View>
        </View>
        {[line.detail, line.enteredBy].filter(Boolean).map(note => (
          <AppText
            key={note}
            numberOfLines={2}
            className={`w-1/2 text-xs text-muted ${align} ${isHome ? 'pr-[27px]' : 'self-end pl-[27px]'}`}
          >
            {note}
          </AppText>
        ))}
      </Row>
    );
  },
);
