import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";

import { spacing } from "../theme/spacing";
import { useAppTheme } from "../theme/theme";

interface SectionHeadingProps {
  title: string;
}

export function SectionHeading({ title }: SectionHeadingProps) {
  const color = useAppTheme().colors.onSurfaceVariant;

  return (
    <Text
      role="heading"
      variant="titleSmall"
      style={[styles.heading, { color }]}
    >
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.sm, marginHorizontal: spacing.xs },
});
