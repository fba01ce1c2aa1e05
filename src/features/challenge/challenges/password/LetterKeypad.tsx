import { StyleSheet, View } from "react-native";

import { spacing } from "../../../../theme/spacing";
import { KeypadKey } from "../../components/KeypadKey";

const LETTER_ROWS = ["QWERTYUIOP", "ASDFGHJKL", "ZXCVBNM"];
const KEY_MARGIN = spacing.xs / 2;

interface LetterKeypadProps {
  onLetterPress(letter: string): void;
}

export function LetterKeypad({ onLetterPress }: LetterKeypadProps) {
  return (
    <View style={styles.keypad}>
      {LETTER_ROWS.map((letters) => (
        <View key={letters} style={styles.row}>
          {Array.from(letters, (letter) => (
            <View key={letter} style={styles.slot}>
              <KeypadKey
                label={letter}
                fontSize={20}
                hitSlop={KEY_MARGIN}
                style={styles.key}
                onPress={() => onLetterPress(letter)}
              />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: {
    gap: spacing.sm,
    marginHorizontal: -spacing.xs,
    marginBottom: spacing.sm,
  },
  row: { flexDirection: "row", justifyContent: "center" },
  slot: { width: "10%", paddingHorizontal: KEY_MARGIN },
  key: { height: 58 },
});
