import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PickerList, type PickerOption } from "@/components/ui/picker-list";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { getInterfaceLanguage } from "@/i18n";
import { INTERFACE_LANGUAGES } from "@/i18n/resources";
import { getLanguageName, getRegionName, LANGUAGE_CODES, REGION_CODES } from "@/lib/locale-names";
import { useServices } from "@/platform/services";
import { updateAccountSettings } from "@/stores/account";
import { useRequestLocale } from "@/stores/settings";

function sortOptions(options: PickerOption[], language: string): PickerOption[] {
  const collator = new Intl.Collator(language);
  return [...options].sort((a, b) => collator.compare(a.label, b.label));
}

export function RegionPickerScreen(): ReactElement {
  const { t, i18n } = useTranslation("account");
  const navigation = useNavigation();
  const deviceRegion = useServices().locale.getRegion();
  const { region } = useRequestLocale();

  const createOption = (code: string): PickerOption => ({
    value: code,
    label: getRegionName(code, i18n.language),
    detail: code === deviceRegion ? t("picker.device") : undefined,
  });

  return (
    <Screen edges={["top", "bottom"]}>
      <ScreenHeader title={t("region.title")} />
      <PickerList
        filterLabel={t("region.filter")}
        options={sortOptions(REGION_CODES.map(createOption), i18n.language)}
        pinned={{
          title: t("picker.suggested"),
          options: [...new Set([region, deviceRegion])].map(createOption),
        }}
        value={region}
        onChange={(code) => {
          updateAccountSettings({ region: code, hasChosenRegion: code !== deviceRegion });
          navigation.goBack();
        }}
      />
    </Screen>
  );
}

export function LanguagePickerScreen(): ReactElement {
  const { t, i18n } = useTranslation("account");
  const navigation = useNavigation();
  const deviceLanguage = useServices().locale.getLanguage();
  const { language } = useRequestLocale();

  function createOption(code: string): PickerOption {
    const label = getLanguageName(code, i18n.language);
    // The language's own name lets a user leave an interface that they cannot read.
    const ownName = getInterfaceLanguage(code) === code ? getLanguageName(code, code) : label;
    const details = [ownName !== label && ownName, code === deviceLanguage && t("picker.device")];
    return { value: code, label, detail: details.filter(Boolean).join(" · ") || undefined };
  }

  return (
    <Screen edges={["top", "bottom"]}>
      <ScreenHeader title={t("language.title")} />
      <PickerList
        filterLabel={t("language.filter")}
        description={t("language.resultsOnly")}
        options={sortOptions(LANGUAGE_CODES.map(createOption), i18n.language)}
        pinned={{
          title: t("picker.suggested"),
          options: [...new Set([language, deviceLanguage, ...INTERFACE_LANGUAGES])].map(
            createOption,
          ),
        }}
        value={language}
        onChange={(code) => {
          updateAccountSettings({ language: code, hasChosenLanguage: code !== deviceLanguage });
          navigation.goBack();
        }}
      />
    </Screen>
  );
}
