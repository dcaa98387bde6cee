import { LIMITS, type Team } from '@league/rules';
import differenceBy from 'lodash-es/differenceBy.js';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useEffect, useRef, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import useLatestCallback from 'use-latest-callback';
import { TeamBadge } from '../../components/Badge/TeamBadge';
import { Button } from '../../components/Button/Button';
import { CheckboxRow } from '../../components/Input/CheckboxRow';
import { Field } from '../../components/Input/Field';
import { Row } from '../../components/Layout/Row';
import { useSightFirst } from '../../components/List/rowsInView';
import { commonTexts } from '../../texts/common';
import { championshipTexts as texts, teamTexts } from '../../texts/setup';
import { teamsSavedHere } from '../Team/savedHere';
import type {
  ChampionshipValues,
  ParsedChampionship,
} from './championshipForm';

const ROWS = { rowHeight: 48, taken: 560 };

interface TeamRowProps {
  team: Team;
  isTicked: boolean;
  onTick: (teamId: string, isTicked: boolean) => void;
}

const TeamRow = memo(
  ({ team, isTicked, onTick }: TeamRowProps): ReactElement => (
    <CheckboxRow
      label={team.name}
      detail={team.archived ? commonTexts.archived : undefined}
      leading={<TeamBadge team={team} size={32} />}
      checked={isTicked}
      onChange={checked => onTick(team.id, checked)}
    />
  ),
);

interface TeamChecklistProps {
  control: Control<ChampionshipValues, unknown, ParsedChampionship>;
  teams: readonly Team[];
  onAddTeam: () => void;
}

export const TeamChecklist = ({
  control,
  teams,
  onAddTeam,
}: TeamChecklistProps): ReactElement => {
  const {
    field: { value: chosen, onChange },
    fieldState,
  } = useController({ control, name: 'teamIds' });
  const hasAll = teams.every(team => chosen.includes(team.id));
  const drawn = useSightFirst(teams, ROWS);
  const tick = useLatestCallback((teamId: string, isTicked: boolean) =>
    onChange(
      isTicked ? [...chosen, teamId] : chosen.filter(id => id !== teamId),
    ),
  );

  // A team created from this form is meant to take part, and one from another phone is not.
  const known = useRef(teams);
  useEffect(() => {
    const added = differenceBy(teams, known.current, team => team.id)
      .map(team => team.id)
      .filter(id => teamsSavedHere.has(id));
    known.current = teams;
    if (added.length > 0) {
      onChange([...chosen, ...added]);
    }
  }, [chosen, onChange, teams]);

  return (
    <>
      <Field
        label={texts.teams}
        hint={
          teams.length < LIMITS.teamsPerChampionship.min
            ? texts.tooFewTeams
            : undefined
        }
        error={fieldState.error?.message}
        className="mb-0"
      />
      {drawn.map(team => (
        <TeamRow
          key={team.id}
          team={team}
          isTicked={chosen.includes(team.id)}
          onTick={tick}
        />
      ))}
      <Row className="flex-wrap justify-between">
        <Button
          variant="link"
          icon={Plus}
          label={teamTexts.add}
          onPress={onAddTeam}
        />
        {teams.length > 2 && (
          <Button
            variant="link"
            label={hasAll ? texts.tickNone : texts.tickAll}
            onPress={() => onChange(hasAll ? [] : teams.map(team => team.id))}
          />
        )}
      </Row>
    </>
  );
};
