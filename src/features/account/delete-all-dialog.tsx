import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "@/components/ui/confirm-dialog";

import { useHistoryDeletion } from "./use-history-deletion";

interface DeleteAllDialogProps {
  visible: boolean;
  onClose: () => void;
}

export function DeleteAllDialog({ visible, onClose }: DeleteAllDialogProps): ReactElement {
  const { t } = useTranslation("account");
  const { deleteAll } = useHistoryDeletion();
  return (
    <ConfirmDialog
      visible={visible}
      title={t("deletion.confirmTitle")}
      message={t("deletion.confirmMessage")}
      confirmLabel={t("deletion.confirm")}
      onCancel={onClose}
      onConfirm={() => {
        onClose();
        deleteAll();
      }}
    />
  );
}
