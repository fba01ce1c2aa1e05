import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Hue } from "../../../theme/palette";
import { radii, TILE_EDGE_HEIGHT } from "../../../theme/spacing";

interface PieceTileProps {
  hue: Omit<Hue, "onFace">;
  /** The height, and the default `width`. */
  size: number;
  width?: number;
  children?: ReactNode;
}

/** A game piece: a face with a highlight, on a darker edge. */
export function PieceTile({
  hue,
  size,
  width = size,
  children,
}: PieceTileProps) {
  const borderRadius = Math.min(size / 6, radii.tile);
  const paddingBottom = Math.min(size / 9, TILE_EDGE_HEIGHT);

  return (
    <View
      style={{
        width,
        height: size,
        borderRadius,
        paddingBottom,
        backgroundColor: hue.edge,
      }}
    >
      <View style={[styles.face, { borderRadius, backgroundColor: hue.face }]}>
        <View
          style={[
            styles.highlight,
            { height: paddingBottom, backgroundColor: hue.highlight },
          ]}
        />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  face: { flex: 1, alignItems: "center", justifyContent: "center" },
  highlight: {
    position: "absolute",
    top: "11%",
    left: "12%",
    width: "34%",
    borderRadius: radii.cell,
  },
});
