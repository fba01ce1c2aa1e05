import { StyleSheet, Text } from "react-native";

import { fontFamilies } from "../../../../theme/fonts";
import type { Hue } from "../../../../theme/palette";
import { PieceTile } from "../../components/PieceTile";

interface NumberFaceProps {
  value: number;
  size: number;
  hue: Hue;
}

export function NumberFace({ value, size, hue }: NumberFaceProps) {
  const fontSize = size * (value < 100 ? 0.5 : 0.4);

  return (
    <PieceTile hue={hue} size={size}>
      <Text
        allowFontScaling={false}
        style={[styles.value, { color: hue.onFace, fontSize }]}
      >
        {value}
      </Text>
    </PieceTile>
  );
}

const styles = StyleSheet.create({
  value: { fontFamily: fontFamilies.semiBold, includeFontPadding: false },
});
