import { setImmediate as nextTurn } from 'node:timers/promises';

const STEP_MS = 25;

export const freezeTime = () =>
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });

/** Lets promises settle between small steps. Jest's own way waits a real millisecond a timer. */
export async function passSeconds(seconds: number, stepMs = STEP_MS) {
  for (let passedMs = 0; passedMs < seconds * 1000; passedMs += stepMs) {
    await nextTurn();
    jest.advanceTimersByTime(stepMs);
  }
  await nextTurn();
}
