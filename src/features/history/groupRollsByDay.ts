import dayjs, { type Dayjs } from "dayjs";

import type { Section } from "../../components/SectionedList";
import type { Roll } from "../../data/schemas";

function formatDayTitle(day: Dayjs, today: Dayjs): string {
  if (day.isSame(today, "day")) return "Today";
  if (day.isSame(today.subtract(1, "day"), "day")) return "Yesterday";
  return day.format(day.isSame(today, "year") ? "dddd, MMMM D" : "MMMM D, YYYY");
}

/** Groups `rolls` by local day, keeping their order. */
export function groupRollsByDay(rolls: readonly Roll[], currentDate: Date): Section<Roll>[] {
  const sections = new Map<string, Section<Roll> & { rows: Roll[] }>();
  let bounds = { start: "", end: "" };
  let rows: Roll[] = [];
  for (const roll of rolls) {
    // ISO timestamps compare as strings, so a date is parsed only when the day changes.
    if (roll.createdAt < bounds.start || roll.createdAt > bounds.end) {
      const day = dayjs(roll.createdAt).startOf("day");
      bounds = { start: day.toISOString(), end: day.endOf("day").toISOString() };
      rows = sections.get(bounds.start)?.rows ?? [];
      sections.set(bounds.start, {
        key: bounds.start,
        title: formatDayTitle(day, dayjs(currentDate)),
        rows,
      });
    }
    rows.push(roll);
  }
  return [...sections.values()];
}
