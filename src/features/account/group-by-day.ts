import { startOfDay } from "date-fns/startOfDay";

import type { HistoryEntry } from "@/stores/history";

interface DaySection {
  key: string;
  /** Local midnight, in milliseconds. */
  dayStart: number;
  data: HistoryEntry[];
}

/** Groups `entries`, which are sorted newest first, by local calendar day. */
export function groupByDay(entries: HistoryEntry[]): DaySection[] {
  const sections: DaySection[] = [];
  for (const entry of entries) {
    const lastSection = sections.at(-1);
    if (lastSection && entry.createdAt >= lastSection.dayStart) {
      lastSection.data.push(entry);
    } else {
      sections.push({
        key: entry.id,
        dayStart: startOfDay(entry.createdAt).getTime(),
        data: [entry],
      });
    }
  }
  return sections;
}
