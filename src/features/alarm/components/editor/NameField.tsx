import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";
import { Icon, Text } from "react-native-paper";

import { useAnnouncement } from "../../../../hooks/useAnnouncement";
import { getNameLength, MAX_NAME_LENGTH } from "../../../../models/Alarm";
import { fontFamilies } from "../../../../theme/fonts";
import { spacing } from "../../../../theme/spacing";
import { useAppTheme } from "../../../../theme/theme";

interface NameFieldProps {
  name: string;
  onChange(name: string): void;
}

/** A name that is too long stays in the field with an error. `maxLength` would cut it, and could split an emoji. */
export function NameField({ name, onChange }: NameFieldProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const errorMessage =
    getNameLength(name.trim()) > MAX_NAME_LENGTH
      ? t("errors.invalidDraft", { maxLength: MAX_NAME_LENGTH })
      : "";

  useAnnouncement(errorMessage);

  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <Icon source="tag-outline" size={24} color={colors.onSurfaceVariant} />
        <Text aria-hidden variant="titleMedium">
          {t("alarm.editor.name")}
        </Text>
        <TextInput
          aria-label={t("alarm.editor.name")}
          value={name}
          placeholder={t("common.defaultAlarmName")}
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primary}
          returnKeyType="done"
          style={[styles.input, { color: colors.onSurface }]}
          onChangeText={onChange}
        />
      </View>
      {errorMessage !== "" && (
        <Text
          role="alert"
          variant="bodyMedium"
          style={[styles.error, { color: colors.error }]}
        >
          {errorMessage}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.lg },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 60,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
  },
  error: { paddingBottom: spacing.md },
});
