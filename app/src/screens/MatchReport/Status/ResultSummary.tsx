import { awardedScore, type Side } from '@league/rules';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TeamBadge } from '../../../components/Badge/TeamBadge';
import { AppText } from '../../../components/Text/AppText';
import { statusTexts as texts } from '../../../texts/report';
import { gaps } from '../../../theme';
import { SIDES } from '../model/reportView';
import { squadsOf } from '../model/squads';
import type { OpenMatch } from '../model/useOpenMatch';
import { timelineLines } from '../Timeline/timelineLines';

/** Each side's goals, scorers and absences. */
export const ResultSummary = ({ open }: { open: OpenMatch }): ReactElement => {
  const squads = squadsOf(open);
  const { award } = open.match;
  const score = award ? awardedScore(award) : open.report;
  const goals = timelineLines(open)
    .filter(line => line.score && !award)
    .reverse();
  const notesFor = (side: Side): string[] => {
    const scorers = goals
      .filter(line => line.side === side)
      .map(line => texts.scorer(line.name, line.minute, line.type));
    const absent = squads[side]
      .filter(member => !member.present)
      .map(member => open.nameOf(member.athlete.id));
    return [
      scorers.join(', '),
      absent.length > 0 ? texts.absent(absent.join(', ')) : '',
    ].filter(Boolean);
  };

  return (
    <View className="rounded-3xl border border-gold p-4" style={gaps.medium}>
      {SIDES.map(side => (
        <View key={side} className="flex-row items-center" style={gaps.medium}>
          <TeamBadge team={open.teams[side]} />
          <View className="flex-1">
            <AppText weight="semibold">{open.teams[side].name}</AppText>
            {notesFor(side).map(note => (
              <AppText key={note} className="text-[13px] text-muted">
                {note}
              </AppText>
            ))}
          </View>
          <AppText tabular weight="bold" className="text-[36px]">
            {score[`${side}Goals`]}
          </AppText>
        </View>
      ))}
    </View>
  );
};
