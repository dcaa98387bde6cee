import { LIMITS, NO_TIME, readMinute, writeMinute } from '@league/rules';
import clamp from 'lodash-es/clamp.js';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { IconButton } from '../../../components/Button/IconButton';
import { selectOnFocus } from '../../../device/selectOnFocus';
import { entryTexts as texts } from '../../../texts/report';
import { colors } from '../../../theme';

interface MinuteStepperProps {
  label?: string;
  value: string;
  onChange: (value: string) => void;
  /** Only the box, where the buttons would crowd out a title. */
  boxOnly?: boolean;
}

export const MinuteStepper = ({
  label = texts.minute,
  value,
  onChange,
  boxOnly,
}: MinuteStepperProps): ReactElement => {
  const read = readMinute(value);
  const isInvalid = 'error' in read;
  const step = (by: number): void => {
    const { minute, addedTime } = isInvalid ? NO_TIME : read;
    const { min, max } = LIMITS.minute;
    onChange(
      writeMinute(
        addedTime
          ? {
              minute,
              addedTime: Math.min(addedTime + by, LIMITS.addedTime.max),
            }
          : { minute: clamp((minute ?? 0) + by, min, max), addedTime },
      ),
    );
  };
  return (
    <View
      className={`flex-row items-center rounded-xl border bg-screen ${isInvalid ? 'border-danger' : 'border-lineStrong'}`}
    >
      {!boxOnly && (
        <IconButton
          bare
          repeats
          icon={Minus}
          label={texts.earlier}
          onPress={() => step(-1)}
        />
      )}
      <TextInput
        aria-label={label}
        aria-invalid={isInvalid}
        // The phone keypad is the one with digits and the plus of "45+2".
        inputMode="tel"
        returnKeyType="done"
        keyboardAppearance="dark"
        {...selectOnFocus}
        maxLength={8}
        maxFontSizeMultiplier={1.2}
        placeholder={texts.minutePlaceholder}
        placeholderTextColor={colors.muted}
        className="h-11 w-[60px] p-0 text-center font-semibold text-[17px] text-amber"
        value={value}
        onChangeText={onChange}
      />
      {!boxOnly && (
        <IconButton
          bare
          repeats
          icon={Plus}
          label={texts.later}
          onPress={() => step(1)}
        />
      )}
    </View>
  );
};
