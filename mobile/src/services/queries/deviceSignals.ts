import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { isTooOld } from './diskCache';
import { queryClient } from './queryClient';

/** Feeds `onlineManager` and `focusManager`, which the reads and the upload queue follow. */
export function followDeviceSignals() {
  onlineManager.setEventListener((setOnline) => {
    const listener = addNetworkStateListener(({ isConnected }) => setOnline(isConnected === true));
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
