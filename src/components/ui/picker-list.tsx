import { useState, type ReactElement } from "react";
import { FlatList, View } from "react-native";

import { foldText } from "@/lib/text";

import { FilterField, NoMatches } from "./filter-field";
import { ListRow, SectionTitle } from "./list";
import { Text } from "./text";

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
  description?: string;
  /** Options to show first while the filter is empty, such as recent choices. */
  pinned?: { title: string; options: PickerOption[] };
}

/** Returns the options that contain `foldedFilter`, beginning with those that start with it. */
function filterOptions(options: PickerOption[], foldedFilter: string): PickerOption[] {
  const matches = options.filter(({ label, detail = "" }) =>
    foldText(`${label} ${detail}`).includes(foldedFilter),
  );
  const hasPrefix = ({ label }: PickerOption): boolean => foldText(label).startsWith(foldedFilter);
  return [...matches.filter(hasPrefix), ...matches.filter((option) => !hasPrefix(option))];
}

/** A searchable single-choice list for a screen or a full-height `Sheet`. */
export function PickerList({
  options,
  value,
  onChange,
  filterLabel,
  description,
  pinned,
}: PickerListProps): ReactElement {
  const [filter, setFilter] = useState("");
  const foldedFilter = foldText(filter);
  const matches = filterOptions(options, foldedFilter);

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
        <FilterField label={filterLabel} value={filter} onChange={setFilter} />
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
          foldedFilter ? null : (
            <View>
              {description !== undefined && (
                <Text variant="meta" color="muted" className="px-4 py-1">
                  {description}
                </Text>
              )}
              {pinned && pinned.options.length > 0 && (
                <>
                  <View className="px-4 pb-1 pt-3">
                    <SectionTitle title={pinned.title} />
                  </View>
                  {pinned.options.map(renderOption)}
                  <View className="mx-4 my-2 h-px bg-border" />
                </>
              )}
            </View>
          )
        }
        ListEmptyComponent={<NoMatches />}
      />
    </View>
  );
}
