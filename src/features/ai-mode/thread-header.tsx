import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/icon-button";
import { ScreenHeader } from "@/components/ui/screen-header";
import { Sheet } from "@/components/ui/sheet";
import { useTextActions } from "@/hooks/use-text-actions";
import type { Thread } from "@/stores/thread-model";

import { formatMessages } from "./format-thread";
import { ThreadList } from "./thread-list";

interface ThreadHeaderProps {
  thread: Thread | undefined;
  /** Receives undefined for a new thread. */
  onOpenThread: (threadId: string | undefined) => void;
}

function capitalize(text: string): string {
  return text.replace(/^\p{Ll}(?!\p{Lu})/u, (letter) => letter.toUpperCase());
}

export function ThreadHeader({ thread, onOpenThread }: ThreadHeaderProps): ReactElement {
  const { t } = useTranslation("aiMode");
  const { shareText } = useTextActions();
  const [isListOpen, setIsListOpen] = useState(false);
  const hasAnswer = thread?.messages.some(
    ({ role, status, text }) => role === "assistant" && status === "done" && text,
  );

  return (
    <>
      <ScreenHeader
        title={thread ? capitalize(thread.title) || t("photoTitle") : t("title")}
        leading={
          <IconButton
            icon="menu"
            color="foreground"
            label={t("threads.title")}
            onPress={() => setIsListOpen(true)}
          />
        }
      >
        {thread && hasAnswer && (
          <IconButton
            icon="ios-share"
            label={t("shareThread")}
            onPress={() => shareText(formatMessages(thread.messages))}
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
