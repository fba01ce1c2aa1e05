import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { ScreenLayout } from "../../../components/ScreenLayout";
import { spacing } from "../../../theme/spacing";

interface ScrollPageProps {
  title: string;
  footer?: ReactNode;
  children: ReactNode;
}

/** A pushed screen with a scrolling column of cards. */
export function ScrollPage({ children, ...layoutProps }: ScrollPageProps) {
  return (
    <ScreenLayout {...layoutProps}>
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
});
