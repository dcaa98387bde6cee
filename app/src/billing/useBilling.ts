import type { Tier } from '@league/rules';
import { useEffect, useMemo } from 'react';
import { syncNow } from '../store/actions/session';
import { useStoreDispatch, useStoreSelector } from '../store/hooks';
import type { BillingService } from './BillingService';
import { localBilling } from './localBilling';

/** The one place that chooses the service. It syncs, since another phone may have changed `tier`. */
export const useBilling = (): { billing: BillingService; tier: Tier } => {
  const dispatch = useStoreDispatch();
  const billing = useMemo(() => dispatch(localBilling), [dispatch]);
  useEffect(() => {
    dispatch(syncNow());
  }, [dispatch]);
  return { billing, tier: useStoreSelector(() => billing.getTier()) };
};
