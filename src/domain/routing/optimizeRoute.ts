import { TimeSlice } from '../../utils/TimeSlice';
import {
  computeScore,
  improveRoute,
  swapBlocks,
  TOLERANCE,
} from './improveRoute';
import type { Route } from './improveRoute';
import type { RouteProblem } from './RouteProblem';
import { createStopSegments, joinSegments } from './segments';

const DEFAULT_TIME_LIMIT_MS = 1000;
/** A minute late outweighs any saving, so a feasible route beats an infeasible one. */
const STRICT_LATENESS_WEIGHT = 1e6;
/** Lets the search cross slightly late routes between two feasible ones. */
const RELAXED_LATENESS_WEIGHT = 1;
const FAILURES_PER_STOP_BEFORE_RESTART = 3;
const FAILURES_PER_STOP_BEFORE_STOPPING = 100;
const MAX_SWAPS_PER_PERTURBATION = 2;

interface RouteRequest extends RouteProblem {
  timeLimitMs?: number;
}

interface Solution {
  route: Route;
  score: number;
}

/** Returns an integer from 0 to bound - 1. */
type DrawInteger = (bound: number) => number;

/** A Lehmer generator with a fixed seed, so that one problem always leads to the same search. */
function createIntegerGenerator(): DrawInteger {
  let state = 1;
  return bound => {
    state = (state * 48_271) % 2_147_483_647;
    return state % bound;
  };
}

function perturbRoute(
  route: Route,
  swapCount: number,
  drawInteger: DrawInteger,
): Route {
  const drawIndex = (): number => 1 + drawInteger(route.length - 1);
  let perturbed = route;
  for (let count = 0; count < swapCount; count++) {
    const indexes: [number, number, number] = [
      drawIndex(),
      drawIndex(),
      drawIndex(),
    ];
    perturbed = swapBlocks(
      perturbed,
      ...indexes.sort((left, right) => left - right),
    );
  }
  return perturbed;
}

async function findLocalOptimum(
  problem: RouteProblem,
  start: Route,
  timeSlice: TimeSlice,
): Promise<Solution> {
  const route = await improveRoute(
    problem,
    start,
    STRICT_LATENESS_WEIGHT,
    timeSlice,
  );
  const summary = route.reduce((head, tail) =>
    joinSegments(problem, head, tail),
  );
  return { route, score: computeScore(summary, STRICT_LATENESS_WEIGHT) };
}

function validateProblem({ travelMinutes, timeWindows }: RouteProblem): void {
  const size = timeWindows.length;
  const isValidRow = (row: number[]): boolean =>
    row.length === size && row.every(Number.isFinite);
  if (
    size === 0 ||
    travelMinutes.length !== size ||
    !travelMinutes.every(isValidRow)
  ) {
    throw new Error(
      `travelMinutes must be a non-empty ${size} x ${size} matrix of finite numbers, to match timeWindows`,
    );
  }
}

/**
 * Returns the cheapest order of stops 1..n that iterated local search finds within the time limit.
 * If no order meets every window, returns the one that misses them by the fewest minutes.
 * The result is never worse than the order 1..n.
 */
export async function optimizeRoute({
  timeLimitMs = DEFAULT_TIME_LIMIT_MS,
  ...problem
}: RouteRequest): Promise<number[]> {
  validateProblem(problem);
  const segments = createStopSegments(problem);
  const stopCount = segments.length - 1;
  const drawInteger = createIntegerGenerator();
  const deadline = Date.now() + timeLimitMs;
  const timeSlice = new TimeSlice();
  let best = await findLocalOptimum(
    problem,
    [...segments, segments[0]!],
    timeSlice,
  );
  let current = best;
  let currentAge = 0;
  let bestAge = 0;

  while (
    bestAge < FAILURES_PER_STOP_BEFORE_STOPPING * stopCount &&
    Date.now() < deadline
  ) {
    const isRestart = currentAge > FAILURES_PER_STOP_BEFORE_RESTART * stopCount;
    const swapCount = isRestart
      ? stopCount
      : 1 + drawInteger(MAX_SWAPS_PER_PERTURBATION);
    const perturbed = perturbRoute(current.route, swapCount, drawInteger);
    const candidate = await findLocalOptimum(
      problem,
      await improveRoute(
        problem,
        perturbed,
        RELAXED_LATENESS_WEIGHT,
        timeSlice,
      ),
      timeSlice,
    );
    currentAge++;
    bestAge++;
    if (isRestart || candidate.score < current.score - TOLERANCE) {
      current = candidate;
      currentAge = 0;
    }
    if (candidate.score < best.score - TOLERANCE) {
      best = candidate;
      bestAge = 0;
    }
  }
  return best.route.slice(1, -1).map(segment => segment.firstStop);
}
