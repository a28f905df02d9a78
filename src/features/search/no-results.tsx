import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schemas } from "@/api/types";
import { ListRow, ListSection } from "@/components/ui/list";
import { StateView } from "@/components/ui/state-view";
import { useAppNavigation } from "@/navigation/use-app-navigation";

const MAX_SITE_COUNT = 3;

interface NoResultsProps {
  query: string;
  indexSummary?: Schemas["IndexSummary"];
}

export function NoResults({ query, indexSummary }: NoResultsProps): ReactElement {
  const { t } = useTranslation("search");
  const navigation = useNavigation();
  const { openResults } = useAppNavigation();
  const examples = indexSummary?.exampleQueries ?? [];

  function describeIndex(): string {
    if (!indexSummary) return t("noResults.hint");
    if (indexSummary.pageCount === 0) return t("noResults.emptyIndex");
    const sites = indexSummary.sites.slice(0, MAX_SITE_COUNT).join(", ");
    return `${t("noResults.hint")} ${t("noResults.indexed", { count: indexSummary.pageCount, sites })}`;
  }

  return (
    <View>
      <StateView
        inline
        icon="search-off"
        title={t("noResults.title")}
        message={describeIndex()}
        secondaryAction={{
          label: t("noResults.edit"),
          icon: "edit",
          onPress: () => navigation.navigate("Search", { query }),
        }}
      />
      {examples.length > 0 && (
        <ListSection title={t("noResults.examples")}>
          {examples.map((example) => (
            <ListRow
              key={example}
              icon="search"
              title={example}
              onPress={() => openResults({ query: example })}
            />
          ))}
        </ListSection>
      )}
    </View>
  );
}
