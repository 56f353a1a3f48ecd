import type { TimeSlice } from '../../utils/TimeSlice';
import type { RouteProblem } from './RouteProblem';
import { joinSegments } from './segments';
import type { Segment } from './segments';

const MAX_BLOCK_LENGTH = 3;
/** Differences below this are floating point noise. */
export const TOLERANCE = 1e-3;

/** One segment per stop, starting and ending at the home base. */
export type Route = Segment[];

interface Neighborhood {
  route: Route;
  /** prefixes[i] summarizes route[0..i], and suffixes[i] summarizes route[i..]. */
  prefixes: Segment[];
  suffixes: Segment[];
  join(head: Segment, tail: Segment): Segment;
  isImprovement(candidate: Segment): boolean;
  /** True when part of a candidate is already so late that extending the move cannot help. */
  isTooLate(part: Segment): boolean;
}

/** Exchanges route[start..middle) and route[middle..end). */
export function swapBlocks(
  route: Route,
  start: number,
  middle: number,
  end: number,
): Route {
  return route
    .slice(0, start)
    .concat(
      route.slice(middle, end),
      route.slice(start, middle),
      route.slice(end),
    );
}

function moveBlockLater(
  { route, prefixes, suffixes, join, isImprovement, isTooLate }: Neighborhood,
  block: Segment,
  start: number,
  end: number,
): Route | null {
  let head = prefixes[start - 1]!;
  for (let index = end; index < route.length - 1; index++) {
    head = join(head, route[index]!);
    const headWithBlock = join(head, block);
    if (isTooLate(headWithBlock)) {
      return null;
    }
    if (isImprovement(join(headWithBlock, suffixes[index + 1]!))) {
      return swapBlocks(route, start, end, index + 1);
    }
  }
  return null;
}

function moveBlockEarlier(
  { route, prefixes, suffixes, join, isImprovement, isTooLate }: Neighborhood,
  block: Segment,
  start: number,
  end: number,
): Route | null {
  let tail = suffixes[end]!;
  for (let index = start - 1; index > 0; index--) {
    tail = join(route[index]!, tail);
    const blockWithTail = join(block, tail);
    if (isTooLate(blockWithTail)) {
      return null;
    }
    if (isImprovement(join(prefixes[index - 1]!, blockWithTail))) {
      return swapBlocks(route, index, start, end);
    }
  }
  return null;
}

/** Or-opt: moves a few consecutive stops elsewhere. */
function moveBlock(neighborhood: Neighborhood, start: number): Route | null {
  const { route, join } = neighborhood;
  const lastEnd = Math.min(start + MAX_BLOCK_LENGTH, route.length - 1);
  let block = route[start]!;
  for (let end = start + 1; end <= lastEnd; end++) {
    const improved =
      moveBlockLater(neighborhood, block, start, end) ??
      moveBlockEarlier(neighborhood, block, start, end);
    if (improved) {
      return improved;
    }
    block = join(block, route[end]!);
  }
  return null;
}

/** 2-opt: reverses consecutive stops. */
function reverseBlock(
  { route, prefixes, suffixes, join, isImprovement, isTooLate }: Neighborhood,
  start: number,
): Route | null {
  let reversed = route[start]!;
  for (let end = start + 2; end < route.length; end++) {
    reversed = join(route[end - 1]!, reversed);
    if (isTooLate(reversed)) {
      return null;
    }
    if (
      isImprovement(join(join(prefixes[start - 1]!, reversed), suffixes[end]!))
    ) {
      return route
        .slice(0, start)
        .concat(route.slice(start, end).reverse(), route.slice(end));
    }
  }
  return null;
}

export function computeScore(summary: Segment, latenessWeight: number): number {
  return summary.cost + latenessWeight * summary.lateness;
}

// A move is assumed to save at most this fraction of the route's cost.
const MAX_SAVING_RATIO = 0.1;

function createNeighborhood(
  problem: RouteProblem,
  route: Route,
  latenessWeight: number,
): Neighborhood {
  const prefixes = [...route];
  const suffixes = [...route];
  for (let index = 1; index < route.length; index++) {
    const mirrorIndex = route.length - 1 - index;
    prefixes[index] = joinSegments(
      problem,
      prefixes[index - 1]!,
      route[index]!,
    );
    suffixes[mirrorIndex] = joinSegments(
      problem,
      route[mirrorIndex]!,
      suffixes[mirrorIndex + 1]!,
    );
  }
  const summary = suffixes[0]!;
  const scoreToBeat = computeScore(summary, latenessWeight) - TOLERANCE;
  const maxLateness =
    summary.lateness + (MAX_SAVING_RATIO * summary.cost) / latenessWeight;
  return {
    route,
    prefixes,
    suffixes,
    join: (head, tail) => joinSegments(problem, head, tail),
    isImprovement: candidate =>
      computeScore(candidate, latenessWeight) < scoreToBeat,
    isTooLate: part => part.lateness > maxLateness,
  };
}

/** Local search: applies improving moves until none is left. */
export async function improveRoute(
  problem: RouteProblem,
  route: Route,
  latenessWeight: number,
  timeSlice: TimeSlice,
): Promise<Route> {
  const stopCount = route.length - 2;
  let neighborhood = createNeighborhood(problem, route, latenessWeight);
  let start = 1;
  let failureCount = 0;
  while (failureCount < stopCount) {
    if (timeSlice.isOver()) {
      await timeSlice.startNext();
    }
    const improved =
      moveBlock(neighborhood, start) ?? reverseBlock(neighborhood, start);
    if (improved) {
      neighborhood = createNeighborhood(problem, improved, latenessWeight);
      failureCount = 0;
    } else {
      failureCount++;
    }
    start = (start % stopCount) + 1;
  }
  return neighborhood.route;
}
