import fc from 'fast-check';
import { OPERATIONS } from './operations';

export const PHONE_COUNT = 3;
const STEP_COUNT = 50;

const phoneIndex = fc.nat(PHONE_COUNT - 1);
const operationNames = Object.entries(OPERATIONS).flatMap(([name, operation]) =>
  Array(operation.weight ?? 1).fill(name),
);
const action = fc.record({
  phoneIndex,
  operation: fc.constantFrom(...operationNames),
  choice: fc.nat(999),
});
const fault = fc.constantFrom(
  'none',
  'none',
  'dropRequest',
  'dropReply',
  'repeatRequest',
  'delayRequest',
  'delayReply',
);

const step = fc.oneof(
  { weight: 12, arbitrary: fc.record({ type: fc.constant('act'), action }) },
  // The action runs while a delayed reply is on its way.
  {
    weight: 5,
    arbitrary: fc.record({
      type: fc.constant('sync'),
      phoneIndex,
      fault,
      action,
    }),
  },
  {
    weight: 1,
    arbitrary: fc.record({ type: fc.constant('restart'), phoneIndex }),
  },
);

export function generateSteps(seed: number) {
  return fc.sample(fc.noBias(step), { seed, numRuns: STEP_COUNT });
}
