import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { colors } from '../../theme';
import { memoButton } from './memoButton';
import { Tappable, type TappableProps } from './Tappable';

interface IconButtonProps extends TappableProps {
  icon: LucideIcon;
  label: string;
  /** Without its outline, for use inside a row or a field. */
  bare?: boolean;
}

export const IconButton = memoButton(
  ({ icon: Icon, label, bare, ...props }: IconButtonProps): ReactElement => (
    <Tappable
      aria-label={label}
      className={`h-11 w-11 items-center justify-center rounded-xl ${bare ? '' : 'border border-lineStrong'}`}
      {...props}
    >
      <Icon color={bare ? colors.muted : colors.ink} size={20} />
    </Tappable>
  ),
);
