import { useStore } from 'zustand';
import type { AuthState } from '../store/authStore';
import { useRuntime } from './useRuntime';

export function useAuthState<Value>(
  selectValue: (state: AuthState) => Value,
): Value {
  return useStore(useRuntime().authStore, selectValue);
}
