import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { recordReaderContact } from '../actions/cardReader/recordReaderContact';
import type { CardHolder, CardReadResult } from '../services/CardReader';
import { useRuntime } from './useRuntime';
import { useTask } from './useTask';

export type CardReadFailure = Exclude<CardReadResult['outcome'], 'read'>;

interface CardRead {
  readCard: () => Promise<void>;
  /** Shows a failure that was found without reading. */
  reportFailure: (failure: CardReadFailure) => void;
  isReading: boolean;
  /** Why the last read failed. */
  failure: CardReadFailure | null;
}

export function useCardRead(
  onRead: (holders: CardHolder[]) => unknown,
): CardRead {
  const { services, runAction } = useRuntime();
  const [failure, setFailure] = useState<CardReadFailure | null>(null);
  // The nurse may leave the screen to pair the reader.
  useFocusEffect(useCallback(() => () => setFailure(null), []));

  const task = useTask(async () => {
    setFailure(null);
    const result = await services.cardReader.readCard();
    if (result.outcome === 'read') {
      await onRead(result.holders);
      await runAction(recordReaderContact, 'paired');
      return;
    }
    setFailure(result.outcome);
    if (result.outcome === 'faulty') {
      await runAction(recordReaderContact, 'faulty');
    }
  });

  return {
    readCard: task.run,
    reportFailure: setFailure,
    isReading: task.isRunning,
    failure,
  };
}
