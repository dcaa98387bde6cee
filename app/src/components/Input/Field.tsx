import { memo, type ReactElement, type ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { View, type ViewProps } from 'react-native';
import { useSpoken } from '../../device/useSpoken';
import { AppText } from '../Text/AppText';

/** What ties a field to its react-hook-form. */
export interface Bound<Values extends FieldValues, Parsed> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
}

/** `memo` that keeps a field's type parameters. Each form is drawn twice as it opens, and again with its first change. */
export const memoField = memo as <Component>(field: Component) => Component;

export interface FieldProps extends Pick<ViewProps, 'style' | 'className'> {
  label: string;
  hint?: string;
  error?: string;
}

const FieldError = ({ text }: { text: string }): ReactElement => {
  useSpoken(text);
  return (
    <AppText role="alert" className="mt-1.5 text-sm text-danger">
      {text}
    </AppText>
  );
};

/** A label above an input, and its error or hint below. */
export const Field = ({
  label,
  hint,
  error,
  style,
  children,
}: FieldProps & { children?: ReactNode }): ReactElement => (
  <View className="mb-4" style={style}>
    <AppText weight="semibold" className="mb-1.5 text-sm text-muted">
      {label}
    </AppText>
    {children}
    {error ? <FieldError text={error} /> : null}
    {hint && !error ? (
      <AppText className="mt-1.5 text-[13px] text-muted">{hint}</AppText>
    ) : null}
  </View>
);
