import { MAX_SAMPLES, MAX_VARIANTS, type Program, type Sample } from '../race/piece';
import { StepTally } from '../race/stream';
import { WORKOUT_STATE, type Effort, type Status } from './frames';

/** 0032 follows its 0031 within a few hundredths of the monitor's clock. */
const SAME_MOMENT_CS = 4;
const THINNED_STEP_CS = 50;
const MAX_STRAY_FRAMES = 3;

/** The index of the first frame at or after that time. */
function placeOf(frames: readonly { elapsedCs: number }[], elapsedCs: number) {
  let low = 0;
  let high = frames.length;
  if ((frames[high - 1]?.elapsedCs ?? -1) < elapsedCs) return high;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((frames[middle]?.elapsedCs ?? 0) < elapsedCs) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Hours at 10 Hz would pass the upload's limit. Steps up to the usual period hide no loss. */
function thinned(samples: Sample[]) {
  if (samples.length <= MAX_SAMPLES) return samples;
  let keptCs = 0;
  return samples.filter((sample, index) => {
    const isNeeded = (samples[index + 1]?.elapsedCs ?? Infinity) - keptCs > THINNED_STEP_CS;
    if (isNeeded) keptCs = sample.elapsedCs;
    return isNeeded;
  });
}

/** The frames of one piece, kept in order of the monitor's clock and without repeats. */
export class SampleLog {
  readonly steps = new StepTally();
  readonly programs: Program[] = [];
  readonly machineTypes = new Set<number>();
  /** Leaves out the newest steps, which an overtaken frame may yet divide. */
  longestSettledStepCs = 0;
  private readonly statuses: Status[] = [];
  private readonly efforts: Effort[] = [];

  get latest() {
    return this.statuses.at(-1);
  }

  get latestEffort() {
    return this.efforts.at(-1);
  }

  get hasOnlyStrays() {
    return this.statuses.length <= MAX_STRAY_FRAMES;
  }

  /** The counters move at a nudge of the flywheel, a second before the workout is running. */
  get hasRun() {
    return this.statuses.some((status) => status.workoutState !== WORKOUT_STATE.waiting);
  }

  addStatus(status: Status) {
    if (status.elapsedCs === 0) return;
    this.addProgram(status);
    const index = placeOf(this.statuses, status.elapsedCs);
    const next = this.statuses[index];
    if (next?.elapsedCs === status.elapsedCs) {
      if (status.distanceDm > next.distanceDm) this.statuses[index] = status;
      return;
    }
    const previousCs = this.statuses[index - 1]?.elapsedCs ?? 0;
    this.steps.add(status.elapsedCs - previousCs);
    if (next) {
      this.steps.add(next.elapsedCs - previousCs, -1);
      this.steps.add(next.elapsedCs - status.elapsedCs);
    }
    this.statuses.splice(index, 0, status);

    const clockAt = (back: number) => this.statuses.at(-back)?.elapsedCs ?? 0;
    const settledCs = clockAt(MAX_STRAY_FRAMES) - clockAt(MAX_STRAY_FRAMES + 1);
    this.longestSettledStepCs = Math.max(this.longestSettledStepCs, settledCs);
  }

  addEffort(effort: Effort) {
    if (effort.machineType !== null && this.machineTypes.size < MAX_VARIANTS) {
      this.machineTypes.add(effort.machineType);
    }
    const index = placeOf(this.efforts, effort.elapsedCs);
    if (this.efforts[index]?.elapsedCs !== effort.elapsedCs) this.efforts.splice(index, 0, effort);
  }

  /** Pairs each status up to that time with the effort that the monitor last reported by then. */
  samplesUpTo(endCs: number) {
    const samples = this.statuses
      .filter((status) => status.elapsedCs <= endCs)
      .map(({ elapsedCs, distanceDm, rowingState }): Sample => {
        const effort = this.efforts[placeOf(this.efforts, elapsedCs + SAME_MOMENT_CS + 1) - 1];
        return {
          elapsedCs,
          distanceDm,
          isActive: rowingState === 1,
          speedMmPerSec: effort?.speedMmPerSec ?? 0,
          rate: effort?.rate ?? 0,
          heartRate: effort?.heartRate ?? null,
        };
      });
    return thinned(samples);
  }

  private addProgram({ workoutType, durationType, target }: Program) {
    const isKnown = this.programs.some(
      (known) =>
        known.workoutType === workoutType &&
        known.durationType === durationType &&
        known.target === target,
    );
    if (isKnown || this.programs.length === MAX_VARIANTS) return;
    this.programs.push({ workoutType, durationType, target });
  }
}
