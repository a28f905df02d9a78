import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useAppNavigation } from "@/navigation/use-app-navigation";
import { useFeatureStatus, type FeatureKey } from "@/stores/flags";

import { Screen } from "./ui/screen";
import { StateView } from "./ui/state-view";

export function FeatureUnavailable({ cause }: { cause: "region" | "server" }): ReactElement {
  const { t } = useTranslation();
  const { openHome } = useAppNavigation();
  return (
    <Screen>
      <StateView
        icon={cause === "region" ? "public-off" : "dns"}
        title={t(`unavailable.${cause}.title`)}
        message={t(`unavailable.${cause}.message`)}
        action={{ label: t("actions.goHome"), onPress: openHome }}
      />
    </Screen>
  );
}

interface FeatureGateProps {
  feature: FeatureKey;
  children: ReactNode;
}

/** Mounts a screen only while its feature is available, and otherwise says why it is not. */
export function FeatureGate({ feature, children }: FeatureGateProps): ReactNode {
  const status = useFeatureStatus(feature);
  if (status === "available") return children;
  if (status === "unknown") return null;
  return <FeatureUnavailable cause={status} />;
}
