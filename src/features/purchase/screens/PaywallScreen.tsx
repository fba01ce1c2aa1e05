import { useIsFocused } from "@react-navigation/native";
import { useAtomValue, useSetAtom } from "jotai";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { patchDraftAtom } from "../../../atoms/editorAtoms";
import { isProAtom } from "../../../atoms/storedStateAtoms";
import { showToastAtom } from "../../../atoms/toastAtoms";
import { ListGroup } from "../../../components/ListGroup";
import { ListRow } from "../../../components/ListRow";
import { ScreenFooter } from "../../../components/ScreenFooter";
import { SectionHeading } from "../../../components/SectionHeading";
import { TileButton } from "../../../components/TileButton";
import type { ScreenProps } from "../../../core/routes";
import { useGoBack } from "../../../hooks/useGoBack";
import type { ChallengeOption } from "../../../models/Challenge";
import { spacing } from "../../../theme/spacing";
import { useAppTheme } from "../../../theme/theme";
import { ChallengeStrip } from "../components/ChallengeStrip";
import { ChosenOptionCard } from "../components/ChosenOptionCard";
import { PaywallAppbar } from "../components/PaywallAppbar";
import { PaywallHero } from "../components/PaywallHero";
import { PurchaseControls } from "../components/PurchaseControls";

const BENEFITS = [
  { name: "challenges", icon: "puzzle-outline" },
  { name: "levels", icon: "signal-cellular-3" },
  { name: "restore", icon: "infinity" },
] as const;

export function PaywallScreen({ navigation, route }: ScreenProps<"Paywall">) {
  const { option } = route.params;
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const goBack = useGoBack();
  const patchDraft = useSetAtom(patchDraftAtom);
  const showToast = useSetAtom(showToastAtom);
  const isPro = useAtomValue(isProAtom);
  const [wasProOnEntry] = useState(isPro);
  const variant = isPro ? "owned" : "offer";
  // A pending purchase can complete while Practice is on top. The return then waits for the focus.
  const shouldReturn = isPro && !wasProOnEntry && isFocused;

  useEffect(() => {
    if (shouldReturn) {
      if (option !== undefined) {
        patchDraft(option);
      }
      showToast({ message: t("purchase.outcome.purchased") });
      goBack();
    }
  }, [goBack, option, patchDraft, shouldReturn, showToast, t]);

  function handleTry(practiceOption: ChallengeOption) {
    navigation.navigate("Practice", practiceOption);
  }

  return (
    <View
      style={[
        styles.screen,
        { backgroundColor: colors.background, paddingBottom: insets.bottom },
      ]}
    >
      <PaywallAppbar onClose={goBack} />
      <ScrollView bounces={false} contentContainerStyle={styles.scrollContent}>
        <PaywallHero variant={variant} />
        <View style={styles.details}>
          {option !== undefined && (
            <ChosenOptionCard option={option} onTry={handleTry} />
          )}
          <ListGroup>
            {BENEFITS.map(({ name, icon }) => (
              <ListRow
                key={name}
                icon={icon}
                title={t(`purchase.benefits.${name}.title`)}
                description={t(`purchase.benefits.${name}.description`)}
              />
            ))}
          </ListGroup>
          <SectionHeading title={t(`purchase.tryHeading.${variant}`)} />
          <ChallengeStrip onTry={handleTry} />
          {!isPro && (
            <Text
              variant="bodySmall"
              style={[styles.freeNote, { color: colors.onSurfaceVariant }]}
            >
              {t("purchase.freeNote")}
            </Text>
          )}
        </View>
      </ScrollView>
      <ScreenFooter>
        {isPro ? (
          <TileButton
            label={t("common.done")}

            onPress={goBack}
          />
        ) : (
          <PurchaseControls />
        )}
      </ScreenFooter>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  details: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  freeNote: { textAlign: "center" },
});
