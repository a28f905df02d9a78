import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Tabs } from "@/components/ui/tabs";

import type { ListTab } from "./result-tabs";

type ResultTab = ListTab | "translation" | "solution";

interface ResultTabBarProps<Tab extends ResultTab> {
  tabs: Tab[];
  value: Tab;
  onChange: (tab: Tab) => void;
}

export function ResultTabBar<Tab extends ResultTab>({
  tabs,
  value,
  onChange,
}: ResultTabBarProps<Tab>): ReactElement {
  const { t } = useTranslation("lens");
  const getLabel = (tab: ResultTab): string => t(`tabs.${tab}`);
  return (
    <Tabs
      options={tabs.map((tab) => ({ value: tab, label: getLabel(tab) }))}
      value={value}
      onChange={onChange}
    />
  );
}
