import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, type ButtonProps } from "@/components/ui/button";
import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useIsOnline } from "@/stores/connectivity";

import { FeedSkeleton } from "./feed-skeleton";
import type { Feed } from "./use-feed";

interface NoteProps {
  icon: IconName;
  message: string;
  action?: ButtonProps;
}

function Note({ icon, message, action }: NoteProps): ReactElement {
  return (
    <View className="items-center gap-2 pt-4">
      <Icon name={icon} size={28} />
      <Text color="muted" className="text-center">
        {message}
      </Text>
      {action && <Button variant="tonal" className="mt-2" {...action} />}
    </View>
  );
}

/** What follows the last card. */
export function FeedEnd({ feed, onRefresh }: { feed: Feed; onRefresh: () => void }): ReactElement {
  const { t } = useTranslation(["feed", "common"]);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  if (feed.isLoaded && !feed.hasNextPage) {
    return (
      <Note
        icon="check-circle-outline"
        message={t("end.caughtUp")}
        action={{ label: t("end.findMore"), onPress: () => navigation.navigate("FeedSettings") }}
      />
    );
  }
  if (!isOnline) return <Note icon="cloud-off" message={t("end.offline")} />;
  if (!feed.error) return <FeedSkeleton hasLargeCard={false} />;
  return (
    <Note
      icon="error-outline"
      message={t("end.failed")}
      action={{
        label: t("common:actions.retry"),
        icon: "refresh",
        onPress: feed.isNextPageError ? feed.loadNextPage : onRefresh,
      }}
    />
  );
}
