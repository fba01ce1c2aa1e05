import appManifest from "../../../app.json";
import type { Unsubscribe } from "./types";

export const PRO_PRODUCT_ID = appManifest.proProductId;
/** Limits each wait for the store, but not the time on its payment or sign-in sheet. */
export const STORE_TIMEOUT_MS = 10_000;

export interface Product {
  productId: string;
  localizedPrice: string;
}

export interface Receipt {
  productId: string;
  originalTransactionId: string | null;
}

export type PurchaseResult =
  | { status: "purchased"; receipt: Receipt }
  | { status: "pending" | "cancelled" };

/** `absent` means that the product is not owned, or that the device cache is empty. */
export type Ownership =
  | { status: "purchased"; receipt: Receipt }
  | { status: "pending" | "revoked" | "absent" };

/** The store was offline, refused the call or did not answer within `STORE_TIMEOUT_MS`. */
export class StoreUnreachable extends Error {
  override name = "StoreUnreachable";
}

/** The app store's billing. Each promise can reject with `StoreUnreachable`. */
export interface Billing {
  /** Returns Pro. It rejects offline, so a result shows that the store is reachable. */
  getProduct(): Promise<Product>;
  /** An owned product is `purchased` without a charge. */
  buy(productId: string): Promise<PurchaseResult>;
  /** Resolves with the owned product ids, or null if the user cancels the store's sign-in. */
  restore(): Promise<string[] | null>;
  /** Reads the store's cache on the device. It shows no sheet and works offline. */
  getOwnership(productId: string): Promise<Ownership>;
  /** Calls `listener` when a purchase completes or is revoked outside `buy`. */
  addChangeListener(listener: () => void): Unsubscribe;
}
