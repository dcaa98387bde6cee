import { readableTextOn } from '@league/cards';
import Check from 'lucide-react-native/icons/check';
import Palette from 'lucide-react-native/icons/palette';
import { memo, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { Tappable } from '../../components/Button/Tappable';
import { Field } from '../../components/Input/Field';
import { Input } from '../../components/Input/Input';
import { teamTexts as texts } from '../../texts/setup';
import type { TeamValues } from './teamForm';

/** The usual kit colours, and a code for any other. */
export const ColorField = memo(
  ({ control }: { control: Control<TeamValues> }): ReactElement => {
    const { field, fieldState } = useController({ control, name: 'color' });
    return (
      <Field label={texts.color} error={fieldState.error?.message}>
        <View
          role="radiogroup"
          aria-label={texts.color}
          className="mb-2 flex-row flex-wrap"
        >
          {Object.entries(texts.colors).map(([color, name]) => {
            const chosen = color === field.value.toUpperCase();
            return (
              <Tappable
                key={color}
                role="radio"
                aria-label={name}
                aria-checked={chosen}
                className="h-12 w-[16.6%] items-center justify-center"
                onPress={() => field.onChange(color)}
              >
                <View
                  className="h-9 w-9 items-center justify-center rounded-full border border-ink/30"
                  style={{ backgroundColor: color }}
                >
                  {chosen && (
                    <Check
                      color={readableTextOn(color)}
                      size={18}
                      strokeWidth={3}
                    />
                  )}
                </View>
              </Tappable>
            );
          })}
        </View>
        <Input
          ref={field.ref}
          label={texts.colorCode}
          icon={Palette}
          autoCapitalize="characters"
          invalid={fieldState.invalid}
          value={field.value}
          onChangeText={field.onChange}
        />
      </Field>
    );
  },
);
