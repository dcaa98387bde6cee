import type { Tier } from '@league/rules';

/** All that the app knows of billing. A failed call rejects with a `message` fit to show. */
export interface BillingService {
  getTier(): Tier;
  purchase(tier: Tier): Promise<void>;
  /** Brings back what the account has, as on a new phone. */
  restore(): Promise<void>;
}
