import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import type { LensResultsParams } from "@/navigation/routes";

import { BarcodeCard } from "./barcode-card";
import { LabelChips } from "./label-chips";
import { PhotoQueryBox } from "./photo-query-box";
import { ResultList } from "./result-list";
import { createResultRows } from "./result-rows";
import { ResultTabBar } from "./result-tab-bar";
import { listTabs, pickDefaultTab, type ListTab } from "./result-tabs";
import { useVisualSearch } from "./use-visual-search";

interface MatchResultsProps extends Required<LensResultsParams> {
  onChangeWords: (words: string) => void;
  onCrop: () => void;
}

/** The results of Search, Shop and Identify: the photo with its words, above the tabs. */
export function MatchResults({
  photoUri,
  mode,
  addedWords,
  onChangeWords,
  onCrop,
}: MatchResultsProps): ReactElement {
  const [pickedTab, setPickedTab] = useState<ListTab>();
  const search = useVisualSearch({ photoUri, mode, addedWords });
  const result = search.data;
  const tabs = listTabs(mode, result);
  const tab =
    pickedTab && tabs.includes(pickedTab) ? pickedTab : pickDefaultTab(mode, addedWords, result);

  function changeWords(words: string): void {
    setPickedTab(undefined);
    onChangeWords(words);
  }

  const onClearWords = addedWords === "" ? undefined : () => changeWords("");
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
  return (
    <ResultList
      photoUri={photoUri}
      header={header}
      tabs={<ResultTabBar tabs={tabs} value={tab} onChange={setPickedTab} />}
      rows={createResultRows({ tab, search, photoUri, onCrop, onClearWords })}
    />
  );
}
