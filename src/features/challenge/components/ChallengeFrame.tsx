import type { ReactNode } from "react";
import { StatusBar, StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing } from "../../../theme/spacing";
import { useAppTheme } from "../../../theme/theme";

interface ChallengeFrameProps {
  exitButton: ReactNode;
  title: string;
  status: ReactNode;
  children: ReactNode;
}

/** The screen around a challenge. Its top bar is low, to leave the height to the board. */
export function ChallengeFrame({
  exitButton,
  title,
  status,
  children,
}: ChallengeFrameProps) {
  const theme = useAppTheme();
  const insets = useSafeAreaInsets();

  return (
    <View
      style={[
        styles.frame,
        {
          backgroundColor: theme.colors.background,
          paddingTop: insets.top,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      <StatusBar barStyle={theme.dark ? "light-content" : "dark-content"} />
      <View style={styles.topBar}>
        {exitButton}
        <Text
          role="heading"
          variant="titleLarge"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.2}
          style={styles.title}
        >
          {title}
        </Text>
        {status}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  topBar: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
  },
  title: { flex: 1, fontSize: 18 },
});
