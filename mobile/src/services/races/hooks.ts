import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAccountId } from '@/store/session';
import { storedRaces } from '@/store/storedRaces';

/** This account's races on this device, newest first. */
export function useStoredRaces() {
  const accountId = useAccountId();
  return useStore(
    storedRaces,
    useShallow(({ races }) => races.filter((race) => race.accountId === accountId)),
  );
}

/** Whether a piece for this challenge has passed its checks here, and has yet to reach the server. */
export const useHasQueuedPiece = (challengeId: string | null) =>
  useStoredRaces().some(
    ({ purpose, upload, verdict }) =>
      challengeId !== null &&
      purpose.challengeId === challengeId &&
      upload.status === 'pending' &&
      verdict.status === 'valid',
  );

export const useAreRacesLoaded = () => useStore(storedRaces, ({ isLoaded }) => isLoaded);

export const useIsStorageFailing = () =>
  useStore(storedRaces, ({ isStorageFailing }) => isStorageFailing);
