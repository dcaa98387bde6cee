import type { Team } from '@league/rules';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { commonTexts } from '../../texts/common';
import { colors, gaps } from '../../theme';
import { TeamBadge } from '../Badge/TeamBadge';
import { Tappable } from '../Button/Tappable';
import { Field, type Bound, type FieldProps } from '../Input/Field';
import { Scroll } from '../Layout/Scroll';
import { Panel } from '../Layout/Panel';
import { AppText } from '../Text/AppText';

interface TeamFieldProps extends FieldProps {
  teams: readonly Team[];
  /** What to call the choice of no team. */
  noneLabel: string;
}

/** Holds a team's id, or null, chosen from a panel. */
export const TeamField = <Values extends FieldValues, Parsed>({
  control,
  name,
  teams,
  noneLabel,
  ...props
}: Bound<Values, Parsed> & TeamFieldProps): ReactElement => {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setOpen] = useState(false);
  const chosen = teams.find(team => team.id === field.value);
  const chosenName = chosen?.name ?? noneLabel;

  const option = (team?: Team): ReactElement => (
    <Tappable
      key={team?.id}
      role="radio"
      aria-checked={team === chosen}
      className="min-h-[52px] flex-row items-center border-t border-line"
      style={gaps.medium}
      onPress={() => {
        field.onChange(team?.id ?? null);
        setOpen(false);
      }}
    >
      {team && <TeamBadge team={team} size={32} />}
      <AppText className="flex-1">{team?.name ?? noneLabel}</AppText>
      {team?.archived && (
        <AppText className="text-[13px] text-muted">
          {commonTexts.archived}
        </AppText>
      )}
      {team === chosen && <Check color={colors.amber} size={20} />}
    </Tappable>
  );

  return (
    <Field {...props} error={fieldState.error?.message}>
      <View className="justify-center">
        <Tappable
          aria-label={`${props.label}: ${chosenName}`}
          className={`min-h-[50px] flex-row items-center rounded-xl border bg-card pr-3 ${chosen ? 'pl-12' : 'pl-3'} ${fieldState.error ? 'border-danger' : 'border-lineStrong'}`}
          onPress={() => setOpen(true)}
        >
          <AppText
            numberOfLines={1}
            className={`flex-1 ${chosen ? '' : 'text-muted'}`}
          >
            {chosenName}
          </AppText>
          <ChevronDown color={colors.muted} size={18} />
        </Tappable>
        {chosen && (
          <View style={styles.badge}>
            <TeamBadge team={chosen} size={30} />
          </View>
        )}
      </View>
      {isOpen && (
        <Panel title={props.label} onClose={() => setOpen(false)}>
          <Scroll>
            <View role="radiogroup" aria-label={props.label}>
              {option()}
              {teams.map(option)}
            </View>
          </Scroll>
        </Panel>
      )}
    </Field>
  );
};

// Over the button and not in it, whose name must hold all the text that it shows.
const styles = StyleSheet.create({
  badge: { position: 'absolute', left: 10, pointerEvents: 'none' },
});
