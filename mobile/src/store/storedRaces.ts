import { createStore } from 'zustand';
import type { StoredRace } from '@/lib/storedRace';

interface StoredRaces {
  /** Those of every account that has raced on this device, newest first. */
  races: StoredRace[];
  isLoaded: boolean;
  /** A write has failed, so part of a race is held only in memory until one succeeds. */
  isStorageFailing: boolean;
}

export const storedRaces = createStore<StoredRaces>(() => ({
  races: [],
  isLoaded: false,
  isStorageFailing: false,
}));
