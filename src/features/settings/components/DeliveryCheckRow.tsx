import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";
import { Icon, Text, TouchableRipple } from "react-native-paper";

import { permissionStatusAtom } from "../../../atoms/systemAtoms";
import type { DeliveryCheck } from "../../../core/platform/systemAlarms";
import { useServices } from "../../../hooks/useServices";
import { useShowError } from "../../../hooks/useShowError";
import { radii, spacing } from "../../../theme/spacing";
import { useAppTheme } from "../../../theme/theme";
import { StatusTile } from "./StatusTile";

interface DeliveryCheckRowProps {
  check: DeliveryCheck;
}

/** The whole row is the button that opens the condition's system screen. */
export function DeliveryCheckRow({
  check: { condition, status },
}: DeliveryCheckRowProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { commands, dependencies } = useServices();
  const showError = useShowError();
  // The system's settings have no switch for a permission that was never requested.
  const needsPrompt =
    useAtomValue(permissionStatusAtom) === "notDetermined" &&
    (condition === "alarmPermission" || condition === "notificationPermission");
  const title = t(`settings.checks.${condition}.title`);
  const advice =
    condition === "alarmVolume" && Platform.OS === "ios"
      ? t("settings.checks.alarmVolume.iosAdvice")
      : t(`settings.checks.${condition}.advice`);
  const description =
    status === "ok" ? t(`settings.checks.${condition}.ok`) : advice;
  const action = t(
    needsPrompt ? "settings.checks.allow" : "common.openSettings",
  );

  function handlePress() {
    const result = needsPrompt
      ? commands.requestPermission()
      : dependencies.systemAlarms.openSystemSettings(condition);
    result.catch(showError);
  }

  return (
    <TouchableRipple
      role="button"
      aria-label={t("settings.checks.rowLabel", {
        title,
        status: t(`settings.checks.status.${status}`),
        description,
        action,
      })}
      onPress={handlePress}
    >
      <View style={styles.row}>
        <StatusTile status={status} size={32} />
        <View style={styles.labels}>
          <Text variant="titleMedium">{title}</Text>
          <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant }}>
            {description}
          </Text>
          {status !== "ok" && (
            <View
              style={[
                styles.action,
                { backgroundColor: colors.secondaryContainer },
              ]}
            >
              <Text variant="labelLarge">{action}</Text>
            </View>
          )}
        </View>
        {status === "ok" && (
          <Icon
            source="open-in-new"
            size={20}
            color={colors.onSurfaceVariant}
          />
        )}
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  labels: { flex: 1 },
  action: {
    alignSelf: "flex-start",
    marginTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
  },
});
