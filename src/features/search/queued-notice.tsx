import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { StateView } from "@/components/ui/state-view";
import { removeQueuedSearches } from "@/stores/queued-searches";

export function QueuedNotice({ entryId }: { entryId: string }): ReactElement {
  const { t } = useTranslation(["search", "common"]);
  const navigation = useNavigation();

  function cancelSearch(): void {
    navigation.goBack();
    removeQueuedSearches((search) => search.entryId === entryId);
  }

  return (
    <StateView
      icon="cloud-off"
      title={t("common:offline.queued")}
      message={t("queue.message")}
      secondaryAction={{ label: t("queue.cancel"), onPress: cancelSearch }}
    />
  );
}
