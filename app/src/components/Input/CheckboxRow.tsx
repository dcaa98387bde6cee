import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { colors, gaps } from '../../theme';
import { Tappable, type TappableProps } from '../Button/Tappable';
import { AppText } from '../Text/AppText';

interface CheckboxRowProps extends TappableProps {
  label: string;
  detail?: string;
  warning?: string;
  /** Between the box and the label. */
  leading?: ReactNode;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export const CheckboxRow = ({
  label,
  detail,
  warning,
  leading,
  checked,
  onChange,
  style,
  ...props
}: CheckboxRowProps): ReactElement => (
  <Tappable
    role="checkbox"
    aria-checked={checked}
    className="min-h-[48px] flex-row items-center py-1"
    style={[gaps.medium, style]}
    onPress={() => onChange(!checked)}
    {...props}
  >
    <View
      className={`h-6 w-6 items-center justify-center rounded-md border ${checked ? 'border-amber bg-amber' : 'border-muted'}`}
    >
      {checked && <Check color={colors.inkDark} size={16} strokeWidth={3} />}
    </View>
    {leading}
    <View className="flex-1">
      <AppText numberOfLines={2}>{label}</AppText>
      {warning ? (
        <AppText className="text-[13px] text-danger">{warning}</AppText>
      ) : null}
      {detail ? (
        <AppText className="text-[13px] text-muted">{detail}</AppText>
      ) : null}
    </View>
  </Tappable>
);
