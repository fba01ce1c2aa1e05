import type { Atom } from "jotai";
import { StyleSheet, View } from "react-native";

import type { Hue } from "../../../../theme/palette";
import { spacing } from "../../../../theme/spacing";
import { useAppTheme } from "../../../../theme/theme";
import { useStateSelector } from "../../hooks/useStateSelector";
import { type G2048State, getHighestValue } from "./g2048Rules";
import { NumberFace } from "./NumberFace";
import { HUE_BY_VALUE } from "./tileHues";

const TARGET_DIVISORS = [32, 16, 8, 4, 2, 1];

interface MilestoneRowProps {
  stateAtom: Atom<G2048State>;
  height: number;
}

/** The last six values up to the target. Each takes its colour when it is reached. */
export function MilestoneRow({ stateAtom, height }: MilestoneRowProps) {
  const { colors } = useAppTheme();
  const highestValue = useStateSelector(stateAtom, getHighestValue);
  const targetValue = useStateSelector(stateAtom, (state) => state.targetValue);

  // At this size a highlight would touch the digits.
  function getMilestoneHue(value: number): Hue {
    const hue =
      value <= highestValue
        ? HUE_BY_VALUE[value]
        : {
            face: colors.surfaceVariant,
            edge: colors.board,
            onFace: colors.onSurfaceVariant,
          };
    return { ...hue, highlight: hue.face };
  }

  return (
    <View aria-hidden style={[styles.row, { height }]}>
      {TARGET_DIVISORS.map((divisor) => targetValue / divisor).map((value) => (
        <NumberFace
          key={value}
          value={value}
          size={height * 0.7}
          hue={getMilestoneHue(value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm },
});
