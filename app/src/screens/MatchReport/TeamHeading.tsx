import type { PublicTeam } from '@league/rules';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/Text/AppText';

interface TeamHeadingProps {
  team: PublicTeam;
  detail?: string;
}

/** Heads one side's column. The bar's rim shows a black team colour. */
export const TeamHeading = ({
  team,
  detail,
}: TeamHeadingProps): ReactElement => (
  <View className="mb-1.5 flex-1">
    <AppText weight="semibold" numberOfLines={1} className="text-sm">
      {team.name}
    </AppText>
    {detail ? (
      <AppText numberOfLines={1} className="text-xs text-gold">
        {detail}
      </AppText>
    ) : null}
    <View
      className="mt-1 h-1.5 rounded-full border border-ink/30"
      style={{ backgroundColor: team.color }}
    />
  </View>
);
