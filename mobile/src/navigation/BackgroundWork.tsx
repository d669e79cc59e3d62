import { useLeftoverPhotoRemoval } from '@/features/weighIn/hooks';
import { useRaceUpkeep } from '@/services/races/useRaceUpkeep';
import { usePush } from '@/services/push/usePush';

/** Runs for as long as an athlete is signed in, whichever screen is showing. */
export function BackgroundWork() {
  useRaceUpkeep();
  usePush();
  useLeftoverPhotoRemoval();
  return null;
}
