import { useQuery } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";

import { Banner } from "@/components/ui/banner";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { StateView } from "@/components/ui/state-view";
import { useServices } from "@/platform/services";
import { useIsOnline } from "@/stores/connectivity";
import { useUser } from "@/stores/session";
import type { Thread } from "@/stores/thread-model";
import { syncThreadList } from "@/stores/thread-sync";
import { deleteThread, useThreadsStore } from "@/stores/threads";

import { formatTitle } from "./format-thread";
import { ThreadRow } from "./thread-row";

const MAX_DIALOG_TITLE_LENGTH = 80;

interface ThreadListProps {
  currentThreadId: string | undefined;
  /** Receives undefined for a new thread. */
  onOpen: (threadId: string | undefined) => void;
}

function ListSkeleton(): ReactElement {
  return (
    <SkeletonGroup className="gap-3 px-3">
      {[0, 1, 2].map((index) => (
        <Skeleton key={index} className="h-12 rounded-xl" />
      ))}
    </SkeletonGroup>
  );
}

/** The content of the thread sheet. A signed-in user's list is refreshed whenever it opens. */
export function ThreadList({ currentThreadId, onOpen }: ThreadListProps): ReactElement {
  const { t } = useTranslation(["aiMode", "common"]);
  const { api, haptics } = useServices();
  const userId = useUser()?.id;
  const isOnline = useIsOnline();
  const threadById = useThreadsStore((state) => state.threads);
  const [threadToDelete, setThreadToDelete] = useState<Thread>();
  const sync = useQuery({
    queryKey: ["threads", userId],
    queryFn: () => syncThreadList(api).then(() => null),
    enabled: userId !== undefined && isOnline,
    gcTime: 0,
  });

  function confirmDeletion(): void {
    haptics.playImpact();
    if (threadToDelete) deleteThread(threadToDelete.id);
    setThreadToDelete(undefined);
  }

  const emptyView = (
    <View className="px-6">
      <StateView
        inline
        icon="forum"
        title={t("threads.emptyTitle")}
        message={t("threads.emptyMessage")}
        action={{ label: t("threads.emptyAction"), onPress: () => onOpen(undefined) }}
      />
    </View>
  );
  return (
    <>
      {sync.isError && (
        <Banner icon="sync-problem" message={t("threads.syncError")} className="mx-5 mb-2" />
      )}
      <FlatList
        data={Object.values(threadById).sort((first, second) => second.updatedAt - first.updatedAt)}
        contentContainerClassName="gap-1 px-2 pb-4"
        refreshing={sync.isRefetching}
        onRefresh={userId ? () => sync.refetch() : undefined}
        ListEmptyComponent={sync.isLoading ? <ListSkeleton /> : emptyView}
        renderItem={({ item }) => (
          <ThreadRow
            thread={item}
            isCurrent={item.id === currentThreadId}
            onOpen={() => onOpen(item.id)}
            onDelete={() => setThreadToDelete(item)}
          />
        )}
      />
      <ConfirmDialog
        visible={threadToDelete !== undefined}
        title={t("threads.deleteTitle")}
        message={t("threads.deleteMessage", {
          title: formatTitle(threadToDelete?.title.slice(0, MAX_DIALOG_TITLE_LENGTH) ?? "", t),
        })}
        confirmLabel={t("common:actions.delete")}
        onConfirm={confirmDeletion}
        onCancel={() => setThreadToDelete(undefined)}
      />
    </>
  );
}
