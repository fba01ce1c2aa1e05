import { StyleSheet, View } from "react-native";

import { hues } from "../../../../theme/palette";
import { spacing } from "../../../../theme/spacing";
import { TetrisKey } from "./TetrisKey";
import type { TetrisAction } from "./tetrisRules";

const KEYS = [
  { action: "left", icon: "arrow-left-bold", repeatsWhenHeld: true },
  { action: "right", icon: "arrow-right-bold", repeatsWhenHeld: true },
  { action: "rotate", icon: "reload", hue: hues.orchid },
  { action: "drop", icon: "download", hue: hues.amber },
] as const;

interface TetrisKeypadProps {
  onAction(action: TetrisAction): void;
}

export function TetrisKeypad({ onAction }: TetrisKeypadProps) {
  return (
    <View style={styles.keypad}>
      {KEYS.map((keyProps) => (
        <TetrisKey key={keyProps.action} {...keyProps} onAction={onAction} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: {
    flexDirection: "row",
    gap: spacing.sm,
    height: "13%",
    minHeight: 60,
    marginTop: spacing.sm,
  },
});
