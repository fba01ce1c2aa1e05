import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import { DawnSky } from "../../../../components/dawn/DawnSky";
import { TileHills } from "../../../../components/dawn/TileHills";
import { dawnColors } from "../../../../theme/palette";
import { FIELD_WIDTH } from "../../logic/arcadeField";

/** The field clips the bright end of the gradient, where the ball would have too little contrast. */
const SKY_HEIGHT = 640;
const MOON_SIZE = 150;
const CRESCENT_PATH = "M2 -19 A19 19 0 1 0 18 6 A15 15 0 0 1 2 -19 Z";

export function BreakoutBackground() {
  return (
    <>
      <View style={styles.sky}>
        <DawnSky />
      </View>
      <Svg
        width={MOON_SIZE}
        height={MOON_SIZE}
        viewBox="-50 -50 100 100"
        style={styles.moon}
      >
        <Circle r={50} fill={dawnColors.star} opacity={0.03} />
        <Circle r={34} fill={dawnColors.star} opacity={0.04} />
        <Path d={CRESCENT_PATH} fill={dawnColors.star} opacity={0.25} />
      </Svg>
      <View style={styles.hills}>
        <TileHills groundColor={dawnColors.zenith} />
      </View>
      <View style={styles.ground} />
    </>
  );
}

const styles = StyleSheet.create({
  sky: { position: "absolute", width: FIELD_WIDTH, height: SKY_HEIGHT },
  hills: { flex: 1 },
  ground: { height: 26, backgroundColor: dawnColors.zenith },
  moon: { position: "absolute", top: 100, right: 16 },
});
