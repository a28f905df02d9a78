import { useNavigation, type NavigatorScreenParams } from "@react-navigation/native";

import { createId } from "@/lib/create-id";

import type { AiModeParams, LensMode, ResultsParams, TabParamList } from "./routes";

interface AppNavigation {
  openHome: () => void;
  openResults: (params: ResultsParams) => void;
  openAiMode: (params?: AiModeParams) => void;
  openLens: (mode?: LensMode) => void;
}

/**
 * Opens a screen inside the tabs from anywhere, closing the screens pushed over them. A pushed
 * screen opens with React Navigation's own `navigate`.
 */
export function useAppNavigation(): AppNavigation {
  const navigation = useNavigation();
  const openTab = (params: NavigatorScreenParams<TabParamList>): void =>
    navigation.navigate("Tabs", params, { pop: true });

  return {
    openHome: () => openTab({ screen: "HomeTab", params: { screen: "Home", pop: true } }),
    openResults: (params) =>
      openTab({
        screen: "HomeTab",
        params: { screen: "Results", initial: false, params: { entryId: createId(), ...params } },
      }),
    openAiMode: (params) => openTab({ screen: "AiMode", params }),
    openLens: (mode) => openTab({ screen: "Lens", params: { mode } }),
  };
}
