import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SiteIcon } from "./ui/monogram";
import { Span, Text } from "./ui/text";

const RIGHT_TO_LEFT_MARK = "\u200F";

interface SourceLineProps {
  source: string;
  iconUrl?: string;
  /** Shown after the source, such as its host or an age. Empty values are skipped. */
  details?: (string | undefined)[];
}

/** A site's icon and name on one line. */
export function SourceLine({ source, iconUrl, details = [] }: SourceLineProps): ReactElement {
  const { i18n } = useTranslation();
  // The marks keep the name beside the icon when the parts are in different scripts.
  const mark = i18n.dir() === "rtl" ? RIGHT_TO_LEFT_MARK : "";
  const shownDetails = details.filter((detail) => detail && detail !== source);
  return (
    <View className="shrink flex-row items-center gap-2">
      <SiteIcon name={source} iconUrl={iconUrl} />
      <Text variant="meta" color="muted" numberOfLines={1} className="shrink">
        <Span className="font-medium text-foreground">{mark + source}</Span>
        {shownDetails.map((detail) => `${mark} · ${detail}`).join("")}
      </Text>
    </View>
  );
}
