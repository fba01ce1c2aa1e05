import { useAtom } from "jotai";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { toastAtom } from "../atoms/toastAtoms";
import { MIN_TOUCH_SIZE, radii, spacing } from "../theme/spacing";
import { useAppTheme } from "../theme/theme";
import { TextButton } from "./TextButton";

export function ToastBar() {
  const { colors } = useAppTheme();
  const [toast, setToast] = useAtom(toastAtom);

  function handleActionPress() {
    setToast(null);
    toast?.action?.onPress();
  }

  if (toast === null) {
    return null;
  }
  return (
    <View style={[styles.toast, { backgroundColor: colors.inverseSurface }]}>
      <Text
        variant="bodyMedium"
        maxFontSizeMultiplier={1.5}
        style={[styles.message, { color: colors.inverseOnSurface }]}
      >
        {toast.message}
      </Text>
      {toast.action !== undefined && (
        <TextButton
          label={toast.action.label}
          color={colors.inversePrimary}
          onPress={handleActionPress}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    alignItems: "center",
    justifyContent: "flex-end",
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.tile,
  },
  message: { flexGrow: 1, flexShrink: 1, padding: spacing.md },
});
