import {
  PRO_PRODUCT_ID,
  StoreUnreachable,
} from "../../../../src/core/platform/billing";
import { createStoreBilling } from "../../../../src/core/platform/device/storeBilling";

const PRODUCT = { productId: PRO_PRODUCT_ID, localizedPrice: "5,49 €" };
const RECEIPT = { productId: PRO_PRODUCT_ID, originalTransactionId: "GPA.1" };
const PURCHASE = { ...RECEIPT, state: "purchased" };

function createBilling(purchases = [PURCHASE]) {
  jest.useFakeTimers();
  const listeners = new Set<() => void>();
  const nativeModule = {
    getProduct: jest.fn().mockResolvedValue(JSON.stringify(PRODUCT)),
    purchaseProduct: jest.fn().mockResolvedValue("purchased"),
    listPurchases: jest.fn().mockResolvedValue(JSON.stringify(purchases)),
    syncPurchases: jest.fn().mockResolvedValue("synced"),
    onPurchasesChanged(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
  return {
    billing: createStoreBilling(nativeModule),
    nativeModule,
    emitChange: () => listeners.forEach((listener) => listener()),
  };
}

function resolveAfter(delayMs: number, value: string) {
  return new Promise((resolve) => setTimeout(resolve, delayMs, value));
}

it("returns the store's localized price", async () => {
  expect(await createBilling().billing.getProduct()).toEqual(PRODUCT);
});

describe("buy", () => {
  it("returns the receipt of a purchase", async () => {
    const result = await createBilling().billing.buy(PRO_PRODUCT_ID);

    expect(result).toEqual({ status: "purchased", receipt: RECEIPT });
  });

  it.each(["pending", "cancelled"])("returns the status %s", async (status) => {
    const { billing, nativeModule } = createBilling([]);
    nativeModule.purchaseProduct.mockResolvedValue(status);

    expect(await billing.buy(PRO_PRODUCT_ID)).toEqual({ status });
  });

  it("succeeds when the receipt lookup fails after the payment", async () => {
    const { billing, nativeModule } = createBilling();
    nativeModule.listPurchases.mockRejectedValue(new Error("Disconnected"));

    expect(await billing.buy(PRO_PRODUCT_ID)).toEqual({
      status: "purchased",
      receipt: { ...RECEIPT, originalTransactionId: null },
    });
  });
});

describe("restore", () => {
  it.each([
    ["purchased", [PRO_PRODUCT_ID]],
    ["pending", []],
    ["revoked", []],
  ])("maps a %s product to %j", async (state, expectedIds) => {
    const { billing } = createBilling([{ ...RECEIPT, state }]);

    expect(await billing.restore()).toEqual(expectedIds);
  });

  it("returns null when the user cancels the sign-in", async () => {
    const { billing, nativeModule } = createBilling([]);
    nativeModule.syncPurchases.mockResolvedValue("cancelled");

    expect(await billing.restore()).toBeNull();
  });
});

describe("getOwnership", () => {
  it.each([
    [{ status: "purchased", receipt: RECEIPT }, PURCHASE],
    [{ status: "pending" }, { ...RECEIPT, state: "pending" }],
    [{ status: "revoked" }, { ...RECEIPT, state: "revoked" }],
    [{ status: "absent" }, { ...PURCHASE, productId: "other" }],
  ])("returns %j", async (expectedOwnership, purchase) => {
    const { billing } = createBilling([purchase]);

    expect(await billing.getOwnership(PRO_PRODUCT_ID)).toEqual(
      expectedOwnership,
    );
  });

  it("shows no sign-in sheet", async () => {
    const { billing, nativeModule } = createBilling([]);

    await billing.getOwnership(PRO_PRODUCT_ID);

    expect(nativeModule.syncPurchases).not.toHaveBeenCalled();
  });
});

it.each([
  ["getProduct", "getProduct"],
  ["buy", "purchaseProduct"],
  ["restore", "syncPurchases"],
  ["getOwnership", "listPurchases"],
])(
  "rejects %s with StoreUnreachable when the native %s rejects",
  async (method, nativeMethod) => {
    const { billing, nativeModule } = createBilling();
    nativeModule[nativeMethod].mockRejectedValue(new Error("Offline"));

    await expect(billing[method](PRO_PRODUCT_ID)).rejects.toThrow(
      StoreUnreachable,
    );
  },
);

it.each([
  ["getProduct", "getProduct"],
  ["buy", "getProduct"],
  ["restore", "getProduct"],
  ["getOwnership", "listPurchases"],
])(
  "rejects %s with StoreUnreachable after 10 s",
  async (method, nativeMethod) => {
    const { billing, nativeModule } = createBilling();
    nativeModule[nativeMethod].mockReturnValue(resolveAfter(10_001, ""));

    const rejection = billing[method](PRO_PRODUCT_ID).catch((error) => error);
    await jest.advanceTimersByTimeAsync(10_000);

    expect(await rejection).toBeInstanceOf(StoreUnreachable);
  },
);

it.each([
  [
    "buy",
    "purchaseProduct",
    "purchased",
    { status: "purchased", receipt: RECEIPT },
  ],
  ["restore", "syncPurchases", "synced", [PRO_PRODUCT_ID]],
])(
  "applies no timeout to the sheet of %s",
  async (method, nativeMethod, nativeResult, expectedResult) => {
    const { billing, nativeModule } = createBilling();
    nativeModule[nativeMethod].mockReturnValue(
      resolveAfter(120_000, nativeResult),
    );

    const result = billing[method](PRO_PRODUCT_ID);
    await jest.advanceTimersByTimeAsync(120_000);

    expect(await result).toEqual(expectedResult);
  },
);

it("forwards change events until the listener unsubscribes", () => {
  const { billing, emitChange } = createBilling();
  const listener = jest.fn();
  const unsubscribe = billing.addChangeListener(listener);

  emitChange();
  unsubscribe();
  emitChange();

  expect(listener).toHaveBeenCalledTimes(1);
});
