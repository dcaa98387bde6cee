import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { reasonNow } from '../../store/actions/queue';
import { useStoreDispatch, useStoreSelector } from '../../store/hooks';
import type { StuckWrite } from '../../sync/queue';

/** Why the write would be refused as things are now, or null once that has passed. */
export const useStuckReason = ({
  write,
  refusal,
}: StuckWrite): string | null => {
  const dispatch = useStoreDispatch();
  const [reason, setReason] = useState<string | null>(refusal.message);
  const isFocused = useIsFocused();
  // It follows pulls, not the ledger, into which checking loads a sheet.
  const cursor = useStoreSelector(state => state.replica.bookmark?.cursor);
  useEffect(() => {
    if (isFocused) {
      dispatch(reasonNow(write, refusal)).then(setReason, () => {});
    }
  }, [cursor, dispatch, isFocused, refusal, write]);
  return reason;
};
