import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { z } from 'zod';
import { Field, memoField, type Bound, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';

type TextFieldProps<Values extends FieldValues, Parsed> = Bound<
  Values,
  Parsed
> &
  FieldProps &
  InputProps;

export const TextField = memoField(
  <Values extends FieldValues, Parsed>({
    control,
    name,
    label,
    hint,
    style,
    onChangeText,
    ...props
  }: TextFieldProps<Values, Parsed>): ReactElement => {
    const {
      field,
      fieldState: { error },
    } = useController({ control, name });
    return (
      <Field label={label} hint={hint} error={error?.message} style={style}>
        <Input
          {...props}
          ref={field.ref}
          label={label}
          invalid={error !== undefined}
          value={field.value}
          onBlur={field.onBlur}
          onChangeText={text => {
            field.onChange(text);
            onChangeText?.(text);
          }}
        />
      </Field>
    );
  },
);

/** Holds the digits as text; the form's schema reads them with `typedNumber`. */
export const NumberField = <Values extends FieldValues, Parsed>(
  props: TextFieldProps<Values, Parsed>,
): ReactElement => <TextField inputMode="numeric" {...props} />;

const readDigits = (typed: string): number | null => {
  const text = typed.normalize('NFKC').trim();
  if (text === '') {
    return null;
  }
  return /^\d+$/.test(text) ? Number(text) : NaN;
};

/** Hands typed digits to a record's number rule, which words the error. Empty is null. */
export const typedNumber = <T,>(rule: z.ZodType<T>): z.ZodType<T, string> =>
  z.string().transform<unknown>(readDigits).pipe(rule);
