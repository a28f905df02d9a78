import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ListRow, ListSection } from "@/components/ui/list";
import { Switch } from "@/components/ui/switch";
import { updateAccountSettings } from "@/stores/account";
import { useSettingsStore } from "@/stores/settings";

import { DeleteAllDialog } from "./delete-all-dialog";
import { useHistoryDeletion } from "./use-history-deletion";

export function PrivacySection({ onLeave }: { onLeave: () => void }): ReactElement {
  const { t } = useTranslation("account");
  const navigation = useNavigation();
  const { deleteRecent } = useHistoryDeletion();
  const saveHistory = useSettingsStore((settings) => settings.saveHistory);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <View>
      <ListSection title={t("profile.privacy")} footer={t("deletion.scope")}>
        <ListRow
          icon="history"
          title={t("history.title")}
          trailingIcon="chevron-right"
          onPress={() => {
            onLeave();
            navigation.navigate("History");
          }}
        />
        <ListRow
          icon="save"
          title={t("profile.saveHistory")}
          trailing={
            <Switch
              label={t("profile.saveHistory")}
              value={saveHistory}
              onChange={(value) => updateAccountSettings({ saveHistory: value })}
            />
          }
        />
        <ListRow
          icon="timer"
          iconColor="primary"
          title={t("deletion.recent")}
          onPress={deleteRecent}
        />
        <ListRow
          destructive
          icon="delete-outline"
          title={t("deletion.all")}
          onPress={() => setIsConfirming(true)}
        />
      </ListSection>
      <DeleteAllDialog visible={isConfirming} onClose={() => setIsConfirming(false)} />
    </View>
  );
}
