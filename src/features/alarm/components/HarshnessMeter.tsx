import { StyleSheet, View } from "react-native";

import { RINGTONES } from "../../../core/ringtones";
import { hues } from "../../../theme/palette";
import { spacing } from "../../../theme/spacing";
import { useAppTheme } from "../../../theme/theme";

interface HarshnessMeterProps {
  ringtoneIndex: number;
}

/** One small tile for each tone, filled up to `ringtoneIndex`. */
export function HarshnessMeter({ ringtoneIndex }: HarshnessMeterProps) {
  const { colors } = useAppTheme();

  return (
    <View style={styles.meter}>
      {RINGTONES.map(({ id }, index) => (
        <View
          key={id}
          style={[
            styles.segment,
            {
              backgroundColor:
                index <= ringtoneIndex
                  ? hues.amber.face
                  : colors.outlineVariant,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: "row", gap: spacing.xs, marginVertical: spacing.xs },
  segment: { width: spacing.sm, height: spacing.sm, borderRadius: 2 },
});
