import { createStore, type StoreApi } from 'zustand';
import { CodedError } from '@/services/CodedError';
import type { Billing, PurchaseResult } from '@/services/dependencies/billing';
import { createEmitter, type Emitter } from './emitter';
import { createResponseGate, type ResponseGate } from './responseGate';

/** `unavailable` fails every call; the others decide the result of `buy`. */
export type BillingOutcome = 'success' | 'cancel' | 'error' | 'pending' | 'unavailable';
export type Ownership = 'none' | 'pending' | 'owned';

export const FAKE_PURCHASE_TOKEN = 'fake-purchase-token';

export interface FakeBilling extends Billing {
  /** The store account, which outlives a reinstall. */
  account: StoreApi<{ ownership: Ownership }>;
  emitter: Emitter<PurchaseResult>;
  outcome: BillingOutcome;
  /** True makes `restore` reject with `billing-failed`. */
  isRestoreFailing: boolean;
  calls: ('getPrice' | 'buy' | 'restore')[];
  priceGate: ResponseGate;
  buyGate: ResponseGate;
  /** A held `restore` returns the ownership at the time of the call. */
  restoreGate: ResponseGate;
  /** Emits no event, like a refund or a purchase on another device. */
  setOwnership: (ownership: Ownership) => void;
  completePendingPurchase: () => void;
}

export function createFakeBilling(isOnline: () => boolean = () => true): FakeBilling {
  const account = createStore<{ ownership: Ownership }>(() => ({ ownership: 'none' }));
  const emitter = createEmitter<PurchaseResult>();

  function readPurchase(): PurchaseResult {
    const { ownership } = account.getState();
    return {
      rollerUnlocked: ownership === 'owned',
      purchaseToken: ownership === 'owned' ? FAKE_PURCHASE_TOKEN : null,
      isPending: ownership === 'pending',
    };
  }

  async function callStore(call: FakeBilling['calls'][number], gate: ResponseGate): Promise<void> {
    billing.calls.push(call);
    await gate.waitUntilOpen();
    if (billing.outcome === 'unavailable' || !isOnline()) {
      throw new CodedError('billing-unavailable', `The store is unavailable for ${call}.`);
    }
  }

  const billing: FakeBilling = {
    account,
    emitter,
    outcome: 'success',
    isRestoreFailing: false,
    calls: [],
    priceGate: createResponseGate(),
    buyGate: createResponseGate(),
    restoreGate: createResponseGate(),
    subscribe: emitter.subscribe,
    setOwnership(ownership) {
      account.setState({ ownership });
    },
    completePendingPurchase() {
      billing.setOwnership('owned');
      emitter.emit(readPurchase());
    },
    async getPrice() {
      await callStore('getPrice', billing.priceGate);
      return '$2.99';
    },
    async buy() {
      await callStore('buy', billing.buyGate);
      const { outcome } = billing;
      if (outcome === 'cancel') throw new CodedError('purchase-cancelled', 'outcome is cancel.');
      if (outcome === 'error') throw new CodedError('billing-failed', 'outcome is error.');
      if (account.getState().ownership !== 'owned') {
        billing.setOwnership(outcome === 'pending' ? 'pending' : 'owned');
      }
      return readPurchase();
    },
    async restore() {
      const purchase = readPurchase();
      await callStore('restore', billing.restoreGate);
      if (billing.isRestoreFailing) {
        throw new CodedError('billing-failed', 'isRestoreFailing is true.');
      }
      return purchase;
    },
  };
  return billing;
}
