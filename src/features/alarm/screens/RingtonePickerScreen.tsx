import { useAtomValue, useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { Icon, Text } from "react-native-paper";

import { editorDraftAtom, patchDraftAtom } from "../../../atoms/editorAtoms";
import { ListGroup } from "../../../components/ListGroup";
import { PressableTile } from "../../../components/PressableTile";
import { ScreenLayout } from "../../../components/ScreenLayout";
import { RINGTONES } from "../../../core/ringtones";
import { useGoBack } from "../../../hooks/useGoBack";
import { type Ringtone, SHUFFLE_RINGTONE_ID } from "../../../models/Ringtone";
import { hues } from "../../../theme/palette";
import { MIN_TOUCH_SIZE, spacing } from "../../../theme/spacing";
import { useAppTheme } from "../../../theme/theme";
import { HarshnessMeter } from "../components/HarshnessMeter";
import { RingtoneRow } from "../components/RingtoneRow";
import { useRingtonePreview } from "../hooks/useRingtonePreview";

export function RingtonePickerScreen() {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const goBack = useGoBack();
  const selectedId = useAtomValue(editorDraftAtom).ringtoneId;
  const patchDraft = useSetAtom(patchDraftAtom);
  const { previewedRingtone, setPreviewedRingtone } = useRingtonePreview();
  const secondaryText = { color: colors.onSurfaceVariant };

  function handleSelect(ringtoneId: string) {
    patchDraft({ ringtoneId });
    goBack();
  }

  function renderPreviewButton(ringtone: Ringtone) {
    const isPlaying = ringtone === previewedRingtone;
    const hue = isPlaying
      ? hues.amber
      : {
          face: colors.secondaryContainer,
          edge: colors.keyEdge,
          onFace: colors.onSecondaryContainer,
        };
    return (
      <PressableTile
        aria-label={
          isPlaying
            ? t("alarm.ringtonePicker.stopPreview")
            : t("alarm.ringtonePicker.preview", { title: ringtone.title })
        }
        hue={hue}
        style={styles.previewButton}
        onPress={() => setPreviewedRingtone(isPlaying ? null : ringtone)}
      >
        <Icon
          source={isPlaying ? "stop" : "play"}
          size={24}
          color={hue.onFace}
        />
      </PressableTile>
    );
  }

  return (
    <ScreenLayout title={t("alarm.ringtonePicker.title")}>
      <ScrollView contentContainerStyle={styles.content}>
        <Text variant="bodyLarge" style={secondaryText}>
          {t("alarm.ringtonePicker.intro")}
        </Text>
        <ListGroup>
          {RINGTONES.map((ringtone, index) => (
            <RingtoneRow
              key={ringtone.id}
              title={ringtone.title}
              isSelected={ringtone.id === selectedId}
              detail={<HarshnessMeter ringtoneIndex={index} />}
              previewButton={renderPreviewButton(ringtone)}
              onSelect={() => handleSelect(ringtone.id)}
            />
          ))}
        </ListGroup>
        <ListGroup>
          <RingtoneRow
            title={t("alarm.ringtonePicker.shuffle")}
            isSelected={selectedId === SHUFFLE_RINGTONE_ID}
            detail={
              <Text variant="bodyMedium" style={secondaryText}>
                {t("alarm.ringtonePicker.shuffleDescription")}
              </Text>
            }
            onSelect={() => handleSelect(SHUFFLE_RINGTONE_ID)}
          />
        </ListGroup>
      </ScrollView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  previewButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    marginRight: spacing.md,
  },
});
