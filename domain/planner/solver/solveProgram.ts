import { solve, type Constraint } from "yalps";

import type { ItemAmount } from "@/domain/game/types";
import { scaleAmounts } from "@/domain/planner/amounts";

import { createMatrix, isRequired, type Column, type LinearProgram, type Row } from "./matrix";
import { presolveMatrix, restoreEliminatedColumns } from "./presolve";
import { listSurplus } from "./surplus";

/** yalps has one absolute tolerance and rounds its results to it, so demands are scaled to a fixed magnitude. */
const PRECISION = 1e-9;
const COARSE_PRECISION = 1e-6;
const SCALED_DEMAND = 1e3;
const ABSOLUTE_NOISE = 1e-7;
const RELATIVE_NOISE = 1e-13;
/** Beyond this ratio, the crafts for the smaller demand would vanish in the rounding error of the larger. */
const MAX_DEMAND_RATIO = 1e7;
const COST_KEY = "cost";

/** The columns that can contribute to a demand, and the rows that constrain them. */
function collectColumns(rows: readonly Row[]): { neededRows: Set<Row>; columns: Set<Column> } {
  const neededRows = new Set(rows.filter(isRequired));
  const columns = new Set<Column>();
  for (const row of neededRows) {
    for (const { column } of row.producers) {
      columns.add(column);
      column.inputs.forEach((input) => neededRows.add(input.row));
    }
  }
  return { neededRows, columns };
}

/** Sets the `value` of the columns that produce `rows`. Returns false if no values meet the demands. */
function runSimplex(rows: readonly Row[]): boolean {
  const demands = rows.map((row) => row.demand).filter((demand) => demand > 0);
  if (demands.length === 0) return true;
  const demandScale = SCALED_DEMAND / Math.sqrt(Math.min(...demands) * Math.max(...demands));

  const { neededRows, columns } = collectColumns(rows);
  const constraints = Array.from(neededRows, (row): [Row | string, Constraint] => [
    row,
    row.isExact ? { equal: row.demand * demandScale } : { min: row.demand * demandScale },
  ]);
  const variables = Array.from(columns, (column) => {
    const unit = Math.max(...column.outputs.map(({ amount }) => amount));
    const coefficients: [Row | string, number][] = [[COST_KEY, column.cost / unit]];
    column.outputs.forEach(({ row, amount }) => coefficients.push([row, amount / unit]));
    column.inputs.forEach(({ row, amount }) => coefficients.push([row, -amount / unit]));
    return [{ column, unit }, coefficients] as const;
  });

  const model = { direction: "minimize", objective: COST_KEY, constraints, variables } as const;
  let solution = solve(model, { precision: PRECISION });
  // With demands many orders of magnitude apart, rounding error in the largest can pass for infeasibility.
  if (solution.status !== "optimal") solution = solve(model, { precision: COARSE_PRECISION });
  if (solution.status !== "optimal") return false;
  const largestValue = Math.max(...solution.variables.map(([, value]) => value));
  const noiseLevel = Math.max(ABSOLUTE_NOISE, largestValue * RELATIVE_NOISE);
  for (const [{ column, unit }, value] of solution.variables) {
    if (value > noiseLevel) column.value = value / unit / demandScale;
  }
  return true;
}

function solveJointly(program: LinearProgram): number[] | null {
  const matrix = createMatrix(program);
  const presolved = presolveMatrix(matrix);
  if (!presolved || !runSimplex(presolved.rows)) return null;
  restoreEliminatedColumns(presolved);
  return matrix.columns.map(({ value }) => value);
}

/** Meets the other demands first, and then `minorDemands`, which may use what the others leave over. */
function solveSeparately(program: LinearProgram, minorDemands: readonly ItemAmount[]): number[] | null {
  const majorDemands = program.demands.filter((demand) => !minorDemands.includes(demand));
  const majorValues = solveJointly({ ...program, demands: majorDemands });
  if (!majorValues) return null;
  const runs = program.columns.map((process, index) => ({ process, craftCount: majorValues[index] ?? 0 }));
  const stocks = scaleAmounts(listSurplus(runs, majorDemands), -1);
  const minorValues = solveJointly({ ...program, demands: [...minorDemands, ...stocks] });
  return minorValues?.map((value, index) => value + (majorValues[index] ?? 0)) ?? null;
}

/** Returns the optimal value of each column of `program`, or null if it is infeasible. */
export function solveProgram(program: LinearProgram): number[] | null {
  const largestDemand = Math.max(...program.demands.map(({ amount }) => amount));
  const minorDemands = program.demands.filter(({ amount }) => amount > 0 && amount * MAX_DEMAND_RATIO < largestDemand);
  return (minorDemands.length > 0 ? solveSeparately(program, minorDemands) : null) ?? solveJointly(program);
}
