import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Banner } from "@/components/ui/banner";
import { IconButton } from "@/components/ui/icon-button";
import { ListRow, ListSection } from "@/components/ui/list";
import { useAppNavigation } from "@/navigation/use-app-navigation";
import { useIsOnline } from "@/stores/connectivity";
import { removeQueuedSearches, useQueuedSearchStore } from "@/stores/queued-searches";

const STATUS_ICONS = {
  waiting: { icon: "schedule", iconColor: "muted" },
  ready: { icon: "check-circle", iconColor: "success" },
  failed: { icon: "error-outline", iconColor: "error" },
} as const;

/** Home's offline banner, and the searches that wait to run or to be opened. */
export function QueuedSearchList(): ReactElement | null {
  const { t } = useTranslation(["search", "common"]);
  const { openResults } = useAppNavigation();
  const isOnline = useIsOnline();
  const searches = useQueuedSearchStore((state) => state.searches);

  if (isOnline && searches.length === 0) return null;
  return (
    <View className="gap-4 px-5 pb-1">
      {!isOnline && <Banner icon="cloud-off" message={t("common:offline.queued")} />}
      {searches.length > 0 && (
        <ListSection title={t("queue.title")}>
          {searches.map(({ entryId, query, inputType, photoUri, status }) => (
            <ListRow
              key={entryId}
              {...STATUS_ICONS[status]}
              title={query}
              subtitle={t(`queue.${status}`)}
              onPress={() => openResults({ entryId, query, inputType, photoUri })}
              trailing={
                <IconButton
                  icon="close"
                  iconSize={18}
                  label={t("queue.remove", { query })}
                  onPress={() => removeQueuedSearches((search) => search.entryId === entryId)}
                />
              }
            />
          ))}
        </ListSection>
      )}
    </View>
  );
}
