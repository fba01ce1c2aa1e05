import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";
import Svg, { Path, Rect } from "react-native-svg";

import { LarkMark } from "../../../../components/LarkMark";
import { dawnColors, hues } from "../../../../theme/palette";

interface PhoneArtProps {
  size: number;
}

const PhoneArt = memo(({ size }: PhoneArtProps) => (
  <>
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Rect x={26} y={9} width={48} height={85} rx={10} fill={hues.rose.edge} />
      <Rect x={26} y={6} width={48} height={85} rx={10} fill={hues.rose.face} />
      <Rect x={30} y={10} width={40} height={77} rx={7} fill={dawnColors.sky} />
      <Rect
        x={43}
        y={13}
        width={14}
        height={3}
        rx={1.5}
        fill={hues.rose.highlight}
      />
      <Path
        d="M17 33Q11 50 17 67M7 40Q4 50 7 60M83 33Q89 50 83 67M93 40Q96 50 93 60"
        fill="none"
        stroke={hues.amber.face}
        strokeWidth={4}
        strokeLinecap="round"
      />
    </Svg>
    <View style={[StyleSheet.absoluteFill, styles.screen]}>
      <LarkMark size={size * 0.34} />
    </View>
  </>
));

interface ShakingPhoneProps extends PhoneArtProps {
  shakeCount: number;
}

/** A phone that tilts to the other side with each shake. */
export function ShakingPhone({ size, shakeCount }: ShakingPhoneProps) {
  const angle = shakeCount % 2 === 0 ? "-12deg" : "12deg";
  const tiltStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: withTiming(angle, { duration: 140 }) }],
  }));

  return (
    <Animated.View style={tiltStyle}>
      <PhoneArt size={size} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  screen: { alignItems: "center", justifyContent: "center" },
});
