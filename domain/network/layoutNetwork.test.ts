import { doRectanglesIntersect, type Rectangle } from "@/domain/map/mapBounds";
import { EMPTY_PLAN_DEFINITION } from "@/domain/planner/planDefinition";
import type { SolvedPlan } from "@/domain/planner/planResult";
import { createRandom } from "@/test/random";
import {
  createRatePlan,
  createTierContext,
  everythingContext,
  game,
  getSolvedPlan,
  standardContext,
} from "@/test/planFixtures";
import { TALL_LABEL_HEIGHT } from "./dimensions";
import { findFlowAt, findStepAt } from "./hitTest";
import { layoutNetwork, type NetworkLayout } from "./layoutNetwork";
import { buildNetworkGraph, listFlows } from "./networkGraph";

function layoutPlan(plan: SolvedPlan) {
  const measurer = { getCardWidth: ({ id }: { id: string }) => 100 + 3 * id.length, getLabelWidth: () => 120 };
  return layoutNetwork(buildNetworkGraph(plan.steps, listFlows(plan), measurer));
}

function listBoxes(layout: NetworkLayout) {
  const labels = [...layout.linksByFlowId.values()].map(({ label }) => ({ ...label, height: TALL_LABEL_HEIGHT }));
  return [...layout.cardsByStepId.values(), ...labels];
}

/** The end points of a path's segments. */
function listPathPoints(path: string) {
  return path
    .split(/[MLCQ]/)
    .slice(1)
    .map((segment) => {
      const [x, y] = segment.split(" ").slice(-2).map(Number);
      return { x: x!, y: y! };
    });
}

function getCentre({ x, y, width, height }: Rectangle) {
  return { x: x + width / 2, y: y + height / 2 };
}

const productIds = [...new Set([...game.recipes.values()].map(({ outputs }) => outputs[0].itemId))];

function createRandomPlan(seed: number) {
  const random = createRandom(seed * 7919);
  const targets = Array.from({ length: 1 + (seed % 5) }, () => {
    return { itemId: productIds[Math.floor(random() * productIds.length)]!, ratePerMin: 10, quantity: 50 };
  });
  return getSolvedPlan(everythingContext, {
    ...EMPTY_PLAN_DEFINITION,
    mode: seed % 4 === 0 ? "batch" : "rate",
    targets,
  });
}

const phasePlan = getSolvedPlan(
  everythingContext,
  createRatePlan({
    "Nuclear Pasta": 5,
    "Biochemical Sculptor": 5,
    "AI Expansion Server": 1.28,
    "Ballistic Warp Drive": 1,
  }),
);
const selfLoopPlan = getSolvedPlan(standardContext, createRatePlan({ "Encased Uranium Cell": 25 }));
const plans = [phasePlan, selfLoopPlan, ...Array.from({ length: 20 }, (_, seed) => createRandomPlan(seed + 1))];
const layouts = plans.map(layoutPlan);

test("every step has a card and every flow a line", () => {
  const sizes = layouts.map(({ cardsByStepId, linksByFlowId }) => [cardsByStepId.size, linksByFlowId.size]);
  expect(sizes).toEqual(plans.map((plan) => [plan.steps.length, listFlows(plan).length]));
});

test("no card or label overlaps another", () => {
  const overlaps = layouts
    .map(listBoxes)
    .flatMap((boxes) =>
      boxes.filter((box, index) => boxes.slice(index + 1).some((other) => doRectanglesIntersect(box, other))),
    );
  expect(overlaps).toEqual([]);
});

test("every card and label is inside the layout", () => {
  const outside = layouts.flatMap((layout) =>
    listBoxes(layout).filter(
      ({ x, y, width, height }) => !(x >= 0 && y >= 0 && x + width <= layout.width && y + height <= layout.height),
    ),
  );
  expect(outside).toEqual([]);
});

test("no line passes through a card", () => {
  const crossings = layouts.flatMap(({ cardsByStepId, linksByFlowId }) => {
    const interiors = [...cardsByStepId.values()].map(({ x, y, width, height }) => ({
      x: x + 2,
      y: y + 2,
      width: width - 4,
      height: height - 4,
    }));
    const segments = [...linksByFlowId.values()].flatMap(({ linePath }) =>
      listPathPoints(linePath).map((end, index, points) => {
        const start = points[index - 1] ?? end;
        return {
          x: Math.min(start.x, end.x),
          y: Math.min(start.y, end.y),
          width: Math.abs(start.x - end.x),
          height: Math.abs(start.y - end.y),
        };
      }),
    );
    return segments.filter((segment) => interiors.some((card) => doRectanglesIntersect(card, segment)));
  });
  expect(crossings).toEqual([]);
});

test("every arrow, loops included, points at the step that consumes the item", () => {
  const edges = plans.flatMap((plan, index) =>
    plan.edges.filter(({ toStepId }) => toStepId !== null).map((edge) => ({ edge, layout: layouts[index]! })),
  );
  const reachedStepIds = edges.map(({ edge, layout }) =>
    findStepAt(layout, listPathPoints(layout.linksByFlowId.get(edge.id)!.arrowPath.replace("Z", ""))[0]!, 1),
  );
  expect(edges.some(({ edge }) => edge.isLoopBack)).toBe(true);
  expect(reachedStepIds).toEqual(edges.map(({ edge }) => edge.toStepId));
});

test("a change of rate reuses the layout", () => {
  expect(layoutPlan(getSolvedPlan(createTierContext(1), createRatePlan({ "Iron Plate": 900 })))).toBe(
    layoutPlan(getSolvedPlan(createTierContext(1), createRatePlan({ "Iron Plate": 60 }))),
  );
});

test("a surplus by-product gets a flow of its own", () => {
  const surplus = listFlows(getSolvedPlan(standardContext, createRatePlan({ Plastic: 20 }))).filter(
    ({ kind }) => kind === "surplus",
  );
  expect(surplus).toMatchObject([{ itemId: "Desc_HeavyOilResidue_C", amount: expect.closeTo(10) as number }]);
});

test("the centre of a label hits its flow and no step", () => {
  const layout = layouts[0]!;
  const [flowId, { label }] = [...layout.linksByFlowId][0]!;
  expect([findFlowAt(layout, getCentre(label)), findStepAt(layout, getCentre(label), 8)]).toEqual([flowId, null]);
});
