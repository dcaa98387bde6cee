import { awardMatch, LIMITS, otherSide, type Side } from '@league/rules';
import xor from 'lodash-es/xor.js';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { TeamBadge } from '../../../components/Badge/TeamBadge';
import { Button } from '../../../components/Button/Button';
import { IconButton } from '../../../components/Button/IconButton';
import { useSave } from '../../../components/Form/useSave';
import { CheckboxRow } from '../../../components/Input/CheckboxRow';
import { Panel } from '../../../components/Layout/Panel';
import { Scroll } from '../../../components/Layout/Scroll';
import { AppText } from '../../../components/Text/AppText';
import { awardTexts as texts } from '../../../texts/rulings';
import { SIDES } from '../model/reportView';
import type { StepProps } from '../model/steps';

const { min, max, usual } = LIMITS.awardedGoals;

export const AwardPanel = ({
  open: { match, teams, report },
  goTo,
}: StepProps): ReactElement => {
  const save = useSave(match.groupId);
  const [losers, setLosers] = useState<Side[]>([]);
  const [goals, setGoals] = useState<number>(usual);
  const [loser, alsoLoser] = losers;
  const to = loser && (alsoLoser ? 'neither' : otherSide(loser));
  const hasMargin = to !== 'neither';

  const award = async (): Promise<void> => {
    if (to && (await save('matches', awardMatch(match, { to, goals })))) {
      goTo(null);
    }
  };
  const label = (): string => {
    if (!to) {
      return texts.choose;
    }
    return hasMargin ? texts.confirm(teams[to].name, goals) : texts.confirmBoth;
  };

  return (
    <Panel
      title={texts.open}
      subtitle={texts.question}
      onClose={() => goTo(null)}
      footer={<Button label={label()} disabled={!to} onPress={award} />}
    >
      <Scroll tabIndex={undefined}>
        {SIDES.map(side => (
          <CheckboxRow
            key={side}
            label={teams[side].name}
            leading={<TeamBadge team={teams[side]} size={32} />}
            checked={losers.includes(side)}
            onChange={() => setLosers(xor(losers, [side]))}
          />
        ))}
        <View className="mt-1 flex-row items-center">
          <AppText weight="semibold" className="flex-1 text-sm text-muted">
            {texts.margin}
          </AppText>
          <IconButton
            repeats
            icon={Minus}
            label={texts.smaller}
            disabled={!hasMargin || goals === min}
            onPress={() => setGoals(goals - 1)}
          />
          <AppText tabular weight="bold" className="w-20 text-center text-xl">
            {hasMargin ? goals : 0}–0
          </AppText>
          <IconButton
            repeats
            icon={Plus}
            label={texts.larger}
            disabled={!hasMargin || goals === max}
            onPress={() => setGoals(goals + 1)}
          />
        </View>
        {report.timeline.length > 0 && (
          <AppText className="mt-3 text-[13px] text-muted">
            {texts.eventsKept}
          </AppText>
        )}
      </Scroll>
    </Panel>
  );
};
