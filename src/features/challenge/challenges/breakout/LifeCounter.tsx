import type { Atom } from "jotai";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";

import { hues } from "../../../../theme/palette";
import { ParticleBurst } from "../../components/ParticleBurst";
import { useChangeProgress } from "../../hooks/useChangeProgress";
import { useStateSelector } from "../../hooks/useStateSelector";
import { FIELD_HEIGHT, FIELD_WIDTH } from "../../logic/arcadeField";
import { type BreakoutState, MAX_LIFE_COUNT } from "./breakoutRules";

const HEART_SIZE = 24;
const HEART_SPACING = 30;
const HEART_CENTER_Y = FIELD_HEIGHT - 20;
const HEART_PATH = "M12 21 L4 13 A5.6 5.6 0 0 1 12 5.5 A5.6 5.6 0 0 1 20 13 Z";
const FLASH_OPACITY = 0.45;

function getHeartCenterX(index: number): number {
  return FIELD_WIDTH / 2 + (index - (MAX_LIFE_COUNT - 1) / 2) * HEART_SPACING;
}

interface LifeCounterProps {
  stateAtom: Atom<BreakoutState>;
}

/** One heart for each life. A lost life flashes the field and leaves an outline. */
export function LifeCounter({ stateAtom }: LifeCounterProps) {
  const lifeCount = useStateSelector(stateAtom, (state) => state.lifeCount);
  const progress = useChangeProgress(lifeCount);
  const flashStyle = useAnimatedStyle(() => ({
    opacity: FLASH_OPACITY * (1 - progress.value),
  }));

  return (
    <>
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.flash, flashStyle]}
      />
      {Array.from({ length: MAX_LIFE_COUNT }, (_, index) => (
        <Svg
          key={index}
          width={HEART_SIZE}
          height={HEART_SIZE}
          style={[styles.heart, { left: getHeartCenterX(index) }]}
        >
          <Path
            d={HEART_PATH}
            fill={index < lifeCount ? hues.coral.face : "none"}
            stroke={index < lifeCount ? hues.coral.face : hues.slate.face}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        </Svg>
      ))}
      <ParticleBurst
        x={getHeartCenterX(lifeCount)}
        y={HEART_CENTER_Y}
        hue={hues.coral}
        progress={progress}
      />
    </>
  );
}

const styles = StyleSheet.create({
  flash: { backgroundColor: hues.coral.edge },
  heart: { position: "absolute", top: HEART_CENTER_Y, margin: -HEART_SIZE / 2 },
});
