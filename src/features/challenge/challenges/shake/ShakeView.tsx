import { useAtomValue } from "jotai";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon, Text } from "react-native-paper";

import { MessagePanel } from "../../../../components/MessagePanel";
import { useAnnouncement } from "../../../../hooks/useAnnouncement";
import { spacing } from "../../../../theme/spacing";
import { useAppTheme } from "../../../../theme/theme";
import { BoardArea } from "../../components/BoardArea";
import type { ChallengeViewProps } from "../../contract";
import { ProgressRing } from "./ProgressRing";
import type { ShakeAction, ShakeState } from "./shakeRules";
import { ShakingPhone } from "./ShakingPhone";
import { useShakeSensor } from "./useShakeSensor";

const SHAKES_PER_ANNOUNCEMENT = 10;

export function ShakeView({
  stateAtom,
  onAction,
  onUnavailable,
}: ChallengeViewProps<ShakeState, ShakeAction>) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { shakeCount, targetCount } = useAtomValue(stateAtom);
  const handleShake = useCallback(
    () => onAction({ type: "countShake" }),
    [onAction],
  );
  const isSensorAvailable = useShakeSensor(handleShake, onUnavailable);
  const remainingCount = targetCount - shakeCount;
  const remainingLabel = t("challenges.shake.remainingLabel", {
    count: remainingCount,
  });
  const isAnnouncementDue =
    remainingCount > 0 && remainingCount % SHAKES_PER_ANNOUNCEMENT === 0;

  useAnnouncement(isAnnouncementDue ? remainingLabel : "");
  useAnnouncement(
    isSensorAvailable ? "" : t("challenges.shake.unavailableTitle"),
  );

  if (!isSensorAvailable) {
    return (
      <MessagePanel
        illustration={
          <Icon
            source="vibrate-off"
            size={72}
            color={colors.onSurfaceVariant}
          />
        }
        title={t("challenges.shake.unavailableTitle")}
        message={t("challenges.shake.unavailableMessage")}
      />
    );
  }
  return (
    <>
      <BoardArea
        aspectRatio={1}
        renderBoard={(boardWidth) => (
          <ProgressRing
            size={boardWidth}
            segmentCount={targetCount}
            filledCount={shakeCount}
          >
            <ShakingPhone size={boardWidth * 0.54} shakeCount={shakeCount} />
          </ProgressRing>
        )}
      />
      <View
        accessible
        role="note"
        aria-label={remainingLabel}
        style={styles.counter}
      >
        <Text
          variant="displayLarge"
          allowFontScaling={false}
          style={styles.count}
        >
          {remainingCount}
        </Text>
        <Text
          variant="titleMedium"
          maxFontSizeMultiplier={1.3}
          style={{ color: colors.onSurfaceVariant }}
        >
          {t("challenges.shake.remainingCaption", { count: remainingCount })}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  counter: {
    minHeight: "24%",
    alignItems: "center",
    paddingBottom: spacing.sm,
  },
  count: { fontSize: 72, lineHeight: 80, fontVariant: ["tabular-nums"] },
});
