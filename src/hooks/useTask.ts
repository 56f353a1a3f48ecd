import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../localization/describeError';
import { showErrorToast } from '../utils/toasts';

export interface Task<Args extends unknown[]> {
  run: (...args: Args) => Promise<void>;
  isRunning: boolean;
}

/** Wraps the work behind a button: a second tap is ignored while it runs, and a failure is shown. */
export function useTask<Args extends unknown[]>(
  performTask: (...args: Args) => Promise<unknown>,
): Task<Args> {
  const { i18n } = useTranslation();
  const [isRunning, setIsRunning] = useState(false);
  // State changes on the next render, which is too late for a double tap.
  const isRunningRef = useRef(false);

  async function run(...args: Args): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await performTask(...args);
    } catch (error) {
      showErrorToast(describeError(i18n, error));
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning };
}
