import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export interface Purchase {
  productIds: string[];
  purchaseToken: string;
  state: 'purchased' | 'pending' | 'unspecified';
  isAcknowledged: boolean;
}

export interface Spec extends TurboModule {
  /** Reports purchases that change while no purchase flow is running. */
  readonly onPurchasesUpdate: CodegenTypes.EventEmitter<Purchase[]>;
  /** Does not create the Play Billing client. */
  startEventForwarding(): void;
  queryPrice(productId: string): Promise<string>;
  /** Returns the account's purchases when it already owns `productId`. */
  launchPurchaseFlow(productId: string): Promise<Purchase[]>;
  queryPurchases(): Promise<Purchase[]>;
  acknowledgePurchase(purchaseToken: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('CuelineBilling');
