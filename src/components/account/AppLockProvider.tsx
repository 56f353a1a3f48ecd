import { useEffect, useEffectEvent, useRef } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { useRuntime } from '../../hooks/useRuntime';
import { useTask } from '../../hooks/useTask';
import { showErrorToast } from '../../utils/toasts';
import { AppLockContext, AppLockGate } from './AppLockGate';

export function AppLockProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation('auth');
  const { appLock, services } = useRuntime();
  const isLocked = useStore(appLock.store, state => state.isLocked);
  const isInForeground = useStore(appLock.store, state => state.isInForeground);
  const hasPromptedRef = useRef(false);

  const unlock = useTask(async () => {
    const result = await services.deviceAuthenticator.authenticateUser(
      t('lock.prompt'),
    );
    // A phone without a passcode has nothing to check, and the nurse must not be locked out offline.
    if (result === 'unavailable') {
      showErrorToast(t('lock.unavailable'));
    }
    if (result !== 'failed') {
      await appLock.unlock();
    }
  });
  const promptForUnlock = useEffectEvent(() => {
    Keyboard.dismiss();
    unlock.run();
  });

  useEffect(() => appLock.watchInactivity(), [appLock]);
  // One prompt per lock: the prompt itself takes the app out of the foreground and back.
  useEffect(() => {
    if (!isLocked) {
      hasPromptedRef.current = false;
    } else if (isInForeground && !hasPromptedRef.current) {
      hasPromptedRef.current = true;
      promptForUnlock();
    }
  }, [isLocked, isInForeground]);

  return (
    <AppLockContext
      value={{
        isLocked,
        isInForeground,
        onTouch: () => appLock.recordActivity(),
        onUnlockPress: unlock.run,
      }}
    >
      <AppLockGate>{children}</AppLockGate>
    </AppLockContext>
  );
}
