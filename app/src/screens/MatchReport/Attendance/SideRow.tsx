import type { PublicTeam, Side } from '@league/rules';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Tappable } from '../../../components/Button/Tappable';
import { AppText } from '../../../components/Text/AppText';
import { gaps } from '../../../theme';
import { SIDES } from '../model/reportView';

interface SideRowProps {
  name: string;
  detail: string;
  teams: Record<Side, PublicTeam>;
  /** Null when on neither side; left out for someone who does not exist yet. */
  teamId?: string | null;
  labelFor: (name: string, team: string) => string;
  onChoose: (team: PublicTeam) => void;
}

/** An athlete with one key for each side. */
export const SideRow = ({
  name,
  detail,
  teams,
  teamId,
  labelFor,
  onChoose,
}: SideRowProps): ReactElement => (
  <View
    className="flex-row items-center border-b border-line py-1"
    style={gaps.small}
  >
    <View className="flex-1">
      <AppText numberOfLines={2}>{name}</AppText>
      {detail ? (
        <AppText numberOfLines={1} className="text-xs text-muted">
          {detail}
        </AppText>
      ) : null}
    </View>
    {SIDES.map(side => {
      const team = teams[side];
      const isOn = team.id === teamId;
      return (
        <Tappable
          key={side}
          {...(teamId !== undefined && {
            role: 'checkbox',
            'aria-checked': isOn,
          })}
          aria-label={`${team.shortName}: ${labelFor(name, team.name)}`}
          className={`min-h-[44px] min-w-[60px] items-center justify-center rounded-xl border px-1 ${isOn ? 'border-amber bg-amber' : 'border-lineStrong'}`}
          onPress={() => onChoose(team)}
        >
          <AppText
            weight="semibold"
            className={`text-sm ${isOn ? 'text-inkDark' : ''}`}
          >
            {team.shortName}
          </AppText>
        </Tappable>
      );
    })}
  </View>
);
