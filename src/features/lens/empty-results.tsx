import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { MatchType } from "@/api/lens-api";
import { StateView } from "@/components/ui/state-view";

const ICONS = {
  visual: "image-search",
  shopping: "shopping-bag",
  source: "travel-explore",
  web: "search-off",
} as const;

interface EmptyResultsProps {
  tab: MatchType | "web";
  onCrop: () => void;
  /** Undefined when the search has no added words. */
  onClearWords?: () => void;
}

export function EmptyResults({ tab, onCrop, onClearWords }: EmptyResultsProps): ReactElement {
  const { t } = useTranslation("lens");
  // Words do not narrow the source pages.
  const isNarrowed = onClearWords !== undefined && tab !== "source";
  const hint = t(tab === "source" ? "empty.sourceHint" : "empty.hint");
  return (
    <StateView
      inline
      icon={ICONS[tab]}
      title={t(`empty.${tab}`)}
      message={isNarrowed ? t("empty.withWords") : hint}
      secondaryAction={
        isNarrowed
          ? { label: t("empty.clearWords"), onPress: onClearWords }
          : { label: t("crop.title"), icon: "crop", onPress: onCrop }
      }
    />
  );
}
