import { dotted } from '@league/cards';
import type { Athlete, Team } from '@league/rules';
import { memo, type ReactElement } from 'react';
import { PlaceRow, teamChip } from '../../../components/Match/PlaceRow';
import { dayTeamsTexts as texts } from '../../../texts/matchDay';
import { attendanceTexts } from '../../../texts/report';
import { colors } from '../../../theme';
import type { Choice } from './draw';

interface DrawRowProps {
  athlete: Athlete;
  name: string;
  teams: readonly Team[];
  choice: Choice;
  isAbsent: boolean;
  onChoose: (athleteId: string, choice: Choice) => void;
}

export const DrawRow = memo(
  ({
    athlete,
    name,
    teams,
    choice,
    isAbsent,
    onChoose,
  }: DrawRowProps): ReactElement => (
    <PlaceRow
      name={name}
      detail={dotted(
        isAbsent && choice === null && attendanceTexts.absent,
        athlete.position === 'GK' && texts.goalkeeper,
      )}
      chipRole="radio"
      chips={[
        ...teams.map(team => ({
          ...teamChip(team, attendanceTexts.playsFor(name, team.name)),
          isOn: choice === team.id,
          onPress: () => onChoose(athlete.id, team.id),
        })),
        {
          text: texts.out,
          label: texts.isOut(name),
          color: colors.lineStrong,
          isOn: choice === null,
          onPress: () => onChoose(athlete.id, null),
        },
      ]}
    />
  ),
);
