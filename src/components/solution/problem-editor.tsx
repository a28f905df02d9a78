import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, View, type TextInput } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

import { getQueryLength, isValidQuery, MAX_QUERY_LENGTH } from "@/lib/query";

import { Button } from "../ui/button";
import { Chip } from "../ui/chip";
import { Text } from "../ui/text";
import { TextField } from "../ui/text-field";

/** The characters that a phone's letter keyboard lacks or hides, in rows that fit 320 points. */
const SYMBOL_ROWS = [
  ["+", "−", "×", "/", "(", ")"],
  ["=", "²", "^", "√", "<", ">"],
];

const EXAMPLES = [
  "x² − 5x = 6",
  "1/2 + 2/3",
  "−2x + 5 > 11",
  "70 °F → °C",
  "V = 12 V, R = 4 Ω, I = ?",
];

interface ProblemEditorProps {
  initialText: string;
  onSubmit: (text: string) => void;
  /** Omitted when there is no solution to return to. */
  onCancel?: () => void;
}

export function ProblemEditor({
  initialText,
  onSubmit,
  onCancel,
}: ProblemEditorProps): ReactElement {
  const { t } = useTranslation(["homework", "common"]);
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState(initialText);
  const [selection, setSelection] = useState({
    start: initialText.length,
    end: initialText.length,
  });
  const isTooLong = getQueryLength(text) > MAX_QUERY_LENGTH;

  function insertSymbol(symbol: string): void {
    const cursor = selection.start + symbol.length;
    setText(text.slice(0, selection.start) + symbol + text.slice(selection.end));
    setSelection({ start: cursor, end: cursor });
    inputRef.current?.focus();
  }

  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={{ flex: 1 }}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 px-5 py-3">
        <TextField
          ref={inputRef}
          label={t("problem")}
          placeholder={t("editor.placeholder")}
          value={text}
          selection={selection}
          onChangeText={setText}
          onSelectionChange={(event) => setSelection(event.nativeEvent.selection)}
          error={isTooLong ? t("editor.tooLong", { limit: MAX_QUERY_LENGTH }) : undefined}
          autoFocus
          multiline
          autoCapitalize="none"
          autoCorrect={false}
          textAlignVertical="top"
          className="rounded-xl"
          style={{ minHeight: 88, maxHeight: 160 }}
        />
        <View className="gap-1">
          {SYMBOL_ROWS.map((symbols) => (
            <View key={symbols.join("")} className="flex-row gap-0.5" style={{ direction: "ltr" }}>
              {symbols.map((symbol) => (
                <Pressable
                  key={symbol}
                  role="button"
                  aria-label={t("editor.insert", { symbol })}
                  onPress={() => insertSymbol(symbol)}
                  className="min-h-11 flex-1 px-px active:opacity-70"
                >
                  <View className="flex-1 items-center justify-center rounded-lg bg-primary-tint">
                    <Text color="primary" className="text-2xl">
                      {symbol === "²" ? "x²" : symbol}
                    </Text>
                  </View>
                </Pressable>
              ))}
            </View>
          ))}
        </View>
        <View className="flex-row gap-3">
          {onCancel && (
            <Button
              variant="outline"
              label={t("common:actions.cancel")}
              onPress={onCancel}
              className="flex-1"
            />
          )}
          <Button
            label={t("editor.solve")}
            disabled={!isValidQuery(text)}
            onPress={() => onSubmit(text.trim())}
            className="flex-1"
          />
        </View>
        {text === "" && (
          <View className="items-start gap-1 pt-3">
            <Text role="heading" variant="overline" color="muted">
              {t("editor.examples")}
            </Text>
            <View className="flex-row flex-wrap gap-x-2">
              {EXAMPLES.map((example) => (
                <Chip
                  key={example}
                  label={`\u2066${example}\u2069`}
                  accessibilityLabel={example}
                  onPress={() => onSubmit(example)}
                />
              ))}
            </View>
          </View>
        )}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
