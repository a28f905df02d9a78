import { isThisYear } from "date-fns/isThisYear";
import { isToday } from "date-fns/isToday";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/icon-button";
import { ListRow } from "@/components/ui/list";
import { useServices } from "@/platform/services";
import { useUser } from "@/stores/session";
import type { Thread } from "@/stores/thread-model";

import { formatTitle } from "./format-thread";

interface ThreadRowProps {
  thread: Thread;
  isCurrent: boolean;
  onOpen: () => void;
  onDelete: () => void;
}

function getTimeFormat(time: number, uses24HourClock: boolean): Intl.DateTimeFormatOptions {
  if (isToday(time)) return { timeStyle: "short", hour12: !uses24HourClock };
  return { day: "numeric", month: "short", year: isThisYear(time) ? undefined : "numeric" };
}

export function ThreadRow({ thread, isCurrent, onOpen, onDelete }: ThreadRowProps): ReactElement {
  const { t, i18n } = useTranslation("aiMode");
  const { locale } = useServices();
  const isSignedIn = useUser() !== undefined;
  const title = formatTitle(thread.title, t);
  const timeFormat = getTimeFormat(thread.updatedAt, locale.uses24HourClock());
  const isTemporary = thread.messages[0]?.isTemporary;
  const details = [
    new Date(thread.updatedAt).toLocaleString(i18n.language, timeFormat),
    isTemporary && t("threads.temporary"),
    !isTemporary && isSignedIn && !thread.userId && t("threads.onDevice"),
  ];

  return (
    <ListRow
      icon={isTemporary ? "history-toggle-off" : "chat-bubble-outline"}
      iconColor={isCurrent ? "primary" : "muted"}
      title={title}
      subtitle={details.filter(Boolean).join(" · ")}
      onPress={onOpen}
      className={isCurrent ? "overflow-hidden rounded-xl bg-primary-tint" : undefined}
      trailing={
        <IconButton
          icon="delete-outline"
          label={t("threads.delete", { title })}
          onPress={onDelete}
        />
      }
    />
  );
}
