export const MAX_SAMPLES = 100_000;
export const MAX_TEXT_LENGTH = 32;
/** The most programs, or machine types, that one piece keeps. A second one already fails. */
export const MAX_VARIANTS = 8;

export const ENDINGS = ['finished', 'quit', 'linkLost', 'left', 'interrupted'] as const;
/** `quit` is on the monitor, `left` is in the app, `interrupted` is a recording that just stops. */
export type Ending = (typeof ENDINGS)[number];

/** The monitor's own whole units, so that no limit is decided by floating-point error. */
export interface Counters {
  /** Hundredths of a second. */
  elapsedCs: number;
  /** Tenths of a metre. */
  distanceDm: number;
}

export interface Sample extends Counters {
  /** False while the athlete has stopped. Speed and rate then hold their last values. */
  isActive: boolean;
  speedMmPerSec: number;
  rate: number;
  heartRate: number | null;
}

/** The workout that the monitor says it is running, in the protocol's numbers. */
export interface Program {
  workoutType: number;
  durationType: number;
  target: number;
}

export interface Summary extends Counters {
  avgRate: number;
}

/** Everything the checks need to know about one attempt. */
export interface Piece {
  serial: string | null;
  firmware: string | null;
  /** Each distinct value reported during the piece. */
  machineTypes: number[];
  programs: Program[];
  /** In strictly rising order of the monitor's clock. */
  samples: Sample[];
  summary: Summary | null;
  ending: Ending;
  /** The time that passed on the phone between connecting and the last sample. */
  phoneMs: number;
}

export const AT_REST: Sample = {
  elapsedCs: 0,
  distanceDm: 0,
  isActive: false,
  speedMmPerSec: 0,
  rate: 0,
  heartRate: null,
};

export const lastSampleOf = (piece: Piece) => piece.samples.at(-1) ?? AT_REST;

/** How long after connecting the piece began. */
export const startOffsetMs = (piece: Piece) =>
  Math.max(0, piece.phoneMs - lastSampleOf(piece).elapsedCs * 10);

const MIN_TELLING_SAMPLES = 20;

/**
 * The text that the server hashes to recognise a stream it has had before. It is null for a short
 * unfinished piece, since two honest ones of those can be identical.
 */
export function streamFingerprint({ samples, ending }: Piece): string | null {
  const enough = ending === 'finished' ? 1 : MIN_TELLING_SAMPLES;
  if (samples.length < enough) return null;
  return samples.map((sample) => `${sample.elapsedCs},${sample.distanceDm}`).join(';');
}
