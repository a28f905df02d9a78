import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useCallback, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import type { SongSourceType } from "@/api/song-api";
import { MicrophoneDenied } from "@/components/microphone-denied";
import { SearchFailure } from "@/components/search-failure";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { useLevelHistory } from "@/components/waveform";
import { usePermission } from "@/hooks/use-permission";
import { useServices } from "@/platform/services";

import { MatchList } from "./match-list";
import { RecordingView } from "./recording-view";
import { createSongSearch } from "./song-search";
import { FailureView, StartView } from "./start-view";

function SongBody(): ReactElement {
  const { t } = useTranslation("song");
  const { api, haptics, recorder } = useServices();
  const navigation = useNavigation();
  const permission = usePermission("microphone");
  const { levels, addLevel, clearLevels } = useLevelHistory();
  const [search] = useState(() => createSongSearch(recorder, api));
  const state = useStore(search.store);

  useFocusEffect(useCallback(() => search.cancel, [search]));

  async function startSearch(sourceType: SongSourceType): Promise<void> {
    const status = permission.status === "granted" ? "granted" : await permission.request();
    if (status !== "granted" || !navigation.isFocused()) return;
    haptics.playImpact();
    clearLevels();
    search.start(sourceType, addLevel);
  }

  if (permission.status === "denied") return <MicrophoneDenied />;
  switch (state.phase) {
    case "idle":
      return <StartView onStart={startSearch} />;
    case "failed":
      return <FailureView {...state} onStart={startSearch} />;
    case "requestFailed":
      return (
        <SearchFailure
          error={state.error}
          onRetry={state.retry}
          secondaryAction={{
            label: t("recordAgain"),
            onPress: () => startSearch(state.sourceType),
          }}
        />
      );
    case "matched":
      return <MatchList {...state} onTryAgain={() => startSearch(state.sourceType)} />;
    default:
      return (
        <RecordingView {...state} levels={levels} onStart={startSearch} onCancel={search.cancel} />
      );
  }
}

export function SongScreen(): ReactElement {
  const { t } = useTranslation("song");
  return (
    <Screen edges={["top", "bottom"]}>
      <ScreenHeader title={t("title")} />
      <SongBody />
    </Screen>
  );
}
