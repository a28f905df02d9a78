import { startOfDay } from "date-fns/startOfDay";

import type { HistoryEntry } from "@/stores/history";

export interface DaySection {
  key: string;
  /** Local midnight, in milliseconds. */
  dayStart: number;
  data: HistoryEntry[];
}

/** Groups `entries`, which are sorted newest first, by local calendar day. */
export function groupByDay(entries: HistoryEntry[]): DaySection[] {
  const sections: DaySection[] = [];
  for (const entry of entries) {
    const dayStart = startOfDay(entry.createdAt).getTime();
    const lastSection = sections.at(-1);
    if (lastSection?.dayStart === dayStart) lastSection.data.push(entry);
    else sections.push({ key: entry.id, dayStart, data: [entry] });
  }
  return sections;
}
