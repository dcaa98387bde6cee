import { TIER_ALLOWANCES } from '@league/rules';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/Feedback/EmptyState';
import { Header } from '../../components/Layout/Header';
import { Screen } from '../../components/Layout/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { useStoreSelector } from '../../store/hooks';
import { selectGroup, selectRole } from '../../store/selectors';
import { subscriptionTexts as texts } from '../../texts/subscription';
import { TierChooser } from './TierChooser';

/** A group follows its owner's tier, so a co-organizer is offered nothing to buy for it. */
export const SubscriptionScreen = ({
  route,
}: ScreenProps<'Subscription'>): ReactElement => {
  const { limit, groupId } = route.params ?? {};
  const group = useStoreSelector(state => selectGroup(state, groupId));
  const role = useStoreSelector(state => selectRole(state, groupId));
  // The browser's address bar can hold any word.
  const reached =
    limit && Object.keys(TIER_ALLOWANCES.free).includes(limit)
      ? limit
      : undefined;

  return group && reached && role === 'coorganizer' ? (
    <Screen
      scroll
      header={<Header title={texts.title} subtitle={group.name} />}
    >
      <EmptyState
        icon={Crown}
        title={texts.ownerMustUpgrade}
        message={texts.reached(group.tier, reached)}
      />
    </Screen>
  ) : (
    <TierChooser limit={reached} />
  );
};
