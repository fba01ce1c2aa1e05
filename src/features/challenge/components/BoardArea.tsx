import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaFrame } from "react-native-safe-area-context";

import { spacing } from "../../../theme/spacing";
import { useMeasuredSize } from "../hooks/useMeasuredSize";

/** The space between a challenge's view and each side of the screen. */
export const BOARD_MARGIN = spacing.sm;

interface BoardAreaProps {
  /** The board's width divided by its height. */
  aspectRatio: number;
  renderBoard(boardWidth: number): ReactNode;
}

/** Takes the free height of its parent and centres the widest board that fits. */
export function BoardArea({ aspectRatio, renderBoard }: BoardAreaProps) {
  // Most boards fill the width, so starting with it saves a second render.
  const [boardWidth, setBoardWidth] = useState(
    Math.floor(useSafeAreaFrame().width - 2 * BOARD_MARGIN),
  );

  const measureProps = useMeasuredSize(({ width, height }) =>
    setBoardWidth(Math.floor(Math.min(width, height * aspectRatio))),
  );

  return (
    <View {...measureProps} style={styles.area}>
      <View style={[StyleSheet.absoluteFill, styles.content]}>
        {renderBoard(boardWidth)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  content: { alignItems: "center", justifyContent: "center" },
});
