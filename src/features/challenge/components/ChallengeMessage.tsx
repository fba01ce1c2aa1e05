import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { useAnnouncement } from "../../../hooks/useAnnouncement";
import { spacing } from "../../../theme/spacing";
import { useAppTheme } from "../../../theme/theme";

interface ChallengeMessageProps {
  message: string;
  isError: boolean;
}

/** One line of fixed height, so the board does not move when the text changes. */
export function ChallengeMessage({ message, isError }: ChallengeMessageProps) {
  const { colors } = useAppTheme();

  useAnnouncement(isError ? message : "");

  return (
    <View style={styles.line}>
      <Text
        variant={isError ? "labelLarge" : "bodyMedium"}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
        style={{ color: isError ? colors.error : colors.onSurfaceVariant }}
      >
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    height: spacing.xxl,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.sm,
  },
});
