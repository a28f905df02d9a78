import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/icon-button";
import { ScreenHeader } from "@/components/ui/screen-header";
import { Sheet } from "@/components/ui/sheet";
import { useTextActions } from "@/hooks/use-text-actions";
import { getThread } from "@/stores/threads";

import { formatMessages, formatTitle } from "./format-thread";
import { ThreadList } from "./thread-list";
import type { ThreadSummary } from "./thread-selectors";

interface ThreadHeaderProps {
  thread: ThreadSummary | undefined;
  /** Receives undefined for a new thread. */
  onOpenThread: (threadId: string | undefined) => void;
}

export function ThreadHeader({ thread, onOpenThread }: ThreadHeaderProps): ReactElement {
  const { t } = useTranslation("aiMode");
  const { shareText } = useTextActions();
  const [isListOpen, setIsListOpen] = useState(false);

  return (
    <>
      <ScreenHeader
        title={thread ? formatTitle(thread.title, t) : t("title")}
        leading={
          <IconButton
            icon="menu"
            color="foreground"
            label={t("threads.title")}
            onPress={() => setIsListOpen(true)}
          />
        }
      >
        {thread?.hasAnswer && (
          <IconButton
            icon="ios-share"
            label={t("shareThread")}
            onPress={() => shareText(formatMessages(getThread(thread.id)?.messages ?? []))}
          />
        )}
        {thread && (
          <IconButton
            icon="add-comment"
            color="primary"
            label={t("newThread")}
            onPress={() => onOpenThread(undefined)}
          />
        )}
      </ScreenHeader>
      <Sheet
        fullHeight
        visible={isListOpen}
        title={t("threads.title")}
        onClose={() => setIsListOpen(false)}
      >
        <ThreadList
          currentThreadId={thread?.id}
          onOpen={(threadId) => {
            setIsListOpen(false);
            onOpenThread(threadId);
          }}
        />
      </Sheet>
    </>
  );
}
