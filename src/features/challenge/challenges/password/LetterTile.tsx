import { memo } from "react";
import { StyleSheet, Text, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";

import { fontFamilies } from "../../../../theme/fonts";
import { hues } from "../../../../theme/palette";
import { TILE_EDGE_HEIGHT } from "../../../../theme/spacing";
import { getNeutralHue, useAppTheme } from "../../../../theme/theme";

export type LetterStatus = "typed" | "next" | "wrong" | "pending";

const HUE_BY_STATUS = {
  typed: hues.green,
  next: hues.amber,
  wrong: hues.coral,
};

interface LetterTileProps {
  letter: string;
  status: LetterStatus;
  size: number;
}

/** One letter of the phrase. The next letter is lifted, so colour is not the only signal. */
export const LetterTile = memo(({ letter, status, size }: LetterTileProps) => {
  const theme = useAppTheme();
  const hue =
    status === "pending" ? getNeutralHue(theme) : HUE_BY_STATUS[status];
  const liftY = status === "next" || status === "wrong" ? -size / 8 : 0;
  const liftStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(liftY, { duration: 120 }) }],
  }));
  const borderRadius = size / 4;

  return (
    <Animated.View
      style={[
        styles.edge,
        { borderRadius, backgroundColor: hue.edge },
        liftStyle,
      ]}
    >
      <View
        style={[
          styles.face,
          {
            width: size,
            height: size,
            borderRadius,
            backgroundColor: hue.face,
          },
        ]}
      >
        <Text
          allowFontScaling={false}
          style={[styles.letter, { color: hue.onFace, fontSize: size * 0.6 }]}
        >
          {letter}
        </Text>
      </View>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  edge: { paddingBottom: TILE_EDGE_HEIGHT },
  face: { alignItems: "center", justifyContent: "center" },
  letter: { fontFamily: fontFamilies.semiBold },
});
