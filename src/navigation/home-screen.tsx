import type { ReactElement } from "react";
import { ScrollView } from "react-native";

import { Screen } from "@/components/ui/screen";
import { ProfileButton } from "@/features/account/profile-button";
import { HomeHeader } from "@/features/search/home-header";

/** Composes Home from the features that share it. The header has its own margins. */
export function HomeScreen(): ReactElement {
  const header = <HomeHeader profileButton={<ProfileButton />} />;
  return (
    <Screen>
      <ScrollView>{header}</ScrollView>
    </Screen>
  );
}
