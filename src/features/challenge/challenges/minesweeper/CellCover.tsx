import { StyleSheet } from "react-native";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";

import { hues } from "../../../../theme/palette";
import { PieceTile } from "../../components/PieceTile";
import { ScaleIn } from "../../components/ScaleIn";
import { FlagIcon } from "./FlagIcon";

const REVEAL_TIMING = { duration: 160 };

interface CellCoverProps {
  size: number;
  isFlagged: boolean;
  isRevealed: boolean;
}

/** The tile over a cell. It shrinks and fades when the cell is revealed. */
export function CellCover({ size, isFlagged, isRevealed }: CellCoverProps) {
  const hue = isFlagged ? hues.amber : hues.sand;
  const revealStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isRevealed ? 0 : 1, REVEAL_TIMING),
    transform: [{ scale: withTiming(isRevealed ? 0.4 : 1, REVEAL_TIMING) }],
  }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, revealStyle]}>
      <PieceTile hue={hue} size={size}>
        {isFlagged && (
          <ScaleIn>
            <FlagIcon size={size * 0.68} />
          </ScaleIn>
        )}
      </PieceTile>
    </Animated.View>
  );
}
