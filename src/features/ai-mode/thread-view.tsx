import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { View } from "react-native";

import { ApiError } from "@/api/api-error";
import { ErrorView } from "@/components/error-view";
import { useServices } from "@/platform/services";
import { useIsOnline } from "@/stores/connectivity";
import { syncMessages } from "@/stores/thread-sync";

import { AnswerFrame, AnswerSkeleton } from "./answer-parts";
import { MessageList } from "./message-list";
import type { ThreadSummary } from "./thread-selectors";

interface ThreadViewProps {
  thread: ThreadSummary;
  onSend: (text: string) => void;
}

/** Shows the device's copy at once, and refreshes a thread that the server stores. */
export function ThreadView({ thread, onSend }: ThreadViewProps): ReactElement {
  const { api } = useServices();
  const isOnline = useIsOnline();
  const sync = useQuery({
    queryKey: ["threadMessages", thread.id],
    queryFn: () => syncMessages(api, thread.id).then(() => null),
    enabled: isOnline && thread.userId !== undefined,
    gcTime: 0,
  });

  if (thread.isLoaded) return <MessageList threadId={thread.id} onSend={onSend} />;
  if (!sync.isFetching) {
    const error = isOnline ? sync.error : new ApiError("unreachable");
    return <ErrorView error={error} onRetry={sync.refetch} />;
  }
  return (
    <View className="flex-1 px-5 pt-3">
      <AnswerFrame>
        <AnswerSkeleton lineCount={5} />
      </AnswerFrame>
    </View>
  );
}
