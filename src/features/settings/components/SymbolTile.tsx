import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Hue } from "../../../theme/palette";

interface SymbolTileProps {
  hue: Hue;
  size: number;
  children: ReactNode;
}

/** A flat square behind an icon or a digit. */
export function SymbolTile({ hue, size, children }: SymbolTileProps) {
  const shape = { width: size, height: size, borderRadius: size / 4 };

  return (
    <View style={[styles.tile, shape, { backgroundColor: hue.face }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
});
