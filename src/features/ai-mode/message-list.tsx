import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import type { Message, Thread } from "@/stores/thread-model";

import { groupTurns, Turn } from "./turn";
import { useFollowScroll } from "./use-follow-scroll";

interface MessageListProps {
  thread: Thread;
  onSend: (text: string) => void;
}

function getTurnId(turn: Message[]): string {
  return turn[0]?.id ?? "";
}

export function MessageList({ thread, onSend }: MessageListProps): ReactElement {
  const { t } = useTranslation("aiMode");
  const turns = groupTurns(thread.messages);
  const { listRef, listProps, measureLastTurn, isJumpVisible, jumpToLatest } =
    useFollowScroll<Message[]>();

  return (
    <View className="flex-1">
      <FlatList
        ref={listRef}
        testID="messages"
        data={turns}
        keyExtractor={getTurnId}
        // The list opens at its last turn, whose offset is known only once all are laid out.
        initialNumToRender={turns.length}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        renderItem={({ item, index }) => {
          const isLast = index === turns.length - 1;
          return (
            <View
              className={isLast ? "pb-4" : undefined}
              onLayout={(event) => isLast && measureLastTurn(getTurnId(item))(event)}
            >
              <Turn threadId={thread.id} messages={item} isLast={isLast} onSend={onSend} />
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
