/** Orders ids and ISO dates by code unit, the same on every phone whatever its language. */
export function compareText(left: string, right: string): number {
  if (left === right) {
    return 0;
  }
  return left < right ? -1 : 1;
}
