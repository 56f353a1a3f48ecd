/** The earliest and latest arrival at a stop, in minutes. Arriving early means waiting. */
export interface TimeWindow {
  start: number;
  end: number;
}

/** A travelling salesman problem with time windows. Stop 0 is the home base. */
export interface RouteProblem {
  /** travelMinutes[i][j] includes the care time at stop i. */
  travelMinutes: number[][];
  timeWindows: TimeWindow[];
}
