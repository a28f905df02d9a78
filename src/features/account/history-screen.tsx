import { isThisYear } from "date-fns/isThisYear";
import { isToday } from "date-fns/isToday";
import { isYesterday } from "date-fns/isYesterday";
import { useDeferredValue, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SectionList, View } from "react-native";

import { Banner } from "@/components/ui/banner";
import { NoMatches } from "@/components/ui/filter-field";
import { SectionTitle } from "@/components/ui/list";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { useAccountSync } from "@/hooks/use-account-sync";
import { foldText } from "@/lib/text";
import { useServices } from "@/platform/services";
import { updateAccountSettings } from "@/stores/account";
import { useIsOnline } from "@/stores/connectivity";
import { getFoldedQuery, MAX_ENTRY_COUNT, useHistoryStore } from "@/stores/history";
import { useSettingsStore } from "@/stores/settings";

import { EmptyHistory } from "./empty-history";
import { groupByDay } from "./group-by-day";
import { HistoryRow } from "./history-row";
import { HistoryToolbar } from "./history-toolbar";

const CONTENT_STYLE = { flexGrow: 1, paddingHorizontal: 20, paddingBottom: 24 };

function DayTitle({ dayStart }: { dayStart: number }): ReactElement {
  const { t, i18n } = useTranslation("account");

  function formatDay(): string {
    if (isToday(dayStart)) return t("history.today");
    if (isYesterday(dayStart)) return t("history.yesterday");
    const year = isThisYear(dayStart) ? undefined : "numeric";
    const options = { weekday: "long", day: "numeric", month: "long", year } as const;
    return new Date(dayStart).toLocaleDateString(i18n.language, options);
  }

  return (
    <View className="pb-2 pt-6">
      <SectionTitle title={formatDay()} />
    </View>
  );
}

export function HistoryScreen(): ReactElement {
  const { t, i18n } = useTranslation(["account", "common"]);
  const { locale } = useServices();
  const isOnline = useIsOnline();
  const sync = useAccountSync(MAX_ENTRY_COUNT);
  const entries = useHistoryStore((state) => state.entries);
  const saveHistory = useSettingsStore((settings) => settings.saveHistory);
  const [filter, setFilter] = useState("");

  const foldedFilter = foldText(useDeferredValue(filter));
  const sections = groupByDay(
    foldedFilter
      ? entries.filter((entry) => getFoldedQuery(entry).includes(foldedFilter))
      : entries,
  );
  const timeFormat = new Intl.DateTimeFormat(i18n.language, {
    hour: "numeric",
    minute: "2-digit",
    hourCycle: locale.uses24HourClock() ? "h23" : "h12",
  });

  const header = (
    <View className="gap-3">
      {!isOnline && <Banner icon="cloud-off" message={t("history.offline")} />}
      {!saveHistory && (
        <Banner
          icon="history-toggle-off"
          message={t("history.paused")}
          action={{
            label: t("history.turnOn"),
            onPress: () => updateAccountSettings({ saveHistory: true }),
          }}
        />
      )}
      {isOnline && sync.isError && entries.length > 0 && (
        <Banner
          icon="sync-problem"
          message={t("history.syncFailed")}
          action={{ label: t("common:actions.retry"), onPress: sync.refetch }}
        />
      )}
      {entries.length > 0 && <HistoryToolbar filter={filter} onChangeFilter={setFilter} />}
    </View>
  );

  return (
    <Screen edges={["top", "bottom"]}>
      <ScreenHeader title={t("history.title")} />
      <SectionList
        sections={sections}
        keyExtractor={(entry) => entry.id}
        renderSectionHeader={({ section }) => <DayTitle dayStart={section.dayStart} />}
        renderItem={({ item, index, section }) => (
          <HistoryRow
            entry={item}
            time={timeFormat.format(item.createdAt)}
            isFirst={index === 0}
            isLast={index === section.data.length - 1}
          />
        )}
        stickySectionHeadersEnabled={false}
        initialNumToRender={14}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={CONTENT_STYLE}
        ListHeaderComponent={header}
        ListEmptyComponent={entries.length > 0 ? <NoMatches /> : <EmptyHistory sync={sync} />}
      />
    </Screen>
  );
}
