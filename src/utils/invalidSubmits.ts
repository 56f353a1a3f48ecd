import type { Unsubscribe } from '../services/Unsubscribe';

// A form's hook is called above the Screen or BottomSheet that scrolls it, out of reach of their contexts.
const listeners = new Set<() => void>();

export function reportInvalidSubmit(): void {
  listeners.forEach(listener => listener());
}

export function subscribeToInvalidSubmits(listener: () => void): Unsubscribe {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
