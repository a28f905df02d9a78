import { useTranslation } from "react-i18next";

import { useServices } from "@/platform/services";
import { isOnline } from "@/stores/connectivity";
import type { HistoryEntry } from "@/stores/history";
import { deleteAllHistory, deleteEntries, deleteRecentHistory } from "@/stores/history-deletion";
import { getUserId } from "@/stores/session";
import { showToast } from "@/stores/toast";

interface HistoryDeletion {
  deleteEntry: (entry: HistoryEntry) => void;
  deleteRecent: () => void;
  deleteAll: () => void;
}

/** The three deletions, each with its feedback. */
export function useHistoryDeletion(): HistoryDeletion {
  const { t } = useTranslation("account");
  const { haptics } = useServices();

  function reportDeletion(message: string, userId: string | undefined): void {
    haptics.playImpact();
    const isWaiting = userId !== undefined && !isOnline();
    showToast({ message: isWaiting ? t("deletion.queued") : message, icon: "check" });
  }

  return {
    deleteEntry(entry) {
      deleteEntries([entry]);
      reportDeletion(t("deletion.entryDone"), entry.userId);
    },
    deleteRecent() {
      deleteRecentHistory();
      reportDeletion(t("deletion.recentDone"), getUserId());
    },
    deleteAll() {
      deleteAllHistory();
      reportDeletion(t("deletion.allDone"), getUserId());
    },
  };
}
