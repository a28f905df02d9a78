import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useIsTextLarge } from "@/hooks/use-font-scale";

import { IconButton } from "./icon-button";
import { StateView } from "./state-view";
import { TextField } from "./text-field";

interface FilterFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

/** The input that narrows a list. */
export function FilterField({ label, value, onChange }: FilterFieldProps): ReactElement {
  const { t } = useTranslation();
  // A placeholder cannot wrap, so large text gets a short one.
  const placeholder = useIsTextLarge() ? t("filter.placeholder") : label;
  return (
    <TextField
      icon="search"
      label={label}
      placeholder={placeholder}
      value={value}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== "" && (
          <IconButton
            icon="close"
            iconSize={20}
            label={t("actions.clear")}
            onPress={() => onChange("")}
            className="-me-2.5"
          />
        )
      }
    />
  );
}

/** What a list shows when its filter matches nothing. */
export function NoMatches(): ReactElement {
  const { t } = useTranslation();
  return <StateView inline icon="search-off" title={t("noMatches")} message={t("filter.hint")} />;
}
