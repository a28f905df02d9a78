import type { ReactElement } from "react";
import { Text, View } from "react-native";

import { MONOGRAM_COLORS } from "@/constants/theme";

import { RemoteImage } from "./remote-image";

export function getInitial(name: string): string {
  return ([...name.trim()][0] ?? "?").toUpperCase();
}

function pickColor(name: string): string | undefined {
  const codePointSum = [...name].reduce((sum, letter) => sum + (letter.codePointAt(0) ?? 0), 0);
  return MONOGRAM_COLORS[codePointSum % MONOGRAM_COLORS.length];
}

interface MonogramProps {
  name: string;
  fontSize?: number;
}

/** Fills its parent with the initial of `name` on a colour derived from it. */
export function Monogram({ name, fontSize = 11 }: MonogramProps): ReactElement {
  return (
    <View
      className="flex-1 items-center justify-center"
      style={{ backgroundColor: pickColor(name) }}
    >
      <Text allowFontScaling={false} className="font-bold text-white" style={{ fontSize }}>
        {getInitial(name)}
      </Text>
    </View>
  );
}

interface SiteIconProps {
  name: string;
  iconUrl?: string;
}

export function SiteIcon({ name, iconUrl }: SiteIconProps): ReactElement {
  return (
    <RemoteImage
      path={iconUrl}
      className="h-5 w-5 rounded-md"
      fallback={<Monogram name={name} />}
    />
  );
}
