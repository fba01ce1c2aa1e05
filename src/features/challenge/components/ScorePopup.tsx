import { useTranslation } from "react-i18next";
import { StyleSheet, Text } from "react-native";
import Animated, {
  interpolate,
  type SharedValue,
  useAnimatedStyle,
} from "react-native-reanimated";

import { fontFamilies } from "../../../theme/fonts";
import { radii, spacing } from "../../../theme/spacing";
import { useAppTheme } from "../../../theme/theme";

const WIDTH = 44;
const HEIGHT = 30;

interface ScorePopupProps {
  x: number;
  y: number;
  pointCount: number;
  /** Runs from 0 to 1. At 1 the popup is invisible. */
  progress: SharedValue<number>;
}

/** A label such as "+1" that rises from `x`, `y` and fades. */
export function ScorePopup({ x, y, pointCount, progress }: ScorePopupProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const riseStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.value, [0, 0.95, 1], [1, 1, 0]),
    transform: [{ translateY: -spacing.xl * progress.value }],
  }));

  return (
    <Animated.View
      style={[
        styles.popup,
        {
          left: x - WIDTH / 2,
          top: y - HEIGHT,
          backgroundColor: colors.inverseSurface,
        },
        riseStyle,
      ]}
    >
      <Text
        allowFontScaling={false}
        style={[styles.label, { color: colors.inverseOnSurface }]}
      >
        {t("challenge.points", { pointCount })}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  popup: {
    position: "absolute",
    alignItems: "center",
    justifyContent: "center",
    width: WIDTH,
    height: HEIGHT,
    borderRadius: radii.tile,
  },
  label: {
    fontFamily: fontFamilies.semiBold,
    fontSize: 20,
  },
});
