import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from "@react-native-vector-icons/material-design-icons/static";

interface AppIconProps {
  name: string;
  size: number;
  color?: string;
}

/** Draws every Paper icon. An icon is decorative: its control carries the label. */
export function AppIcon({ name, size, color }: AppIconProps) {
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name as MaterialDesignIconsIconName}
      size={size}
      color={color}
      style={{ lineHeight: size }}
    />
  );
}
