import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { ListGroup } from "../../../components/ListGroup";
import { hues } from "../../../theme/palette";
import { spacing } from "../../../theme/spacing";
import { SymbolTile } from "./SymbolTile";

const STEP_NAMES = ["open", "find", "add"] as const;

export function WidgetInstructions() {
  const { t } = useTranslation();
  const platform = Platform.OS === "ios" ? "ios" : "android";

  return (
    <ListGroup>
      <View style={styles.steps}>
        {STEP_NAMES.map((stepName, index) => (
          <View key={stepName} accessible style={styles.step}>
            <SymbolTile hue={hues.slate} size={24}>
              <Text
                variant="labelLarge"
                allowFontScaling={false}
                style={styles.stepNumber}
              >
                {index + 1}
              </Text>
            </SymbolTile>
            <Text variant="bodyMedium" style={styles.instruction}>
              {t(`settings.widget.${platform}.${stepName}`)}
            </Text>
          </View>
        ))}
      </View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  steps: { gap: spacing.md, padding: spacing.lg },
  step: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
  stepNumber: { color: hues.slate.onFace },
  instruction: { flex: 1 },
});
