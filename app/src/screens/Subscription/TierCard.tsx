import {
  TIER_ALLOWANCES,
  TIER_NAMES,
  TIERS,
  type Tier,
  type TierAllowance,
} from '@league/rules';
import upperFirst from 'lodash-es/upperFirst.js';
import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '../../components/Badge/Badge';
import { Tappable } from '../../components/Button/Tappable';
import { Row } from '../../components/Layout/Row';
import { AppText } from '../../components/Text/AppText';
import { subscriptionTexts as texts } from '../../texts/subscription';
import { colors } from '../../theme';

interface TierCardProps {
  tier: Tier;
  isCurrent: boolean;
  isChosen: boolean;
  onPress: () => void;
}

type Feature = keyof TierAllowance;

const BASICS: Feature[] = ['groups', 'championships', 'teams'];

const differences = (tier: Tier, below: Tier): Feature[] =>
  (Object.keys(TIER_ALLOWANCES[tier]) as Feature[]).filter(
    name => TIER_ALLOWANCES[tier][name] !== TIER_ALLOWANCES[below][name],
  );

/** A tier, told as what it adds to the one below. */
export const TierCard = ({
  tier,
  isCurrent,
  isChosen,
  onPress,
}: TierCardProps): ReactElement => {
  const below = TIERS[TIERS.indexOf(tier) - 1];
  const Mark = isChosen ? CircleDot : Circle;
  return (
    <Tappable
      role="radio"
      aria-checked={isChosen}
      className={`mb-2 rounded-2xl border px-4 py-3 ${isChosen ? 'border-amber bg-raised' : 'border-line bg-card'}`}
      onPress={onPress}
    >
      <Row className="mb-1 items-center">
        <Mark color={isChosen ? colors.amber : colors.muted} size={18} />
        <AppText weight="bold" className="flex-1 text-lg">
          {TIER_NAMES[tier]}
        </AppText>
        {isCurrent && <Badge label={texts.current} />}
      </Row>
      {below && below !== 'free' && (
        <AppText className="text-[13px] text-muted">
          {texts.addsTo(below)}
        </AppText>
      )}
      {(below ? differences(tier, below) : BASICS).map(name => (
        <Row key={name} className="mt-0.5">
          <View className="w-[18px] items-center pt-0.5">
            <Check color={colors.gold} size={16} />
          </View>
          <AppText className="flex-1 text-sm">
            {upperFirst(texts.feature(tier, name))}
          </AppText>
        </Row>
      ))}
    </Tappable>
  );
};
