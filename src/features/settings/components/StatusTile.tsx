import { Icon } from "react-native-paper";

import type { DeliveryCheck } from "../../../core/platform/systemAlarms";
import { hues } from "../../../theme/palette";
import { SymbolTile } from "./SymbolTile";

const STATUS_STYLES = {
  ok: { icon: "check-bold", hue: hues.green },
  problem: { icon: "exclamation-thick", hue: hues.coral },
  unknown: { icon: "help", hue: hues.slate },
};

interface StatusTileProps {
  status: DeliveryCheck["status"];
  size: number;
}

export function StatusTile({ status, size }: StatusTileProps) {
  const { icon, hue } = STATUS_STYLES[status];

  return (
    <SymbolTile hue={hue} size={size}>
      <Icon source={icon} size={size * 0.625} color={hue.onFace} />
    </SymbolTile>
  );
}
