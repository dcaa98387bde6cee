import {
  TIER_ALLOWANCES,
  TIERS,
  type LimitName,
  type Refusal,
  type Tier,
} from '@league/rules';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useBilling } from '../../billing/useBilling';
import { Button } from '../../components/Button/Button';
import { useConfirm } from '../../components/Feedback/Confirm';
import { Notice } from '../../components/Feedback/Notice';
import { RefusalNotice } from '../../components/Feedback/RefusalNotice';
import { Header } from '../../components/Layout/Header';
import { Screen } from '../../components/Layout/Screen';
import { AppText } from '../../components/Text/AppText';
import { useGoBack } from '../../navigation/hooks';
import { useStoreDispatch } from '../../store/hooks';
import { showToast } from '../../store/slices/toast';
import { subscriptionTexts as texts } from '../../texts/subscription';
import { TierCard } from './TierCard';

const allowsMore = (tier: Tier, than: Tier, limit: LimitName): boolean =>
  Number(TIER_ALLOWANCES[tier][limit]) > Number(TIER_ALLOWANCES[than][limit]);

/** With a `limit`, it offers the lowest tier that lifts it, and closes once it is lifted. */
export const TierChooser = ({ limit }: { limit?: LimitName }): ReactElement => {
  const { billing, tier } = useBilling();
  const dispatch = useStoreDispatch();
  const confirm = useConfirm();
  const goBack = useGoBack();
  const [picked, setPicked] = useState<Tier>();
  const [running, setRunning] = useState<'purchase' | 'restore'>();
  const [failure, setFailure] = useState<Partial<Refusal>>();
  const [tierAtFirst] = useState(tier);
  const stands = limit && !allowsMore(tier, tierAtFirst, limit);
  const lifting = stands
    ? TIERS.find(one => allowsMore(one, tier, limit))
    : undefined;
  const chosen = picked ?? lifting ?? tier;

  const run = async (action: 'purchase' | 'restore'): Promise<void> => {
    setFailure(undefined);
    setRunning(action);
    try {
      await (action === 'purchase'
        ? billing.purchase(chosen)
        : billing.restore());
      const now = billing.getTier();
      dispatch(showToast({ tone: 'success', text: texts.changed(now) }));
      if (limit && allowsMore(now, tier, limit)) {
        goBack();
      }
    } catch (error) {
      setFailure(error as Partial<Refusal>);
    }
    setRunning(undefined);
  };

  const purchase = async (): Promise<void> => {
    const isUpgrade = TIERS.indexOf(chosen) > TIERS.indexOf(tier);
    if (isUpgrade || (await confirm(texts.downgrade(chosen)))) {
      await run('purchase');
    }
  };

  return (
    <Screen
      scroll
      header={<Header title={texts.title} subtitle={texts.currentTier(tier)} />}
      footer={
        <>
          <RefusalNotice refusal={failure} />
          <Button
            label={
              chosen === tier ? texts.isCurrent(tier) : texts.choose(chosen)
            }
            disabled={chosen === tier || running !== undefined}
            busy={running === 'purchase'}
            onPress={purchase}
          />
        </>
      }
    >
      {stands && (
        <Notice
          className="mb-3"
          text={`${texts.reached(tier, limit)} ${lifting ? texts.upgradeTo(lifting) : texts.noHigher}`}
        />
      )}
      <AppText className="mb-3 text-[13px] text-muted">
        {texts.noPayment}
      </AppText>
      <View role="radiogroup" aria-label={texts.tiers}>
        {TIERS.map(one => (
          <TierCard
            key={one}
            tier={one}
            isCurrent={one === tier}
            isChosen={one === chosen}
            onPress={() => setPicked(one)}
          />
        ))}
      </View>
      <Button
        variant="link"
        label={texts.restore}
        disabled={running !== undefined}
        busy={running === 'restore'}
        onPress={() => run('restore')}
      />
    </Screen>
  );
};
