import { hex } from '@scure/base';
import { secondsApart } from '../race/checks';
import type { Ending, Piece, Summary } from '../race/piece';
import { LIMITS } from '../race/stream';
import {
  decodeEffort,
  decodeText,
  hasFinished,
  isZeroed,
  statusFrame,
  summaryFrame,
  wasQuit,
  type Status,
} from './frames';
import { CHAR } from './gatt';
import { readMonitorName, usualTypeOf } from './machineType';
import type { RecordingEvent } from './recording';
import { SampleLog } from './sampleLog';

export const SUMMARY_WAIT_MS = 5000;
/** Fewer zeroed frames than this in a piece may just have been overtaken by later ones. */
const ZEROS_FOR_A_RESET = 3;
/** A summary rounds the time to 0.1 s and cuts the distance to whole metres. */
const SUMMARY_ROUNDING = { sec: 0.05, dm: 9 };

/**
 * - `unzeroed`: the counters may still be those of an earlier piece.
 * - `programming`: the app is loading the workout, and nothing counts until it says `ready`.
 * - `finishing`: the monitor has ended the piece; stragglers and the summary may follow.
 */
type Stage = 'unzeroed' | 'programming' | 'armed' | 'racing' | 'finishing' | 'over';

/**
 * Turns recording events into a piece. A live race, recovery after the app was killed and a replay
 * all run this, so they agree. It keeps no timer: frames can be held up on the phone for any time.
 */
export class Recorder {
  stage: Stage = 'unzeroed';
  log = new SampleLog();
  serial: string | null = null;
  private firmware: string | null = null;
  private readType: number | null = null;
  private streamedType: number | null = null;
  private namedType: number | null = null;
  private connectedAt: number | null = null;
  private lastSampleAt: number | null = null;
  private zerosInARow = 0;
  private isLinkDown = false;
  private ending: Ending | null = null;
  private finish: { status: Status; at: number; wasRepeated: boolean } | null = null;
  private summaries: { summary: Summary; isAfterFinish: boolean }[] = [];

  get hasReportedMachine() {
    return this.readType !== null || this.streamedType !== null;
  }

  /** From 0016, or else from 0032, or else from the monitor's name. */
  get machineTypes() {
    if (this.readType !== null) return [this.readType];
    if (this.log.machineTypes.size > 0) return [...this.log.machineTypes];
    const type = this.streamedType ?? this.namedType;
    return type === null ? [] : [type];
  }

  push(event: RecordingEvent) {
    this.connectedAt ??= event.t;
    if (this.finish && event.t - this.finish.at > SUMMARY_WAIT_MS) this.stage = 'over';
    switch (event.kind) {
      case 'device': {
        const { machine } = readMonitorName(event.name ?? null);
        if (machine) this.namedType = usualTypeOf(machine);
        return;
      }
      case 'read':
        return this.takeRead(event.char, hex.decode(event.hex));
      case 'notify':
        return this.takeNotification(event.t, event.char, event.hex);
      case 'disconnect':
        this.isLinkDown = true;
        return;
      case 'programming':
      case 'ready':
        if (this.ending === null) this.restart(event.kind === 'ready' ? 'armed' : 'programming');
        return;
      case 'linkLost':
      case 'left':
        return this.end(event.kind);
      case 'write':
        return;
    }
  }

  /** The piece as it stands. One that has not ended counts as cut short. */
  piece(): Piece {
    const connectedAt = this.connectedAt ?? 0;
    const phoneMs = Math.round((this.lastSampleAt ?? connectedAt) - connectedAt);
    const summary = this.agreeingSummary() ?? this.summaries.find((each) => each.isAfterFinish);
    return {
      serial: this.serial,
      firmware: this.firmware,
      machineTypes: this.machineTypes,
      programs: [...this.log.programs],
      samples: this.log.samplesUpTo(this.finish?.status.elapsedCs ?? Infinity),
      summary: summary?.summary ?? null,
      ending: this.ending ?? (this.isLinkDown ? 'linkLost' : 'interrupted'),
      phoneMs: Math.max(0, phoneMs),
    };
  }

  private takeRead(char: string, bytes: Uint8Array) {
    if (char === CHAR.serial) this.serial ??= decodeText(bytes);
    if (char === CHAR.firmware) this.firmware ??= decodeText(bytes);
    if (char === CHAR.machineType) this.readType ??= bytes[0] ?? null;
  }

  private takeNotification(t: number, char: string, digits: string) {
    if (this.stage === 'over') return;
    if (char === CHAR.status) this.takeStatus(t, statusFrame.decode(hex.decode(digits)));
    if (char === CHAR.effort) this.takeEffort(hex.decode(digits));
    if (char === CHAR.summary) this.takeSummary(summaryFrame.decode(hex.decode(digits)));
    if (this.finish?.wasRepeated && this.agreeingSummary()) this.stage = 'over';
  }

  private takeStatus(t: number, status: Status | null) {
    if (!status || this.stage === 'programming') return;
    this.isLinkDown = false;
    this.zerosInARow = isZeroed(status) ? this.zerosInARow + 1 : 0;
    if (this.finish) {
      if (hasFinished(status)) this.finish.wasRepeated = true;
      else if (this.isStraggler(status, this.finish.status)) this.log.addStatus(status);
    } else if (this.stage === 'racing') {
      this.takeWhileRacing(t, status);
    } else if (isZeroed(status)) {
      this.restart('armed');
    } else if (this.stage === 'armed' && !hasFinished(status) && !wasQuit(status)) {
      this.stage = 'racing';
      this.takeWhileRacing(t, status);
    }
  }

  private takeWhileRacing(t: number, status: Status) {
    if (wasQuit(status)) return this.end('quit');
    if (isZeroed(status)) return this.takeZeroWhileRacing();
    this.log.addStatus(status);
    this.lastSampleAt = t;
    if (!hasFinished(status)) return;
    this.finish = { status, at: t, wasRepeated: false };
    this.ending = 'finished';
    this.stage = 'finishing';
  }

  private takeZeroWhileRacing() {
    const { latest, hasOnlyStrays } = this.log;
    const wasEarlierPiece = hasOnlyStrays && (latest?.elapsedCs ?? 0) > LIMITS.gapSec * 100;
    if (!wasEarlierPiece && this.zerosInARow < ZEROS_FOR_A_RESET) return;
    if (hasOnlyStrays || !this.log.hasRun) this.restart('armed');
    else this.end('quit');
  }

  /** A frame that the finish overtook, as opposed to one from whatever the athlete does next. */
  private isStraggler(status: Status, finish: Status) {
    const isJustBefore = status.elapsedCs < finish.elapsedCs && secondsApart(status, finish) < 5;
    return isJustBefore && !wasQuit(status);
  }

  private takeEffort(bytes: Uint8Array) {
    const effort = decodeEffort(bytes);
    if (!effort) return;
    this.streamedType = effort.machineType;
    // While armed, because 0032 can overtake the 0031 that starts the piece.
    if (this.stage === 'armed' || this.stage === 'racing' || this.stage === 'finishing') {
      this.log.addEffort(effort);
    }
  }

  private takeSummary(summary: Summary | null) {
    if (summary) this.summaries.push({ summary, isAfterFinish: this.finish !== null });
  }

  /** The monitor repeats an earlier piece's summary a minute later, which can be at this finish. */
  private agreeingSummary() {
    const status = this.finish?.status;
    if (!status) return undefined;
    return this.summaries.find(
      ({ summary }) =>
        secondsApart(summary, status) <= SUMMARY_ROUNDING.sec &&
        Math.abs(summary.distanceDm - status.distanceDm) <= SUMMARY_ROUNDING.dm,
    );
  }

  private restart(stage: Stage) {
    this.stage = stage;
    this.log = new SampleLog();
    this.summaries = [];
    this.lastSampleAt = null;
  }

  private end(ending: Ending) {
    this.ending ??= ending;
    this.stage = 'over';
  }
}

export function pieceOfRecording(events: readonly RecordingEvent[]) {
  const recorder = new Recorder();
  for (const event of events) recorder.push(event);
  return recorder.piece();
}
