import type { BillingOutcome } from '../fakeBilling';
import type { Scenario, Scenarios } from '../preview/scenario';

const BUY_LABEL = 'Buy for';
const RESTORE_LABEL = 'Restore purchase';

function createPurchaseScenario(outcome: BillingOutcome, expectedText: string): Scenario {
  return {
    screen: 'Premium',
    prepare: ({ billing }) => {
      billing.outcome = outcome;
    },
    run: async ({ ui }) => {
      await ui.press(BUY_LABEL);
      await ui.waitFor(expectedText);
    },
  };
}

export const scenarios: Scenarios = {
  premium: { screen: 'Premium' },
  'premium-from-overlay': {
    overlay: 'expanded',
    run: ({ ui }) => ui.press('Switch to roller'),
  },
  'premium-loading-price': {
    screen: 'Premium',
    prepare: ({ billing }) => {
      billing.priceGate.hold();
    },
  },
  'premium-store-unavailable': {
    screen: 'Premium',
    prepare: ({ billing }) => {
      billing.outcome = 'unavailable';
    },
  },
  'premium-purchasing': {
    screen: 'Premium',
    prepare: ({ billing }) => {
      billing.buyGate.hold();
    },
    run: ({ ui }) => ui.press(BUY_LABEL),
  },
  'premium-pending': createPurchaseScenario('pending', 'Payment pending'),
  'premium-cancelled': createPurchaseScenario('cancel', 'Pay once'),
  'premium-failed': createPurchaseScenario('error', "The purchase didn't finish"),
  'premium-owned': createPurchaseScenario('success', 'Show the roller'),
  'premium-restoring': {
    screen: 'Premium',
    prepare: ({ billing }) => {
      billing.restoreGate.hold();
    },
    run: ({ ui }) => ui.press(RESTORE_LABEL),
  },
  'premium-nothing-to-restore': { screen: 'Premium', run: ({ ui }) => ui.press(RESTORE_LABEL) },
  'premium-restore-failed': {
    screen: 'Premium',
    prepare: ({ billing }) => {
      billing.isRestoreFailing = true;
    },
    run: ({ ui }) => ui.press(RESTORE_LABEL),
  },
  'premium-refunded': {
    isPremium: true,
    settings: { mode: 'roller' },
    overlay: 'expanded',
    run: ({ app, fakes }) => {
      fakes.billing.setOwnership('none');
      app.controllers.entitlement.restorePurchase();
    },
  },
};
