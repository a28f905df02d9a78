import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { Chip } from "@/components/ui/chip";
import type { IconName } from "@/components/ui/icon";
import { useAppNavigation } from "@/navigation/use-app-navigation";
import { useFeature } from "@/stores/flags";

interface ShortcutProps {
  feature: "live" | "song" | "translate" | "homework" | "identify";
  icon: IconName;
  onPress: () => void;
}

function Shortcut({ feature, icon, onPress }: ShortcutProps): ReactElement | null {
  const { t } = useTranslation("search");
  if (!useFeature(feature)) return null;
  return <Chip icon={icon} label={t(`shortcuts.${feature}`)} onPress={onPress} />;
}

export function ShortcutChips(): ReactElement {
  const navigation = useNavigation();
  const { openLens } = useAppNavigation();
  const hasLens = useFeature("lens");
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="gap-2 px-5"
    >
      <Shortcut feature="live" icon="graphic-eq" onPress={() => navigation.navigate("Live")} />
      <Shortcut feature="song" icon="music-note" onPress={() => navigation.navigate("Song")} />
      {hasLens && (
        <>
          <Shortcut feature="translate" icon="translate" onPress={() => openLens("translate")} />
          <Shortcut feature="homework" icon="school" onPress={() => openLens("homework")} />
          <Shortcut feature="identify" icon="eco" onPress={() => openLens("identify")} />
        </>
      )}
    </ScrollView>
  );
}
