import type { Addition } from '@league/rules';
import { useStoreDispatch } from '../store/hooks';
import { selectTierRefusal } from '../store/selectors';
import { useAppNavigation } from './hooks';

/** Runs `open` if the tier allows the addition, and opens Subscription if it does not. */
export const useTierGate = (): ((
  addition: Addition,
  open: () => void,
) => void) => {
  const dispatch = useStoreDispatch();
  const navigation = useAppNavigation();
  return (addition, open) => {
    const refusal = dispatch((_, getState) =>
      selectTierRefusal(getState(), addition),
    );
    if (refusal) {
      navigation.navigate('Subscription', {
        limit: refusal.limit,
        groupId: 'groupId' in addition ? addition.groupId : undefined,
      });
    } else {
      open();
    }
  };
};
