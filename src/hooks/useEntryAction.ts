import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { Action } from '../actions/Action';
import { describeError } from '../localization/describeError';
import { showErrorToast } from '../utils/toasts';
import { useRuntime } from './useRuntime';

/**
 * Binds an action to a control that saves at once, such as a checkbox. Unlike useTask it
 * drops no call: quick taps are applied in order. A failure is shown.
 */
export function useEntryAction<Args extends unknown[]>(
  action: Action<Args, unknown>,
): (...args: Args) => void {
  const { i18n } = useTranslation();
  const { runAction } = useRuntime();
  return useCallback(
    (...args) => {
      runAction(action, ...args).catch(error =>
        showErrorToast(describeError(i18n, error)),
      );
    },
    [action, i18n, runAction],
  );
}
