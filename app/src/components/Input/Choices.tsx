import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { gaps } from '../../theme';
import { Tappable } from '../Button/Tappable';
import { AppText } from '../Text/AppText';
import { Field, memoField, type Bound, type FieldProps } from './Field';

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

const Choice = memoField(
  <T,>({
    label,
    value,
    isChosen,
    onChange,
    pills,
    inThirds,
  }: Omit<ChoicesProps<T>, 'options'> & {
    isChosen: boolean;
  }): ReactElement => (
    <Tappable
      role="radio"
      aria-checked={isChosen}
      className={`min-h-[44px] max-w-full ${inThirds ? 'min-w-[28%]' : 'min-w-[44px]'} items-center justify-center border ${pills ? 'rounded-full px-4' : 'grow rounded-xl px-2.5'} ${isChosen ? 'border-amber bg-amber/20' : 'border-lineStrong bg-card'}`}
      onPress={() => onChange(value)}
    >
      <AppText
        weight="semibold"
        className={`max-w-full text-center text-sm ${isChosen ? 'text-amber' : ''}`}
      >
        {label}
      </AppText>
    </Tappable>
  ),
);

/** One of a few options, as radio buttons. */
export const Choices = <T,>({
  label,
  options,
  value,
  onChange,
  ...look
}: ChoicesProps<T>): ReactElement => {
  const choose = useLatestCallback(onChange);
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row ${look.pills ? '' : 'flex-wrap'}`}
      style={gaps.small}
    >
      {options.map(option => (
        <Choice
          key={String(option.value)}
          {...look}
          label={option.label}
          value={option.value}
          isChosen={option.value === value}
          onChange={choose}
        />
      ))}
    </View>
  );
};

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
