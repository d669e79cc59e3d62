import type { Scheduler } from '../../src/monitor/scheduler';

const MICROTASK_TURNS = 30;

async function letPromisesSettle() {
  for (let turn = 0; turn < MICROTASK_TURNS; turn++) await Promise.resolve();
}

/** A clock that moves only when told to. */
export class ManualScheduler implements Scheduler {
  private time = 0;
  private timers: { dueAt: number; run: () => void }[] = [];

  get pendingTimers() {
    return this.timers.length;
  }

  now() {
    return this.time;
  }

  after(delayMs: number, run: () => void) {
    const timer = { dueAt: this.time + delayMs, run };
    this.timers.splice(
      this.timers.findLastIndex(({ dueAt }) => dueAt <= timer.dueAt) + 1,
      0,
      timer,
    );
    return () => {
      this.timers = this.timers.filter((other) => other !== timer);
    };
  }

  /** Runs timers in order for that long, or until the condition holds. */
  async advance(forMs: number, isDone = () => false) {
    const end = this.time + forMs;
    await letPromisesSettle();
    for (let [timer] = this.timers; timer && timer.dueAt <= end; [timer] = this.timers) {
      if (isDone()) return;
      this.timers.shift();
      this.time = Math.max(this.time, timer.dueAt);
      timer.run();
      await letPromisesSettle();
    }
    if (!isDone()) this.time = end;
  }

  /** Time passes while no code runs, as in a suspended app. */
  suspend(forMs: number) {
    this.time += forMs;
  }
}
