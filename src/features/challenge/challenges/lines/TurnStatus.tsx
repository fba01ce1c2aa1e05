import type { Atom } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import Animated from "react-native-reanimated";

import { radii, spacing } from "../../../../theme/spacing";
import { useAppTheme } from "../../../../theme/theme";
import { useErrorShake } from "../../hooks/useErrorShake";
import { useStateSelector } from "../../hooks/useStateSelector";
import { BallFigure } from "./BallFigure";
import type { LinesState } from "./linesRules";

interface TurnStatusProps {
  stateAtom: Atom<LinesState>;
  height: number;
}

/** Shows the upcoming balls, or why the last tap moved nothing. */
export function TurnStatus({ stateAtom, height }: TurnStatusProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const upcomingBalls = useStateSelector(
    stateAtom,
    (state) => state.upcomingBalls,
  );
  const errorCount = useStateSelector(
    stateAtom,
    ({ selection }) => selection?.errorCount ?? 0,
  );
  const shakeStyle = useErrorShake(errorCount);
  const isBlocked = errorCount > 0;

  return (
    <View style={{ height }}>
      <Animated.View
        style={[
          styles.pill,
          {
            backgroundColor: isBlocked ? colors.errorContainer : colors.surface,
          },
          shakeStyle,
        ]}
      >
        <Text
          variant="titleMedium"
          allowFontScaling={false}
          style={{
            color: isBlocked
              ? colors.onErrorContainer
              : colors.onSurfaceVariant,
          }}
        >
          {t(isBlocked ? "challenges.lines.blocked" : "challenges.lines.next")}
        </Text>
        {!isBlocked &&
          upcomingBalls.map(({ id, shape }) => (
            <BallFigure key={id} shape={shape} size={height * 0.55} />
          ))}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    marginBottom: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
  },
});
