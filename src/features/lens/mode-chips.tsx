import { useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, useWindowDimensions, View } from "react-native";
import { twMerge } from "tailwind-merge";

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
  const { t, i18n } = useTranslation("lens");
  const { haptics } = useServices();
  const { width } = useWindowDimensions();
  const modes = useAvailableModes();
  const scrollRef = useRef<ScrollView>(null);
  const contentWidthRef = useRef(0);

  /** Scrolls in proportion to the position of `mode`, which brings its chip into view. */
  function revealMode(mode: LensMode): void {
    const fraction = modes.indexOf(mode) / Math.max(1, modes.length - 1);
    const overflow = Math.max(0, contentWidthRef.current - width);
    if (i18n.dir() === "ltr") scrollRef.current?.scrollTo({ x: fraction * overflow });
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="grow-0"
      contentContainerClassName="grow justify-center px-2"
      onContentSizeChange={(contentWidth) => {
        contentWidthRef.current = contentWidth;
        revealMode(value);
      }}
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
              revealMode(mode);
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
    </ScrollView>
  );
}
