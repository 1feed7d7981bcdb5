import type { Subscribe } from './subscription';

export interface PurchaseResult {
  rollerUnlocked: boolean;
  /** Null unless `rollerUnlocked`. */
  purchaseToken: string | null;
  /** A payment has started and has not completed. */
  isPending: boolean;
}

/**
 * Acknowledges each completed purchase that it reports. A failure rejects with
 * `billing-unavailable` or `billing-failed`.
 */
export interface Billing {
  /** Returns the price as the store formats it for the user's country. */
  getPrice: () => Promise<string>;
  /** Also rejects with `purchase-cancelled`. */
  buy: () => Promise<PurchaseResult>;
  /** Queries the account's purchases, without user interaction. */
  restore: () => Promise<PurchaseResult>;
  /** Reports a purchase that completes outside `buy`, such as a pending payment. */
  subscribe: Subscribe<PurchaseResult>;
}
