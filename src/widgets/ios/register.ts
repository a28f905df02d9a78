import { createWidget } from "expo-widgets";

import { PALETTE } from "@/constants/theme";
import type { Widgets } from "@/platform/widgets";

import { createLauncher, createWidgetContent, type LauncherName } from "../content";
import { LockScreenWidget, SearchWidget, type SymbolName } from "./layouts";

const SYMBOLS: Record<LauncherName, SymbolName> = {
  search: "magnifyingglass",
  ai_mode: "sparkles",
  lens: "camera.viewfinder",
  song: "music.note",
  live: "waveform",
};

/** The widget names are those in plugins/with-widgets.ts. */
const LOCK_SCREEN_WIDGETS: [widgetName: string, launcherName: LauncherName][] = [
  ["SearchLauncher", "search"],
  ["AiModeLauncher", "ai_mode"],
  ["LensLauncher", "lens"],
  ["SongLauncher", "song"],
  ["LiveLauncher", "live"],
];

/** The extension draws what `update` has stored in the app group, so the app must have run once. */
export function registerIosWidgets(): Widgets {
  return {
    async update(settings) {
      createWidget("SearchWidget", SearchWidget).updateSnapshot({
        content: createWidgetContent(settings),
        symbols: SYMBOLS,
        palette: PALETTE,
      });
      for (const [widgetName, launcherName] of LOCK_SCREEN_WIDGETS) {
        createWidget(widgetName, LockScreenWidget).updateSnapshot({
          launcher: createLauncher(launcherName, settings.language),
          symbol: SYMBOLS[launcherName],
        });
      }
    },
  };
}
