import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/Text/AppText';
import { timelineTexts as texts } from '../../../texts/report';
import type { ReportView } from '../model/reportView';

const TYPES = Object.keys(
  texts.totalNames,
) as (keyof typeof texts.totalNames)[];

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
    {TYPES.map(type => {
      // Goals follow the scoreboard, where own goals count for the other team.
      const home =
        type === 'goal' ? report.homeGoals : report.totals.home[type];
      const away =
        type === 'goal' ? report.awayGoals : report.totals.away[type];
      const name = texts.totalNames[type];
      return (
        <View
          key={type}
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
      );
    })}
  </View>
);
