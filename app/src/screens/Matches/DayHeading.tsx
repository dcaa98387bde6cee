import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';
import { Tappable } from '../../components/Button/Tappable';
import { AppText } from '../../components/Text/AppText';
import { useAppNavigation } from '../../navigation/hooks';
import type { Routes } from '../../navigation/routes';
import { dayText, matchListTexts as texts } from '../../texts/matchList';
import { colors } from '../../theme';

/** Opens that day's table. */
export const DayHeading = memo((params: Routes['DayTable']): ReactElement => {
  const { navigate } = useAppNavigation();
  return (
    <Tappable
      testID="day-heading"
      className="min-h-[44px] flex-row items-center"
      onPress={() => navigate('DayTable', params)}
    >
      <AppText weight="semibold" className="flex-1 text-[15px]">
        {dayText(params.day)}
      </AppText>
      <AppText weight="semibold" className="text-[13px] text-amber">
        {texts.dayTable}
      </AppText>
      <ChevronRight color={colors.amber} size={16} />
    </Tappable>
  );
});
