import { useIsFocused } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { PressableTile } from "../../../../components/PressableTile";
import { ToastBar } from "../../../../components/ToastBar";
import { hues } from "../../../../theme/palette";
import { spacing } from "../../../../theme/spacing";

const ADD_BUTTON_SIZE = 64;
/** The space that the end of the list leaves for the add button. */
export const FLOATING_CONTROLS_HEIGHT = ADD_BUTTON_SIZE + spacing.xl;

interface FloatingControlsProps {
  hasAddButton: boolean;
  onAdd(): void;
}

/** The "+" button and the toast, which pushes the button up. */
export function FloatingControls({
  hasAddButton,
  onAdd,
}: FloatingControlsProps) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const { bottom } = useSafeAreaInsets();

  return (
    <View style={[styles.controls, { bottom }]}>
      {hasAddButton && (
        <PressableTile
          aria-label={t("alarm.list.add")}
          hue={hues.amber}
          style={styles.addButton}
          onPress={() => onAdd()}
        >
          <Icon source="plus" size={32} color={hues.amber.onFace} />
        </PressableTile>
      )}
      {isFocused && <ToastBar />}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: "absolute",
    right: 0,
    left: 0,
    pointerEvents: "box-none",
  },
  addButton: {
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    alignSelf: "center",
    marginBottom: spacing.lg,
  },
});
