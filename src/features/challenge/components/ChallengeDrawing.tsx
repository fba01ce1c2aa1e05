import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

import type { ChallengeType } from "../../../models/Challenge";
import { radii, spacing } from "../../../theme/spacing";
import { CHALLENGE_CATALOG } from "../catalog";

interface ChallengeDrawingProps {
  challengeType: ChallengeType;
}

/** A small picture of a challenge's board on its colour, as wide as its parent. */
export const ChallengeDrawing = memo(
  ({ challengeType }: ChallengeDrawingProps) => {
    const { hue, getDrawing } = CHALLENGE_CATALOG[challengeType];
    const Drawing = getDrawing();

    return (
      <View aria-hidden style={[styles.frame, { backgroundColor: hue.face }]}>
        <Svg width="100%" height="100%" viewBox="-80 -50 160 100">
          <Drawing />
        </Svg>
      </View>
    );
  },
);

const styles = StyleSheet.create({
  frame: {
    width: "100%",
    aspectRatio: 1.6,
    borderRadius: radii.card - spacing.xs,
    overflow: "hidden",
  },
});
