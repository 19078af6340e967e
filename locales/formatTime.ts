import dayjs from "dayjs";
import { i18n } from "./i18n";

/** "45 s", "47.5 min" or "12 h 5 min". */
export function formatDuration(durationSec: number): string {
  if (durationSec < 59.5) return i18n.t("shell:time.seconds", { seconds: Math.round(durationSec) });
  const minutes = Math.round(durationSec / 6) / 10;
  if (minutes < 60) return i18n.t("shell:time.minutes", { minutes });
  const wholeMinutes = Math.round(minutes);
  const parts = { hours: Math.floor(wholeMinutes / 60), minutes: wholeMinutes % 60 };
  return i18n.t(parts.minutes === 0 ? "shell:time.hours" : "shell:time.hoursAndMinutes", parts);
}

/** "Just now", "2 min ago", "3 h ago", "Yesterday", "4 Jan" or "4 Jan 2026". */
export function formatRelativeTime(timestamp: string): string {
  const time = dayjs(timestamp);
  const now = dayjs();
  const minutes = now.diff(time, "minute");
  if (minutes === 0) return i18n.t("shell:time.justNow");
  if (minutes > 0 && minutes < 60) return i18n.t("shell:time.minutesAgo", { minutes });
  if (minutes > 0 && time.isSame(now, "day")) return i18n.t("shell:time.hoursAgo", { hours: now.diff(time, "hour") });
  if (time.isSame(now.subtract(1, "day"), "day")) return i18n.t("shell:time.yesterday");
  return time.format(time.isSame(now, "year") ? "D MMM" : "D MMM YYYY");
}

export function formatDateTime(timestamp: string): string {
  return dayjs(timestamp).format("D MMM YYYY, HH:mm");
}
