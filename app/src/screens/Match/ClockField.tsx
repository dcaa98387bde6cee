import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { Bound, FieldProps } from '../../components/Input/Field';
import { TextField } from '../../components/Input/TextField';
import { matchTexts } from '../../texts/setup';

export const ClockField = <Values extends FieldValues, Parsed>(
  props: Bound<Values, Parsed> & Omit<FieldProps, 'label'>,
): ReactElement => (
  <TextField
    {...props}
    label={matchTexts.time}
    icon={Clock}
    keyboardType="numbers-and-punctuation"
    selectTextOnFocus
  />
);
