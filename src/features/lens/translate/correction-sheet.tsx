import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { TextField } from "@/components/ui/text-field";

/** The limit of `text` in `POST /lens`. */
const MAX_TEXT_LENGTH = 5000;

interface CorrectionSheetProps {
  visible: boolean;
  initialText: string;
  onSubmit: (text: string) => void;
  onClose: () => void;
}

/** Keeps the draft when it is closed, so that an accidental tap loses nothing. */
export function CorrectionSheet({
  visible,
  initialText,
  onSubmit,
  onClose,
}: CorrectionSheetProps): ReactElement {
  const { t } = useTranslation("translate");
  const [draft, setDraft] = useState<string>();
  const text = draft ?? initialText;
  const isTooLong = text.length > MAX_TEXT_LENGTH;
  return (
    <Sheet visible={visible} title={t(initialText ? "edit.open" : "edit.type")} onClose={onClose}>
      <TextField
        multiline
        autoFocus
        autoCorrect={false}
        label={t("edit.field")}
        value={text}
        onChangeText={setDraft}
        textAlignVertical="top"
        style={{ height: 180, lineHeight: 24 }}
        error={isTooLong ? t("edit.tooLong", { limit: MAX_TEXT_LENGTH }) : undefined}
      />
      <Button
        icon="translate"
        label={t("edit.submit")}
        disabled={text.trim() === "" || isTooLong}
        onPress={() => onSubmit(text.trim())}
      />
    </Sheet>
  );
}
