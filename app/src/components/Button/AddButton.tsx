import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useKeyboardHeight } from '../../device/useKeyboardHeight';
import { colors } from '../../theme';
import { AppText } from '../Text/AppText';
import { Tappable } from './Tappable';

interface AddButtonProps {
  label: string;
  onPress: () => void;
}

/** Floats over the bottom corner of a `List`, which leaves room for it. A keyboard leaves none. */
export const AddButton = ({
  label,
  onPress,
}: AddButtonProps): ReactElement | null =>
  useKeyboardHeight() > 0 ? null : (
    <Tappable
      className="absolute bottom-4 right-0 min-h-[56px] flex-row items-center rounded-full border border-actionLine bg-action pl-4 pr-5"
      onPress={onPress}
    >
      <Plus color={colors.ink} size={22} />
      <AppText weight="semibold" className="ml-2">
        {label}
      </AppText>
    </Tappable>
  );
