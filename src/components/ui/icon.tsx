import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ColorName } from "@/constants/theme";
import { useColors } from "@/hooks/use-colors";

export type IconName = keyof typeof MaterialIcons.glyphMap;

export const ICON_FONT = MaterialIcons.font;

const DIRECTIONAL_ICONS: IconName[] = [
  "arrow-back",
  "arrow-forward",
  "chevron-left",
  "chevron-right",
  "logout",
  "north-west",
  "subdirectory-arrow-right",
];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative Material icon. Directional icons are mirrored in a right-to-left layout. */
export function Icon({ name, size = 22, color = "muted" }: IconProps): ReactElement {
  const { i18n } = useTranslation();
  const colors = useColors();
  const isMirrored = DIRECTIONAL_ICONS.includes(name) && i18n.dir() === "rtl";
  return (
    <MaterialIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={isMirrored && { transform: [{ scaleX: -1 }] }}
    />
  );
}
