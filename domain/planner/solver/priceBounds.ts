// An item's price is the dual value of its row. At optimal prices no column makes a profit and every column that runs
// breaks even, so a column that makes a loss at all prices within the bounds can be removed.
import { findEntry, hasOneOutput, removeColumn, type Entry, type Row } from "./matrix";

/** The rounding error of a subtraction must never narrow a bound. */
const MARGIN = 1 + 1e-9;
const TIE_TOLERANCE = 1e-12;

/** The least by which a column's cost exceeds the value of its outputs if `entry` were free, per unit of `entry`. */
function getMinUnitLoss(entry: Entry): number {
  const { cost, inputs, outputs } = entry.column;
  const minCost = inputs.reduce(
    (sum, input) => (input === entry ? sum : sum + input.amount * input.row.minPrice),
    cost,
  );
  const maxCredit = outputs.reduce(
    (sum, output) => (output === entry ? sum : sum + output.amount * output.row.maxCredit),
    0,
  );
  return (minCost - maxCredit * MARGIN) / entry.amount;
}

function getMaxUnitCost({ column, amount }: Entry): number {
  return column.inputs.reduce((sum, input) => sum + input.amount * input.row.maxPrice, column.cost) / amount;
}

/**
 * True if `best` makes the item at less cost than `producer` at all input prices. Shared inputs cancel. A tie is not
 * enough, as `best` may be a loop that only returns what `producer` makes.
 */
function isDominated(producer: Entry, best: Entry): boolean {
  const scale = producer.amount / best.amount;
  let extraCost = best.column.cost * scale - producer.column.cost;
  best.column.inputs.forEach(({ row, amount }) => {
    const extraAmount = amount * scale - (findEntry(producer.column.inputs, row)?.amount ?? 0);
    extraCost += extraAmount * (extraAmount > 0 ? row.maxPrice : row.minPrice);
  });
  producer.column.inputs.forEach(({ row, amount }) => {
    if (!findEntry(best.column.inputs, row)) extraCost -= amount * row.minPrice;
  });
  return extraCost < -producer.amount * producer.row.maxPrice * TIE_TOLERANCE;
}

/** A by-product without a demand is worth no more than a consumer can pay for it. */
function getMaxCredit(row: Row): number {
  if (row.demand > 0 || row.producers.every(hasOneOutput)) return row.maxPrice;
  const maxPayment = row.consumers.reduce((max, consumer) => Math.max(max, -getMinUnitLoss(consumer)), 0);
  return Math.min(row.maxPrice, maxPayment);
}

/** Narrows the price bounds of `row` from those of the adjacent rows, and removes the producers that cannot run. */
export function pruneProducers(row: Row): void {
  const maxCosts = row.producers.map(getMaxUnitCost);
  const maxPrice = Math.min(...maxCosts);
  const best = row.producers[maxCosts.indexOf(maxPrice)];
  if (!best) return;
  row.maxPrice = Math.min(row.maxPrice, maxPrice);
  row.maxCredit = Math.min(row.maxCredit, getMaxCredit(row));

  let minPrice = row.maxCredit;
  const removable = row.producers.filter((producer) => {
    const breakEvenPrice = getMinUnitLoss(producer);
    if (breakEvenPrice > row.maxCredit * MARGIN) return true;
    if (producer !== best && hasOneOutput(producer) && isDominated(producer, best)) return true;
    minPrice = Math.min(minPrice, breakEvenPrice);
    return false;
  });
  removable.forEach(({ column }) => removeColumn(column));
  // A stock that is left over makes the item free.
  if (row.demand >= 0) row.minPrice = Math.max(row.minPrice, minPrice);
}
