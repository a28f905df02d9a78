import type { WidgetSettings } from "@/widgets/content";

export interface Widgets {
  /** Redraws the installed widgets, and keeps `settings` for those that are added later. */
  update(settings: WidgetSettings): Promise<void>;
}
