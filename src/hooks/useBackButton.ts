import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/**
 * Replaces the action of Android's back button while onPress is defined.
 * The handler that was activated last takes precedence.
 */
export function useBackButton(onPress: (() => void) | undefined): void {
  const isActive = onPress !== undefined && Platform.OS === 'android';
  const handlePress = useEffectEvent(() => {
    onPress?.();
    return true;
  });

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      handlePress(),
    );
    return () => subscription.remove();
  }, [isActive]);
}
