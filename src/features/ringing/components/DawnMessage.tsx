import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";

import { LarkMark } from "../../../components/LarkMark";
import { TileButton } from "../../../components/TileButton";
import { DawnLayout } from "./DawnLayout";

const SUNRISE_DURATION_MS = 1200;

interface DawnMessageProps {
  title: string;
  message: string;
  buttonLabel: string;
  onPress(): void;
}

/** A full-screen message with the lark and one button. */
export function DawnMessage({
  title,
  message,
  buttonLabel,
  onPress,
}: DawnMessageProps) {
  return (
    <DawnLayout
      riseDurationMs={SUNRISE_DURATION_MS}
      actions={<TileButton isLarge label={buttonLabel} onPress={onPress} />}
    >
      <LarkMark size={120} />
      <Text
        role="heading"
        variant="displaySmall"
        maxFontSizeMultiplier={1.1}
        style={styles.text}
      >
        {title}
      </Text>
      <Text
        variant="titleMedium"
        maxFontSizeMultiplier={1.5}
        style={styles.text}
      >
        {message}
      </Text>
    </DawnLayout>
  );
}

const styles = StyleSheet.create({
  text: { textAlign: "center" },
});
