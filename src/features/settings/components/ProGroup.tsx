import { useAtomValue, useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { isPurchasePendingAtom } from "../../../atoms/purchaseAtoms";
import { isProAtom } from "../../../atoms/storedStateAtoms";
import { showToastAtom } from "../../../atoms/toastAtoms";
import { ListGroup } from "../../../components/ListGroup";
import { ListRow } from "../../../components/ListRow";
import { useServices } from "../../../hooks/useServices";
import { useStoreRequest } from "../../../hooks/useStoreRequest";
import { useAppTheme } from "../../../theme/theme";

const STATUS_ICONS = {
  free: "lock-outline",
  pending: "timer-sand",
  owned: "check-decagram",
};

interface ProGroupProps {
  onStatusPress(): void;
}

export function ProGroup({ onStatusPress }: ProGroupProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { commands } = useServices();
  const showToast = useSetAtom(showToastAtom);
  const unownedStatus = useAtomValue(isPurchasePendingAtom)
    ? "pending"
    : "free";
  const status = useAtomValue(isProAtom) ? "owned" : unownedStatus;
  const { isWaiting, runRequest } = useStoreRequest((outcome) => {
    if (outcome !== "cancelled") {
      showToast({ message: t(`purchase.outcome.${outcome}`) });
    }
  });

  return (
    <ListGroup>
      <ListRow
        icon={STATUS_ICONS[status]}
        title={t(`settings.pro.${status}.title`)}
        description={t(`settings.pro.${status}.description`)}
        onPress={onStatusPress}
      />
      <ListRow
        icon="restore"
        title={t("purchase.restore")}
        description={isWaiting ? t("purchase.waiting") : undefined}
        trailing={
          isWaiting && <ActivityIndicator aria-hidden color={colors.primary} />
        }
        onPress={() => runRequest(commands.restorePurchases)}
      />
    </ListGroup>
  );
}
