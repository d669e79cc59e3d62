import type { Machine } from '../race/event';
import type { Piece } from '../race/piece';
import type { CheckCause, Verdict } from '../race/verdict';
import type { TransportFailure } from './transport';

export interface LiveFigures {
  elapsedSec: number;
  distanceM: number;
  /** Metres in a distance event, seconds in a time event. */
  remaining: number;
  /** From 0 to 1. */
  progress: number;
  /** Per 500 m (bike: per 1000 m). Pace, watts and rate are null while the athlete is stopped. */
  paceSec: number | null;
  watts: number | null;
  rate: number | null;
  heartRate: number | null;
  avgWatts: number;
  /** The finish at the present pace: seconds in a distance event, metres in a time event. */
  projected: number | null;
}

export type LinkHealth =
  /** `weak` means that frames are being dropped at over half the allowed share. */
  | { status: 'good' | 'weak'; droppedPct: number }
  /** Counts down from the last frame. At zero a piece under way is incomplete. */
  | { status: 'lost'; secondsLeft: number };

/** Why a race could not be started. Nothing was recorded, so the athlete can simply try again. */
export type SetupProblem =
  | { cause: 'transport'; failure: TransportFailure }
  /** `found` is null for a machine that has no ladder. */
  | { cause: 'wrongMachine'; found: Machine | null }
  /** Connected, but the monitor sends no status. */
  | { cause: 'silent' }
  /** The monitor did not answer the commands, refused them, or took them and loaded nothing. */
  | { cause: 'noReply' | 'rejected' | 'notConfirmed' }
  /** The flywheel kept turning, so the counters never stood at zero. */
  | { cause: 'alreadyMoving' }
  /** The link went before the start and did not come back. */
  | { cause: 'linkLost' };

interface Connected {
  serial: string | null;
  live: LiveFigures;
  link: LinkHealth;
  /** Set once the piece can no longer pass, however it goes on. */
  cannotPass: CheckCause | null;
}

export type RaceState =
  | { phase: 'connecting' }
  | { phase: 'programming'; attempt: number }
  /** `finishing` is the wait of up to 5 s for the monitor's summary. */
  | ({ phase: 'ready' | 'racing' | 'finishing' } & Connected)
  // A session reports exactly one of these three, and nothing after it.
  | { phase: 'ended'; piece: Piece; verdict: Verdict }
  | { phase: 'failed'; problem: SetupProblem }
  | { phase: 'cancelled' };
