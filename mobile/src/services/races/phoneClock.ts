import type { Scheduler } from '@erg/core/monitor/scheduler';
import { AppState } from 'react-native';

const read = () => ({
  steady: performance.now(),
  wall: Date.now(),
  isAway: AppState.currentState === 'background',
});

/**
 * The steady clock ignores changes to the time of day, but stops while a locked phone sleeps, and
 * the piece would then look faster than live. So time away from the app counts by the wall clock.
 */
export function phoneClock(): Scheduler {
  let last = read();
  let sleptMs = 0;
  return {
    now() {
      const next = read();
      const uncountedMs = next.wall - last.wall - (next.steady - last.steady);
      // The wall clock is in whole milliseconds, so the two differ by less than that in any case.
      if ((last.isAway || next.isAway) && uncountedMs > 1) sleptMs += uncountedMs;
      last = next;
      return next.steady + sleptMs;
    },
    after(delayMs, run) {
      const timer = setTimeout(run, delayMs);
      return () => clearTimeout(timer);
    },
  };
}
