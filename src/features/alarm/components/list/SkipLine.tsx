import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { TextButton } from "../../../../components/TextButton";
import { formatLocalDate } from "../../../../core/time/timeText";
import { useServices } from "../../../../hooks/useServices";
import { useShowError } from "../../../../hooks/useShowError";
import type { Alarm } from "../../../../models/Alarm";
import { spacing } from "../../../../theme/spacing";
import { useAppTheme } from "../../../../theme/theme";

interface SkipLineProps {
  alarm: Alarm;
  nextRingLocalMs: number;
}

/** Says when an alarm with a skipped occurrence rings next, and offers to undo the skip. */
export function SkipLine({ alarm, nextRingLocalMs }: SkipLineProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { commands } = useServices();
  const showError = useShowError();
  const color = colors.onTertiaryContainer;

  return (
    <View style={[styles.line, { backgroundColor: colors.tertiaryContainer }]}>
      <Text
        variant="bodyMedium"
        maxFontSizeMultiplier={1.5}
        style={[styles.text, { color }]}
      >
        {t("alarm.list.skipped", { date: formatLocalDate(nextRingLocalMs) })}
      </Text>
      <TextButton
        label={t("alarm.list.undoSkip")}
        color={color}
        onPress={() => commands.undoSkip(alarm.id).catch(showError)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  text: { flex: 1, paddingVertical: spacing.xs },
});
