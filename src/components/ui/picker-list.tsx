import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";

import { foldText } from "@/lib/text";

import { ListRow, SectionTitle } from "./list";
import { StateView } from "./state-view";
import { TextField } from "./text-field";

export interface PickerOption {
  value: string;
  label: string;
  /** A second line that the filter also matches, such as a language's own name. */
  detail?: string;
}

interface PickerListProps {
  options: PickerOption[];
  value: string | undefined;
  onChange: (value: string) => void;
  filterLabel: string;
  /** Options to show first while the filter is empty, such as recent choices. */
  pinned?: { title: string; options: PickerOption[] };
}

/** A searchable single-choice list for a screen or a full-height `Sheet`. */
export function PickerList({
  options,
  value,
  onChange,
  filterLabel,
  pinned,
}: PickerListProps): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState("");
  const foldedFilter = foldText(filter);
  const matches = options.filter(({ label, detail = "" }) =>
    foldText(`${label} ${detail}`).includes(foldedFilter),
  );

  const renderOption = (option: PickerOption): ReactElement => (
    <ListRow
      key={option.value}
      title={option.label}
      subtitle={option.detail}
      selected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  );

  return (
    <View className="flex-1">
      <View className="px-5 pb-2">
        <TextField
          label={filterLabel}
          icon="search"
          value={filter}
          onChangeText={setFilter}
          autoCorrect={false}
        />
      </View>
      <FlatList
        data={matches}
        keyExtractor={(option) => option.value}
        renderItem={({ item }) => renderOption(item)}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerClassName="px-1 pb-5"
        ListHeaderComponent={
          pinned?.options.length && !foldedFilter ? (
            <View>
              <View className="px-4 pb-1 pt-3">
                <SectionTitle title={pinned.title} />
              </View>
              {pinned.options.map(renderOption)}
              <View className="mx-4 my-2 h-px bg-border" />
            </View>
          ) : null
        }
        ListEmptyComponent={<StateView inline icon="search-off" title={t("noMatches")} />}
      />
    </View>
  );
}
