import type { ReactNode } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from "react-native";

import type { Hue } from "../theme/palette";
import { radii, TILE_EDGE_HEIGHT } from "../theme/spacing";

interface PressableTileProps extends Omit<
  PressableProps,
  "children" | "style"
> {
  hue: Pick<Hue, "face" | "edge">;
  style?: StyleProp<ViewStyle>;
  faceStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A raised tile that sinks onto its edge while pressed. */
export function PressableTile({
  hue,
  style,
  faceStyle,
  children,
  ...pressableProps
}: PressableTileProps) {
  return (
    <Pressable
      role="button"
      style={[styles.tile, pressableProps.disabled && styles.disabled, style]}
      {...pressableProps}
    >
      {({ pressed }) => (
        <>
          <View style={[styles.edge, { backgroundColor: hue.edge }]} />
          <View
            style={[
              styles.face,
              { backgroundColor: hue.face },
              faceStyle,
              pressed && styles.pressedFace,
            ]}
          >
            {children}
          </View>
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: { paddingBottom: TILE_EDGE_HEIGHT },
  disabled: { opacity: 0.45 },
  edge: {
    position: "absolute",
    top: TILE_EDGE_HEIGHT,
    right: 0,
    bottom: 0,
    left: 0,
    borderRadius: radii.tile,
  },
  face: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.tile,
  },
  pressedFace: { transform: [{ translateY: TILE_EDGE_HEIGHT }] },
});
