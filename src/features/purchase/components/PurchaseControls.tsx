import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { isPurchasePendingAtom } from "../../../atoms/purchaseAtoms";
import { NoticeBanner } from "../../../components/NoticeBanner";
import { TextButton } from "../../../components/TextButton";
import { TileButton } from "../../../components/TileButton";
import { useAnnouncement } from "../../../hooks/useAnnouncement";
import { useServices } from "../../../hooks/useServices";
import { useStoreRequest } from "../../../hooks/useStoreRequest";
import type { StoreOutcome } from "../../../services/entitlementCommands";
import { spacing } from "../../../theme/spacing";
import { useProProduct } from "../hooks/useProProduct";
import { WaitingIndicator } from "./WaitingIndicator";

const NOTICE_STYLES = {
  unreachable: { tone: "error", icon: "cloud-off-outline" },
  pending: { tone: "warning", icon: "timer-sand" },
  notOwned: { tone: "warning", icon: "information-outline" },
} as const;

/** Buy and Restore, under the outcome of the last store request. */
export function PurchaseControls() {
  const { t } = useTranslation();
  const { commands } = useServices();
  const { product, reloadProduct } = useProProduct();
  const [outcome, setOutcome] = useState<StoreOutcome | null>(null);
  const { isWaiting, runRequest } = useStoreRequest(setOutcome);
  const isPending = useAtomValue(isPurchasePendingAtom);

  function startRequest(command: () => Promise<StoreOutcome>) {
    setOutcome(null);
    void runRequest(command);
  }

  function handleRetry() {
    setOutcome(null);
    reloadProduct();
  }

  function getNotice(): keyof typeof NOTICE_STYLES | null {
    if (outcome === "unreachable") {
      return outcome;
    }
    if (isPending) {
      return "pending";
    }
    if (outcome === "notOwned") {
      return outcome;
    }
    return product === "unreachable" && !isWaiting ? product : null;
  }

  function renderMainControl() {
    if (isWaiting) {
      return <WaitingIndicator label={t("purchase.waiting")} />;
    }
    if (isPending) {
      return null;
    }
    if (product === "loading") {
      return <WaitingIndicator label={t("purchase.loadingPrice")} />;
    }
    if (product === "unreachable") {
      return (
        <TileButton
          icon="refresh"
          label={t("common.retry")}
          onPress={handleRetry}
        />
      );
    }
    return (
      <TileButton
        icon="lock-open-variant"
        label={t("purchase.buy", { localizedPrice: product.localizedPrice })}
        onPress={() => startRequest(commands.buyPro)}
      />
    );
  }

  const notice = getNotice();
  const noticeMessage = notice === null ? "" : t(`purchase.outcome.${notice}`);
  useAnnouncement(noticeMessage);

  return (
    <>
      {notice !== null && (
        <View style={styles.notice}>
          <NoticeBanner {...NOTICE_STYLES[notice]} message={noticeMessage} />
        </View>
      )}
      {renderMainControl()}
      <TextButton
        label={t("purchase.restore")}
        onPress={() => startRequest(commands.restorePurchases)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.sm },
});
