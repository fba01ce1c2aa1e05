import {
  type CodegenTypes,
  type TurboModule,
  TurboModuleRegistry,
} from "react-native";

/** Google Play Billing or StoreKit 2. Native code acknowledges or finishes each purchase. */
export interface Spec extends TurboModule {
  /**
   * Resolves with JSON: `{ productId, localizedPrice }`.
   * Rejects without a network connection, even if the store has a cached answer.
   */
  getProduct(productId: string): Promise<string>;
  /** Resolves with "purchased", "pending" or "cancelled". An owned product is "purchased". */
  purchaseProduct(productId: string): Promise<string>;
  /**
   * Resolves with JSON from the device cache: `[{ productId, originalTransactionId, state }]`.
   * `originalTransactionId` is a string or null. `state` is "purchased", "pending" or "revoked".
   */
  listPurchases(): Promise<string>;
  /** Refreshes the device cache. Resolves with "synced" or "cancelled". Rejects offline. */
  syncPurchases(): Promise<string>;
  readonly onPurchasesChanged: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("NativeBilling");
