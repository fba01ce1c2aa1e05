import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { radii, spacing } from "../../../theme/spacing";
import { useAppTheme } from "../../../theme/theme";

interface AverageCardProps {
  label: string;
  value: string;
}

export function AverageCard({ label, value }: AverageCardProps) {
  const { colors } = useAppTheme();

  return (
    <View accessible style={[styles.card, { backgroundColor: colors.surface }]}>
      <Text variant="headlineMedium" maxFontSizeMultiplier={1.2}>
        {value}
      </Text>
      <Text
        variant="bodyMedium"
        maxFontSizeMultiplier={1.5}
        style={{ color: colors.onSurfaceVariant }}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: spacing.lg, borderRadius: radii.card },
});
