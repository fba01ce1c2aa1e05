import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon, Text } from "react-native-paper";

import { spacing } from "../../../../theme/spacing";
import { useAppTheme } from "../../../../theme/theme";

export function WontRingLine() {
  const { t } = useTranslation();
  const { errorContainer, onErrorContainer } = useAppTheme().colors;

  return (
    <View style={[styles.line, { backgroundColor: errorContainer }]}>
      <Icon source="bell-off" size={18} color={onErrorContainer} />
      <Text variant="labelLarge" style={{ color: onErrorContainer }}>
        {t("alarm.wontRing")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
