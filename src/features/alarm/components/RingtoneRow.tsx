import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, Text, TouchableRipple } from "react-native-paper";

import { spacing } from "../../../theme/spacing";
import { useAppTheme } from "../../../theme/theme";

interface RingtoneRowProps {
  title: string;
  isSelected: boolean;
  /** Shown under the title. */
  detail: ReactNode;
  previewButton?: ReactNode;
  onSelect(): void;
}

export function RingtoneRow({
  title,
  isSelected,
  detail,
  previewButton,
  onSelect,
}: RingtoneRowProps) {
  const { colors } = useAppTheme();

  return (
    <View style={styles.row}>
      <TouchableRipple
        role="radio"
        aria-label={title}
        aria-checked={isSelected}
        style={styles.fill}
        onPress={onSelect}
      >
        <View style={styles.choice}>
          <Icon
            source={isSelected ? "check-circle" : "circle-outline"}
            size={24}
            color={isSelected ? colors.primary : colors.outline}
          />
          <View style={styles.fill}>
            <Text variant="titleMedium">{title}</Text>
            {detail}
          </View>
        </View>
      </TouchableRipple>
      {previewButton}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  fill: { flex: 1 },
  choice: {
    minHeight: 68,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
