import { formatNumber } from "@/domain/numbers/formatNumber";

export function formatPower(powerMW: number): string {
  return formatNumber(powerMW, Math.abs(powerMW) < 1000 ? 2 : 0);
}

export function formatMinutes(durationMin: number): string {
  return formatNumber(durationMin, durationMin < 1000 ? 2 : 0);
}

/** Keeps two decimals, so that the counts of a list line up, and more where those would read as zero. */
export function formatMachineCount(machineCount: number): string {
  return machineCount >= 0.1 && machineCount < 1000 ? machineCount.toFixed(2) : formatNumber(machineCount, 2);
}

/** With the four decimals that the game accepts. */
export function formatClock(clockPct: number): string {
  return formatNumber(clockPct, 4);
}
