import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { Screen } from "@/components/ui/screen";
import { StateView } from "@/components/ui/state-view";
import { ProfileButton } from "@/features/account/profile-button";
import { FeedList } from "@/features/feed/feed-list";
import { HomeHeader } from "@/features/search/home-header";
import { useFeatureStatus } from "@/stores/flags";

function HomeWithoutFeed({ header }: { header: ReactElement }): ReactElement {
  const { t } = useTranslation("search");
  return (
    <ScrollView contentContainerClassName="grow">
      {header}
      <View className="grow justify-center px-8 pb-14">
        <StateView
          inline
          icon="travel-explore"
          title={t("welcome.title")}
          message={t("welcome.message")}
        />
      </View>
    </ScrollView>
  );
}

/** Composes Home from the features that share it. The header has its own margins. */
export function HomeScreen(): ReactElement {
  const feedStatus = useFeatureStatus("feed");
  const hasFeed = feedStatus === "available" || feedStatus === "unknown";
  const header = <HomeHeader profileButton={<ProfileButton />} />;
  return (
    <Screen>{hasFeed ? <FeedList header={header} /> : <HomeWithoutFeed header={header} />}</Screen>
  );
}
