import { memo, useEffect } from "react";
import { type DimensionValue, StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { useAppTheme } from "../../theme/theme";
import { DawnSky } from "./DawnSky";
import { SunDisc } from "./SunDisc";
import { TileHills } from "./TileHills";

interface DawnSceneProps {
  sunSize: number;
  sunCenterX: DimensionValue;
  /** The final height of the sun's centre above the bottom edge, in dp. */
  sunAltitude: number;
  riseDurationMs: number;
}

/** Fills its parent with a sky whose sun rises behind the hills. */
export const DawnScene = memo(
  ({ sunSize, sunCenterX, sunAltitude, riseDurationMs }: DawnSceneProps) => {
    const { colors } = useAppTheme();
    const altitude = useSharedValue(0);
    const riseStyle = useAnimatedStyle(() => ({
      transform: [{ translateY: -altitude.value }],
    }));

    useEffect(() => {
      altitude.value = withTiming(sunAltitude, {
        duration: riseDurationMs,
        easing: Easing.out(Easing.cubic),
      });
    }, [altitude, riseDurationMs, sunAltitude]);

    return (
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <View style={styles.sky}>
          <DawnSky />
          <Animated.View
            style={[
              styles.sun,
              {
                left: sunCenterX,
                bottom: -sunSize / 2,
                marginLeft: -sunSize / 2,
              },
              riseStyle,
            ]}
          >
            <SunDisc size={sunSize} />
          </Animated.View>
        </View>
        <TileHills groundColor={colors.background} />
      </View>
    );
  },
);

const styles = StyleSheet.create({
  sky: { flex: 1, overflow: "hidden" },
  sun: { position: "absolute" },
});
