import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ListRow, ListSection, SectionTitle } from "@/components/ui/list";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { getLanguageName, getRegionName } from "@/lib/locale-names";
import { useFeature } from "@/stores/flags";
import { useFollowedInterestCount } from "@/stores/interests";
import { useUser } from "@/stores/session";
import { useSettingsStore } from "@/stores/settings";

const APPEARANCES = ["system", "light", "dark"] as const;

export function PreferencesSection({ onLeave }: { onLeave: () => void }): ReactElement {
  const { t } = useTranslation("account");
  const navigation = useNavigation();
  const user = useUser();
  const hasFeed = useFeature("feed");
  const interestCount = useFollowedInterestCount();
  const { region, language, appearance } = useSettingsStore((settings) => settings);

  return (
    <>
      <ListSection title={t("profile.preferences")}>
        {user && hasFeed && (
          <ListRow
            icon="tune"
            title={t("profile.interests")}
            value={interestCount?.toString()}
            trailingIcon="chevron-right"
            onPress={() => {
              onLeave();
              navigation.navigate("FeedSettings");
            }}
          />
        )}
        <ListRow
          icon="public"
          title={t("region.title")}
          value={getRegionName(region, language)}
          trailingIcon="chevron-right"
          onPress={() => navigation.navigate("RegionPicker")}
        />
        <ListRow
          icon="language"
          title={t("language.title")}
          value={getLanguageName(language, language)}
          trailingIcon="chevron-right"
          onPress={() => navigation.navigate("LanguagePicker")}
        />
      </ListSection>
      <View className="gap-2">
        <SectionTitle title={t("appearance.title")} />
        <SegmentedControl
          options={APPEARANCES.map((value) => ({ value, label: t(`appearance.${value}`) }))}
          value={appearance}
          onChange={(value) => useSettingsStore.setState({ appearance: value })}
        />
      </View>
    </>
  );
}
