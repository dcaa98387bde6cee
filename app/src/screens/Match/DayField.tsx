import dayjs from 'dayjs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { IconButton } from '../../components/Button/IconButton';
import { Field, memoField, type Bound } from '../../components/Input/Field';
import { Input } from '../../components/Input/Input';
import { Row } from '../../components/Layout/Row';
import { matchTexts as texts } from '../../texts/setup';
import { CalendarPanel } from './CalendarPanel';
import { DAY_SHOWN } from './kickoffForm';
import { readDay } from './typedKickoff';

/** Typed or picked. The hint spells out the day that was understood. */
export const DayField = memoField(
  <Values extends FieldValues, Parsed>({
    control,
    name,
    label,
  }: Bound<Values, Parsed> & { label: string }): ReactElement => {
    const { field, fieldState } = useController({ control, name });
    const [isOpen, setOpen] = useState(false);
    const day = readDay(field.value);
    return (
      <Field
        label={label}
        hint={day && dayjs(day).format('dddd D MMMM YYYY')}
        error={fieldState.error?.message}
      >
        <Row className="items-center">
          <View className="flex-1">
            <Input
              ref={field.ref}
              label={label}
              invalid={fieldState.invalid}
              selectTextOnFocus
              value={field.value}
              onChangeText={field.onChange}
            />
          </View>
          <IconButton
            className="h-[50px] w-[50px]"
            icon={CalendarDays}
            label={texts.calendar}
            onPress={() => setOpen(true)}
          />
        </Row>
        {isOpen && (
          <CalendarPanel
            day={day}
            onPick={picked => {
              field.onChange(dayjs(picked).format(DAY_SHOWN));
              setOpen(false);
            }}
            onClose={() => setOpen(false)}
          />
        )}
      </Field>
    );
  },
);
