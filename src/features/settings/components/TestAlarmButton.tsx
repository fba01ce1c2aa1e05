import { useTranslation } from "react-i18next";

import { TileButton } from "../../../components/TileButton";
import { useStartTest } from "../../../hooks/useStartTest";
import { DEFAULT_ALARM_DRAFT } from "../../../models/Alarm";

export function TestAlarmButton() {
  const { t } = useTranslation();
  const startTest = useStartTest();

  return (
    <TileButton
      icon="bell-ring"
      label={t("settings.test.start")}
      caption={t("settings.test.caption")}
      onPress={() =>
        startTest({
          ...DEFAULT_ALARM_DRAFT,
          name: t("settings.test.alarmName"),
        })
      }
    />
  );
}
