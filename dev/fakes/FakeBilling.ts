import {
  type Billing,
  type Ownership,
  PRO_PRODUCT_ID,
  type Product,
  type PurchaseResult,
  STORE_TIMEOUT_MS,
  StoreUnreachable,
} from "../../src/core/platform/billing";
import type {
  KeyValueStorage,
  Unsubscribe,
} from "../../src/core/platform/types";
import { createStateRepository } from "../../src/core/storage/stateRepository";
import { hasPro } from "../../src/models/StoredState";

/** In `pending`, a purchase waits until `setOwned` approves or declines it. */
export const BILLING_MODES = [
  "ok",
  "cancel",
  "offline",
  "slow",
  "pending",
] as const;

export type BillingMode = (typeof BILLING_MODES)[number];

const PURCHASE = {
  status: "purchased",
  receipt: {
    productId: PRO_PRODUCT_ID,
    originalTransactionId: "transaction-1",
  },
} as const;

export class FakeBilling implements Billing {
  /** Plain data, so the preview can store it. */
  readonly state = {
    mode: "ok" as BillingMode,
    isOwned: false,
    isPending: false,
  };
  buyCallCount = 0;
  private readonly listeners = new Set<() => void>();

  constructor(isOwned = false) {
    this.state.isOwned = isOwned;
  }

  async getProduct(): Promise<Product> {
    await this.connectToStore();
    return { productId: PRO_PRODUCT_ID, localizedPrice: "$4.99" };
  }

  async buy(): Promise<PurchaseResult> {
    this.buyCallCount += 1;
    await this.connectToStore();
    if (this.state.mode === "cancel") {
      return { status: "cancelled" };
    }
    if (this.state.mode === "pending" && !this.state.isOwned) {
      this.state.isPending = true;
      return { status: "pending" };
    }
    this.state.isOwned = true;
    return PURCHASE;
  }

  async restore(): Promise<string[] | null> {
    await this.connectToStore();
    if (this.state.mode === "cancel") {
      return null;
    }
    return this.state.isOwned ? [PRO_PRODUCT_ID] : [];
  }

  async getOwnership(): Promise<Ownership> {
    // The device cache also answers offline.
    if (this.state.mode !== "offline") {
      await this.connectToStore();
    }
    if (this.state.isOwned) {
      return PURCHASE;
    }
    return { status: this.state.isPending ? "pending" : "absent" };
  }

  addChangeListener(listener: () => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  setMode(mode: BillingMode): void {
    this.state.mode = mode;
  }

  /** Completes or refunds a purchase outside the app, with a change event. */
  setOwned(isOwned: boolean): void {
    this.state.isOwned = isOwned;
    this.state.isPending = false;
    this.listeners.forEach((listener) => listener());
  }

  /** Makes the store agree with the app's stored entitlement, so a launch is not a refund. */
  async copyStoredEntitlement(storage: KeyValueStorage): Promise<void> {
    const storedState = await createStateRepository(storage).readState();
    this.setOwned(hasPro(storedState));
  }

  private async connectToStore(): Promise<void> {
    const { mode } = this.state;
    if (mode === "slow") {
      await new Promise((resolve) => setTimeout(resolve, STORE_TIMEOUT_MS));
    }
    if (mode === "slow" || mode === "offline") {
      throw new StoreUnreachable(`FakeBilling is in mode ${mode}`);
    }
  }
}
