import dayjs from 'dayjs';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Calendar from 'react-native-calendars/src/calendar';
import type { DayProps } from 'react-native-calendars/src/calendar/day';
import type { DateData } from 'react-native-calendars/src/types';
import { IconButton } from '../../components/Button/IconButton';
import { Tappable } from '../../components/Button/Tappable';
import { Scroll } from '../../components/Layout/Scroll';
import { Panel } from '../../components/Layout/Panel';
import { AppText } from '../../components/Text/AppText';
import { matchTexts as texts } from '../../texts/setup';
import { colors } from '../../theme';

const MONDAY = 1;
const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7].map(day =>
  dayjs().day(day).format('ddd'),
);
const THEME = { calendarBackground: colors.card, weekVerticalMargin: 0 };

interface MonthHeaderProps {
  month: { toString: (format: string) => string };
  addMonth: (count: number) => void;
}

// The library's own header and days are smaller than a thumb, and its arrows have no label.
const MonthHeader = ({ month, addMonth }: MonthHeaderProps): ReactElement => (
  <>
    <View className="flex-row items-center justify-between">
      <IconButton
        icon={ChevronLeft}
        label={texts.previousMonth}
        repeats
        onPress={() => addMonth(-1)}
      />
      <AppText weight="semibold">{month.toString('MMMM yyyy')}</AppText>
      <IconButton
        icon={ChevronRight}
        label={texts.nextMonth}
        repeats
        onPress={() => addMonth(1)}
      />
    </View>
    <View aria-hidden className="flex-row py-2">
      {WEEKDAYS.map(weekday => (
        <AppText
          key={weekday}
          className="flex-1 text-center text-xs text-muted"
        >
          {weekday}
        </AppText>
      ))}
    </View>
  </>
);

const Day = ({
  date,
  state,
  marking,
  onPress,
}: Omit<DayProps, 'date'> & { date?: DateData }): ReactElement => {
  const unchosen = state === 'disabled' ? 'text-muted' : '';
  return (
    <Tappable
      aria-label={dayjs(date?.dateString).format('dddd D MMMM YYYY')}
      className={`h-11 w-full items-center justify-center rounded-xl ${marking ? 'bg-amber' : ''} ${state === 'today' ? 'border border-amber' : ''}`}
      onPress={() => onPress?.(date)}
    >
      <AppText tabular className={marking ? 'text-inkDark' : unchosen}>
        {date?.day}
      </AppText>
    </Tappable>
  );
};

interface CalendarPanelProps {
  /** As `YYYY-MM-DD`. */
  day: string | undefined;
  onPick: (day: string) => void;
  onClose: () => void;
}

export const CalendarPanel = ({
  day,
  onPick,
  onClose,
}: CalendarPanelProps): ReactElement => (
  <Panel title={texts.date} onClose={onClose}>
    <Scroll>
      <Calendar
        showSixWeeks
        firstDay={MONDAY}
        initialDate={day}
        markedDates={day ? { [day]: { selected: true } } : {}}
        theme={THEME}
        customHeader={MonthHeader}
        dayComponent={Day}
        onDayPress={({ dateString }) => onPick(dateString)}
      />
    </Scroll>
  </Panel>
);
