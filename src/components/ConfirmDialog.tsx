import { ScrollView, StyleSheet, View } from "react-native";
import { Dialog, Portal, Text } from "react-native-paper";

import { spacing } from "../theme/spacing";
import { useAppTheme } from "../theme/theme";
import { TextButton } from "./TextButton";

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

  return (
    <Portal>
      <Dialog visible style={styles.dialog} onDismiss={onCancel}>
        <ScrollView contentContainerStyle={styles.content}>
          <Text role="heading" variant="titleLarge">
            {title}
          </Text>
          <Text variant="bodyLarge" style={{ color: colors.onSurfaceVariant }}>
            {message}
          </Text>
        </ScrollView>
        <View style={styles.actions}>
          <TextButton label={cancelLabel} onPress={onCancel} />
          <TextButton
            label={confirmLabel}
            color={isDestructive ? colors.error : undefined}
            onPress={onConfirm}
          />
        </View>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { maxHeight: "90%" },
  content: { gap: spacing.sm, paddingHorizontal: spacing.xl },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    padding: spacing.md,
  },
});
