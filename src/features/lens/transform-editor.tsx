import { Image } from "expo-image";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, Keyboard, ScrollView, View } from "react-native";

import type { PhotoEffect } from "@/api/lens-api";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import type { IconName } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { MOTION_DURATION_MS } from "@/constants/theme";
import { useColors } from "@/hooks/use-colors";
import { getErrorMessage } from "@/lib/error-message";
import { isValidQuery, MAX_QUERY_LENGTH } from "@/lib/query";
import { useFeature } from "@/stores/flags";

import { useSharePhoto } from "./use-share-photo";
import { useTransform, type Transform } from "./use-transform";

const EFFECTS: { effect: PhotoEffect; icon: IconName }[] = [
  { effect: "enhance", icon: "auto-fix-high" },
  { effect: "black_and_white", icon: "filter-b-and-w" },
  { effect: "sketch", icon: "draw" },
];

function PromptField({ onSubmit }: { onSubmit: (prompt: string) => void }): ReactElement {
  const { t } = useTranslation("lens");
  const [text, setText] = useState("");

  function submitPrompt(): void {
    Keyboard.dismiss();
    if (isValidQuery(text)) onSubmit(text.trim());
  }

  return (
    <TextField
      icon="auto-awesome"
      label={t("transform.prompt")}
      value={text}
      onChangeText={setText}
      onSubmitEditing={submitPrompt}
      maxLength={MAX_QUERY_LENGTH}
      maxFontSizeMultiplier={1.3}
      enterKeyHint="go"
      className="mx-5 rounded-3xl pe-0.5"
      trailing={
        <IconButton
          icon="arrow-forward"
          color="primary"
          label={t("transform.apply")}
          disabled={!isValidQuery(text)}
          onPress={submitPrompt}
        />
      }
    />
  );
}

/** Shows the photo with an effect or a described change, and shares the result. */
export function TransformEditor({ photoUri }: { photoUri: string }): ReactElement {
  const { t } = useTranslation("lens");
  const { t: tCommon } = useTranslation();
  const colors = useColors();
  const sharePhoto = useSharePhoto();
  const hasPrompt = useFeature("image_create");
  const [transform, setTransform] = useState<Transform>({});
  const result = useTransform(photoUri, transform);
  const shownUri = result.data ?? photoUri;
  const hasFailed = result.isError && !result.isFetching;

  return (
    <View className="flex-1 gap-3 pb-3">
      <View className="mx-5 flex-1 overflow-hidden rounded-2xl bg-muted/10">
        <Image
          source={shownUri}
          accessibilityLabel={t("yourPhoto")}
          contentFit="contain"
          transition={MOTION_DURATION_MS}
          style={{ flex: 1 }}
        />
        {result.isFetching && (
          <View className="absolute inset-0 items-center justify-center gap-2 bg-background/[0.72]">
            <ActivityIndicator aria-hidden size="large" color={colors.primary} />
            <Text role="status" variant="label">
              {t("transform.working")}
            </Text>
          </View>
        )}
      </View>
      {hasFailed && (
        <Banner
          icon="error-outline"
          message={getErrorMessage(result.error, tCommon)}
          className="mx-5"
        />
      )}
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className="shrink-0 grow-0"
        contentContainerClassName="gap-2 px-5"
      >
        {EFFECTS.map(({ effect, icon }) => (
          <Chip
            key={effect}
            icon={icon}
            label={t(`transform.${effect}`)}
            selected={effect === transform.effect}
            onPress={() => setTransform(effect === transform.effect ? {} : { effect })}
          />
        ))}
      </ScrollView>
      {hasPrompt && <PromptField onSubmit={(prompt) => setTransform({ prompt })} />}
      {hasFailed ? (
        <Button
          icon="refresh"
          label={tCommon("actions.retry")}
          onPress={result.refetch}
          className="mx-5"
        />
      ) : (
        <Button
          icon="ios-share"
          label={t("transform.share")}
          disabled={!result.data}
          onPress={() => sharePhoto(shownUri)}
          className="mx-5"
        />
      )}
    </View>
  );
}
