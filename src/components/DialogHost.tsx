import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";

import { openDialogCountAtom } from "../atoms/dialogAtoms";

interface DialogHostProps {
  children: ReactNode;
}

/** Draws dialogs above `children`, and hides `children` from TalkBack meanwhile, which Paper does not. */
export function DialogHost({ children }: DialogHostProps) {
  const isDialogOpen = useAtomValue(openDialogCountAtom) > 0;

  return (
    <Portal.Host>
      <View
        aria-hidden={isDialogOpen}
        collapsable={false}
        style={styles.content}
      >
        {children}
      </View>
    </Portal.Host>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
