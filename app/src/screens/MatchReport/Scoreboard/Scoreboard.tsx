import type { PublicTeam } from '@league/rules';
import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { TeamBadge } from '../../../components/Badge/TeamBadge';
import { AppText } from '../../../components/Text/AppText';
import { reportTexts } from '../../../texts/report';
import type { ReportView } from '../model/reportView';
import { useIsShort } from '../useIsShort';

const TeamSide = memo(
  ({ team, isShort }: { team: PublicTeam; isShort: boolean }): ReactElement => (
    <View className="mb-1 flex-1 items-center">
      <TeamBadge team={team} size={isShort ? 34 : 48} />
      <AppText
        weight="semibold"
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        className={`mt-1 w-full text-center ${isShort ? 'text-[13px]' : 'text-sm'}`}
      >
        {team.name}
      </AppText>
    </View>
  ),
);

interface ScoreboardProps extends Pick<ReportView, 'teams'> {
  score: ReactNode;
  status: ReactNode;
  clock?: ReactNode;
}

export const Scoreboard = ({
  teams,
  score,
  status,
  clock,
}: ScoreboardProps): ReactElement => {
  const isShort = useIsShort();

  return (
    <View
      role="region"
      aria-label={reportTexts.scoreboard}
      className="mb-2 mt-2"
    >
      <View
        className={`flex-row items-center rounded-3xl border border-gold bg-card px-1.5 ${clock ? 'pt-3' : 'py-4'}`}
      >
        <TeamSide team={teams.home} isShort={isShort} />
        <View className="items-center px-1">
          {score}
          {clock}
        </View>
        <TeamSide team={teams.away} isShort={isShort} />
      </View>
      <View className="absolute -top-2.5 self-center rounded-full bg-screen">
        {status}
      </View>
    </View>
  );
};
