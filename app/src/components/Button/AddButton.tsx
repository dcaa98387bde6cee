import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useKeyboardHeight } from '../../device/useKeyboardHeight';
import { colors } from '../../theme';
import { useLiftedToast } from '../Feedback/Toast';
import { AppText } from '../Text/AppText';
import { Tappable } from './Tappable';

/** The button, with the gaps below and above it. */
const HEIGHT = 76;

interface AddButtonProps {
  label: string;
  onPress: () => void;
}

/** Floats over the bottom corner of a `List`, which leaves room for it. A keyboard leaves none. */
export const AddButton = ({
  label,
  onPress,
}: AddButtonProps): ReactElement | null => {
  const isHidden = useKeyboardHeight() > 0;
  useLiftedToast(isHidden ? 0 : HEIGHT);
  return isHidden ? null : (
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
};
