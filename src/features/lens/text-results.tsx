import { useState, type ReactElement } from "react";
import { View } from "react-native";

import type { MatchType } from "@/api/lens-api";
import { SolutionPanel } from "@/components/solution/solution-panel";

import { ResultList } from "./result-list";
import { createResultRows } from "./result-rows";
import { ResultTabBar } from "./result-tab-bar";
import { MATCH_TABS, type TextMode } from "./result-tabs";
import { TranslationPanel } from "./translate/translation-panel";
import { useVisualSearch } from "./use-visual-search";

const PANELS = {
  translate: { panelTab: "translation", Panel: TranslationPanel },
  homework: { panelTab: "solution", Panel: SolutionPanel },
} as const;

interface TextResultsProps {
  photoUri: string;
  mode: TextMode;
  onCrop: () => void;
}

/** The translation or the solution. Matches are searched only when one of their tabs opens. */
export function TextResults({ photoUri, mode, onCrop }: TextResultsProps): ReactElement {
  const { panelTab, Panel } = PANELS[mode];
  const [tab, setTab] = useState<typeof panelTab | MatchType>(panelTab);
  const matchTab = MATCH_TABS.find((candidate) => candidate === tab);
  const search = useVisualSearch({ photoUri, mode: "search", addedWords: "" }, Boolean(matchTab));

  return (
    <>
      <ResultTabBar tabs={[panelTab, ...MATCH_TABS]} value={tab} onChange={setTab} />
      {/* The panel stays mounted, so that it keeps the user's corrections. */}
      <View className="flex-1" style={matchTab && { display: "none" }}>
        <Panel key={photoUri} photoUri={photoUri} />
      </View>
      {matchTab && (
        <ResultList
          photoUri={photoUri}
          rows={createResultRows({ tab: matchTab, search, photoUri, onCrop })}
        />
      )}
    </>
  );
}
