import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { gaps } from '../../theme';
import { Tappable } from '../Button/Tappable';
import { AppText } from '../Text/AppText';
import { Field, type Bound, type FieldProps } from './Field';

export interface Option<T> {
  value: T;
  label: string;
}

/** One option for each entry of a table of names. */
export const optionsFrom = <T extends string>(
  names: Record<T, string>,
): Option<T>[] =>
  (Object.keys(names) as T[]).map(value => ({ value, label: names[value] }));

interface ChoicesProps<T> {
  label: string;
  options: readonly Option<T>[];
  value: T;
  onChange: (value: T) => void;
  /** Pills on one line, for a caller that scrolls them sideways. */
  pills?: boolean;
  /** Wraps into rows of three. */
  inThirds?: boolean;
}

/** One of a few options, as radio buttons. */
export const Choices = <T,>({
  label,
  options,
  value,
  onChange,
  pills,
  inThirds,
}: ChoicesProps<T>): ReactElement => (
  <View
    role="radiogroup"
    aria-label={label}
    className={`flex-row ${pills ? '' : 'flex-wrap'}`}
    style={gaps.small}
  >
    {options.map(option => {
      const chosen = option.value === value;
      return (
        <Tappable
          key={String(option.value)}
          role="radio"
          aria-checked={chosen}
          className={`min-h-[44px] ${inThirds ? 'min-w-[28%]' : 'min-w-[44px]'} items-center justify-center border ${pills ? 'rounded-full px-4' : 'grow rounded-xl px-2.5'} ${chosen ? 'border-amber bg-amber/20' : 'border-lineStrong bg-card'}`}
          onPress={() => onChange(option.value)}
        >
          <AppText
            weight="semibold"
            className={`text-sm ${chosen ? 'text-amber' : ''}`}
          >
            {option.label}
          </AppText>
        </Tappable>
      );
    })}
  </View>
);

export const ChoiceField = <Values extends FieldValues, Parsed>({
  control,
  name,
  options,
  onChange,
  ...props
}: Bound<Values, Parsed> &
  FieldProps & {
    options: readonly Option<unknown>[];
    onChange?: () => void;
  }): ReactElement => {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field {...props} error={fieldState.error?.message}>
      <Choices
        label={props.label}
        options={options}
        value={field.value}
        onChange={value => {
          field.onChange(value);
          onChange?.();
        }}
      />
    </Field>
  );
};
