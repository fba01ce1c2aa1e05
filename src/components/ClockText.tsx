import { useAtomValue } from "jotai";
import { StyleSheet, Text } from "react-native";

import { uses24HourClockAtom } from "../atoms/systemAtoms";
import type { TimeOfDay } from "../core/time/localTime";
import { getClockParts } from "../core/time/timeText";
import { fontFamilies } from "../theme/fonts";

interface ClockTextProps extends TimeOfDay {
  fontSize: number;
  color: string;
}

/** A large time of day in the phone's clock format. Its size is already large, so it ignores the font scale. */
export function ClockText({ hour, minute, fontSize, color }: ClockTextProps) {
  const { digits, period } = getClockParts(
    { hour, minute },
    useAtomValue(uses24HourClockAtom),
  );

  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      style={[
        styles.digits,
        {
          color,
          fontSize,
          lineHeight: fontSize * 1.15,
          letterSpacing: fontSize * -0.02,
        },
      ]}
    >
      {digits}
      {period !== null && (
        <Text
          allowFontScaling={false}
          style={[styles.period, { fontSize: Math.max(16, fontSize * 0.28) }]}
        >{` ${period}`}</Text>
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  digits: { fontFamily: fontFamilies.semiBold, fontVariant: ["tabular-nums"] },
  period: { letterSpacing: 0 },
});
