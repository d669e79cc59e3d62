import type { RaceEvent } from '../race/event';
import { settingsOf, TERMINATE } from './commands';
import type { Connection } from './connection';
import { isZeroed, WORKOUT_STATE, type Status } from './frames';
import { CHAR } from './gatt';
import { machinesOf } from './machineType';
import { isProgramOf, programOf, splitSizeOf } from './program';
import type { SetupProblem } from './raceState';
import type { Recorder } from './recorder';
import { TransportError } from './transport';

const PROGRAM_ATTEMPTS = 3;
const FIRST_STATUS_TIMEOUT_MS = 5000;
const CONFIRM_TIMEOUT_MS = 4000;
const MACHINE_TYPE_TIMEOUT_MS = 1500;
/** A screen command takes effect up to a second after its reply. */
const SCREEN_DELAY_MS = 1000;

export class SetupError extends Error {
  constructor(readonly problem: SetupProblem) {
    super(`The monitor could not be set up: ${problem.cause}`);
    this.name = 'SetupError';
  }
}

export const confirms = (status: Status | null, event: RaceEvent) =>
  status?.workoutState === WORKOUT_STATE.waiting && isZeroed(status) && isProgramOf(event, status);

/** A piece needs the serial, so failing to read it is worth a fresh connection. */
export async function readIdentity(connection: Connection) {
  for (const char of [CHAR.serial, CHAR.firmware, CHAR.machineType]) {
    await connection.read(char).catch((error: unknown) => {
      const isMissing = error instanceof TransportError && error.failure === 'missing';
      if (char === CHAR.serial && !isMissing) throw error;
    });
  }
}

export async function requireMachine(connection: Connection, recorder: Recorder, event: RaceEvent) {
  if (!(await connection.until(() => connection.status !== null, FIRST_STATUS_TIMEOUT_MS))) {
    throw new SetupError({ cause: 'silent' });
  }
  await connection.until(() => recorder.hasReportedMachine, MACHINE_TYPE_TIMEOUT_MS);
  const found = machinesOf(recorder.machineTypes)[0] ?? null;
  if (found !== event.machine) throw new SetupError({ cause: 'wrongMachine', found });
}

async function tryToLoad(connection: Connection, event: RaceEvent): Promise<SetupProblem | null> {
  // A monitor with nothing to terminate may refuse, so any reply will do.
  if (!(await connection.request(TERMINATE))) return { cause: 'noReply' };
  await connection.until(() => false, SCREEN_DELAY_MS);
  const isWaiting = () => connection.status?.workoutState === WORKOUT_STATE.waiting;
  await connection.until(isWaiting, CONFIRM_TIMEOUT_MS);

  const split = programOf({ ...event, eventValue: splitSizeOf(event) }).target;
  const reply = await connection.request(settingsOf(programOf(event), split));
  const unlessMoving = (cause: 'rejected' | 'notConfirmed'): SetupProblem => ({
    cause: connection.status?.workoutState === WORKOUT_STATE.running ? 'alreadyMoving' : cause,
  });
  if (!reply) return { cause: 'noReply' };
  if (!reply.isAccepted) return unlessMoving('rejected');

  // An accepted program may load nothing, so only a status sent after it is proof.
  const earlier = connection.status;
  const isConfirmed = () => connection.status !== earlier && confirms(connection.status, event);
  if (await connection.until(isConfirmed, CONFIRM_TIMEOUT_MS)) return null;
  return unlessMoving('notConfirmed');
}

/** Resolves once the monitor's own status shows the event, with its counters at zero. */
export async function loadWorkout(
  connection: Connection,
  event: RaceEvent,
  onAttempt: (attempt: number) => void,
) {
  for (let attempt = 1; ; attempt++) {
    onAttempt(attempt);
    const problem = await tryToLoad(connection, event);
    if (!problem) return;
    if (attempt === PROGRAM_ATTEMPTS) throw new SetupError(problem);
  }
}
