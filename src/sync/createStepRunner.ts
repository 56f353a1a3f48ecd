import type { SyncContext, SyncStep } from './SyncStep';

/** A step with a schedule runs once when the app starts, then only when it is due. */
export interface StepSchedule {
  intervalMs: number;
  /** The websocket topic that makes the step due. */
  topic?: string;
}

export interface RegisteredStep {
  run: SyncStep;
  /** A step without one runs in every cycle. */
  schedule?: StepSchedule;
}

export interface StepRunner {
  /** Runs every due step even if one fails, then rejects with the first failure. */
  runSteps(): Promise<void>;
  /** Without a topic, marks every step that has one. */
  markDue(topic?: string): void;
}

export function createStepRunner(
  context: SyncContext,
  steps: RegisteredStep[],
  canContinue: () => boolean,
): StepRunner {
  const lastRunTimes = new Map<RegisteredStep, number>();
  const getTime = (): number => context.services.clock.getNow().getTime();

  function isDue(step: RegisteredStep): boolean {
    const lastRunTime = lastRunTimes.get(step);
    if (step.schedule === undefined || lastRunTime === undefined) {
      return true;
    }
    // The absolute value copes with a clock that was set back.
    return Math.abs(getTime() - lastRunTime) >= step.schedule.intervalMs;
  }

  return {
    async runSteps() {
      const failures: unknown[] = [];
      for (const step of steps) {
        try {
          if (canContinue() && isDue(step)) {
            // Set before the run, so that a signal during the run makes the step due again.
            lastRunTimes.set(step, getTime());
            await step.run(context);
          }
        } catch (error) {
          lastRunTimes.delete(step);
          failures.push(error);
        }
      }
      if (failures.length > 0) {
        throw failures[0];
      }
    },
    markDue(topic) {
      for (const step of steps) {
        const stepTopic = step.schedule?.topic;
        if (stepTopic !== undefined && (topic ?? stepTopic) === stepTopic) {
          lastRunTimes.delete(step);
        }
      }
    },
  };
}
