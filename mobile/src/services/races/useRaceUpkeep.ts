import { useEffect } from 'react';
import { useNavigator } from '@/lib/useNavigator';
import { isOver, runningRace } from '@/store/runningRace';
import { useAccountId } from '@/store/session';
import { keepUploading } from './uploadQueue';

/** Uploads this account's races, and returns to one that a sign-out interrupted. */
export function useRaceUpkeep() {
  const accountId = useAccountId();
  const navigator = useNavigator();
  useEffect(keepUploading, [accountId]);
  useEffect(() => {
    // The navigator finishes mounting only after this effect, which is its child's.
    const timer = setTimeout(() => {
      const { race } = runningRace.getState();
      if (race?.accountId === accountId && !isOver(race.state)) navigator.navigate('Race');
    }, 0);
    return () => clearTimeout(timer);
  }, [accountId, navigator]);
}
