import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { View } from "react-native";

import { ApiError } from "@/api/api-error";
import { ErrorView } from "@/components/error-view";
import { useServices } from "@/platform/services";
import { useIsOnline } from "@/stores/connectivity";
import type { Thread } from "@/stores/thread-model";
import { syncMessages } from "@/stores/thread-sync";

import { AnswerSkeleton } from "./answer-bubble";
import { MessageList } from "./message-list";

interface ThreadViewProps {
  thread: Thread;
  onSend: (text: string) => void;
}

/** Shows the device's copy at once, and refreshes a thread that the server stores. */
export function ThreadView({ thread, onSend }: ThreadViewProps): ReactElement {
  const { api } = useServices();
  const isOnline = useIsOnline();
  const isLoaded = thread.messages.length > 0;
  const sync = useQuery({
    queryKey: ["threadMessages", thread.id],
    queryFn: () => syncMessages(api, thread.id).then(() => null),
    enabled: isOnline && thread.userId !== undefined,
    gcTime: 0,
  });

  if (isLoaded) return <MessageList thread={thread} onSend={onSend} />;
  if (!sync.isFetching) {
    const error = isOnline ? sync.error : new ApiError("unreachable");
    return <ErrorView error={error} onRetry={sync.refetch} />;
  }
  return (
    <View className="flex-1 px-5 pt-3">
      <View className="rounded-2xl bg-surface p-4">
        <AnswerSkeleton lineCount={5} />
      </View>
    </View>
  );
}
