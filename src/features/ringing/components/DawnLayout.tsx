import type { ReactNode } from "react";
import { StatusBar, StyleSheet, View } from "react-native";
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from "react-native-safe-area-context";

import { DawnScene } from "../../../components/dawn/DawnScene";
import { spacing } from "../../../theme/spacing";
import { useAppTheme } from "../../../theme/theme";

interface DawnLayoutProps {
  riseDurationMs: number;
  /** Buttons on the ground below the sky. */
  actions: ReactNode;
  /** Text in the sky. */
  children: ReactNode;
}

/** A full-screen sunrise. */
export function DawnLayout({
  riseDurationMs,
  actions,
  children,
}: DawnLayoutProps) {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const sunSize = Math.round(useSafeAreaFrame().height * 0.36);

  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        { backgroundColor: colors.background, paddingBottom: insets.bottom },
      ]}
    >
      <StatusBar barStyle="light-content" />
      <View style={styles.sky}>
        <DawnScene
          sunSize={sunSize}
          sunCenterX="50%"
          sunAltitude={sunSize * 0.2}
          riseDurationMs={riseDurationMs}
        />
        <View
          style={[
            styles.content,
            { paddingTop: insets.top, paddingBottom: sunSize * 0.5 },
          ]}
        >
          {children}
        </View>
      </View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { flex: 1 },
  content: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
  actions: { gap: spacing.md, padding: spacing.lg },
});
