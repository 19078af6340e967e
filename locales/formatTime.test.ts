import { formatDuration, formatRelativeTime } from "./formatTime";

test.each([
  [45, "45 s"],
  [2852, "47.5 min"],
  [3599, "1 h"],
  [43_500, "12 h 5 min"],
])("formats %d seconds as %s", (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});

test.each([
  ["2027-01-10T11:59:40", "Just now"],
  ["2027-01-10T11:58:00", "2 min ago"],
  ["2027-01-10T09:00:00", "3 h ago"],
  ["2027-01-09T23:00:00", "Yesterday"],
  ["2027-01-04T12:00:00", "4 Jan"],
  ["2026-12-04T12:00:00", "4 Dec 2026"],
])("at noon on 10 January 2027, formats %s as %s", (timestamp, expected) => {
  jest.useFakeTimers({ now: new Date("2027-01-10T12:00:00") });

  expect(formatRelativeTime(timestamp)).toBe(expected);
});
