import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { Sheet } from "@/components/ui/sheet";
import type { ScreenProps } from "@/navigation/routes";
import type { Region } from "@/platform/photos";
import { useServices } from "@/platform/services";
import { useFeature } from "@/stores/flags";
import { showToast } from "@/stores/toast";

import { CropEditor } from "./crop-editor";
import { MatchResults } from "./match-results";
import { isTextMode } from "./result-tabs";
import { TextResults } from "./text-results";
import { TransformEditor } from "./transform-editor";
import { useSharePhoto } from "./use-share-photo";

export function LensResultsScreen({ route }: ScreenProps<"LensResults">): ReactElement {
  const { t } = useTranslation(["lens", "common"]);
  const { photos } = useServices();
  const sharePhoto = useSharePhoto();
  const hasTransforms = useFeature("photo_transform");
  const { photoUri: originalUri, mode } = route.params;
  const [addedWords, setAddedWords] = useState(route.params.addedWords ?? "");
  const [crop, setCrop] = useState<{ region: Region; uri: string }>();
  const [openSheet, setOpenSheet] = useState<"crop" | "transform" | null>(null);
  const photoUri = crop?.uri ?? originalUri;
  const openCrop = (): void => setOpenSheet("crop");
  const closeSheet = (): void => setOpenSheet(null);

  function applyCrop(region: Region | undefined): void {
    closeSheet();
    if (!region) return setCrop(undefined);
    photos.preparePhoto(originalUri, { region }).then(
      ({ uri }) => setCrop({ region, uri }),
      () => showToast({ message: t("errors.photo"), icon: "error-outline" }),
    );
  }

  return (
    <Screen edges={["top", "bottom"]}>
      <ScreenHeader title={mode === "search" ? t("common:tabs.lens") : t(`modes.${mode}`)}>
        {isTextMode(mode) && <IconButton icon="crop" label={t("crop.title")} onPress={openCrop} />}
        {!isTextMode(mode) && hasTransforms && (
          <IconButton
            icon="auto-fix-high"
            label={t("transform.title")}
            onPress={() => setOpenSheet("transform")}
          />
        )}
        <IconButton icon="ios-share" label={t("sharePhoto")} onPress={() => sharePhoto(photoUri)} />
      </ScreenHeader>
      {isTextMode(mode) ? (
        <TextResults photoUri={photoUri} mode={mode} onCrop={openCrop} />
      ) : (
        <MatchResults
          photoUri={photoUri}
          mode={mode}
          addedWords={addedWords}
          onChangeWords={setAddedWords}
          onCrop={openCrop}
        />
      )}
      <Sheet fullHeight visible={openSheet === "crop"} title={t("crop.title")} onClose={closeSheet}>
        <CropEditor photoUri={originalUri} initialRegion={crop?.region} onApply={applyCrop} />
      </Sheet>
      <Sheet
        fullHeight
        visible={openSheet === "transform"}
        title={t("transform.title")}
        onClose={closeSheet}
      >
        <TransformEditor photoUri={photoUri} />
      </Sheet>
    </Screen>
  );
}
