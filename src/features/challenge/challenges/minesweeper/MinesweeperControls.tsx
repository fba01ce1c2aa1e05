import { type Atom, useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon, Text } from "react-native-paper";

import { PressableTile } from "../../../../components/PressableTile";
import { useAnnouncement } from "../../../../hooks/useAnnouncement";
import { hues } from "../../../../theme/palette";
import { spacing } from "../../../../theme/spacing";
import { getNeutralHue, useAppTheme } from "../../../../theme/theme";
import { getMoveAnnouncement } from "./minesweeperLabels";
import {
  countCells,
  type MinesweeperAction,
  type MinesweeperState,
  type TapMode,
} from "./minesweeperRules";

const MODE_ICONS: Record<TapMode, string> = {
  reveal: "shovel",
  flag: "flag-triangle",
};

interface MinesweeperControlsProps {
  stateAtom: Atom<MinesweeperState>;
  onAction(action: MinesweeperAction): void;
}

/** The tap mode keys and the count of unflagged mines. It also announces each move. */
export function MinesweeperControls({
  stateAtom,
  onAction,
}: MinesweeperControlsProps) {
  const { t } = useTranslation();
  const theme = useAppTheme();
  const state = useAtomValue(stateAtom);
  const unflaggedCount = state.mineCount - countCells(state, "flagged");

  useAnnouncement(getMoveAnnouncement(state));

  function renderModeKey(tapMode: TapMode) {
    const isSelected = tapMode === state.tapMode;
    const hue = isSelected ? hues.amber : getNeutralHue(theme);
    const label = t(`challenges.minesweeper.tapMode.${tapMode}`);
    return (
      <PressableTile
        role="radio"
        aria-label={label}
        aria-checked={isSelected}
        hue={hue}
        style={styles.key}
        faceStyle={[
          styles.keyFace,
          { borderColor: isSelected ? theme.colors.onSurface : hue.face },
        ]}
        onPress={() => onAction({ type: "setTapMode", tapMode })}
      >
        <Icon source={MODE_ICONS[tapMode]} size={26} color={hue.onFace} />
        <Text
          variant="titleMedium"
          maxFontSizeMultiplier={1.3}
          style={{ color: hue.onFace }}
        >
          {label}
        </Text>
      </PressableTile>
    );
  }

  return (
    <View style={styles.controls}>
      {renderModeKey("reveal")}
      <View
        accessible
        role="note"
        aria-label={t("challenges.minesweeper.counterLabel", {
          unflaggedCount,
        })}
        style={styles.counter}
      >
        <Icon source="mine" size={26} color={theme.colors.onSurface} />
        <Text
          variant="headlineSmall"
          allowFontScaling={false}
          style={styles.count}
        >
          {unflaggedCount}
        </Text>
      </View>
      {renderModeKey("flag")}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    height: "12%",
    minHeight: 56,
    flexDirection: "row",
    marginTop: spacing.sm,
  },
  key: { flex: 1 },
  keyFace: { flexDirection: "row", gap: spacing.xs, borderWidth: 2 },
  counter: {
    width: 88,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
  },
  count: { fontVariant: ["tabular-nums"] },
});
