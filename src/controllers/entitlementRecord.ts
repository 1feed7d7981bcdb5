import type { SecureStorage } from '@/services/dependencies/secureStorage';
import type { Preferences, StoredEntitlement } from '@/services/storage/storageTypes';

const PURCHASE_TOKEN_KEY = 'purchaseToken';

/** The persisted entitlement. The token goes to secure storage only. No function rejects. */
interface EntitlementRecord {
  loadRecord: () => Promise<StoredEntitlement>;
  hasOpenedPremium: () => boolean;
  markPremiumOpened: () => void;
  /** Stores the result of a verification; `purchaseToken` is null when the roller is not owned. */
  saveVerification: (purchaseToken: string | null) => void;
}

export function createEntitlementRecord(
  preferences: Preferences,
  secureStorage: SecureStorage,
): EntitlementRecord {
  let record: StoredEntitlement = {
    rollerUnlocked: false,
    verifiedAt: null,
    hasOpenedPremium: false,
  };

  // Google Play holds the purchase, and each verification writes both stores again. A failed
  // write therefore needs no action from the user.
  function saveRecord(changes: Partial<StoredEntitlement>): void {
    record = { ...record, ...changes };
    preferences.writeEntitlement(record).catch(() => undefined);
  }

  function saveToken(purchaseToken: string | null): void {
    const write =
      purchaseToken === null
        ? secureStorage.removeItem(PURCHASE_TOKEN_KEY)
        : secureStorage.setItem(PURCHASE_TOKEN_KEY, purchaseToken);
    write.catch(() => undefined);
  }

  /** The token exists only between a verified purchase and its revocation. */
  async function deriveRecordFromToken(): Promise<StoredEntitlement> {
    const hasToken = (await secureStorage.getItem(PURCHASE_TOKEN_KEY).catch(() => null)) !== null;
    return { rollerUnlocked: hasToken, verifiedAt: null, hasOpenedPremium: hasToken };
  }

  return {
    async loadRecord() {
      const storedRecord = await preferences.readEntitlement().catch(() => null);
      record = storedRecord ?? (await deriveRecordFromToken());
      return record;
    },
    hasOpenedPremium: () => record.hasOpenedPremium,
    markPremiumOpened() {
      if (!record.hasOpenedPremium) saveRecord({ hasOpenedPremium: true });
    },
    saveVerification(purchaseToken) {
      const rollerUnlocked = purchaseToken !== null;
      saveRecord({ rollerUnlocked, verifiedAt: Date.now(), hasOpenedPremium: true });
      saveToken(purchaseToken);
    },
  };
}
