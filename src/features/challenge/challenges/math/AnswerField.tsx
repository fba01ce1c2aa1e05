import { useTranslation } from "react-i18next";
import { StyleSheet, Text } from "react-native";
import Animated from "react-native-reanimated";

import { fontFamilies } from "../../../../theme/fonts";
import { radii } from "../../../../theme/spacing";
import { useAppTheme } from "../../../../theme/theme";
import { useErrorFlash } from "../../hooks/useErrorFlash";
import { useErrorShake } from "../../hooks/useErrorShake";

interface AnswerFieldProps {
  typedDigits: string;
  /** The field shakes and flashes when this increases. */
  errorCount: number;
  height: number;
}

export function AnswerField({
  typedDigits,
  errorCount,
  height,
}: AnswerFieldProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const isFlashing = useErrorFlash(errorCount);
  const shakeStyle = useErrorShake(errorCount);
  const isEmpty = typedDigits === "";

  return (
    <Animated.View
      accessible
      role="img"
      aria-label={
        isEmpty
          ? t("challenges.math.emptyAnswerLabel")
          : t("challenges.math.answerLabel", { typedDigits })
      }
      style={[
        styles.field,
        {
          height,
          minWidth: height * 1.6,
          backgroundColor: isFlashing ? colors.errorContainer : colors.surface,
          borderColor: isFlashing ? colors.error : colors.primary,
        },
        shakeStyle,
      ]}
    >
      <Text
        allowFontScaling={false}
        style={[
          styles.digits,
          {
            fontSize: height * 0.58,
            color: isEmpty ? colors.outline : colors.onSurface,
          },
        ]}
      >
        {isEmpty ? "?" : typedDigits}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  field: {
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 3,
    borderRadius: radii.tile,
  },
  digits: { fontFamily: fontFamilies.semiBold, fontVariant: ["tabular-nums"] },
});
