import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import {
  isProAtom,
  savedAlarmsAtom,
  userSettingsAtom,
} from "../../../../atoms/storedStateAtoms";
import {
  deliveryChecksAtom,
  permissionStatusAtom,
} from "../../../../atoms/systemAtoms";
import { NoticeBanner } from "../../../../components/NoticeBanner";
import { isOptionLocked } from "../../../../core/access/accessRules";
import type { AppNavigation } from "../../../../core/routes";
import { useServices } from "../../../../hooks/useServices";
import { spacing } from "../../../../theme/spacing";
import { PermissionBanner } from "../PermissionBanner";
import { MissedAlarmNotice } from "./MissedAlarmNotice";

export function ListNotices() {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const { commands } = useServices();
  const alarms = useAtomValue(savedAlarmsAtom);
  const isPro = useAtomValue(isProAtom);
  const { hasUnreadableData } = useAtomValue(userSettingsAtom);
  const isPermissionGranted = useAtomValue(permissionStatusAtom) === "granted";
  const hasDeliveryProblem = useAtomValue(deliveryChecksAtom).some(
    ({ status }) => status === "problem",
  );
  const hasEnabledAlarm = alarms.some(({ enabled }) => enabled);

  return (
    <View style={styles.notices}>
      {hasEnabledAlarm && !isPermissionGranted && <PermissionBanner />}
      {hasEnabledAlarm && isPermissionGranted && hasDeliveryProblem && (
        <NoticeBanner
          tone="warning"
          icon="alert"
          message={t("alarm.notices.deliveryProblem")}
          actions={[
            {
              label: t("alarm.notices.review"),
              onPress: () => navigation.navigate("DeliveryChecks"),
            },
          ]}
        />
      )}
      <MissedAlarmNotice />
      {hasUnreadableData && (
        <NoticeBanner
          tone="warning"
          icon="file-alert"
          message={t("alarm.notices.unreadableData")}
          actions={[
            {
              label: t("common.close"),
              onPress: commands.closeUnreadableDataNotice,
            },
          ]}
        />
      )}
      {alarms.some((alarm) => isOptionLocked(alarm, isPro)) && (
        <NoticeBanner
          tone="warning"
          icon="lock"
          message={t("alarm.notices.proLapsed")}
          actions={[
            {
              label: t("alarm.notices.getPro"),
              onPress: () => navigation.navigate("Paywall", {}),
            },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: {
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
  },
});
