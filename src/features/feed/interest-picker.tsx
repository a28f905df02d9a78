import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { twMerge } from "tailwind-merge";

import type { Interest } from "@/api/feed-api";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Monogram } from "@/components/ui/monogram";
import { RemoteImage } from "@/components/ui/remote-image";
import { Text } from "@/components/ui/text";
import { useIsTextLarge } from "@/hooks/use-font-scale";
import { useServices } from "@/platform/services";
import { setInterestFollowed } from "@/stores/interests";

const STARTER_INTEREST_COUNT = 3;

interface InterestTileProps {
  interest: Interest;
  isSelected: boolean;
  onPress: () => void;
}

function InterestTile({ interest, isSelected, onPress }: InterestTileProps): ReactElement {
  const isTextLarge = useIsTextLarge();
  return (
    <Pressable
      role="checkbox"
      aria-label={interest.name}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={twMerge("p-1 active:opacity-70", isTextLarge ? "w-1/2" : "w-1/3")}
    >
      <View
        className={twMerge(
          "grow overflow-hidden rounded-xl border",
          isSelected ? "border-primary bg-primary" : "border-border bg-surface",
        )}
      >
        <RemoteImage
          path={interest.imageUrl}
          className="aspect-[5/3] w-full"
          fallback={<Monogram name={interest.name} fontSize={24} />}
        />
        <Text
          variant="label"
          color={isSelected ? "on-primary" : "foreground"}
          numberOfLines={2}
          className="px-1 py-1.5 text-center"
        >
          {interest.name}
        </Text>
        <View
          className={twMerge(
            "absolute end-1.5 top-1.5 h-6 w-6 items-center justify-center rounded-full",
            isSelected ? "bg-primary" : "bg-background/90",
          )}
        >
          <Icon
            name={isSelected ? "check" : "add"}
            size={16}
            color={isSelected ? "on-primary" : "foreground"}
          />
        </View>
      </View>
    </Pressable>
  );
}

/** Asks for 3 of the interests that the user does not follow yet, or for all when there are fewer. */
export function InterestPicker({ interests }: { interests: Interest[] }): ReactElement {
  const { t } = useTranslation("feed");
  const { haptics } = useServices();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const requiredCount = Math.min(STARTER_INTEREST_COUNT, interests.length);
  const isComplete = selectedIds.length >= requiredCount;

  function toggleInterest(id: string): void {
    haptics.playSelection();
    setSelectedIds((ids) =>
      ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id],
    );
  }

  return (
    <View className="gap-3">
      <View className="items-start">
        <Text role="heading" variant="cardTitle">
          {requiredCount === STARTER_INTEREST_COUNT ? t("picker.title") : t("picker.shortTitle")}
        </Text>
        <Text aria-live="polite" color="muted">
          {selectedIds.length === 0 || isComplete
            ? t("picker.message")
            : t("picker.progress", { selected: selectedIds.length, required: requiredCount })}
        </Text>
      </View>
      <View className="-m-1 flex-row flex-wrap">
        {interests.map((interest) => (
          <InterestTile
            key={interest.id}
            interest={interest}
            isSelected={selectedIds.includes(interest.id)}
            onPress={() => toggleInterest(interest.id)}
          />
        ))}
      </View>
      <Button
        label={t("picker.action")}
        disabled={!isComplete}
        onPress={() => selectedIds.forEach((id) => setInterestFollowed(id, true))}
      />
    </View>
  );
}
