import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/Text/AppText';
import { timelineTexts as texts } from '../../../texts/report';
import type { ReportView } from '../model/reportView';

const TYPES = Object.keys(
  texts.totalNames,
) as (keyof typeof texts.totalNames)[];

interface TotalProps {
  name: string;
  home: number;
  away: number;
  teams: ReportView['teams'];
}

const Total = memo(({ name, home, away, teams }: TotalProps): ReactElement => (
  <View
    accessible
    role="img"
    aria-label={texts.spokenTotal(
      name,
      `${teams.home.name} ${home}`,
      `${teams.away.name} ${away}`,
    )}
    className="items-center px-1"
  >
    <AppText
      tabular
      weight="semibold"
      className={`text-sm ${home + away ? 'text-gold' : 'text-muted'}`}
    >
      {home} · {away}
    </AppText>
    <AppText className="text-[11px] text-muted">{name}</AppText>
  </View>
));

export const TeamTotals = ({
  view: { teams, report },
}: {
  view: ReportView;
}): ReactElement => (
  <View
    role="group"
    aria-label={texts.totals}
    className="flex-row flex-wrap justify-around border-b border-line pb-2"
  >
    {TYPES.map(type => (
      <Total
        key={type}
        name={texts.totalNames[type]}
        teams={teams}
        // Goals follow the scoreboard, where own goals count for the other team.
        home={type === 'goal' ? report.homeGoals : report.totals.home[type]}
        away={type === 'goal' ? report.awayGoals : report.totals.away[type]}
      />
    ))}
  </View>
);
