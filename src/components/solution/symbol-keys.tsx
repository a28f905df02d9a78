import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Text } from "../ui/text";

/** The characters that a phone's letter keyboard lacks or hides, in rows that fit 320 points. */
const SYMBOL_ROWS = [
  ["+", "−", "×", "/", "(", ")"],
  ["=", "²", "^", "√", "<", ">"],
];

export function SymbolKeys({ onInsert }: { onInsert: (symbol: string) => void }): ReactElement {
  const { t } = useTranslation("homework");
  return (
    <View className="gap-1">
      {SYMBOL_ROWS.map((symbols) => (
        <View key={symbols.join("")} className="flex-row gap-0.5" style={{ direction: "ltr" }}>
          {symbols.map((symbol) => (
            <Pressable
              key={symbol}
              role="button"
              aria-label={t("editor.insert", { symbol })}
              onPress={() => onInsert(symbol)}
              className="min-h-11 flex-1 px-px active:opacity-70"
            >
              <View className="flex-1 items-center justify-center rounded-lg bg-primary-tint">
                <Text color="primary" maxFontSizeMultiplier={1.5} className="text-2xl">
                  {symbol === "²" ? "x²" : symbol}
                </Text>
              </View>
            </Pressable>
          ))}
        </View>
      ))}
    </View>
  );
}
