import type { Unsubscribe } from "./types";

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
  | { status: "pending" }
  | { status: "cancelled" };

/** The store was offline, refused the call or did not answer within 10 s. */
export class StoreUnreachable extends Error {
  override name = "StoreUnreachable";
}

/** The app store's billing. Each promise can reject with `StoreUnreachable`. */
export interface Billing {
  getProduct(): Promise<Product>;
  buy(productId: string): Promise<PurchaseResult>;
  /** Resolves with the owned product ids. */
  restore(): Promise<string[]>;
  /** Calls `listener` when a purchase completes or is revoked outside `buy`. */
  addChangeListener(listener: () => void): Unsubscribe;
}
