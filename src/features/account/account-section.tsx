import { useMutation } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { SearchApi } from "@/api/search-api";
import { Button } from "@/components/ui/button";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { ListRow, ListSection } from "@/components/ui/list";
import { showErrorToast } from "@/lib/error-message";
import { useServices } from "@/platform/services";
import { deleteAccount, signOut } from "@/stores/account";
import { getUserId, useUser } from "@/stores/session";
import { useSettingsStore } from "@/stores/settings";
import { showToast } from "@/stores/toast";
import { exportDeviceData } from "@/stores/user-data";

const EXPORT_FILE_NAME = "querent-data.json";

/** The account's data from the server, if any, and the data that exists only on this device. */
async function formatExport(api: SearchApi): Promise<string> {
  const account = getUserId() ? await api.exportUserData() : undefined;
  const device = { settings: useSettingsStore.getState(), ...exportDeviceData() };
  return JSON.stringify({ account, device }, null, 2);
}

export function AccountSection(): ReactElement {
  const { t } = useTranslation("account");
  const { api, sharing } = useServices();
  const user = useUser();
  const [isConfirming, setIsConfirming] = useState(false);

  const dataExport = useMutation({
    mutationFn: async () =>
      sharing.shareTextFile(await formatExport(api), EXPORT_FILE_NAME, "application/json"),
    onError: showErrorToast,
  });
  const accountDeletion = useMutation({
    mutationFn: () => deleteAccount(api),
    onSuccess: () => showToast({ message: t("deleteAccount.done"), icon: "check" }),
    onError: showErrorToast,
    onSettled: () => setIsConfirming(false),
  });

  return (
    <View>
      <ListSection title={t("profile.account")}>
        <ListRow
          icon="download"
          title={dataExport.isPending ? t("profile.exporting") : t("profile.export")}
          onPress={dataExport.isPending ? undefined : () => dataExport.mutate()}
        />
        {user && (
          <ListRow
            destructive
            icon="person-remove"
            title={t("deleteAccount.action")}
            onPress={() => setIsConfirming(true)}
          />
        )}
      </ListSection>
      {user && (
        <Button
          variant="outline"
          label={t("profile.signOut")}
          className="mt-4"
          onPress={() => {
            signOut();
            showToast({ message: t("profile.signedOut"), icon: "check" });
          }}
        />
      )}
      <ConfirmDialog
        visible={isConfirming}
        title={t("deleteAccount.title")}
        message={t("deleteAccount.message")}
        confirmLabel={t("deleteAccount.action")}
        loading={accountDeletion.isPending}
        onConfirm={() => accountDeletion.mutate()}
        onCancel={() => setIsConfirming(false)}
      />
    </View>
  );
}
