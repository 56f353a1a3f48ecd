import type { WriteTransaction } from '../database/schema';

export interface ActionContext {
  transaction: WriteTransaction;
  now: Date;
}

/** A user's intent, applied in one transaction. An action calls another by passing its context on. */
export type Action<Args extends unknown[], Result> = (
  context: ActionContext,
  ...args: Args
) => Promise<Result>;

export type RunAction = <Args extends unknown[], Result>(
  action: Action<Args, Result>,
  ...args: Args
) => Promise<Result>;
