import type { ReactElement } from "react";
import { ScrollView } from "react-native";

import { Screen } from "@/components/ui/screen";
import { ProfileButton } from "@/features/account/profile-button";
import { FeedList } from "@/features/feed/feed-list";
import { HomeHeader } from "@/features/search/home-header";
import { useFeatureStatus } from "@/stores/flags";

/** Composes Home from the features that share it. The header has its own margins. */
export function HomeScreen(): ReactElement {
  const feedStatus = useFeatureStatus("feed");
  const hasFeed = feedStatus === "available" || feedStatus === "unknown";
  const header = <HomeHeader profileButton={<ProfileButton />} />;
  return (
    <Screen>{hasFeed ? <FeedList header={header} /> : <ScrollView>{header}</ScrollView>}</Screen>
  );
}
