import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Chip } from "@/components/ui/chip";
import { FilterField } from "@/components/ui/filter-field";
import { Text } from "@/components/ui/text";

import { DeleteAllDialog } from "./delete-all-dialog";
import { useHistoryDeletion } from "./use-history-deletion";

interface HistoryToolbarProps {
  filter: string;
  onChangeFilter: (filter: string) => void;
}

export function HistoryToolbar({ filter, onChangeFilter }: HistoryToolbarProps): ReactElement {
  const { t } = useTranslation("account");
  const { deleteRecent } = useHistoryDeletion();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <View>
      <FilterField label={t("history.filter")} value={filter} onChange={onChangeFilter} />
      <View className="flex-row flex-wrap gap-x-2 pb-1 pt-2">
        <Chip icon="timer" label={t("deletion.recent")} onPress={deleteRecent} />
        <Chip
          variant="destructive"
          label={t("deletion.all")}
          onPress={() => setIsConfirming(true)}
        />
      </View>
      <Text variant="caption" color="muted">
        {t("deletion.scope")}
      </Text>
      <DeleteAllDialog visible={isConfirming} onClose={() => setIsConfirming(false)} />
    </View>
  );
}
