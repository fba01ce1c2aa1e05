import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { userSettingsAtom } from "../../../atoms/storedStateAtoms";
import { LarkMark } from "../../../components/LarkMark";
import { ListGroup } from "../../../components/ListGroup";
import { ListRow } from "../../../components/ListRow";
import { SectionHeading } from "../../../components/SectionHeading";
import { SwitchRow } from "../../../components/SwitchRow";
import type { ScreenProps } from "../../../core/routes";
import { useServices } from "../../../hooks/useServices";
import { useShowError } from "../../../hooks/useShowError";
import { spacing } from "../../../theme/spacing";
import { AppLockWarning } from "../components/AppLockWarning";
import { ProGroup } from "../components/ProGroup";
import { ScrollPage } from "../components/ScrollPage";
import { SummaryHeader } from "../components/SummaryHeader";
import { TestAlarmButton } from "../components/TestAlarmButton";
import { WidgetInstructions } from "../components/WidgetInstructions";
import { problemCountAtom } from "../deliveryAtoms";

export function PreferencesScreen({ navigation }: ScreenProps<"Settings">) {
  const { t } = useTranslation();
  const { commands } = useServices();
  const showError = useShowError();
  const { crashReportsEnabled } = useAtomValue(userSettingsAtom);
  const problemCount = useAtomValue(problemCountAtom);

  return (
    <ScrollPage title={t("settings.title")}>
      <ListGroup>
        <View style={styles.testTip}>
          <SummaryHeader
            illustration={<LarkMark size={56} />}
            title={t("settings.test.title")}
            message={t("settings.test.message")}
          />
          <TestAlarmButton />
        </View>
        <ListRow
          icon={problemCount === 0 ? "bell-check-outline" : "bell-alert"}
          title={t("settings.checks.title")}
          description={t("settings.checks.problemCount", {
            count: problemCount,
          })}
          onPress={() => navigation.navigate("DeliveryChecks")}
        />
      </ListGroup>
      <AppLockWarning />

      <SectionHeading title={t("settings.pro.heading")} />
      <ProGroup onStatusPress={() => navigation.navigate("Paywall", {})} />

      <SectionHeading title={t("settings.widget.heading")} />
      <WidgetInstructions />

      <SectionHeading title={t("settings.privacyHeading")} />
      <ListGroup>
        <SwitchRow
          icon="bug-outline"
          title={t("settings.crashReports.title")}
          description={t("settings.crashReports.description")}
          value={crashReportsEnabled}
          onValueChange={(isEnabled) =>
            commands.setCrashReportsEnabled(isEnabled).catch(showError)
          }
        />
        <ListRow
          icon="shield-check-outline"
          title={t("settings.about.title")}
          onPress={() => navigation.navigate("Privacy")}
        />
        <ListRow
          icon="script-text-outline"
          title={t("settings.licenses.title")}
          onPress={() => navigation.navigate("OpenSource")}
        />
      </ListGroup>
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  testTip: { gap: spacing.md, padding: spacing.lg },
});
