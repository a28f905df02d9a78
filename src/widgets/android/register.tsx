"use no memo";

import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
} from "react-native-android-widget";

import { PALETTE } from "@/constants/theme";
import { getInterfaceLanguage } from "@/i18n";
import type { Services } from "@/platform/services";
import type { Widgets } from "@/platform/widgets";

import { createWidgetContent, widgetSettingsSchema, type WidgetSettings } from "../content";
import { SearchWidget } from "./search-widget";

/** The name in plugins/with-widgets.ts. */
const WIDGET_NAME = "SearchWidget";
const SETTINGS_KEY = "querent.widgets";

type Dependencies = Pick<Services, "locale" | "storage">;

function drawWidget(settings: WidgetSettings, { height }: WidgetInfo): WidgetRepresentation {
  const content = createWidgetContent(settings);
  return {
    light: <SearchWidget content={content} colors={PALETTE.light} height={height} />,
    dark: <SearchWidget content={content} colors={PALETTE.dark} height={height} />,
  };
}

/** Falls back to the device's language for a widget that is added before the app's first launch. */
async function readSettings({ locale, storage }: Dependencies): Promise<WidgetSettings> {
  try {
    return widgetSettingsSchema.parse(JSON.parse((await storage.getItem(SETTINGS_KEY)) ?? "null"));
  } catch {
    return { language: getInterfaceLanguage(locale.getLanguage()), hiddenFeatures: [] };
  }
}

/** Must run while the bundle loads: Android draws widgets in a headless task, without `App`. */
export function registerAndroidWidgets(dependencies: Dependencies): Widgets {
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) =>
    renderWidget(drawWidget(await readSettings(dependencies), widgetInfo)),
  );
  return {
    async update(settings) {
      await dependencies.storage.setItem(SETTINGS_KEY, JSON.stringify(settings));
      await requestWidgetUpdate({
        widgetName: WIDGET_NAME,
        renderWidget: (widgetInfo) => drawWidget(settings, widgetInfo),
      });
    },
  };
}
