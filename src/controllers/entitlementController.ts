import { hasErrorCode } from '@/services/CodedError';
import type { Billing, PurchaseResult } from '@/services/dependencies/billing';
import type { SecureStorage } from '@/services/dependencies/secureStorage';
import type { Preferences } from '@/services/storage/storageTypes';
import type { Stores } from '@/stores/createStores';
import type { PurchaseStatus } from '@/stores/entitlementStore';
import { subscribeToActivityVisibility } from '@/stores/visibility';
import type {
  EntitlementController,
  NavigationController,
  SettingsController,
  ToastController,
} from './controllerTypes';
import { createEntitlementRecord } from './entitlementRecord';

interface Options {
  stores: Stores;
  billing: Billing;
  secureStorage: SecureStorage;
  preferences: Preferences;
  settings: SettingsController;
  navigation: NavigationController;
  toast: ToastController;
}

/** `inconclusive` is a result without the product that is too unreliable to revoke it. */
type QueryOutcome = 'owned' | 'pending' | 'not-owned' | 'inconclusive';

const STATUS_BY_RESTORE_OUTCOME: Record<QueryOutcome, PurchaseStatus> = {
  owned: 'idle',
  pending: 'pending',
  'not-owned': 'nothing-to-restore',
  inconclusive: 'restore-failed',
};

export function createEntitlementController(
  options: Options,
): EntitlementController & { loadEntitlement: () => Promise<void> } {
  const { stores, billing, settings, navigation, toast } = options;
  const record = createEntitlementRecord(options.preferences, options.secureStorage);
  /** Increases when a purchase starts, reports a result or is found, so that a query detects an overlap. */
  let purchaseEventCount = 0;

  const isUnlocked = (): boolean => stores.entitlement.getState().rollerUnlocked;
  const isNetworkValidated = (): boolean => stores.device.getState().isNetworkValidated;
  const getStatus = (): PurchaseStatus => stores.entitlement.getState().purchaseStatus;
  const isBusy = (): boolean => getStatus() === 'purchasing' || getStatus() === 'restoring';

  function setStatus(purchaseStatus: PurchaseStatus): void {
    stores.entitlement.setState({ purchaseStatus });
  }

  function grantRoller({ purchaseToken }: PurchaseResult): void {
    purchaseEventCount += 1;
    stores.entitlement.setState({ rollerUnlocked: true });
    record.saveVerification(purchaseToken);
  }

  function revokeRoller(): void {
    settings.saveSettings({ mode: 'list' });
    stores.entitlement.setState({ rollerUnlocked: false });
    record.saveVerification(null);
    if (stores.navigation.getState().currentScreen === 'Premium') void loadPrice();
    toast.showToast('Google Play no longer lists your purchase, so the roller is locked.');
  }

  async function queryPurchases(): Promise<QueryOutcome> {
    const initialEventCount = purchaseEventCount;
    const couldRevokeAtStart = isNetworkValidated() && getStatus() !== 'purchasing';
    const result = await billing.restore().catch(() => null);
    if (result === null) return 'inconclusive';
    if (result.rollerUnlocked) {
      grantRoller(result);
      return 'owned';
    }
    // Offline, Play answers from a cache that can be empty for an owner.
    const canRevoke =
      couldRevokeAtStart && isNetworkValidated() && purchaseEventCount === initialEventCount;
    if (canRevoke && isUnlocked()) revokeRoller();
    if (result.isPending) return 'pending';
    return canRevoke ? 'not-owned' : 'inconclusive';
  }

  async function verifyEntitlement(): Promise<void> {
    if (!record.hasOpenedPremium()) return;
    const outcome = await queryPurchases();
    if (outcome === 'inconclusive' || isBusy()) return;
    if (outcome === 'pending') setStatus('pending');
    else if (getStatus() === 'pending') setStatus('idle');
  }

  function completePurchase(result: PurchaseResult): void {
    grantRoller(result);
    settings.saveSettings({ mode: 'roller' });
    setStatus('idle');
  }

  async function runPurchase(): Promise<void> {
    purchaseEventCount += 1;
    setStatus('purchasing');
    try {
      const result = await billing.buy();
      if (result.rollerUnlocked) completePurchase(result);
      else setStatus(result.isPending ? 'pending' : 'purchase-failed');
    } catch (error) {
      setStatus(hasErrorCode(error, 'purchase-cancelled') ? 'idle' : 'purchase-failed');
    }
  }

  async function runRestore(): Promise<void> {
    setStatus('restoring');
    const outcome = await queryPurchases();
    if (outcome === 'owned') settings.saveSettings({ mode: 'roller' });
    setStatus(STATUS_BY_RESTORE_OUTCOME[outcome]);
  }

  async function loadPrice(): Promise<void> {
    stores.entitlement.setState({ price: { status: 'loading' } });
    try {
      const text = await billing.getPrice();
      stores.entitlement.setState({ price: { status: 'loaded', text } });
    } catch {
      stores.entitlement.setState({ price: { status: 'unavailable' } });
    }
  }

  billing.subscribe((result) => {
    purchaseEventCount += 1;
    if (!result.rollerUnlocked || isUnlocked()) return;
    completePurchase(result);
    if (stores.navigation.getState().currentScreen === 'Premium') return;
    toast.showToast('Your payment went through. The roller is unlocked.');
  });

  return {
    async loadEntitlement() {
      const { rollerUnlocked } = await record.loadRecord();
      stores.entitlement.setState({ rollerUnlocked });
      if (!rollerUnlocked && stores.settings.getState().mode === 'roller') {
        settings.saveSettings({ mode: 'list' });
      }
      subscribeToActivityVisibility(stores, (isActivityVisible) => {
        if (isActivityVisible) void verifyEntitlement();
      });
      void verifyEntitlement();
    },
    chooseMode(mode) {
      if (mode === 'roller' && !isUnlocked()) navigation.openScreen({ name: 'Premium' });
      else settings.saveSettings({ mode });
    },
    loadOffer() {
      record.markPremiumOpened();
      if (!isBusy() && getStatus() !== 'pending') setStatus('idle');
      if (!isUnlocked()) void loadPrice();
    },
    buyRoller() {
      if (!isBusy()) void runPurchase();
    },
    restorePurchase() {
      if (!isBusy()) void runRestore();
    },
  };
}
