import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "@/platform/services";

import { StateView } from "./ui/state-view";

export function MicrophoneDenied({ inline }: { inline?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { links } = useServices();
  return (
    <StateView
      inline={inline}
      icon="mic-off"
      title={t("microphone.deniedTitle")}
      message={t("microphone.deniedMessage")}
      action={{ label: t("actions.openSettings"), onPress: () => void links.openSettings() }}
    />
  );
}
