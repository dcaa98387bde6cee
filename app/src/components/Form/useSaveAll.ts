import { useAppNavigation } from '../../navigation/hooks';
import { saveAll, type DraftWrite } from '../../store/actions/save';
import { useStoreDispatch } from '../../store/hooks';
import { showToast } from '../../store/slices/toast';

/** Saves all or none. A refusal gives false, and opens Subscription or says why. */
export const useSaveAll = (
  groupId: string,
): ((writes: readonly DraftWrite[]) => boolean) => {
  const dispatch = useStoreDispatch();
  const navigation = useAppNavigation();
  return writes => {
    const refusal = dispatch(saveAll(writes));
    if (refusal?.limit) {
      navigation.navigate('Subscription', { limit: refusal.limit, groupId });
    } else if (refusal) {
      dispatch(showToast({ tone: 'error', text: refusal.message }));
    }
    return !refusal;
  };
};
