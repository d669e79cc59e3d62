import type { LadderType } from '@erg/core/ladder/vocabulary';
import type { Machine } from '@erg/core/race/event';
import { create } from 'zustand';
import { useSession } from '@/store/session';
import type { StandingsFilter } from './api';

interface Filters {
  ladders: { machine?: Machine; type?: LadderType };
  /** By ladder id. */
  standings: Record<string, StandingsFilter>;
  /** The ladder that My standings showed last. */
  myLadderId?: string;
}

export const useFilters = create<Filters>(() => ({ ladders: {}, standings: {} }));

useSession.subscribe(() => useFilters.setState(useFilters.getInitialState(), true));

export const filterLadders = (ladders: Filters['ladders']) => useFilters.setState({ ladders });

export const filterStandings = (ladderId: string, filter: StandingsFilter) =>
  useFilters.setState(({ standings }) => ({ standings: { ...standings, [ladderId]: filter } }));

export const chooseMyLadder = (myLadderId: string) => useFilters.setState({ myLadderId });
