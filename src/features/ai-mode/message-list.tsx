import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";

import { Chip } from "@/components/ui/chip";
import { IconButton } from "@/components/ui/icon-button";

import { useTurnIds } from "./thread-selectors";
import { Turn } from "./turn";
import { useFollowScroll } from "./use-follow-scroll";

/** The list opens at its last turn, whose offset is known only once a whole page is laid out. */
export const TURNS_PER_PAGE = 8;
/** In viewports. Turns farther away are unmounted. */
const WINDOW_SIZE = 9;

interface MessageListProps {
  threadId: string;
  onSend: (text: string) => void;
}

export function MessageList({ threadId, onSend }: MessageListProps): ReactElement {
  const { t } = useTranslation("aiMode");
  const turnIds = useTurnIds(threadId);
  const lastTurnId = turnIds.at(-1);
  const lastPageIndex = turnIds.length - TURNS_PER_PAGE;
  const [requestedIndex, setRequestedIndex] = useState(lastPageIndex);
  // A deletion can shorten the thread while it is open.
  const firstIndex = Math.max(0, Math.min(requestedIndex, lastPageIndex));
  // The list reaches its end only through turns that it has measured, so earlier pages are dropped.
  const { listRef, listProps, onLastTurnLayout, isJumpVisible, jumpToLatest } = useFollowScroll(
    lastTurnId,
    () => setRequestedIndex(lastPageIndex),
  );

  const earlierButton = (
    <View className="items-center px-5 pt-2">
      <Chip
        icon="history"
        label={t("showEarlier")}
        onPress={() => setRequestedIndex(firstIndex - TURNS_PER_PAGE)}
      />
    </View>
  );
  return (
    <View className="flex-1">
      <FlatList
        ref={listRef}
        testID="messages"
        data={turnIds.slice(firstIndex)}
        keyExtractor={(turnId) => turnId}
        initialNumToRender={TURNS_PER_PAGE}
        windowSize={WINDOW_SIZE}
        maintainVisibleContentPosition={{ minIndexForVisible: 0 }}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        ListHeaderComponent={firstIndex > 0 ? earlierButton : null}
        renderItem={({ item: turnId }) => {
          const isLast = turnId === lastTurnId;
          return (
            <View
              className={isLast ? "pb-4" : undefined}
              onLayout={(event) => isLast && onLastTurnLayout(event)}
            >
              <Turn threadId={threadId} turnId={turnId} isLast={isLast} onSend={onSend} />
            </View>
          );
        }}
        {...listProps}
      />
      {isJumpVisible && (
        <IconButton
          variant="surface"
          icon="arrow-downward"
          label={t("jumpToLatest")}
          onPress={jumpToLatest}
          className="absolute bottom-3 self-center border border-border bg-background shadow-md"
        />
      )}
    </View>
  );
}
