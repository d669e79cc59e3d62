import { LIMITS } from '../race/stream';
import type { Cancel, Scheduler } from './scheduler';

const TICK_MS = 250;
const LIMIT_MS = LIMITS.gapSec * 1000;
/** Frames arrive unevenly, and a step of exactly 10 s on the monitor's clock must pass. */
const ARRIVAL_SLACK_MS = 250;
/** The first pull can come a whole period after the last frame at Ready. */
const START_SLACK_MS = 1000;
/** Longer than a 1 Hz monitor's silence when one frame is dropped. */
const NOTICE_MS = 2750;
/** A tick this late means that the app was suspended. */
const SUSPENDED_MS = 1000;
const CATCH_UP_MS = 2000;

/**
 * Counts down from the last frame, since a disconnect event can come late or never. Frames may be
 * held up while the app is not running, so it leaves time for them before it decides.
 */
export class Watchdog {
  private lastFrameAt = 0;
  private slackMs = 0;
  private isLinkDown = false;
  private isForeground = true;
  private catchUpUntil = 0;
  private hasCaughtUp = false;
  private cancelTick: Cancel | null = null;

  constructor(
    private readonly scheduler: Scheduler,
    private readonly listener: { onCountdown: () => void; onExpired: () => void },
  ) {}

  /** Null while frames are arriving. */
  get secondsLeft() {
    const silentMs = this.scheduler.now() - this.lastFrameAt;
    if (!this.isLinkDown && silentMs < NOTICE_MS) return null;
    return Math.min(LIMITS.gapSec, Math.max(0, Math.ceil((LIMIT_MS - silentMs) / 1000)));
  }

  start() {
    this.heardFrame({ isBeforeStart: true });
    this.tickLater(null);
  }

  stop() {
    this.cancelTick?.();
    this.cancelTick = null;
  }

  heardFrame({ isBeforeStart }: { isBeforeStart: boolean }) {
    this.slackMs = ARRIVAL_SLACK_MS + (isBeforeStart ? START_SLACK_MS : 0);
    this.lastFrameAt = this.scheduler.now();
    this.isLinkDown = false;
    this.hasCaughtUp = false;
  }

  heardDisconnect() {
    this.isLinkDown = true;
  }

  setForeground(isForeground: boolean) {
    if (isForeground && !this.isForeground) this.catchUpUntil = this.scheduler.now() + CATCH_UP_MS;
    this.isForeground = isForeground;
  }

  private tickLater(shownSeconds: number | null) {
    const dueAt = this.scheduler.now() + TICK_MS;
    this.cancelTick = this.scheduler.after(TICK_MS, () => {
      const now = this.scheduler.now();
      // Once per silence, or a phone whose timers are always late would wait for ever.
      if (now - dueAt > SUSPENDED_MS && !this.hasCaughtUp) {
        this.hasCaughtUp = true;
        this.catchUpUntil = now + CATCH_UP_MS;
      }
      const mayDecide = this.isForeground && now >= this.catchUpUntil;
      if (mayDecide && now - this.lastFrameAt > LIMIT_MS + this.slackMs) {
        return this.listener.onExpired();
      }
      const { secondsLeft } = this;
      this.tickLater(secondsLeft);
      if (secondsLeft !== shownSeconds) this.listener.onCountdown();
    });
  }
}
