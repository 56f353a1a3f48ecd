import type { CardReaderFailure } from '../../CardReader';

export class ReaderError extends Error {
  constructor(
    readonly outcome: CardReaderFailure,
    message: string,
  ) {
    super(message);
  }
}

/** The reader works, but the card does not answer as a Carte Vitale. */
export class CardError extends Error {
  constructor(
    readonly outcome: 'no_card' | 'unreadable_card',
    message: string,
  ) {
    super(message);
  }
}

/** Rejects with a ReaderError of the given outcome if promise is still pending after timeoutMs. */
export function rejectOnTimeout<Result>(
  promise: Promise<Result>,
  timeoutMs: number,
  outcome: CardReaderFailure,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () =>
        reject(new ReaderError(outcome, `no answer within ${timeoutMs} ms`)),
      timeoutMs,
    );
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
