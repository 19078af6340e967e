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
  exactItemIds?: readonly string[];
}

export interface Row {
  demand: number;
  isExact: boolean;
  producers: Entry[];
  consumers: Entry[];
  /** Bounds on the row's price, if the item is made at all. */
  minPrice: number;
  maxPrice: number;
  /** At most `maxPrice`, and lower for a by-product for which no consumer can pay that much. */
  maxCredit: number;
}

export interface Column {
  cost: number;
  /** Net amounts: a row is in at most one of the two lists. */
  inputs: Entry[];
  outputs: Entry[];
  value: number;
}

/** A nonzero coefficient, listed in both its row and its column. `amount` is positive. */
export interface Entry {
  row: Row;
  column: Column;
  amount: number;
}

/** A sparse form of a `LinearProgram` that can be edited in place. */
export interface Matrix {
  rows: readonly Row[];
  /** One for each column of the program, in the same order. */
  columns: readonly Column[];
}

const CANCELLATION_TOLERANCE = 1e-12;

export function isRequired(row: Row): boolean {
  return row.demand > 0 || row.isExact;
}

export function hasOneOutput({ column }: Entry): boolean {
  return column.outputs.length === 1;
}

export function findEntry(entries: readonly Entry[], row: Row): Entry | undefined {
  // The presolver's innermost loop. Without a JIT, `find` and `for…of` take several times as long.
  let index = 0;
  while (index < entries.length && entries[index]?.row !== row) index++;
  return entries[index];
}

export function removeEntry(entries: Entry[], entry: Entry): void {
  entries.splice(entries.indexOf(entry), 1);
}

function appendEntry(rowEntries: Entry[], columnEntries: Entry[], entry: Entry): void {
  rowEntries.push(entry);
  columnEntries.push(entry);
}

export function addInput(column: Column, row: Row, amount: number): void {
  const output = findEntry(column.outputs, row);
  if (!output) {
    const input = findEntry(column.inputs, row);
    if (input) input.amount += amount;
    else appendEntry(row.consumers, column.inputs, { row, column, amount });
    return;
  }
  output.amount -= amount;
  const tolerance = amount * CANCELLATION_TOLERANCE;
  if (output.amount > tolerance) return;
  removeEntry(row.producers, output);
  removeEntry(column.outputs, output);
  if (output.amount < -tolerance) addInput(column, row, -output.amount);
}

/** Replaces the outputs of `column` with `outputs` times `weight`, net of its inputs. */
export function replaceOutputs(column: Column, outputs: readonly Entry[], weight: number): void {
  const { inputs } = column;
  removeColumn(column);
  column.inputs = [];
  column.outputs = [];
  for (const { row, amount } of outputs)
    appendEntry(row.producers, column.outputs, { row, column, amount: amount * weight });
  for (const { row, amount } of inputs) addInput(column, row, amount);
}

/** Detaches `column` from its rows. Its own entries stay readable. */
export function removeColumn({ inputs, outputs }: Column): void {
  inputs.forEach((entry) => removeEntry(entry.row.consumers, entry));
  outputs.forEach((entry) => removeEntry(entry.row.producers, entry));
}

/** A stock that is used up exactly must not be left with a rounding error, which would read as a demand. */
export function addDemand(row: Row, amount: number): void {
  row.demand += amount;
  if (Math.abs(row.demand) < amount * RELATIVE_TOLERANCE) row.demand = 0;
}

function createRow(): Row {
  return {
    demand: 0,
    isExact: false,
    producers: [],
    consumers: [],
    minPrice: 0,
    maxPrice: Infinity,
    maxCredit: Infinity,
  };
}

export function createMatrix(program: LinearProgram): Matrix {
  const rowsByItemId = new Map<string, Row>();
  const getRow = (itemId: string): Row => {
    let row = rowsByItemId.get(itemId);
    if (!row) rowsByItemId.set(itemId, (row = createRow()));
    return row;
  };

  for (const { itemId, amount } of program.demands) getRow(itemId).demand += amount;
  const columns = program.columns.map(({ cost, inputs, outputs }) => {
    const column: Column = { cost, inputs: [], outputs: [], value: 0 };
    outputs.forEach(({ itemId, amount }) => {
      const row = getRow(itemId);
      appendEntry(row.producers, column.outputs, { row, column, amount });
    });
    inputs.forEach(({ itemId, amount }) => addInput(column, getRow(itemId), amount));
    return column;
  });
  for (const itemId of program.exactItemIds ?? []) getRow(itemId).isExact = true;
  return { columns, rows: [...rowsByItemId.values()] };
}
