import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ErrorView } from "@/components/error-view";
import { PickerList, type PickerOption } from "@/components/ui/picker-list";
import { Sheet } from "@/components/ui/sheet";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { getLanguageName } from "@/lib/locale-names";

import { chooseLanguage, useLanguageStore, type LanguageSide } from "./language-store";
import { useLanguages } from "./use-languages";

const DETECT = "detect";

interface LanguageSheetProps {
  /** Null while the sheet is closed. */
  side: LanguageSide | null;
  detectedSource?: string;
  onClose: () => void;
}

function LanguageList({
  side,
  detectedSource,
  onClose,
}: LanguageSheetProps & { side: LanguageSide }): ReactElement {
  const { t, i18n } = useTranslation("translate");
  const { support, source, target } = useLanguages();
  const recentCodes = useLanguageStore((state) => state.recent[side]);
  if (support.isError) {
    return <ErrorView error={support.error} onRetry={() => void support.refetch()} />;
  }
  if (!support.data) {
    return (
      <SkeletonGroup className="gap-4 px-5">
        {[0, 1, 2, 3].map((index) => (
          <Skeleton key={index} className="h-12 rounded-lg" />
        ))}
      </SkeletonGroup>
    );
  }

  const { languages, pairs } = support.data;
  const otherSide = side === "source" ? "target" : "source";
  const otherCode = side === "source" ? target : (source ?? detectedSource);
  const matchingPairs = pairs?.filter((pair) => pair[otherSide] === otherCode);
  // With an unknown or untranslatable language on the other side, every pair is offered.
  const offeredPairs = matchingPairs?.length ? matchingPairs : pairs;
  const options = languages
    .flatMap((code): PickerOption[] => {
      const ownPairs = offeredPairs?.filter((pair) => pair[side] === code);
      if (ownPairs?.length === 0) return [];
      const isPhrasesOnly = ownPairs?.every((pair) => pair.isPhrasesOnly);
      const detail = isPhrasesOnly ? t("languages.phrasesOnly") : undefined;
      return [{ value: code, label: getLanguageName(code, i18n.language), detail }];
    })
    .sort((first, second) => first.label.localeCompare(second.label, i18n.language));
  const recentOptions = recentCodes.flatMap((code) =>
    options.filter(({ value }) => value === code),
  );

  return (
    <PickerList
      options={
        side === "source" ? [{ value: DETECT, label: t("languages.detect") }, ...options] : options
      }
      value={side === "source" ? (source ?? DETECT) : target}
      filterLabel={t("languages.filter")}
      pinned={{ title: t("languages.recent"), options: recentOptions }}
      onChange={(code) => {
        chooseLanguage(side, code === DETECT ? null : code);
        onClose();
      }}
    />
  );
}

/** Offers the languages that the server can translate from or to the one on the other side. */
export function LanguageSheet({ side, ...props }: LanguageSheetProps): ReactElement {
  const { t } = useTranslation("translate");
  return (
    <Sheet
      fullHeight
      visible={side !== null}
      title={t(`languages.${side ?? "target"}`)}
      onClose={props.onClose}
    >
      {side && <LanguageList side={side} {...props} />}
    </Sheet>
  );
}
