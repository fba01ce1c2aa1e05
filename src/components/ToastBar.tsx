import { useAtom } from "jotai";
import { StyleSheet } from "react-native";
import { Snackbar } from "react-native-paper";

import { toastAtom } from "../atoms/toastAtoms";
import { MIN_TOUCH_SIZE, radii, spacing } from "../theme/spacing";

export function ToastBar() {
  const [toast, setToast] = useAtom(toastAtom);

  if (toast === null) {
    return null;
  }
  return (
    <Snackbar
      visible
      // `showToastAtom` owns the timer, so a toast keeps its duration across screens.
      duration={Infinity}
      elevation={0}
      action={toast.action && { ...toast.action, contentStyle: styles.action }}
      wrapperStyle={styles.wrapper}
      style={styles.snackbar}
      onDismiss={() => setToast(null)}
    >
      {toast.message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { position: "relative", paddingBottom: 0 },
  snackbar: { marginHorizontal: spacing.lg, borderRadius: radii.tile },
  action: { minHeight: MIN_TOUCH_SIZE },
});
