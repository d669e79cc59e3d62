import type { RaceState } from '@erg/core/monitor/raceState';
import { createStore } from 'zustand';
import type { RacePurpose } from '@/lib/storedRace';

interface RunningRace {
  resultId: string;
  accountId: string;
  purpose: RacePurpose;
  isSimulated: boolean;
  state: RaceState;
}

/** The latest race of this launch. It stays, in its last state, until another starts. */
export const runningRace = createStore<{ race: RunningRace | null }>(() => ({ race: null }));

export const isOver = ({ phase }: RaceState) =>
  phase === 'ended' || phase === 'failed' || phase === 'cancelled';
