import type { AppStore } from "../atoms/appStore";
import { isPurchasePendingAtom } from "../atoms/purchaseAtoms";
import {
  isProAtom,
  loadStatusAtom,
  storedStateAtom,
} from "../atoms/storedStateAtoms";
import type { AppDependencies } from "../core/platform/appDependencies";
import { PRO_PRODUCT_ID, StoreUnreachable } from "../core/platform/billing";
import { createSerialQueue } from "../core/serialQueue";
import { toIsoString } from "../models/timestamp";
import type { CommandRunner } from "./commandRunner";

export type StoreOutcome =
  "purchased" | "pending" | "cancelled" | "notOwned" | "unreachable";

/** Store calls run outside the command queue, so a slow store never delays a ring. No command rejects. */
export function createEntitlementCommands(
  store: AppStore,
  runner: CommandRunner,
  { billing, crashReporter }: AppDependencies,
) {
  // Each comparison with the stored entitlement must follow the previous write.
  const enqueueWrite = createSerialQueue();
  let grantCount = 0;

  /** An unchanged answer writes nothing. A null `transactionId` is unknown, so it is not a change. */
  function writeEntitlement(pro: boolean, transactionId: string | null) {
    return enqueueWrite(async () => {
      const stored = store.get(storedStateAtom).entitlement;
      const isUnchanged =
        stored?.pro === pro &&
        (transactionId === null ||
          transactionId === stored.originalTransactionId);
      if (isUnchanged) {
        return;
      }
      await runner.runUpdate((state, { nowMs }) => ({
        ...state,
        entitlement: {
          pro,
          productId: PRO_PRODUCT_ID,
          originalTransactionId: transactionId,
          verifiedAt: toIsoString(nowMs),
        },
      }));
    });
  }

  function grantPro(transactionId: string | null) {
    grantCount += 1;
    store.set(isPurchasePendingAtom, false);
    return writeEntitlement(true, transactionId);
  }

  /** An answer is stale if Pro was granted after its request started. */
  async function revokePro(grantCountAtRequest: number) {
    if (grantCount === grantCountAtRequest) {
      await writeEntitlement(false, null);
    }
  }

  function handleStoreError(error: unknown): "unreachable" {
    if (!(error instanceof StoreUnreachable)) {
      crashReporter.record(error);
    }
    return "unreachable";
  }

  /** A cache without the purchase counts against Pro only after the store has proved reachable. */
  async function getConfirmedOwnership() {
    const ownership = await billing.getOwnership(PRO_PRODUCT_ID);
    const isConclusive =
      ownership.status === "purchased" || ownership.status === "revoked";
    if (isConclusive || !store.get(isProAtom)) {
      return ownership;
    }
    await billing.getProduct();
    return billing.getOwnership(PRO_PRODUCT_ID);
  }

  async function refreshEntitlement() {
    if (store.get(loadStatusAtom) !== "loaded") {
      return;
    }
    const grantCountAtRequest = grantCount;
    const ownership = await getConfirmedOwnership();
    store.set(isPurchasePendingAtom, ownership.status === "pending");
    if (ownership.status === "purchased") {
      await grantPro(ownership.receipt.originalTransactionId);
    } else if (store.get(isProAtom)) {
      await revokePro(grantCountAtRequest);
    }
  }

  async function buyPro(): Promise<StoreOutcome> {
    const result = await billing.buy(PRO_PRODUCT_ID);
    if (result.status === "purchased") {
      await grantPro(result.receipt.originalTransactionId);
    } else if (result.status === "pending") {
      store.set(isPurchasePendingAtom, true);
    }
    return result.status;
  }

  async function restorePurchases(): Promise<StoreOutcome> {
    const grantCountAtRequest = grantCount;
    const productIds = await billing.restore();
    if (productIds === null) {
      return "cancelled";
    }
    if (!productIds.includes(PRO_PRODUCT_ID)) {
      await revokePro(grantCountAtRequest);
      return "notOwned";
    }
    // The next refresh supplies the transaction id.
    await grantPro(null);
    return "purchased";
  }

  return {
    getProProduct: () => billing.getProduct().catch(handleStoreError),
    refreshEntitlement: () => refreshEntitlement().catch(handleStoreError),
    buyPro: () => buyPro().catch(handleStoreError),
    restorePurchases: () => restorePurchases().catch(handleStoreError),
  };
}
