import type { Atom } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";

import type { Hue } from "../../../theme/palette";
import { spacing } from "../../../theme/spacing";
import { useAppTheme } from "../../../theme/theme";
import type { ChallengeRules } from "../contract";
import { useStateSelector } from "../hooks/useStateSelector";

interface ChallengeHeaderProps {
  goal: string;
  hue: Hue;
  rules: ChallengeRules<unknown, unknown>;
  stateAtom: Atom<unknown>;
}

/** The goal and the progress toward it. */
export function ChallengeHeader({
  goal,
  hue,
  rules,
  stateAtom,
}: ChallengeHeaderProps) {
  const { t } = useTranslation();
  const theme = useAppTheme();
  const targetValue = useStateSelector(
    stateAtom,
    (state) => rules.getProgress(state).targetValue,
  );
  const currentValue = useStateSelector(stateAtom, (state) =>
    Math.min(rules.getProgress(state).currentValue, targetValue),
  );
  const fillStyle = useAnimatedStyle(() => ({
    transform: [
      { scaleX: withTiming(currentValue / targetValue, { duration: 160 }) },
    ],
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={goal}
      aria-valuemin={0}
      aria-valuemax={targetValue}
      aria-valuenow={currentValue}
      style={styles.header}
    >
      <View style={styles.labels}>
        <Text
          variant="titleMedium"
          numberOfLines={2}
          maxFontSizeMultiplier={1.2}
          style={styles.goal}
        >
          {goal}
        </Text>
        <Text
          variant="titleMedium"
          maxFontSizeMultiplier={1.2}
          style={styles.count}
        >
          {t("challenge.progress", { currentValue, targetValue })}
        </Text>
      </View>
      <View
        style={[styles.track, { backgroundColor: theme.colors.outlineVariant }]}
      >
        <Animated.View
          style={[
            styles.fill,
            { backgroundColor: theme.dark ? hue.face : hue.edge },
            fillStyle,
          ]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs, paddingHorizontal: spacing.lg },
  labels: { flexDirection: "row", alignItems: "flex-end", gap: spacing.sm },
  goal: { flex: 1 },
  count: { fontVariant: ["tabular-nums"] },
  track: { height: spacing.sm, borderRadius: spacing.xs, overflow: "hidden" },
  fill: { flex: 1, transformOrigin: "left" },
});
