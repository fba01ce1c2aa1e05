import { useTranslation } from "react-i18next";

import { useServices } from "../../../hooks/useServices";
import { DawnMessage } from "../components/DawnMessage";
import { useBackPress } from "../hooks/useBackPress";

function ignoreBackPress() {}

export function StillAwakeScreen() {
  const { t } = useTranslation();
  const { commands } = useServices();

  useBackPress(ignoreBackPress);

  return (
    <DawnMessage
      title={t("ringing.wakeUpCheck.title")}
      message={t("ringing.wakeUpCheck.message")}
      buttonLabel={t("ringing.wakeUpCheck.confirm")}
      onPress={commands.confirmAwake}
    />
  );
}
