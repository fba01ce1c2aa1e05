import { StyleSheet, View } from "react-native";
import { Icon } from "react-native-paper";

import type { ChallengeType } from "../../../models/Challenge";
import { CHALLENGE_CATALOG } from "../catalog";

interface ChallengeBadgeProps {
  challengeType: ChallengeType;
  size: number;
}

/** A challenge's icon on a tile of its colour. */
export function ChallengeBadge({ challengeType, size }: ChallengeBadgeProps) {
  const { icon, hue } = CHALLENGE_CATALOG[challengeType];

  return (
    <View
      style={[
        styles.badge,
        {
          width: size,
          height: size,
          borderRadius: size / 4,
          backgroundColor: hue.face,
        },
      ]}
    >
      <Icon source={icon} size={Math.round(size * 0.7)} color={hue.onFace} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: "center", justifyContent: "center" },
});
