import { useSetAtom } from "jotai";
import { useEffect } from "react";
import { Keyboard, ScrollView, StyleSheet, View } from "react-native";
import { Dialog, Portal, Text } from "react-native-paper";

import { openDialogCountAtom } from "../atoms/dialogAtoms";
import { spacing } from "../theme/spacing";
import { useAppTheme } from "../theme/theme";
import { TextButton } from "./TextButton";
import { TileButton } from "./TileButton";

interface ConfirmDialogProps {
  title: string;
  message: string;
  cancelLabel: string;
  confirmLabel: string;
  isDestructive?: boolean;
  onCancel(): void;
  onConfirm(): void;
}

/** A two-button dialog that is visible while it is mounted. */
export function ConfirmDialog({
  title,
  message,
  cancelLabel,
  confirmLabel,
  isDestructive = false,
  onCancel,
  onConfirm,
}: ConfirmDialogProps) {
  const { colors } = useAppTheme();
  const setOpenDialogCount = useSetAtom(openDialogCountAtom);

  useEffect(() => {
    setOpenDialogCount((count) => count + 1);
    Keyboard.dismiss();
    return () => setOpenDialogCount((count) => count - 1);
  }, [setOpenDialogCount]);

  return (
    <Portal>
      <Dialog visible style={styles.dialog} onDismiss={onCancel}>
        <ScrollView contentContainerStyle={styles.content}>
          <Text role="heading" variant="titleLarge" maxFontSizeMultiplier={1.5}>
            {title}
          </Text>
          <Text
            variant="bodyLarge"
            maxFontSizeMultiplier={1.5}
            style={{ color: colors.onSurfaceVariant }}
          >
            {message}
          </Text>
        </ScrollView>
        <View style={styles.actions}>
          <TileButton
            label={confirmLabel}
            tone={isDestructive ? "destructive" : "accent"}
            onPress={onConfirm}
          />
          <TextButton label={cancelLabel} onPress={onCancel} />
        </View>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { maxHeight: "90%" },
  content: { gap: spacing.sm, paddingHorizontal: spacing.xl },
  actions: { gap: spacing.xs, padding: spacing.xl, paddingBottom: spacing.md },
});
