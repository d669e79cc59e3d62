import type { Machine } from '../../race/event';

/** A span of the monitor's clock. */
export interface Span {
  atSec: number;
  forSec: number;
}

/** How a simulated piece goes. Everything but the seed has an ordinary default. */
export interface PieceOptions {
  /** The same seed and options give the same bytes. */
  seed: number;

  /** The average while moving. The default is 200. */
  watts?: number;
  /** The exact result of a distance piece. It overrides `watts`. */
  elapsedSec?: number;
  /** The exact result of a time piece. It overrides `watts`. */
  distanceM?: number;
  /** The athlete rests. The clock runs on, and speed and rate hold their last values. */
  stops?: readonly Span[];
  quitAtSec?: number;
  /** Whether a belt is worn. */
  heartRate?: boolean;

  /** Null for a monitor that gives none. */
  serial?: string | null;
  /** The protocol's number, where it is not the machine's usual one. */
  machineType?: number;
  /** No machine type anywhere: not in 0016, not in 0032, not in the name. */
  oldFirmware?: boolean;
  /** Between status frames. The default is 510. */
  periodMs?: number;
  /** How far each step strays from the period, as a share of it. The default is 0.04. */
  jitter?: number;
  /** When the summary is sent, after the finish. The default is once, at 1500. */
  summaryDelaysMs?: readonly number[];
  /** The monitor shows the programmed piece, then starts Just Row at the first pull. */
  startsJustRow?: boolean;

  /** The share of status frames that never arrive. */
  dropShare?: number;
  /** The share of notifications that are overtaken by the next, or repeated. */
  reorderShare?: number;
  /** Nothing arrives, and the step of the clock is exactly that long. */
  gaps?: readonly Span[];
}

export interface MonitorOptions extends PieceOptions {
  machine: Machine;
  /** From loading the workout to the first pull. The default is 3000; null waits for `start()`. */
  startAfterMs?: number | null;
  /** The connection drops, and the monitor cannot be reached for that long. */
  linkLosses?: readonly Span[];
}

export const DEFAULT_PERIOD_MS = 510;
