import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ErrorView } from "@/components/error-view";
import { Button } from "@/components/ui/button";
import { Icon, type IconName } from "@/components/ui/icon";
import { StateView } from "@/components/ui/state-view";
import { Text } from "@/components/ui/text";
import { useIsOnline } from "@/stores/connectivity";
import { useUser } from "@/stores/session";

import { FeedSkeleton } from "./feed-skeleton";
import { InterestPicker } from "./interest-picker";
import type { Feed } from "./use-feed";
import { useInterests } from "./use-interests";

interface FooterProps {
  feed: Feed;
  onRefresh: () => void;
}

function Note({ icon, message }: { icon: IconName; message: string }): ReactElement {
  return (
    <View className="items-center gap-2 py-4">
      <Icon name={icon} size={28} />
      <Text color="muted" className="text-center">
        {message}
      </Text>
    </View>
  );
}

/** What follows the last card. */
export function FeedEnd({ feed, onRefresh }: FooterProps): ReactElement {
  const { t } = useTranslation(["feed", "common"]);
  const isOnline = useIsOnline();
  if (feed.isLoaded && !feed.hasNextPage) {
    return <Note icon="check-circle-outline" message={t("end.caughtUp")} />;
  }
  if (!isOnline) return <Note icon="cloud-off" message={t("end.offline")} />;
  if (!feed.error) return <FeedSkeleton hasLargeCard={false} />;
  return (
    <View className="items-center">
      <Note icon="error-outline" message={t("end.failed")} />
      <Button
        variant="tonal"
        icon="refresh"
        label={t("common:actions.retry")}
        onPress={feed.isNextPageError ? feed.loadNextPage : onRefresh}
      />
    </View>
  );
}

/** What replaces the cards when there are none. */
export function EmptyFeed({ feed, onRefresh }: FooterProps): ReactElement {
  const { t } = useTranslation("feed");
  const isOnline = useIsOnline();
  const isSignedIn = useUser() !== undefined;
  const { interests, error, retry } = useInterests();

  if (!feed.isLoaded) {
    if (!isOnline) {
      return (
        <StateView
          inline
          icon="cloud-off"
          title={t("offline.title")}
          message={t("offline.message")}
        />
      );
    }
    return feed.error ? (
      <ErrorView inline error={feed.error} onRetry={onRefresh} />
    ) : (
      <FeedSkeleton />
    );
  }
  if (isSignedIn && !interests) {
    return error ? <ErrorView inline error={error} onRetry={retry} /> : <FeedSkeleton />;
  }
  const unfollowedInterests = interests?.filter(({ followed }) => !followed) ?? [];
  if (unfollowedInterests.length > 0) return <InterestPicker interests={unfollowedInterests} />;
  return (
    <StateView
      inline
      icon="newspaper"
      title={t("empty.title")}
      message={t("empty.message")}
      action={{ label: t("empty.action"), icon: "refresh", variant: "tonal", onPress: onRefresh }}
    />
  );
}
