import { useTranslation } from "react-i18next";
import { StatusBar } from "react-native";

import { LarkMark } from "../components/LarkMark";
import { MessagePanel } from "../components/MessagePanel";
import { TileButton } from "../components/TileButton";
import { useAppTheme } from "../theme/theme";

interface FailureScreenProps {
  failure: "loadFailed" | "screenFailed";
  onRetry(): void;
}

export function FailureScreen({ failure, onRetry }: FailureScreenProps) {
  const { t } = useTranslation();
  const { dark } = useAppTheme();

  return (
    <MessagePanel
      illustration={<LarkMark size={112} />}
      title={t(`errors.${failure}.title`)}
      message={t(`errors.${failure}.message`)}
    >
      <StatusBar barStyle={dark ? "light-content" : "dark-content"} />
      <TileButton icon="refresh" label={t("common.retry")} onPress={onRetry} />
    </MessagePanel>
  );
}
