import { z } from "zod";

import { i18n } from "@/i18n";
import { formatDeepLink, type DeepLinkPath } from "@/navigation/deep-links";

/** The features that have a shortcut, in display order. */
export const SHORTCUT_FEATURES = ["ai_mode", "lens", "song", "live"] as const;

type ShortcutFeature = (typeof SHORTCUT_FEATURES)[number];
export type LauncherName = "search" | ShortcutFeature;

export const widgetSettingsSchema = z.object({
  language: z.string(),
  hiddenFeatures: z.array(z.enum(SHORTCUT_FEATURES)),
});

export type WidgetSettings = z.infer<typeof widgetSettingsSchema>;

/** One button of a widget. */
export interface Launcher {
  name: LauncherName;
  label: string;
  url: string;
}

/** What a home-screen widget shows. It holds no user data, since it is visible on a lock screen. */
export interface WidgetContent {
  placeholder: string;
  search: Launcher;
  shortcuts: Launcher[];
  isRightToLeft: boolean;
}

const LAUNCHERS = {
  search: { path: "search", labelKey: "search:submit" },
  ai_mode: { path: "ai-mode", labelKey: "common:tabs.aiMode" },
  lens: { path: "lens", labelKey: "common:tabs.lens" },
  song: { path: "song", labelKey: "search:shortcuts.song" },
  live: { path: "live", labelKey: "search:shortcuts.live" },
} as const satisfies Record<LauncherName, { path: DeepLinkPath; labelKey: string }>;

export function createLauncher(name: LauncherName, language: string): Launcher {
  const { path, labelKey } = LAUNCHERS[name];
  const t = i18n.getFixedT(language, ["common", "search"]);
  return { name, label: t(labelKey), url: formatDeepLink(path) };
}

export function createWidgetContent({ language, hiddenFeatures }: WidgetSettings): WidgetContent {
  return {
    placeholder: i18n.getFixedT(language, "search")("placeholder"),
    search: createLauncher("search", language),
    shortcuts: SHORTCUT_FEATURES.filter((feature) => !hiddenFeatures.includes(feature)).map(
      (feature) => createLauncher(feature, language),
    ),
    isRightToLeft: i18n.dir(language) === "rtl",
  };
}
