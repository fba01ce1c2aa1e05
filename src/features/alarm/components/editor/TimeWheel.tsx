import { useIsFocused } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useId } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";

import { uses24HourClockAtom } from "../../../../atoms/systemAtoms";
import type { TimeOfDay } from "../../../../core/time/localTime";
import { padTwoDigits } from "../../../../core/time/timeText";
import { radii } from "../../../../theme/spacing";
import { useAppTheme } from "../../../../theme/theme";
import { WHEEL_HEIGHT, WHEEL_ITEM_HEIGHT, WheelColumn } from "./WheelColumn";

const HOURS_OF_DAY = Array.from({ length: 24 }, (_, hour) =>
  padTwoDigits(hour),
);
const HOURS_OF_PERIOD = Array.from({ length: 12 }, (_, hour) =>
  String(hour || 12),
);
const MINUTES = Array.from({ length: 60 }, (_, minute) => padTwoDigits(minute));

interface TimeWheelProps extends TimeOfDay {
  isSaving: boolean;
  onChange(change: Partial<TimeOfDay>): void;
}

export function TimeWheel({
  hour,
  minute,
  isSaving,
  onChange,
}: TimeWheelProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const gradientId = useId();
  const uses24HourClock = useAtomValue(uses24HourClockAtom);
  // A momentum scroll must not change the time during a save or behind another screen.
  const isDisabled = !useIsFocused() || isSaving;
  const hourItems = uses24HourClock ? HOURS_OF_DAY : HOURS_OF_PERIOD;
  const hourIndex = hour % hourItems.length;

  return (
    <View style={styles.wheel}>
      <View
        style={[styles.selectionBand, { backgroundColor: colors.surface }]}
      />
      <WheelColumn
        key={hourItems.length}
        label={t("alarm.editor.hour")}
        items={hourItems}
        selectedIndex={hourIndex}
        isDisabled={isDisabled}
        onSelect={(index) => onChange({ hour: hour - hourIndex + index })}
      />
      <Text aria-hidden allowFontScaling={false} variant="displaySmall">
        :
      </Text>
      <WheelColumn
        label={t("alarm.editor.minute")}
        items={MINUTES}
        selectedIndex={minute}
        isDisabled={isDisabled}
        onSelect={(index) => onChange({ minute: index })}
      />
      {!uses24HourClock && (
        <WheelColumn
          label={t("alarm.editor.period")}
          items={[t("time.am"), t("time.pm")]}
          selectedIndex={hour < 12 ? 0 : 1}
          fontSize={26}
          isDisabled={isDisabled}
          onSelect={(index) => onChange({ hour: hourIndex + index * 12 })}
        />
      )}
      <View style={[StyleSheet.absoluteFill, styles.fade]}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.background} />
              <Stop
                offset="0.3"
                stopColor={colors.background}
                stopOpacity={0}
              />
              <Stop
                offset="0.7"
                stopColor={colors.background}
                stopOpacity={0}
              />
              <Stop offset="1" stopColor={colors.background} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  wheel: {
    height: WHEEL_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
  },
  selectionBand: {
    position: "absolute",
    top: (WHEEL_HEIGHT - WHEEL_ITEM_HEIGHT) / 2,
    right: 0,
    left: 0,
    height: WHEEL_ITEM_HEIGHT,
    borderRadius: radii.card,
  },
  fade: { pointerEvents: "none" },
});
