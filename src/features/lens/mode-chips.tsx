import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { twMerge } from "tailwind-merge";

import { ChoiceScrollView } from "@/components/ui/choice-scroll-view";
import { Text } from "@/components/ui/text";
import { LENS_MODES, type LensMode } from "@/navigation/routes";
import { useServices } from "@/platform/services";
import { useFeature } from "@/stores/flags";

export function useAvailableModes(): LensMode[] {
  const isAvailable = {
    search: true,
    translate: useFeature("translate"),
    homework: useFeature("homework"),
    shop: true,
    identify: useFeature("identify"),
  };
  return LENS_MODES.filter((mode) => isAvailable[mode]);
}

interface ModeChipsProps {
  value: LensMode;
  onChange: (mode: LensMode) => void;
  /** The background of the chips that are not selected. */
  chipClassName: string;
}

export function ModeChips({ value, onChange, chipClassName }: ModeChipsProps): ReactElement {
  const { t } = useTranslation("lens");
  const { haptics } = useServices();
  const modes = useAvailableModes();

  return (
    <ChoiceScrollView
      selectedIndex={modes.indexOf(value)}
      choiceCount={modes.length}
      contentContainerClassName="grow justify-center px-2"
    >
      <View role="radiogroup" aria-label={t("modeLabel")} className="flex-row gap-1">
        {modes.map((mode) => (
          <Pressable
            key={mode}
            role="radio"
            aria-checked={mode === value}
            onPress={() => {
              haptics.playSelection();
              onChange(mode);
            }}
            className="py-1 active:opacity-70"
          >
            <View
              className={twMerge(
                "min-h-9 justify-center rounded-full px-3",
                mode === value ? "bg-primary" : chipClassName,
              )}
            >
              <Text
                variant="label"
                color={mode === value ? "on-primary" : "foreground"}
                maxFontSizeMultiplier={1.5}
              >
                {t(`modes.${mode}`)}
              </Text>
            </View>
          </Pressable>
        ))}
      </View>
    </ChoiceScrollView>
  );
}
