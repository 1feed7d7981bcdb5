import { createStore, type StoreApi } from 'zustand';

type Price = { status: 'loading' } | { status: 'loaded'; text: string } | { status: 'unavailable' };

export type PurchaseStatus =
  | 'idle'
  | 'purchasing'
  | 'restoring'
  | 'pending'
  | 'purchase-failed'
  | 'restore-failed'
  | 'nothing-to-restore';

export interface EntitlementStoreState {
  rollerUnlocked: boolean;
  price: Price;
  purchaseStatus: PurchaseStatus;
}

export function createEntitlementStore(): StoreApi<EntitlementStoreState> {
  return createStore<EntitlementStoreState>(() => ({
    rollerUnlocked: false,
    price: { status: 'loading' },
    purchaseStatus: 'idle',
  }));
}
