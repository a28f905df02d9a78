import { useNavigation, useScrollToTop } from "@react-navigation/native";
import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, RefreshControl, View } from "react-native";

import type { FeedCard } from "@/api/feed-api";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { useRefreshColors } from "@/hooks/use-refresh-colors";
import { useUser } from "@/stores/session";
import { showToast } from "@/stores/toast";

import { CardMenu } from "./card-menu";
import { Collapsible } from "./collapsible";
import { EmptyFeed } from "./empty-feed";
import { FeedEnd } from "./feed-end";
import { useFeedStore } from "./feed-store";
import { SignInInvitation } from "./sign-in-invitation";
import { StoryCard } from "./story-card";
import { useFeed } from "./use-feed";
import { useInterests } from "./use-interests";

const LARGE_CARD_INTERVAL = 3;
const INVITATION_INDEX = 1;

function chooseCardSize(card: FeedCard, index: number): "large" | "compact" {
  const isProminent = card.kind === "video" || index % LARGE_CARD_INTERVAL === 0;
  return card.imageUrl !== undefined && isProminent ? "large" : "compact";
}

function FeedTitle({ isSignedIn }: { isSignedIn: boolean }): ReactElement {
  const { t } = useTranslation("feed");
  const navigation = useNavigation();
  return (
    <View className="mb-1 mt-2 flex-row items-center justify-between pe-2.5 ps-5">
      <Text role="heading" variant="section" className="shrink">
        {isSignedIn ? t("title.forYou") : t("title.latest")}
      </Text>
      <IconButton
        icon="tune"
        label={t("manageInterests")}
        onPress={() => navigation.navigate("FeedSettings")}
      />
    </View>
  );
}

/** The scrolling content of Home: `header`, then the feed. */
export function FeedList({ header }: { header: ReactElement }): ReactElement {
  const { t } = useTranslation("feed");
  const refreshColors = useRefreshColors();
  const feed = useFeed();
  const isSignedIn = useUser() !== undefined;
  const dismissedCardIds = useFeedStore((state) => state.dismissedCardIds);
  const [menuCard, setMenuCard] = useState<FeedCard>();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const listRef = useRef<FlatList<FeedCard>>(null);
  useScrollToTop(listRef);
  // Loads the interests early, for the profile menu and for offline use.
  useInterests();

  const isEmpty = !feed.hasNextPage && feed.cards.every(({ id }) => dismissedCardIds.includes(id));
  const Footer = isEmpty ? EmptyFeed : FeedEnd;

  function refreshFeed(): Promise<unknown> {
    return feed
      .refresh()
      .catch(() => showToast({ message: t("refreshFailed"), icon: "error-outline" }));
  }

  function handlePull(): void {
    setIsRefreshing(true);
    void refreshFeed().then(() => setIsRefreshing(false));
  }

  return (
    <>
      <FlatList
        ref={listRef}
        testID="feed"
        data={feed.cards}
        keyExtractor={(card) => card.id}
        initialNumToRender={4}
        windowSize={7}
        onEndReached={() => !feed.error && feed.loadNextPage()}
        onEndReachedThreshold={2}
        refreshControl={
          <RefreshControl refreshing={isRefreshing} onRefresh={handlePull} {...refreshColors} />
        }
        ListHeaderComponent={
          <>
            {header}
            <FeedTitle isSignedIn={isSignedIn} />
          </>
        }
        renderItem={({ item: card, index }) => (
          <>
            <Collapsible isCollapsed={dismissedCardIds.includes(card.id)}>
              <View className="px-5 pb-3">
                <StoryCard
                  card={card}
                  size={chooseCardSize(card, index)}
                  onOpenMenu={setMenuCard}
                />
              </View>
            </Collapsible>
            {!isSignedIn && index === Math.min(INVITATION_INDEX, feed.cards.length - 1) && (
              <SignInInvitation />
            )}
          </>
        )}
        ListFooterComponent={
          <View className="px-5 pb-6">
            <Footer feed={feed} onRefresh={refreshFeed} />
          </View>
        }
      />
      {menuCard && <CardMenu card={menuCard} onClose={() => setMenuCard(undefined)} />}
    </>
  );
}
