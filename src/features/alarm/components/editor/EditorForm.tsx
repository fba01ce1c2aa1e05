import { useNavigation } from "@react-navigation/native";
import { useAtomValue, useSetAtom } from "jotai";
import { memo, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { editorDraftAtom, patchDraftAtom } from "../../../../atoms/editorAtoms";
import { ListGroup } from "../../../../components/ListGroup";
import { ListRow } from "../../../../components/ListRow";
import { SwitchRow } from "../../../../components/SwitchRow";
import type { AppNavigation } from "../../../../core/routes";
import { spacing } from "../../../../theme/spacing";
import { getOptionName } from "../../../challenge/logic/optionText";
import { getRingtoneTitle } from "../../logic/ringtoneTitle";
import { PermissionBanner } from "../PermissionBanner";
import { MoreOptions } from "./MoreOptions";
import { NameField } from "./NameField";
import { RepeatDayChips } from "./RepeatDayChips";
import { ScheduleSummary } from "./ScheduleSummary";
import { TimeWheel } from "./TimeWheel";

interface EditorFormProps {
  alarmId: string;
  isPermissionDenied: boolean;
  isSaving: boolean;
}

export const EditorForm = memo(
  ({ alarmId, isPermissionDenied, isSaving }: EditorFormProps) => {
    const { t } = useTranslation();
    const navigation = useNavigation<AppNavigation>();
    const draft = useAtomValue(editorDraftAtom);
    const patchDraft = useSetAtom(patchDraftAtom);
    const scrollViewRef = useRef<ScrollView>(null);
    const isExpandingRef = useRef(false);

    // The permission banner is at the top.
    useEffect(() => {
      if (isPermissionDenied) {
        scrollViewRef.current?.scrollTo({ y: 0 });
      }
    }, [isPermissionDenied]);

    function handleContentSizeChange() {
      if (isExpandingRef.current) {
        isExpandingRef.current = false;
        scrollViewRef.current?.scrollToEnd();
      }
    }

    return (
      <ScrollView
        ref={scrollViewRef}
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.form}
        onContentSizeChange={handleContentSizeChange}
      >
        {isPermissionDenied && <PermissionBanner />}
        <TimeWheel
          hour={draft.hour}
          minute={draft.minute}
          isSaving={isSaving}
          onChange={(change) => patchDraft({ ...change, enabled: true })}
        />
        <ScheduleSummary alarmId={alarmId} draft={draft} />
        <RepeatDayChips repeatDays={draft.repeatDays} onChange={patchDraft} />
        <ListGroup>
          <NameField
            name={draft.name}
            onChange={(name) => patchDraft({ name })}
          />
          <ListRow
            icon="puzzle-outline"
            title={t("alarm.editor.challenge")}
            description={getOptionName(draft)}
            onPress={() => navigation.navigate("ChallengePicker")}
          />
          <ListRow
            icon="music-note-outline"
            title={t("alarm.editor.ringtone")}
            description={getRingtoneTitle(draft.ringtoneId)}
            onPress={() => navigation.navigate("RingtonePicker")}
          />
          <SwitchRow
            icon="alarm"
            title={t("alarm.editor.enabled")}
            value={draft.enabled}
            onValueChange={(enabled) => patchDraft({ enabled })}
          />
        </ListGroup>
        <MoreOptions
          draft={draft}
          onChange={patchDraft}
          onExpand={() => (isExpandingRef.current = true)}
        />
      </ScrollView>
    );
  },
);

const styles = StyleSheet.create({
  form: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
});
