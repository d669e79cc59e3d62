export type Cancel = () => void;

/** The caller's clock and timers, in milliseconds. */
export interface Scheduler {
  now(): number;
  after(delayMs: number, run: () => void): Cancel;
}

/** Time that passes `factor` times as fast. Give the same one to a simulator and its session. */
export const accelerated = (scheduler: Scheduler, factor: number): Scheduler => ({
  now: () => scheduler.now() * factor,
  after: (delayMs, run) => scheduler.after(delayMs / factor, run),
});

export const pause = (scheduler: Scheduler, delayMs: number) =>
  new Promise<void>((resolve) => scheduler.after(delayMs, resolve));

/** Starts at zero and never goes back, so that setting the phone's clock spoils no piece. */
export function forwardOnly(scheduler: Scheduler): Scheduler {
  let [last, passed] = [scheduler.now(), 0];
  return {
    now() {
      const now = scheduler.now();
      passed += Math.max(0, now - last);
      last = now;
      return passed;
    },
    after: (delayMs, run) => scheduler.after(delayMs, run),
  };
}
