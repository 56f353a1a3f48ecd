import { dequal } from 'dequal';
import { memo } from 'react';
import type { FunctionComponent, NamedExoticComponent } from 'react';

/**
 * Memoizes a list row by the value of its props. A query returns new objects on every
 * run, so only this comparison keeps unchanged rows from rendering again.
 * Functions are compared by identity: pass stable ones.
 */
export function memoByValue<Props extends object>(
  component: FunctionComponent<Props>,
): NamedExoticComponent<Props> {
  return memo(component, dequal);
}
