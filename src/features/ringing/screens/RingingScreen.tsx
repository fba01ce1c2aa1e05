import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";
import { useSafeAreaFrame } from "react-native-safe-area-context";

import { ClockText } from "../../../components/ClockText";
import { TileButton } from "../../../components/TileButton";
import { getAlarmTitle } from "../../../core/i18n/alarmTitle";
import { MINUTE_MS } from "../../../core/time/durations";
import { getTimeOfDay, toLocalMs } from "../../../core/time/localTime";
import { useNowMs } from "../../../hooks/useNowMs";
import { useServices } from "../../../hooks/useServices";
import type { RingSession } from "../../../models/RingSession";
import { useAppTheme } from "../../../theme/theme";
import { DawnLayout } from "../components/DawnLayout";
import { StopButton } from "../components/StopButton";

const SUNRISE_DURATION_MS = 20_000;
/** The largest font size, as a fraction of the screen width, at which "12:59 PM" fits. */
const CLOCK_SIZE_RATIO = 0.25;

interface RingingScreenProps {
  session: RingSession;
  fallbackButton: ReactNode;
  onSolve(): void;
}

export function RingingScreen({
  session,
  fallbackButton,
  onSolve,
}: RingingScreenProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { timeZone } = useServices().dependencies;
  const { width } = useSafeAreaFrame();
  const timeOfDay = getTimeOfDay(toLocalMs(useNowMs(MINUTE_MS), timeZone));

  const actions = (
    <>
      <StopButton session={session} />
      <TileButton isLarge label={t("ringing.solve")} onPress={onSolve} />
      {fallbackButton}
    </>
  );

  return (
    <DawnLayout riseDurationMs={SUNRISE_DURATION_MS} actions={actions}>
      <ClockText
        {...timeOfDay}
        fontSize={Math.floor(width * CLOCK_SIZE_RATIO)}
        color={colors.onBackground}
      />
      <Text
        role="heading"
        variant="headlineMedium"
        numberOfLines={2}
        maxFontSizeMultiplier={1.2}
        style={styles.name}
      >
        {getAlarmTitle(session.name)}
      </Text>
    </DawnLayout>
  );
}

const styles = StyleSheet.create({
  name: { alignSelf: "stretch", textAlign: "center" },
});
