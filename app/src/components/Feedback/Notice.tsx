import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSpoken } from '../../device/useSpoken';
import { colors } from '../../theme';
import { AppText } from '../Text/AppText';

const TONES = {
  error: { Icon: CircleAlert, color: colors.danger },
  success: { Icon: CircleCheck, color: colors.success },
  info: { Icon: Info, color: colors.gold },
};

interface NoticeProps extends ViewProps {
  text: string;
  tone?: keyof typeof TONES;
}

/** A message that stays in the screen. An error is read out as it appears. */
export const Notice = ({
  text,
  tone = 'info',
  role = tone === 'error' ? 'alert' : undefined,
  style,
  ...props
}: NoticeProps): ReactElement => {
  const { Icon, color } = TONES[tone];
  useSpoken(role === 'alert' ? text : undefined);
  return (
    <View
      role={role}
      className="flex-row items-center rounded-2xl border bg-card p-3"
      style={[{ borderColor: color }, style]}
      {...props}
    >
      <Icon color={color} size={20} />
      <AppText className="ml-3 flex-1 text-sm">{text}</AppText>
    </View>
  );
};
