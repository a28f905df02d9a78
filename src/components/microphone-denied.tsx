import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "@/platform/services";

import { StateView, type StateViewProps } from "./ui/state-view";

export function MicrophoneDenied(
  props: Pick<StateViewProps, "inline" | "secondaryAction">,
): ReactElement {
  const { t } = useTranslation();
  const { links } = useServices();
  return (
    <StateView
      {...props}
      icon="mic-off"
      title={t("microphone.deniedTitle")}
      message={t("microphone.deniedMessage")}
      action={{ label: t("actions.openSettings"), onPress: () => void links.openSettings() }}
    />
  );
}
