import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "@/platform/services";

import type { ButtonProps } from "./ui/button";
import { StateView } from "./ui/state-view";

/** Explains a denied camera permission. `secondaryAction` is the way to go on without it. */
export function CameraDenied({ secondaryAction }: { secondaryAction?: ButtonProps }): ReactElement {
  const { t } = useTranslation(["lens", "common"]);
  const { links } = useServices();
  return (
    <StateView
      icon="no-photography"
      title={t("denied.title")}
      message={t("denied.message")}
      action={{ label: t("common:actions.openSettings"), onPress: () => void links.openSettings() }}
      secondaryAction={secondaryAction}
    />
  );
}
