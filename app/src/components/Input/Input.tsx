import type { LucideIcon } from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { selectOnFocus } from '../../device/selectOnFocus';
import { commonTexts } from '../../texts/common';
import { colors, fonts } from '../../theme';
import { IconButton } from '../Button/IconButton';

export interface InputProps extends Omit<TextInputProps, 'style'> {
  label: string;
  icon?: LucideIcon;
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

/** A bare text box, whose label is for screen readers. A form uses `TextField`. */
export const Input = ({
  label,
  icon: Icon,
  invalid,
  secureTextEntry,
  selectTextOnFocus,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactElement => {
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const selecting = selectTextOnFocus ? selectOnFocus : undefined;
  const border = focused ? 'border-actionLine' : 'border-lineStrong';
  return (
    <View
      className={`flex-row items-center rounded-xl border bg-card pl-3 ${invalid ? 'border-danger' : border}`}
    >
      {Icon && (
        <View className="mr-2.5">
          <Icon color={colors.muted} size={18} />
        </View>
      )}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        autoCorrect={false}
        keyboardAppearance="dark"
        // An iPhone's number pad has an Enter key only if one is named.
        returnKeyType={props.inputMode === 'numeric' ? 'done' : undefined}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.muted}
        selectionColor={colors.actionLine}
        secureTextEntry={secureTextEntry && !revealed}
        style={[styles.input, props.multiline && styles.lines]}
        {...selecting}
        onFocus={event => {
          setFocused(true);
          selecting?.onFocus?.(event);
          onFocus?.(event);
        }}
        onBlur={event => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {secureTextEntry && (
        <IconButton
          bare
          icon={revealed ? EyeOff : Eye}
          label={revealed ? commonTexts.hidePassword : commonTexts.showPassword}
          onPress={() => setRevealed(!revealed)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingLeft: 0,
    paddingRight: 12,
    color: colors.ink,
    fontFamily: fonts.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  lines: { height: 112, paddingVertical: 10, textAlignVertical: 'top' },
});
