import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";

import { AttachButton } from "./attach-button";
import { AiModeChip, CameraButton, VoiceSearchButton } from "./input-buttons";
import { QueuedSearchList } from "./queued-search-list";
import { ShortcutChips } from "./shortcut-chips";

/** The part of Home above the feed. */
export function HomeHeader({ profileButton }: { profileButton: ReactNode }): ReactElement {
  const { t } = useTranslation(["search", "common"]);
  const navigation = useNavigation();
  return (
    <View className="gap-2 pt-3">
      <View className="mb-1 min-h-11 flex-row items-center justify-between px-5">
        <Text role="heading" variant="pageTitle" maxFontSizeMultiplier={1.4}>
          {t("common:appName")}
        </Text>
        {profileButton}
      </View>
      <View
        className="mx-5 rounded-3xl border border-border bg-surface"
        style={{ boxShadow: "0 4px 14px rgba(15, 23, 42, 0.07)" }}
      >
        <Pressable
          role="button"
          aria-label={t("placeholder")}
          onPress={() => navigation.navigate("Search")}
          className="min-h-[60px] flex-row items-center gap-2 px-4 py-3 active:opacity-70"
        >
          <Icon name="search" />
          <Text color="muted" numberOfLines={1} className="shrink text-xl">
            {t("placeholder")}
          </Text>
        </Pressable>
        <View className="-mt-2 flex-row flex-wrap items-center pb-2 pe-2 ps-4">
          <AiModeChip />
          <View className="ms-auto flex-row">
            <AttachButton
              onAttach={(attachment) => navigation.navigate("Search", { attachment })}
            />
            <VoiceSearchButton />
            <CameraButton />
          </View>
        </View>
      </View>
      <ShortcutChips />
      <QueuedSearchList />
    </View>
  );
}
