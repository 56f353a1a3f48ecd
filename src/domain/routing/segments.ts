import type { RouteProblem } from './RouteProblem';

/**
 * A summary of consecutive stops, from which the summary of two joined segments
 * follows in constant time: the time warp formulation of routing with time windows.
 */
export interface Segment {
  firstStop: number;
  lastStop: number;
  /** Sum of travelMinutes. */
  cost: number;
  /** cost plus unavoidable waiting. */
  duration: number;
  /** Minutes by which windows are missed. Zero when the segment is feasible. */
  lateness: number;
  earliestStart: number;
  latestStart: number;
}

export function createStopSegments({ timeWindows }: RouteProblem): Segment[] {
  return timeWindows.map(({ start, end }, stop) => ({
    firstStop: stop,
    lastStop: stop,
    cost: 0,
    duration: 0,
    lateness: 0,
    earliestStart: start,
    latestStart: end,
  }));
}

export function joinSegments(
  { travelMinutes }: RouteProblem,
  head: Segment,
  tail: Segment,
): Segment {
  const travel = travelMinutes[head.lastStop]![tail.firstStop]!;
  const offset = head.duration - head.lateness + travel;
  const waiting = Math.max(tail.earliestStart - offset - head.latestStart, 0);
  const lateness = Math.max(head.earliestStart + offset - tail.latestStart, 0);
  return {
    firstStop: head.firstStop,
    lastStop: tail.lastStop,
    cost: head.cost + travel + tail.cost,
    duration: head.duration + travel + waiting + tail.duration,
    lateness: head.lateness + lateness + tail.lateness,
    earliestStart:
      Math.max(tail.earliestStart - offset, head.earliestStart) - waiting,
    latestStart:
      Math.min(tail.latestStart - offset, head.latestStart) + lateness,
  };
}
