import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ChoiceChip } from "../../../../components/ChoiceChip";
import { getWeekdayName } from "../../../../core/time/timeText";
import { spacing } from "../../../../theme/spacing";
import { DISPLAY_WEEKDAYS, toggleWeekday } from "../../logic/repeatDays";

interface RepeatDayChipsProps {
  repeatDays: readonly number[];
  onChange(patch: { repeatDays: number[] }): void;
}

export const RepeatDayChips = memo(
  ({ repeatDays, onChange }: RepeatDayChipsProps) => {
    const { t } = useTranslation();

    return (
      <View
        role="group"
        aria-label={t("alarm.editor.repeatDays")}
        style={styles.chips}
      >
        {DISPLAY_WEEKDAYS.map((weekday) => (
          <ChoiceChip
            key={weekday}
            role="checkbox"
            text={getWeekdayName(weekday, "short")}
            label={getWeekdayName(weekday, "long")}
            isChecked={repeatDays.includes(weekday)}
            onPress={() =>
              onChange({ repeatDays: toggleWeekday(repeatDays, weekday) })
            }
          />
        ))}
      </View>
    );
  },
);

const styles = StyleSheet.create({
  chips: { flexDirection: "row", marginHorizontal: -spacing.xs / 2 },
});
