import {
  checkDistance,
  checkDropped,
  checkFinished,
  checkGap,
  checkLive,
  checkSerial,
  checkWorkout,
} from './checks';
import type { RaceEvent } from './event';
import { flagsOf } from './flags';
import { lastSampleOf, type Piece } from './piece';
import { averageWatts } from './power';
import { measureStream } from './stream';
import type { Verdict } from './verdict';

/** The app and the server both judge with this. Only the server can know of a reused stream. */
export function judgePiece(piece: Piece, event: RaceEvent, { streamReused = false } = {}): Verdict {
  const stream = measureStream(piece.samples, event.machine);
  const reported = piece.summary ?? lastSampleOf(piece);
  const elapsedSec = Math.round(reported.elapsedCs / 10) / 10;
  const distanceM = Math.floor(reported.distanceDm / 10);
  const figures = {
    elapsedSec,
    distanceM,
    avgWatts: averageWatts(event.machine, distanceM, elapsedSec),
    avgRate: piece.summary?.avgRate ?? stream.meanRate,
  };
  const checks = [
    checkLive(piece, reported, streamReused),
    checkSerial(piece),
    checkDropped(stream),
    checkGap(stream),
    checkDistance(distanceM, stream),
    checkWorkout(piece, event),
    checkFinished(piece),
  ];
  return {
    status: checks.every((check) => check.passed) ? 'valid' : 'invalid',
    ...figures,
    checks,
    flags: flagsOf(event.machine, figures, stream.distanceBySpeedM),
    sampleCount: piece.samples.length,
    droppedPct: stream.droppedPct,
  };
}
