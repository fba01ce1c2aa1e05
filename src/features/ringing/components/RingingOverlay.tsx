import { useAtomValue } from "jotai";
import { type ReactNode, useCallback, useEffect, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { ThemeProvider } from "react-native-paper";

import { activeSessionAtom } from "../../../atoms/storedStateAtoms";
import { useServices } from "../../../hooks/useServices";
import type { RingSession } from "../../../models/RingSession";
import { appThemes } from "../../../theme/theme";
import { useIsWakeUpPromptDue } from "../hooks/useIsWakeUpPromptDue";
import { GoodMorningScreen } from "../screens/GoodMorningScreen";
import { StillAwakeScreen } from "../screens/StillAwakeScreen";
import { SessionFlow } from "./SessionFlow";

interface RingingOverlayProps {
  /** The rest of the app, dialogs included. */
  children: ReactNode;
}

/** Covers `children` with the ringing screens, which are derived from the open sessions. */
export function RingingOverlay({ children }: RingingOverlayProps) {
  const { commands, dependencies } = useServices();
  const { systemAlarms, crashReporter } = dependencies;
  const activeSession = useAtomValue(activeSessionAtom);
  const isWakeUpPromptDue = useIsWakeUpPromptDue();
  const [solvedSession, setSolvedSession] = useState<RingSession | null>(null);
  const isCovered =
    activeSession !== null || solvedSession !== null || isWakeUpPromptDue;

  const [hasMountedChildren, setHasMountedChildren] = useState(false);

  const leaveLockScreen = useCallback(
    () =>
      systemAlarms
        .leaveLockScreen()
        .catch((error) => crashReporter.record(error)),
    [crashReporter, systemAlarms],
  );

  // `children` first mount uncovered and off the Lock Screen. Then they stay, and keep their state.
  useEffect(() => {
    if (!isCovered && !hasMountedChildren) {
      void leaveLockScreen().then(() => setHasMountedChildren(true));
    }
  }, [hasMountedChildren, isCovered, leaveLockScreen]);

  useEffect(() => {
    if (isCovered) {
      Keyboard.dismiss();
    }
  }, [isCovered]);

  function handleSolved(session: RingSession) {
    setSolvedSession(session);
    void commands.completeChallenge(session.id);
  }

  const handleGoodMorningClose = useCallback(async () => {
    await leaveLockScreen();
    setSolvedSession(null);
  }, [leaveLockScreen]);

  function renderScreen() {
    if (activeSession !== null) {
      return (
        <SessionFlow
          key={activeSession.id}
          session={activeSession}
          onSolved={() => handleSolved(activeSession)}
        />
      );
    }
    if (solvedSession !== null) {
      return (
        <GoodMorningScreen
          session={solvedSession}
          onClose={handleGoodMorningClose}
        />
      );
    }
    return <StillAwakeScreen />;
  }

  return (
    <>
      <View
        aria-hidden={isCovered}
        collapsable={false}
        style={[styles.content, isCovered && styles.coveredContent]}
      >
        {hasMountedChildren && children}
      </View>
      {isCovered && (
        <ThemeProvider theme={appThemes.dark}>
          <View style={StyleSheet.absoluteFill}>{renderScreen()}</View>
        </ThemeProvider>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  coveredContent: { opacity: 0, pointerEvents: "none" },
});
