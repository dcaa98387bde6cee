import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { colors, gaps } from '../../theme';
import { AppText } from '../Text/AppText';
import { memoButton } from './memoButton';
import { Tappable, type TappableProps } from './Tappable';

const PILL = 'min-h-[52px] rounded-full border px-5 py-2';

const VARIANTS = {
  main: { shape: `${PILL} border-actionLine bg-action`, color: colors.ink },
  outline: { shape: `${PILL} border-actionLine`, color: colors.ink },
  danger: { shape: `${PILL} border-danger`, color: colors.danger },
  link: { shape: 'min-h-[44px] min-w-[44px] px-2', color: colors.amber },
};

interface ButtonProps extends TappableProps {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  /** Shows a spinner and ignores taps. */
  busy?: boolean;
}

export const Button = memoButton(
  ({
    label,
    variant = 'main',
    icon: Icon,
    busy = false,
    disabled,
    style,
    ...props
  }: ButtonProps): ReactElement => {
    const { shape, color } = VARIANTS[variant];
    return (
      <Tappable
        aria-busy={busy}
        disabled={disabled || busy}
        className={`flex-row items-center justify-center ${shape}`}
        style={[gaps.small, style]}
        {...props}
      >
        {busy && <ActivityIndicator aria-hidden color={color} />}
        {Icon && !busy && <Icon color={color} size={20} />}
        <AppText
          weight="semibold"
          className="shrink text-center"
          style={{ color }}
        >
          {label}
        </AppText>
      </Tappable>
    );
  },
);
