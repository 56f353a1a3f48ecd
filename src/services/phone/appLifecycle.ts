import { AppState } from 'react-native';
import type { AppLifecycle } from '../AppLifecycle';

export const appLifecycle: AppLifecycle = {
  subscribe(listener) {
    let wasInForeground = AppState.currentState !== 'background';
    const subscription = AppState.addEventListener('change', state => {
      // iOS is "inactive" behind a system prompt, such as the app lock's own.
      const isInForeground = state !== 'background';
      if (state !== 'inactive' && isInForeground !== wasInForeground) {
        wasInForeground = isInForeground;
        listener(isInForeground);
      }
    });
    return () => subscription.remove();
  },
};
