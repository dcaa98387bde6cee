import { saveAll, type DraftWrite } from '../../store/actions/save';
import { useStoreDispatch } from '../../store/hooks';
import { useVerdict } from './useSave';

/** Saves all or none, within the tap. A refusal gives false, and is shown. */
export const useSaveAll = (
  groupId: string,
): ((writes: readonly DraftWrite[]) => boolean) => {
  const dispatch = useStoreDispatch();
  const isAccepted = useVerdict(groupId);
  return writes => isAccepted(dispatch(saveAll(writes)));
};
