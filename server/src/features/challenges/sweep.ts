import type { Context } from '../../context';
import { settleLadders } from '../ladders/lock';

/** Skips a ladder that is locked, because whoever holds the lock has settled it. */
export const sweepChallenges = (context: Context) =>
  settleLadders(context, undefined, { skipLocked: true });
