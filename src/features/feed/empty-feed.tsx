import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ErrorView } from "@/components/error-view";
import { StateView } from "@/components/ui/state-view";
import { useIsOnline } from "@/stores/connectivity";
import { useUser } from "@/stores/session";

import { FeedSkeleton } from "./feed-skeleton";
import { InterestPicker } from "./interest-picker";
import type { Feed } from "./use-feed";
import { useInterests } from "./use-interests";

/** What replaces the cards when there are none. */
export function EmptyFeed({
  feed,
  onRefresh,
}: {
  feed: Feed;
  onRefresh: () => void;
}): ReactElement {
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
