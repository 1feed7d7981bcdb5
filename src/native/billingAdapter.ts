import { CodedError } from '@/services/CodedError';
import type { Billing, PurchaseResult } from '@/services/dependencies/billing';
import type { Purchase, Spec } from './specs/NativeBilling';
import { subscribeToEvent } from './subscribeToEvent';

/** The id of the one-time product in the Play Console. */
const ROLLER_PRODUCT_ID = 'focused_roller';

function isEmptyResult(result: PurchaseResult): boolean {
  return !result.rollerUnlocked && !result.isPending;
}

export function createBillingAdapter(nativeModule: Spec): Billing {
  // Not awaited, so that it cannot delay or withhold the unlock. The next query retries a failure.
  function acknowledgePurchase({ purchaseToken }: Purchase): void {
    nativeModule.acknowledgePurchase(purchaseToken).catch((error: unknown) => {
      console.warn(`Could not acknowledge the purchase of ${ROLLER_PRODUCT_ID}`, error);
    });
  }

  function processPurchases(allPurchases: Purchase[]): PurchaseResult {
    const purchases = allPurchases.filter(({ productIds }) =>
      productIds.includes(ROLLER_PRODUCT_ID),
    );
    const completedPurchase = purchases.find(({ state }) => state === 'purchased');
    if (!completedPurchase) {
      const isPending = purchases.some(({ state }) => state === 'pending');
      return { rollerUnlocked: false, purchaseToken: null, isPending };
    }
    if (!completedPurchase.isAcknowledged) acknowledgePurchase(completedPurchase);
    return {
      rollerUnlocked: true,
      purchaseToken: completedPurchase.purchaseToken,
      isPending: false,
    };
  }

  return {
    getPrice: () => nativeModule.queryPrice(ROLLER_PRODUCT_ID),
    buy: async () => {
      const result = processPurchases(await nativeModule.launchPurchaseFlow(ROLLER_PRODUCT_ID));
      if (isEmptyResult(result)) {
        throw new CodedError(
          'billing-failed',
          `The purchase flow ended without a purchase of ${ROLLER_PRODUCT_ID}`,
        );
      }
      return result;
    },
    restore: async () => processPurchases(await nativeModule.queryPurchases()),
    subscribe: (listener) =>
      subscribeToEvent(nativeModule, nativeModule.onPurchasesUpdate, (purchases) => {
        // An update lists only the purchases that changed, so an empty result is not a refund.
        const result = processPurchases(purchases);
        if (!isEmptyResult(result)) listener(result);
      }),
  };
}
