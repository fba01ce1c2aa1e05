import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { DawnScene } from "../../../components/dawn/DawnScene";
import { LarkMark } from "../../../components/LarkMark";
import { darkColors } from "../../../theme/colors";
import { spacing } from "../../../theme/spacing";

interface PaywallHeroProps {
  variant: "offer" | "owned";
}

export function PaywallHero({ variant }: PaywallHeroProps) {
  const { t } = useTranslation();

  return (
    <View style={styles.hero}>
      <DawnScene
        sunSize={150}
        sunCenterX="50%"
        sunAltitude={variant === "owned" ? 40 : 26}
        riseDurationMs={1200}
      />
      <View style={styles.labels}>
        <Text
          role="heading"
          variant="headlineSmall"
          maxFontSizeMultiplier={1.3}
          style={styles.title}
        >
          {t(`purchase.hero.${variant}.title`)}
        </Text>
        <Text
          variant="titleMedium"
          maxFontSizeMultiplier={1.3}
          style={styles.message}
        >
          {t(`purchase.hero.${variant}.message`)}
        </Text>
      </View>
      <View style={styles.lark}>
        <LarkMark size={44} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, justifyContent: "center" },
  labels: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: 96,
  },
  title: { color: darkColors.onBackground, textAlign: "center" },
  message: { color: darkColors.primary, textAlign: "center" },
  // These offsets put the lark on the highest step of the left hill.
  lark: { position: "absolute", left: "9%", bottom: 45 },
});
