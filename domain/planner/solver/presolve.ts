import {
  addDemand,
  addInput,
  hasOneOutput,
  isRequired,
  removeColumn,
  removeEntry,
  replaceOutputs,
  type Entry,
  type Matrix,
  type Row,
} from "./matrix";
import { pruneProducers } from "./priceBounds";

/** An eliminated row and column. The column's value is the one that balances the row against `absorbers`. */
interface Substitution {
  eliminated: Entry;
  demand: number;
  /** The entries of the columns that absorbed it. */
  absorbers: readonly Entry[];
}

export interface PresolvedMatrix {
  /** The rows that are left for the simplex method. */
  rows: readonly Row[];
  substitutions: readonly Substitution[];
}

/** The rows that the demands depend on, each after the inputs of its producers, except round a loop. */
function orderRows(rows: readonly Row[]): Row[] {
  const orderedRows: Row[] = [];
  const visitedRows = new Set<Row>();
  const pendingRows = rows.filter(isRequired);
  function visitRow(row: Row): void {
    if (visitedRows.has(row)) return;
    visitedRows.add(row);
    row.producers.forEach((producer) => {
      // Following a by-product at once would tie unrelated chains into one loop, and leave their prices unbounded.
      const isMainProduct = producer.column.outputs[0] === producer;
      producer.column.inputs.forEach((input) => (isMainProduct ? visitRow(input.row) : pendingRows.push(input.row)));
    });
    orderedRows.push(row);
  }
  for (const row of pendingRows) visitRow(row);
  return orderedRows;
}

/** Merges the only producer of a row into each of its consumers. */
function mergeProducer(producer: Entry): Substitution {
  const { demand, consumers } = producer.row;
  const { cost, inputs } = producer.column;
  removeColumn(producer.column);
  consumers.forEach((consumer) => {
    const { column } = consumer;
    const weight = consumer.amount / producer.amount;
    removeEntry(column.inputs, consumer);
    column.cost += weight * cost;
    inputs.forEach(({ row, amount }) => addInput(column, row, weight * amount));
  });
  if (demand > 0) inputs.forEach(({ row, amount }) => addDemand(row, (amount * demand) / producer.amount));
  return { eliminated: producer, demand, absorbers: consumers };
}

/** Merges the only consumer of a row into each of its producers, such as unpackaging into the ways to package. */
function mergeConsumer(consumer: Entry): Substitution {
  const producers = [...consumer.row.producers];
  const { cost, inputs, outputs } = consumer.column;
  removeColumn(consumer.column);
  for (const { column, amount } of producers) {
    const weight = amount / consumer.amount;
    column.cost += weight * cost;
    replaceOutputs(column, outputs, weight);
    for (const input of inputs) if (input !== consumer) addInput(column, input.row, weight * input.amount);
  }
  return { eliminated: consumer, demand: 0, absorbers: producers };
}

function removeUnusedRow(row: Row): void {
  for (const producer of [...row.producers]) {
    if (hasOneOutput(producer)) removeColumn(producer.column);
    else removeEntry(producer.column.outputs, producer);
  }
  row.producers = [];
}

/** Takes `row` out of the matrix if it leaves nothing to decide, and returns true in that case. */
function eliminateRow(row: Row, substitutions: Substitution[]): boolean {
  const { producers, consumers, demand } = row;
  const producer = producers[0];
  const consumer = consumers[0];
  if (!consumer && !isRequired(row)) {
    removeUnusedRow(row);
  } else if (!producer && demand === 0) {
    for (const { column } of [...consumers]) removeColumn(column);
  } else if (producer && producers.length === 1 && demand >= 0 && hasOneOutput(producer)) {
    substitutions.push(mergeProducer(producer));
  } else if (consumer && consumers.length === 1 && demand === 0 && producers.every(hasOneOutput)) {
    substitutions.push(mergeConsumer(consumer));
  } else {
    return false;
  }
  return true;
}

/**
 * Shrinks `matrix` without changing its optimum, in passes from the resources to the demands. What remains are the
 * items whose best producer depends on a by-product, a loop or a limit. Returns null if a demand has no producer.
 */
export function presolveMatrix(matrix: Matrix): PresolvedMatrix | null {
  const substitutions: Substitution[] = [];
  // An exact row can have a negative price, which the price bounds do not cover.
  const canPrune = !matrix.rows.some(({ isExact }) => isExact);
  function reduceRow(row: Row): boolean {
    if (eliminateRow(row, substitutions)) return true;
    const producerCount = row.producers.length;
    if (canPrune) pruneProducers(row);
    return row.producers.length < producerCount && eliminateRow(row, substitutions);
  }

  matrix.rows.filter((row) => row.consumers.length === 0 && !isRequired(row)).forEach(removeUnusedRow);
  // Going from the demands down, an item that nothing consumes only passes its demand on, which adds no entries.
  let rows = orderRows(matrix.rows)
    .reverse()
    .filter((row) => row.consumers.length > 0 || !eliminateRow(row, substitutions))
    .reverse();
  let previousRowCount;
  do {
    previousRowCount = rows.length;
    rows = rows.filter((row) => !reduceRow(row));
    if (rows.some((row) => row.demand > 0 && row.producers.length === 0)) return null;
  } while (rows.length < previousRowCount);
  return { rows, substitutions };
}

/** Derives the values of the eliminated columns from those of the remaining ones. */
export function restoreEliminatedColumns({ substitutions }: PresolvedMatrix): void {
  substitutions.toReversed().forEach(({ eliminated, demand, absorbers }) => {
    const flow = absorbers.reduce((sum, { amount, column }) => sum + amount * column.value, demand);
    eliminated.column.value = flow / eliminated.amount;
  });
}
