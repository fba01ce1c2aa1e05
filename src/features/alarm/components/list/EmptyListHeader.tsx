import { StyleSheet, View } from "react-native";
import { useSafeAreaFrame } from "react-native-safe-area-context";

import { DawnScene } from "../../../../components/dawn/DawnScene";
import { LarkMark } from "../../../../components/LarkMark";

const SCREEN_HEIGHT_RATIO = 0.4;

/** The lark before sunrise. It replaces the countdown while the list is empty. */
export function EmptyListHeader() {
  const height = Math.round(useSafeAreaFrame().height * SCREEN_HEIGHT_RATIO);

  return (
    <View style={[styles.sky, { height, paddingBottom: height * 0.4 }]}>
      <DawnScene
        sunSize={height * 0.7}
        sunCenterX="50%"
        sunAltitude={32}
        riseDurationMs={1200}
      />
      <LarkMark size={height * 0.42} />
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { alignItems: "center", justifyContent: "center" },
});
