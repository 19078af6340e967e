import type { ItemAmount } from "@/domain/game/types";
import { RELATIVE_TOLERANCE } from "@/domain/planner/amounts";

/** A variable of a linear program. Each unit of it costs `cost`, which must not be negative. */
export interface ProgramColumn {
  cost: number;
  inputs: readonly ItemAmount[];
  outputs: readonly ItemAmount[];
}

/** Minimise the cost such that the net output of every item is at least its demand (0 by default). */
export interface LinearProgram {
  columns: readonly ProgramColumn[];
  /** A negative amount is a stock that the columns may use up. */
  demands: readonly ItemAmount[];
  /** Items whose net output must equal their demand. */
  exactItemIds: ReadonlySet<string>;
}

export interface Row {
  demand: number;
  isExact: boolean;
  isVisited: boolean;
  producers: Column[];
  consumers: Column[];
  /** Bounds on the cost of one more unit of the item. */
  minPrice: number;
  maxPrice: number;
}

export interface Column {
  cost: number;
  /** Net amounts, all positive: a row is in at most one of the two maps. */
  inputs: Map<Row, number>;
  outputs: Map<Row, number>;
  isRemoved: boolean;
  value: number;
}

/** An eliminated column, whose value is `constant` plus a weighted sum of the values of its consumers. */
interface Substitution {
  column: Column;
  constant: number;
  terms: { consumer: Column; weight: number }[];
}

export interface PresolvedProgram {
  /** One for each column of the original program, in the same order. */
  columns: readonly Column[];
  /** The rows that are left for the simplex method. */
  rows: Row[];
  substitutions: Substitution[];
}

const CANCELLATION_TOLERANCE = 1e-12;

function addInput(column: Column, row: Row, amount: number): void {
  const outputAmount = column.outputs.get(row);
  if (outputAmount === undefined) {
    const inputAmount = column.inputs.get(row);
    if (inputAmount === undefined) row.consumers.push(column);
    column.inputs.set(row, (inputAmount ?? 0) + amount);
    return;
  }
  const netAmount = outputAmount - amount;
  const tolerance = amount * CANCELLATION_TOLERANCE;
  if (netAmount > tolerance) {
    column.outputs.set(row, netAmount);
    return;
  }
  column.outputs.delete(row);
  row.producers = row.producers.filter((producer) => producer !== column);
  if (netAmount < -tolerance) addInput(column, row, -netAmount);
}

/** A stock that is used up exactly must not be left with a rounding error, which would read as a demand. */
function addDemand(row: Row, amount: number): void {
  row.demand += amount;
  if (Math.abs(row.demand) < amount * RELATIVE_TOLERANCE) row.demand = 0;
}

function createMatrix(program: LinearProgram): { columns: Column[]; rows: Row[] } {
  const rowsByItemId = new Map<string, Row>();
  const getRow = (itemId: string): Row => {
    let row = rowsByItemId.get(itemId);
    if (!row) {
      const isExact = program.exactItemIds.has(itemId);
      row = { demand: 0, isExact, isVisited: false, producers: [], consumers: [], minPrice: 0, maxPrice: Infinity };
      rowsByItemId.set(itemId, row);
    }
    return row;
  };

  for (const { itemId, amount } of program.demands) getRow(itemId).demand += amount;
  const columns = program.columns.map(({ cost, inputs, outputs }) => {
    const column: Column = { cost, inputs: new Map(), outputs: new Map(), isRemoved: false, value: 0 };
    for (const { itemId, amount } of outputs) {
      const row = getRow(itemId);
      column.outputs.set(row, amount);
      row.producers.push(column);
    }
    for (const { itemId, amount } of inputs) addInput(column, getRow(itemId), amount);
    return column;
  });
  return { columns, rows: [...rowsByItemId.values()] };
}

const isActive = (column: Column): boolean => !column.isRemoved;
const hasOneOutput = (column: Column): boolean => column.outputs.size === 1;

/** The cost of one unit of `row` from `producer`, with inputs at the given price bound and no by-product credit. */
function getUnitCost(row: Row, producer: Column, bound: "minPrice" | "maxPrice"): number {
  let cost = producer.cost;
  producer.inputs.forEach((amount, input) => (cost += amount * input[bound]));
  return cost / (producer.outputs.get(row) ?? 0);
}

/** True if `best` makes `row` at no more cost than `rival` for all input prices within their bounds. */
function isDominated(row: Row, rival: Column, best: Column): boolean {
  const scale = (rival.outputs.get(row) ?? 0) / (best.outputs.get(row) ?? 0);
  let extraCost = best.cost * scale - rival.cost;
  best.inputs.forEach((amount, input) => {
    const extraAmount = amount * scale - (rival.inputs.get(input) ?? 0);
    extraCost += extraAmount * (extraAmount > 0 ? input.maxPrice : input.minPrice);
  });
  rival.inputs.forEach((amount, input) => {
    if (!best.inputs.has(input)) extraCost -= amount * input.minPrice;
  });
  return extraCost <= 0;
}

function removeDominatedProducers(row: Row): void {
  const maxCosts = row.producers.map((producer) => getUnitCost(row, producer, "maxPrice"));
  const maxPrice = Math.min(...maxCosts);
  const best = row.producers[maxCosts.indexOf(maxPrice)];
  if (!best) return;
  for (const rival of row.producers) {
    if (rival !== best && hasOneOutput(rival) && isDominated(row, rival, best)) rival.isRemoved = true;
  }
  row.producers = row.producers.filter(isActive);
  row.maxPrice = maxPrice;
  if (row.producers.every(hasOneOutput)) {
    row.minPrice = Math.min(...row.producers.map((producer) => getUnitCost(row, producer, "minPrice")));
  }
}

/** Merges the only producer of `row` into each consumer, which eliminates one row and one column. */
function substituteProducer(row: Row, producer: Column): Substitution {
  const outputAmount = producer.outputs.get(row) ?? 0;
  const constant = row.demand / outputAmount;
  const terms = row.consumers.filter(isActive).map((consumer) => {
    const weight = (consumer.inputs.get(row) ?? 0) / outputAmount;
    consumer.inputs.delete(row);
    consumer.cost += weight * producer.cost;
    producer.inputs.forEach((amount, input) => addInput(consumer, input, weight * amount));
    return { consumer, weight };
  });
  producer.inputs.forEach((amount, input) => addDemand(input, constant * amount));
  producer.isRemoved = true;
  return { column: producer, constant, terms };
}

/**
 * Shrinks `program` without changing its optimum, in one pass from the resources to the demands. What remains are
 * the items whose best producer depends on a by-product, a loop or a limit. Returns null if a demand has no producer.
 */
export function presolveProgram(program: LinearProgram): PresolvedProgram | null {
  const { columns, rows } = createMatrix(program);
  const presolved: PresolvedProgram = { columns, rows: [], substitutions: [] };
  const pendingRows = rows.filter((row) => row.demand > 0 || row.isExact);

  function reduceRow(row: Row): void {
    if (row.isVisited) return;
    row.isVisited = true;
    for (const producer of row.producers) {
      // Following a by-product at once would tie unrelated chains into one loop, and leave their prices unbounded.
      const isMainProduct = producer.outputs.keys().next().value === row;
      producer.inputs.forEach((_, input) => (isMainProduct ? reduceRow(input) : pendingRows.push(input)));
    }

    row.producers = row.producers.filter(isActive);
    // An exact row can have a negative price, which the price bounds do not cover.
    if (program.exactItemIds.size === 0) removeDominatedProducers(row);
    const [producer] = row.producers;
    if (!producer && row.demand === 0) {
      for (const consumer of row.consumers) consumer.isRemoved = true;
    } else if (producer && row.producers.length === 1 && hasOneOutput(producer) && row.demand >= 0) {
      presolved.substitutions.push(substituteProducer(row, producer));
    } else {
      presolved.rows.push(row);
    }
  }

  for (const row of rows) {
    if (row.consumers.length > 0 || row.demand > 0 || row.isExact) continue;
    for (const producer of row.producers) producer.outputs.delete(row);
  }
  for (const row of pendingRows) reduceRow(row);
  return presolved.rows.some((row) => row.demand > 0 && !row.producers.some(isActive)) ? null : presolved;
}

/** Derives the eliminated columns from the values of the remaining ones, and returns the values of all. */
export function restoreSolution({ columns, substitutions }: PresolvedProgram): number[] {
  for (const { column, constant, terms } of substitutions.toReversed()) {
    column.value = terms.reduce((sum, { consumer, weight }) => sum + weight * consumer.value, constant);
  }
  return columns.map((column) => column.value);
}
