import * as v from "valibot";

import {
  type Billing,
  type Ownership,
  PRO_PRODUCT_ID,
  type Receipt,
  STORE_TIMEOUT_MS,
  StoreUnreachable,
} from "../billing";
import type { Spec } from "../native/NativeBilling";

const productSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ productId: v.string(), localizedPrice: v.string() }),
);
const purchaseListSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.array(
    v.object({
      productId: v.string(),
      originalTransactionId: v.nullable(v.string()),
      state: v.picklist(["purchased", "pending", "revoked"]),
    }),
  ),
);
const purchaseStatusSchema = v.picklist(["purchased", "pending", "cancelled"]);

function throwStoreUnreachable(cause: unknown): never {
  throw new StoreUnreachable(`The store call failed: ${String(cause)}`);
}

/** Rejects with `StoreUnreachable` if `response` rejects or exceeds `STORE_TIMEOUT_MS`. */
function waitForStore(response: Promise<string>): Promise<string> {
  return new Promise<string>((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No response within ${STORE_TIMEOUT_MS} ms`)),
      STORE_TIMEOUT_MS,
    );
    response.then(resolve, reject).finally(() => clearTimeout(timer));
  }).catch(throwStoreUnreachable);
}

/** Adapts Google Play Billing or StoreKit 2. */
export function createStoreBilling(nativeModule: Spec): Billing {
  async function getProduct() {
    const json = await waitForStore(nativeModule.getProduct(PRO_PRODUCT_ID));
    return v.parse(productSchema, json);
  }

  async function listPurchases() {
    const json = await waitForStore(nativeModule.listPurchases());
    return v.parse(purchaseListSchema, json);
  }

  /** A call that shows a sheet cannot have a timeout, so a product request detects a slow store first. */
  async function callWithSheet(call: () => Promise<string>): Promise<string> {
    await getProduct();
    return call().catch(throwStoreUnreachable);
  }

  /** The user has paid, so a failed lookup only leaves `originalTransactionId` null. */
  async function getReceipt(productId: string): Promise<Receipt> {
    const ownership = await getOwnership(productId).catch(() => null);
    return ownership?.status === "purchased"
      ? ownership.receipt
      : { productId, originalTransactionId: null };
  }

  async function getOwnership(productId: string): Promise<Ownership> {
    const purchases = await listPurchases();
    const purchase = purchases.find((record) => record.productId === productId);
    if (purchase === undefined) {
      return { status: "absent" };
    }
    const { state, ...receipt } = purchase;
    return state === "purchased"
      ? { status: state, receipt }
      : { status: state };
  }

  return {
    getProduct,
    getOwnership,

    async buy(productId) {
      const status = v.parse(
        purchaseStatusSchema,
        await callWithSheet(() => nativeModule.purchaseProduct(productId)),
      );
      return status === "purchased"
        ? { status, receipt: await getReceipt(productId) }
        : { status };
    },

    async restore() {
      const status = await callWithSheet(() => nativeModule.syncPurchases());
      if (status === "cancelled") {
        return null;
      }
      const purchases = await listPurchases();
      return purchases
        .filter(({ state }) => state === "purchased")
        .map(({ productId }) => productId);
    },

    addChangeListener(listener) {
      const subscription = nativeModule.onPurchasesChanged(listener);
      return () => subscription.remove();
    },
  };
}
