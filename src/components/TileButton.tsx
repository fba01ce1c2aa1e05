import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { Icon, Text } from "react-native-paper";

import { hues } from "../theme/palette";
import { spacing } from "../theme/spacing";
import { getNeutralHue, useAppTheme } from "../theme/theme";
import { PressableTile } from "./PressableTile";

const MAX_FONT_SCALE = 1.3;

interface TileButtonProps {
  label: string;
  /** A smaller second line. */
  caption?: string;
  icon?: string;
  tone?: "accent" | "neutral" | "destructive";
  isLarge?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

export function TileButton({
  label,
  caption,
  icon,
  tone = "accent",
  isLarge = false,
  isDisabled = false,
  style,
  onPress,
}: TileButtonProps) {
  const theme = useAppTheme();
  const hue = {
    accent: hues.amber,
    neutral: getNeutralHue(theme),
    destructive: hues.coral,
  }[tone];
  const textStyle = [styles.text, { color: hue.onFace }];

  return (
    <PressableTile
      hue={hue}
      aria-label={label}
      accessibilityHint={caption}
      disabled={isDisabled}
      style={style}
      faceStyle={[styles.face, isLarge && styles.largeFace]}
      onPress={() => onPress()}
    >
      {icon !== undefined && (
        <Icon source={icon} size={isLarge ? 28 : 22} color={hue.onFace} />
      )}
      <View style={styles.labels}>
        <Text
          variant={isLarge ? "headlineSmall" : "titleMedium"}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={textStyle}
        >
          {label}
        </Text>
        {caption !== undefined && (
          <Text
            variant={isLarge ? "titleMedium" : "bodySmall"}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={textStyle}
          >
            {caption}
          </Text>
        )}
      </View>
    </PressableTile>
  );
}

const styles = StyleSheet.create({
  face: {
    minHeight: 52,
    flexDirection: "row",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  largeFace: { minHeight: 76 },
  labels: { flexShrink: 1 },
  text: { textAlign: "center" },
});
