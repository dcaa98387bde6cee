import type { RecordKind } from '@league/rules';
import { useAppNavigation } from '../../navigation/hooks';
import {
  loadAndSave,
  type Draft,
  type DraftWrite,
} from '../../store/actions/save';
import { useStoreDispatch } from '../../store/hooks';
import { showToast } from '../../store/slices/toast';

type Save = <K extends RecordKind>(
  kind: K,
  record: Draft<K>,
) => Promise<boolean>;

/** Saves a record. A refusal gives false, and opens Subscription or says why. */
export const useSave = (groupId?: string): Save => {
  const dispatch = useStoreDispatch();
  const navigation = useAppNavigation();
  return async (kind, record) => {
    const refusal = await dispatch(
      loadAndSave([{ kind, record } as DraftWrite]),
    );
    if (refusal?.limit) {
      navigation.navigate('Subscription', { limit: refusal.limit, groupId });
    } else if (refusal) {
      dispatch(showToast({ tone: 'error', text: refusal.message }));
    }
    return !refusal;
  };
};
