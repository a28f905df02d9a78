import { skipToken, useQuery } from "@tanstack/react-query";
import { Image } from "expo-image";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, ScrollView, View } from "react-native";

import type { PhotoEffect } from "@/api/lens-api";
import { ErrorView } from "@/components/error-view";
import { Button } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import type { IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { MOTION_DURATION_MS } from "@/constants/theme";
import { useColors } from "@/hooks/use-colors";
import { useServices } from "@/platform/services";
import { getRequestLocale } from "@/stores/settings";

import { useSharePhoto } from "./use-share-photo";

const EFFECTS: { effect: PhotoEffect; icon: IconName }[] = [
  { effect: "enhance", icon: "auto-fix-high" },
  { effect: "black_and_white", icon: "filter-b-and-w" },
  { effect: "sketch", icon: "draw" },
];

/** Shows the photo with an effect, and shares the result. */
export function TransformEditor({ photoUri }: { photoUri: string }): ReactElement {
  const { t } = useTranslation(["lens", "common"]);
  const { api, photos } = useServices();
  const colors = useColors();
  const sharePhoto = useSharePhoto();
  const [effect, setEffect] = useState<PhotoEffect | null>(null);
  const transform = useQuery({
    queryKey: ["transform", photoUri, effect],
    queryFn: effect
      ? async ({ signal }) =>
          api.transformPhoto(
            { image: await photos.openFile(photoUri), effect, ...getRequestLocale() },
            signal,
          )
      : skipToken,
    staleTime: Infinity,
    gcTime: 60_000,
  });
  const shownUri = transform.data ?? photoUri;

  return (
    <View className="flex-1 gap-3 pb-3">
      <View className="mx-5 flex-1 overflow-hidden rounded-2xl bg-muted/10">
        {transform.isError && !transform.isFetching ? (
          <ErrorView error={transform.error} onRetry={transform.refetch} />
        ) : (
          <Image
            source={shownUri}
            accessibilityLabel={t("yourPhoto")}
            contentFit="contain"
            transition={MOTION_DURATION_MS}
            style={{ flex: 1 }}
          />
        )}
        {transform.isFetching && (
          <View className="absolute inset-0 items-center justify-center gap-2 bg-background/[0.72]">
            <ActivityIndicator aria-hidden size="large" color={colors.primary} />
            <Text role="status" variant="label">
              {t("transform.working")}
            </Text>
          </View>
        )}
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className="shrink-0 grow-0"
        contentContainerClassName="gap-2 px-5"
      >
        {EFFECTS.map((option) => (
          <Chip
            key={option.effect}
            icon={option.icon}
            label={t(`transform.${option.effect}`)}
            selected={option.effect === effect}
            onPress={() => setEffect(option.effect === effect ? null : option.effect)}
          />
        ))}
      </ScrollView>
      <Button
        icon="ios-share"
        label={t("transform.share")}
        disabled={!transform.data}
        onPress={() => sharePhoto(shownUri)}
        className="mx-5"
      />
    </View>
  );
}
