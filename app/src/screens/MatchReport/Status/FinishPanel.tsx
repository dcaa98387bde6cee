import { calledName, findPossibleDuplicates, type Side } from '@league/rules';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button/Button';
import { Notice } from '../../../components/Feedback/Notice';
import { Scroll } from '../../../components/Layout/Scroll';
import { Panel } from '../../../components/Layout/Panel';
import { AppText } from '../../../components/Text/AppText';
import { statusTexts as texts } from '../../../texts/report';
import { gaps } from '../../../theme';
import { SIDES } from '../model/reportView';
import { squadsOf } from '../model/squads';
import type { OpenMatch } from '../model/useOpenMatch';
import { timelineLines } from '../Timeline/timelineLines';
import { TeamBadge } from '../../../components/Badge/TeamBadge';

interface FinishPanelProps {
  open: OpenMatch;
  onFinish: () => void;
  /** Set when the recorder was leaving a reopened match. */
  onLeave?: () => void;
  onClose: () => void;
}

/** The result, to be read once more before it enters the table. */
export const FinishPanel = ({
  open,
  onFinish,
  onLeave,
  onClose,
}: FinishPanelProps): ReactElement => {
  const squads = squadsOf(open);
  const goals = timelineLines(open)
    .filter(line => line.score)
    .reverse();
  const notesFor = (side: Side): string[] => {
    const scorers = goals
      .filter(line => line.side === side)
      .map(line => texts.scorer(line.name, line.minute, line.type));
    const absent = squads[side]
      .filter(member => !member.present)
      .map(member => calledName(member.athlete));
    return [
      scorers.join(', '),
      absent.length > 0 ? texts.absent(absent.join(', ')) : '',
    ].filter(Boolean);
  };

  return (
    <Panel
      title={onLeave ? texts.finishAgain : texts.finishQuestion}
      subtitle={onLeave && texts.finishAgainReason}
      onClose={onClose}
      footer={
        <>
          <Button label={texts.confirmFinish} onPress={onFinish} />
          {onLeave && (
            <Button
              variant="outline"
              label={texts.leaveOpen}
              onPress={onLeave}
            />
          )}
        </>
      }
    >
      <Scroll>
        {findPossibleDuplicates(open.report).length > 0 && (
          <Notice text={texts.duplicatesLeft} className="mb-2" />
        )}
        <View
          className="rounded-3xl border border-gold p-4"
          style={gaps.medium}
        >
          {SIDES.map(side => (
            <View
              key={side}
              className="flex-row items-center"
              style={gaps.medium}
            >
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
                {open.report[`${side}Goals`]}
              </AppText>
            </View>
          ))}
        </View>
      </Scroll>
    </Panel>
  );
};
