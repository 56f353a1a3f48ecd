import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import type { ToastConfig } from 'react-native-toast-message';
import type { Tone } from '../theme/colors';
import { radii, shadows, sizes, spacing } from '../theme/metrics';
import { hideToast } from '../utils/toasts';
import { Notice } from './Notice';

function renderToast(
  tone: Tone,
  message: string | undefined,
  isVisible: boolean,
): ReactElement {
  return (
    // It covers the back button, so a tap dismisses it.
    <Pressable
      accessible={false}
      aria-hidden={!isVisible}
      onPress={hideToast}
      style={styles.toast}
    >
      {message !== undefined && <Notice tone={tone} message={message} />}
    </Pressable>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) => renderToast('success', text1, isVisible),
  error: ({ text1, isVisible }) => renderToast('blocking', text1, isVisible),
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + spacing.small} />;
}

const styles = StyleSheet.create({
  toast: {
    width: '90%',
    maxWidth: sizes.maxContentWidth,
    borderRadius: radii.field,
    boxShadow: shadows.raised,
  },
});
