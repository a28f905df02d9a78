import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View, type TextInput } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

import { useFontScale } from "@/hooks/use-font-scale";
import { getQueryLength, isValidQuery, MAX_QUERY_LENGTH } from "@/lib/query";

import { ActionBar } from "../ui/action-bar";
import { Button } from "../ui/button";
import { Chip } from "../ui/chip";
import { Text } from "../ui/text";
import { TextField } from "../ui/text-field";
import { ProblemPhoto } from "./problem-photo";
import { SymbolKeys } from "./symbol-keys";

const EXAMPLES = [
  "x² − 5x = 6",
  "1/2 + 2/3",
  "−2x + 5 > 11",
  "70 °F → °C",
  "V = 12 V, R = 4 Ω, I = ?",
];

interface ProblemEditorProps {
  initialText: string;
  /** Shown above the text, to compare it with. */
  photoUri?: string;
  /** Says what to check. The keyboard then stays closed, since the text may need no change. */
  notice?: ReactElement;
  onSubmit: (text: string) => void;
  /** Omitted when there is no solution to return to. */
  onCancel?: () => void;
}

export function ProblemEditor({
  initialText,
  photoUri,
  notice,
  onSubmit,
  onCancel,
}: ProblemEditorProps): ReactElement {
  const { t } = useTranslation(["homework", "common"]);
  const fontScale = useFontScale();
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
        {notice}
        {photoUri !== undefined && <ProblemPhoto uri={photoUri} />}
        <TextField
          ref={inputRef}
          label={t("problem")}
          placeholder={t("editor.placeholder")}
          value={text}
          selection={selection}
          onChangeText={setText}
          onSelectionChange={(event) => setSelection(event.nativeEvent.selection)}
          error={isTooLong ? t("editor.tooLong", { limit: MAX_QUERY_LENGTH }) : undefined}
          autoFocus={!notice}
          multiline
          autoCapitalize="none"
          autoCorrect={false}
          textAlignVertical="top"
          className="rounded-xl"
          style={{ minHeight: 72 * fontScale, maxHeight: 160 * fontScale }}
        />
        <SymbolKeys onInsert={insertSymbol} />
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
      <ActionBar>
        {onCancel && (
          <Button
            variant="outline"
            label={t("common:actions.cancel")}
            onPress={onCancel}
            className="grow"
          />
        )}
        <Button
          label={t("editor.solve")}
          disabled={!isValidQuery(text)}
          onPress={() => onSubmit(text.trim())}
          className="grow"
        />
      </ActionBar>
    </KeyboardAvoidingView>
  );
}
