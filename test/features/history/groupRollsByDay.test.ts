import { groupRollsByDay } from "../../../src/features/history/groupRollsByDay";
import { createTestRoll } from "../../fakes/records";

function groupLocalTimes(...localTimes) {
  const rolls = localTimes.map((localTime) => ({
    ...createTestRoll("7", []),
    createdAt: new Date(localTime).toISOString(),
  }));
  return groupRollsByDay(rolls, new Date("2027-01-10T12:00")).map(({ title, rows }) => [
    title,
    rows.length,
  ]);
}

test("splits at local midnight and titles each day", () => {
  expect(
    groupLocalTimes(
      "2027-01-10T09:00",
      "2027-01-10T00:00",
      "2027-01-09T23:59",
      "2027-01-05T20:00",
      "2026-12-31T20:00",
    ),
  ).toEqual([
    ["Today", 2],
    ["Yesterday", 1],
    ["Tuesday, January 5", 1],
    ["December 31, 2026", 1],
  ]);
});

test("lists a day once even if the clock was set back", () => {
  expect(groupLocalTimes("2027-01-10T09:00", "2027-01-09T09:00", "2027-01-10T08:00")).toEqual([
    ["Today", 2],
    ["Yesterday", 1],
  ]);
});
