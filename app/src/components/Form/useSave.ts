import type { RecordKind, Refusal } from '@league/rules';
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

/** True with no refusal. Otherwise it opens Subscription, or says why. */
export const useVerdict = (
  groupId?: string,
): ((refusal: Refusal | null) => boolean) => {
  const dispatch = useStoreDispatch();
  const navigation = useAppNavigation();
  return refusal => {
    if (refusal?.limit) {
      navigation.navigate('Subscription', { limit: refusal.limit, groupId });
    } else if (refusal) {
      dispatch(showToast({ tone: 'error', text: refusal.message }));
    }
    return !refusal;
  };
};

/** Saves a record. A refusal gives false, and is shown. */
export const useSave = (groupId?: string): Save => {
  const dispatch = useStoreDispatch();
  const isAccepted = useVerdict(groupId);
  return async (kind, record) =>
    isAccepted(await dispatch(loadAndSave([{ kind, record } as DraftWrite])));
};
