import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { Tabs } from "@/components/ui/tabs";
import type { LensResultsParams } from "@/navigation/routes";

import { BarcodeCard } from "./barcode-card";
import { LabelChips } from "./label-chips";
import { RESULT_PANELS } from "./mode-extensions";
import { PhotoQueryBox } from "./photo-query-box";
import { ResultList } from "./result-list";
import { createResultRows } from "./result-rows";
import { listTabs, MATCH_TABS, pickDefaultTab, type ResultTab } from "./result-tabs";
import { useVisualSearch } from "./use-visual-search";

interface ResultsBodyProps extends Required<LensResultsParams> {
  onChangeWords: (words: string) => void;
  onCrop: () => void;
}

/** The tabs of one capture. A mode with a panel searches for matches only when their tab opens. */
export function ResultsBody({
  photoUri,
  mode,
  addedWords,
  onChangeWords,
  onCrop,
}: ResultsBodyProps): ReactElement {
  const { t } = useTranslation("lens");
  const Panel = RESULT_PANELS[mode];
  const [pickedTab, setPickedTab] = useState<ResultTab | undefined>(Panel ? "panel" : undefined);
  const search = useVisualSearch(
    { photoUri, mode: Panel ? "search" : mode, addedWords },
    pickedTab !== "panel",
  );
  const result = search.data;
  const tabs: ResultTab[] = Panel ? ["panel", ...MATCH_TABS] : listTabs(mode, result);
  const tab =
    pickedTab && tabs.includes(pickedTab) ? pickedTab : pickDefaultTab(mode, addedWords, result);

  function changeWords(words: string): void {
    setPickedTab(undefined);
    onChangeWords(words);
  }

  const panelLabel = t(mode === "translate" ? "tabs.translation" : "tabs.solution");
  const options = tabs.map((value) => ({
    value,
    label: value === "panel" ? panelLabel : t(`tabs.${value}`),
  }));
  const tabBar = (
    <View className="bg-background px-5">
      <Tabs options={options} value={tab} onChange={setPickedTab} />
    </View>
  );
  const rows =
    tab === "panel"
      ? []
      : createResultRows({
          tab,
          search,
          photoUri,
          addedWords,
          onCrop,
          onClearWords: () => changeWords(""),
          t,
        });

  if (Panel) {
    return (
      <>
        {tabBar}
        {/* The panel stays mounted, so that it keeps the user's corrections. */}
        <View className="flex-1" style={tab !== "panel" && { display: "none" }}>
          <Panel key={photoUri} photoUri={photoUri} addedWords={addedWords} />
        </View>
        {tab !== "panel" && <ResultList photoUri={photoUri} rows={rows} />}
      </>
    );
  }
  const header = (
    <View className="gap-2 pb-1">
      <PhotoQueryBox
        key={addedWords}
        photoUri={photoUri}
        addedWords={addedWords}
        onSubmitWords={changeWords}
        onCrop={onCrop}
      />
      {mode !== "identify" && search.isLoading && (
        <SkeletonGroup className="flex-row gap-2 px-5 py-1">
          <Skeleton className="h-9 w-40 rounded-full" />
          <Skeleton className="h-9 w-24 rounded-full" />
        </SkeletonGroup>
      )}
      {mode !== "identify" && result && !result.barcodes?.length && <LabelChips result={result} />}
      {result?.barcodes?.map((barcode) => (
        <View key={barcode.kind} className="px-5 pt-1">
          <BarcodeCard barcode={barcode} />
        </View>
      ))}
    </View>
  );
  return <ResultList photoUri={photoUri} header={header} tabs={tabBar} rows={rows} />;
}
