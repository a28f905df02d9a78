import { useEffect } from "react";
import { useShallow } from "zustand/react/shallow";

import { getInterfaceLanguage } from "@/i18n";
import { useServices } from "@/platform/services";
import { selectFeatureStatus, useFlagsStore } from "@/stores/flags";
import { useRequestLocale } from "@/stores/settings";

import { SHORTCUT_FEATURES } from "./content";

/** Keeps the widgets in the app's language, without the shortcuts of hidden features. */
export function useWidgetSync(): void {
  const { widgets } = useServices();
  const locale = useRequestLocale();
  const language = getInterfaceLanguage(locale.language);
  const hiddenFeatures = useFlagsStore(
    useShallow(({ flags }) =>
      SHORTCUT_FEATURES.filter((feature) => {
        const status = selectFeatureStatus(flags, feature, locale);
        return status === "region" || status === "server";
      }),
    ),
  );

  useEffect(() => {
    // After a failure the widgets keep their previous content, and the next launch tries again.
    widgets.update({ language, hiddenFeatures }).catch(console.warn);
  }, [widgets, language, hiddenFeatures]);
}
