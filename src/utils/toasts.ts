import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import type { ToastShowParams } from 'react-native-toast-message';

const REPEAT_WINDOW_MS = 500;

// Module state, like the library's own list of toast hosts.
let latestToast: { params: ToastShowParams; shownAtMs: number } | null = null;

function showToast(params: ToastShowParams & { text1: string }): void {
  latestToast = { params, shownAtMs: Date.now() };
  Toast.show(params);
  // iOS has no live regions.
  AccessibilityInfo.announceForAccessibility(params.text1);
}

export function showSuccessToast(message: string): void {
  showToast({ type: 'success', text1: message, visibilityTime: 2500 });
}

export function showErrorToast(message: string): void {
  showToast({ type: 'error', text1: message, visibilityTime: 6000 });
}

export function hideToast(): void {
  Toast.hide();
}

/** A toast shown just as a sheet closes would disappear with it. Shows it on the host below. */
export function repeatInterruptedToast(): void {
  if (
    latestToast !== null &&
    Date.now() - latestToast.shownAtMs < REPEAT_WINDOW_MS
  ) {
    Toast.show(latestToast.params);
  }
}
