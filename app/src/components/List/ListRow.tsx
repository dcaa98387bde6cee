import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { colors, gaps } from '../../theme';
import { Tappable } from '../Button/Tappable';
import { AppText } from '../Text/AppText';

const CARD = 'mb-2 rounded-2xl border border-line bg-card';

interface ListRowProps {
  title: string;
  subtitle?: string;
  testID?: string;
  leading?: ReactNode;
  /** A badge or a figure, in place of the chevron. */
  trailing?: ReactNode;
  /** A button of its own at the end of the row. */
  action?: ReactNode;
  onPress?: () => void;
}

export const ListRow = ({
  title,
  subtitle,
  testID,
  leading,
  trailing,
  action,
  onPress,
}: ListRowProps): ReactElement => {
  const Body = onPress ? Tappable : View;
  const chevron = onPress && !action && (
    <ChevronRight color={colors.muted} size={18} />
  );
  const body = (
    <Body
      testID={testID}
      className={`flex-row items-center px-3 py-2 ${action ? 'min-h-[60px] flex-1' : `min-h-[62px] ${CARD}`}`}
      style={gaps.medium}
      onPress={onPress}
    >
      {leading}
      <View className="flex-1">
        <AppText weight="semibold" numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText className="mt-0.5 text-[13px] text-muted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing ?? chevron}
    </Body>
  );
  return action ? (
    <View className={`flex-row items-center pr-1 ${CARD}`}>
      {body}
      {action}
    </View>
  ) : (
    body
  );
};
