import fc from 'fast-check';
import { OPERATIONS } from './operations';

export const PHONE_COUNT = 3;
const STEP_COUNT = 50;
/** Enough for a push, a send and the pull of its status. */
const FAULTS_PER_CYCLE = 3;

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
      faults: fc.array(fault, {
        minLength: FAULTS_PER_CYCLE,
        maxLength: FAULTS_PER_CYCLE,
      }),
      action,
    }),
  },
  {
    weight: 1,
    arbitrary: fc.record({
      type: fc.constant('restart'),
      phoneIndex,
      isDuringSync: fc.boolean(),
    }),
  },
);

export function generateSteps(seed: number) {
  return fc.sample(fc.noBias(step), { seed, numRuns: STEP_COUNT });
}
