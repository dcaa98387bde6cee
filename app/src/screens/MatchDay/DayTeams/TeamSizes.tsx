import type { Team } from '@league/rules';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TeamBadge } from '../../../components/Badge/TeamBadge';
import { AppText } from '../../../components/Text/AppText';
import { dayTeamsTexts as texts } from '../../../texts/matchDay';
import type { Choice, Choices } from './draw';

interface TeamSizesProps {
  teams: readonly Team[];
  choices: Choices;
}

/** How many each team has, kept in view while the list scrolls. */
export const TeamSizes = ({ teams, choices }: TeamSizesProps): ReactElement => {
  const size = (choice: Choice): number =>
    [...choices.values()].filter(each => each === choice).length;
  return (
    <View
      testID="team-sizes"
      className="flex-row flex-wrap items-center justify-between rounded-2xl border border-line bg-card px-2 py-1"
    >
      {teams.map(team => (
        <View
          key={team.id}
          accessible
          role="img"
          aria-label={texts.count(team.name, size(team.id))}
          className="flex-row items-center p-1"
        >
          <TeamBadge team={team} size={28} />
          <AppText tabular weight="bold" className="ml-1.5">
            {size(team.id)}
          </AppText>
        </View>
      ))}
      <AppText tabular className="p-1 text-[13px] text-muted">
        {texts.rest(size(undefined), size(null))}
      </AppText>
    </View>
  );
};
