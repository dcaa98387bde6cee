import type { Tier } from '@league/rules';
import { useMemo } from 'react';
import { useStoreDispatch, useStoreSelector } from '../store/hooks';
import type { BillingService } from './BillingService';
import { localBilling } from './localBilling';

/** The one place that chooses the service. `tier` follows purchases made on other phones too. */
export const useBilling = (): { billing: BillingService; tier: Tier } => {
  const dispatch = useStoreDispatch();
  const billing = useMemo(() => dispatch(localBilling), [dispatch]);
  return { billing, tier: useStoreSelector(() => billing.getTier()) };
};
