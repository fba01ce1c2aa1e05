import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Rect } from "react-native-svg";

import { hues } from "../../../../theme/palette";
import { useAppTheme } from "../../../../theme/theme";
import { ScaleIn } from "../../components/ScaleIn";

/** The distance from the ring's centre to a segment's centre, as a fraction of the ring's size. */
const RADIUS_RATIO = 0.42;
const SEGMENT_HEIGHT_RATIO = 0.1;
/** The fraction of the circumference that segments cover. The rest is gaps. */
const COVERAGE_RATIO = 0.72;

interface RingSegmentProps {
  ringSize: number;
  segmentIndex: number;
  segmentCount: number;
  isFilled: boolean;
}

/** Each fill is its own small `Svg`, so a shake does not repaint the whole ring. */
const RingSegment = memo(
  ({ ringSize, segmentIndex, segmentCount, isFilled }: RingSegmentProps) => {
    const { colors, dark } = useAppTheme();
    const radius = ringSize * RADIUS_RATIO;
    const width = (2 * Math.PI * radius * COVERAGE_RATIO) / segmentCount;
    const height = ringSize * SEGMENT_HEIGHT_RATIO;
    const borderRadius = width / 3;
    const transform = [
      { rotate: `${(360 * segmentIndex) / segmentCount}deg` },
      { translateY: -radius },
    ];

    return (
      <View
        style={[
          styles.segment,
          {
            width,
            height,
            borderRadius,
            transform,
            backgroundColor: colors.outlineVariant,
          },
        ]}
      >
        {isFilled && (
          <ScaleIn>
            <Svg width={width} height={height}>
              <Rect
                width={width}
                height={height}
                rx={borderRadius}
                fill={dark ? hues.rose.face : hues.rose.edge}
              />
            </Svg>
          </ScaleIn>
        )}
      </View>
    );
  },
);

interface ProgressRingProps {
  size: number;
  segmentCount: number;
  filledCount: number;
  children: ReactNode;
}

/** A ring of tiles around `children` that fills clockwise from the top. */
export function ProgressRing({
  size,
  segmentCount,
  filledCount,
  children,
}: ProgressRingProps) {
  return (
    <View aria-hidden style={[styles.ring, { width: size, height: size }]}>
      {Array.from({ length: segmentCount }, (_segment, segmentIndex) => (
        <RingSegment
          key={segmentIndex}
          ringSize={size}
          segmentIndex={segmentIndex}
          segmentCount={segmentCount}
          isFilled={segmentIndex < filledCount}
        />
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: "center", justifyContent: "center" },
  segment: { position: "absolute" },
});
