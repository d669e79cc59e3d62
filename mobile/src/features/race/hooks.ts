import type { RaceState } from '@erg/core/monitor/raceState';
import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAskBeforeUnload } from '@/lib/useAskBeforeUnload';
import { haptics } from '@/lib/haptics';
import { useNavigator } from '@/lib/useNavigator';
import { leaveRace } from '@/services/races/runner';
import { askFirst, useQuestion } from '@/store/question';
import { runningRace } from '@/store/runningRace';
import { useAccountId } from '@/store/session';

/** All of the running race but what changes with each frame. */
export function useRaceOutline() {
  const accountId = useAccountId();
  return useStore(
    runningRace,
    useShallow(({ race }) => {
      if (race?.accountId !== accountId) return null;
      const { state, ...outline } = race;
      return { ...outline, phase: state.phase };
    }),
  );
}

export type RaceOutline = NonNullable<ReturnType<typeof useRaceOutline>>;

/** Renders again only when the picked value changes, so pick a string or a number. */
export const useRaceState = <Picked>(pick: (state: RaceState) => Picked) =>
  useStore(runningRace, ({ race }) => (race ? pick(race.state) : null));

export const useConnected = <Picked>(
  pick: (state: Extract<RaceState, { live: unknown }>) => Picked,
) => useRaceState((state) => ('live' in state ? pick(state) : null));

/** Guards the way out of a piece, and leads on to its diagnostics when it ends. */
export function useRaceExit({ phase, resultId }: RaceOutline) {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const isFocused = useIsFocused();
  const isOver = phase === 'finishing' || phase === 'ended';
  const isConnected = phase !== 'ended' && phase !== 'failed' && phase !== 'cancelled';

  // Not on unmount: an expired sign-in unmounts the screen, and the piece must go on.
  usePreventRemove(isConnected, ({ data }) => {
    if (phase === 'racing') {
      const question = { ...t('race.leave', { returnObjects: true }), isDestructive: true };
      return void askFirst(question).then((isYes) => isYes && leaveRace());
    }
    leaveRace();
    if (!isOver) navigator.dispatch(data.action);
  });

  useAskBeforeUnload(phase === 'racing');

  useEffect(() => {
    if (!isOver) return;
    haptics.pieceEnded();
    useQuestion.getState().open?.answer(false);
  }, [isOver]);

  useEffect(() => {
    if (phase === 'ended' && isFocused) navigator.replace('RaceDiagnostics', { resultId });
  }, [phase, isFocused, navigator, resultId]);
}
