import type { LocalTime } from '../dates';
import type { TimeWindow } from '../routing/RouteProblem';

export const MINUTES_PER_DAY = 1440;

export function toMinuteOfDay(time: LocalTime): number {
  return 60 * Number(time.slice(0, 2)) + Number(time.slice(3));
}

export function formatMinuteOfDay(minute: number): LocalTime {
  return [Math.floor(minute / 60), minute % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}

export function intersectWindows(windows: TimeWindow[]): TimeWindow {
  return {
    start: Math.max(...windows.map(({ start }) => start)),
    end: Math.min(...windows.map(({ end }) => end)),
  };
}
