import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { ApiError } from "@/api/api-error";
import { useColors } from "@/hooks/use-colors";
import { useFlagsQuery } from "@/hooks/use-flags-query";
import { useAppNavigation } from "@/navigation/use-app-navigation";
import { useIsOnline } from "@/stores/connectivity";
import { useFeatureStatus, type FeatureKey } from "@/stores/flags";

import { ErrorView } from "./error-view";
import { Screen } from "./ui/screen";
import { BackButton } from "./ui/screen-header";
import { StateView } from "./ui/state-view";

function FeatureUnavailable({ cause }: { cause: "region" | "server" }): ReactElement {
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

/** Shown on a first launch, until the server has said which features it offers. */
function FlagsPending(): ReactElement {
  const { t } = useTranslation();
  const { error, refetch } = useFlagsQuery();
  const failure = useIsOnline() ? error : new ApiError("unreachable");
  const colors = useColors();
  return (
    <Screen>
      <View className="min-h-14 flex-row items-center px-2">
        <BackButton />
      </View>
      {failure ? (
        <ErrorView error={failure} onRetry={refetch} />
      ) : (
        <View className="flex-1 justify-center">
          <ActivityIndicator aria-label={t("loading")} size="large" color={colors.primary} />
        </View>
      )}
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
  if (status === "unknown") return <FlagsPending />;
  return <FeatureUnavailable cause={status} />;
}
