import {
  type PressableProps,
  type StyleProp,
  StyleSheet,
  Text,
  type ViewStyle,
} from "react-native";
import { Icon } from "react-native-paper";

import { PressableTile } from "../../../components/PressableTile";
import { fontFamilies } from "../../../theme/fonts";
import type { Hue } from "../../../theme/palette";
import { getNeutralHue, useAppTheme } from "../../../theme/theme";

interface KeypadKeyProps extends Omit<PressableProps, "children" | "style"> {
  /** The key's name, and its face unless `icon` is set. */
  label: string;
  icon?: string;
  hue?: Hue;
  fontSize?: number;
  style?: StyleProp<ViewStyle>;
}

export function KeypadKey({
  label,
  icon,
  hue,
  fontSize = 28,
  ...tileProps
}: KeypadKeyProps) {
  const theme = useAppTheme();
  const keyHue = hue ?? getNeutralHue(theme);

  return (
    <PressableTile aria-label={label} hue={keyHue} {...tileProps}>
      {icon === undefined ? (
        <Text
          allowFontScaling={false}
          style={[styles.label, { color: keyHue.onFace, fontSize }]}
        >
          {label}
        </Text>
      ) : (
        <Icon source={icon} size={fontSize} color={keyHue.onFace} />
      )}
    </PressableTile>
  );
}

const styles = StyleSheet.create({
  label: { fontFamily: fontFamilies.medium },
});
