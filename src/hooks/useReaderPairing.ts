import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { registerCardReader } from '../actions/cardReader/registerCardReader';
import type { CardReaderFailure } from '../services/CardReader';
import { showSuccessToast } from '../utils/toasts';
import { useRuntime } from './useRuntime';
import { useTask } from './useTask';

interface ReaderPairing {
  pairReader: () => Promise<void>;
  isPairing: boolean;
  /** Why the last attempt failed. */
  failure: CardReaderFailure | null;
}

export function useReaderPairing(onPaired: () => void): ReaderPairing {
  const { t } = useTranslation('cardReader');
  const { services, runAction } = useRuntime();
  const [failure, setFailure] = useState<CardReaderFailure | null>(null);

  const task = useTask(async () => {
    setFailure(null);
    const result = await services.cardReader.pairReader();
    if (result.outcome !== 'paired') {
      setFailure(result.outcome);
      return;
    }
    await runAction(registerCardReader, result.serial);
    showSuccessToast(t('pairing.paired'));
    onPaired();
  });

  return { pairReader: task.run, isPairing: task.isRunning, failure };
}
