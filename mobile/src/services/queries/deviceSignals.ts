import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import { isTooOld } from './diskCache';
import { queryClient } from './queryClient';

/** Feeds `onlineManager` and `focusManager`, which refresh the reads. */
export function followDeviceSignals() {
  onlineManager.setEventListener((setOnline) => {
    const follow = ({ isConnected }: NetworkState) => setOnline(isConnected === true);
    // It starts as online, so after an offline launch a reconnection would be no change.
    void getNetworkStateAsync().then(follow);
    const listener = addNetworkStateListener(follow);
    return () => listener.remove();
  });
  focusManager.setEventListener((setFocused) => {
    const listener = AppState.addEventListener('change', (state) => {
      void queryClient.resetQueries({ predicate: isTooOld });
      setFocused(state === 'active');
    });
    return () => listener.remove();
  });
}
