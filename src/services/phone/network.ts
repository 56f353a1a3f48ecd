import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';
import type { Network } from '../Network';

// By default NetInfo polls a Google address. Sync learns from its own requests whether the server answers.
NetInfo.configure({ reachabilityShouldRun: () => false });

const isOnlineStore = createStore<boolean>(() => true);
// An unknown state counts as online, so that it never holds back a sync.
NetInfo.addEventListener(state =>
  isOnlineStore.setState(state.isConnected !== false),
);

export const network: Network = {
  isOnline: isOnlineStore.getState,
  subscribe: isOnlineStore.subscribe,
};
