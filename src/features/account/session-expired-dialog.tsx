import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { useSignIn } from "@/hooks/use-sign-in";
import { useSessionStore } from "@/stores/session";

/** Offers sign-in after a 401. It opens over the current screen, so typed text stays. */
export function SessionExpiredDialog(): ReactElement | null {
  const { t } = useTranslation(["account", "common"]);
  const { isPending, startSignIn } = useSignIn();
  const hasExpired = useSessionStore((state) => state.hasExpired);
  if (!hasExpired) return null;
  return (
    <ConfirmDialog
      visible
      title={t("expired.title")}
      message={t("expired.message")}
      confirmLabel={t("common:actions.signIn")}
      confirmVariant="primary"
      loading={isPending}
      onConfirm={startSignIn}
      onCancel={() => useSessionStore.setState({ hasExpired: false })}
    />
  );
}
