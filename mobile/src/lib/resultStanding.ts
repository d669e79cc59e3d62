import type { ResultRejection } from '@erg/core/ladder/vocabulary';
import type { RaceEvent } from '@erg/core/race/event';
import { formatMetres, formatScore, formatTime } from '@erg/core/race/format';
import type { Check, Figures } from '@erg/core/race/verdict';
import type { Schemas } from '@/types/api';
import type { StoredRace } from './storedRace';

/** Where a piece stands. `passed` is this device's word, and `counted` the server's. */
export type Standing = ResultRejection | 'counted' | 'passed' | 'weighInNeeded' | 'incomplete';

export const STANDING_LOOKS = {
  counted: { tone: 'accent', icon: 'checkmark-circle' },
  passed: { tone: 'accent', icon: 'checkmark-circle' },
  weighInNeeded: { tone: 'warning', icon: 'scale' },
  incomplete: { tone: 'warning', icon: 'pause-circle' },
  alreadyRaced: { tone: 'warning', icon: 'remove-circle' },
  challengeClosed: { tone: 'warning', icon: 'remove-circle' },
  notOnLadder: { tone: 'warning', icon: 'remove-circle' },
  failedChecks: { tone: 'danger', icon: 'close-circle' },
  late: { tone: 'danger', icon: 'time' },
  voided: { tone: 'danger', icon: 'ban' },
  weighInRevoked: { tone: 'danger', icon: 'ban' },
} as const satisfies Record<Standing, unknown>;

interface Checked {
  checks: readonly Pick<Check, 'id' | 'passed'>[];
}

interface Answered extends Checked {
  invalidReason: ResultRejection | null;
}

function standingByChecks({ checks }: Checked): Standing {
  const failed = checks.filter((check) => !check.passed).map((check) => check.id);
  if (failed.includes('finished')) return 'incomplete';
  return failed.length > 0 ? 'failedChecks' : 'passed';
}

function standingByAnswer(answer: Answered, isScored: boolean): Standing {
  if (answer.invalidReason === 'failedChecks') return standingByChecks(answer);
  return answer.invalidReason ?? (isScored ? 'counted' : 'weighInNeeded');
}

export const standingOnServer = (result: Answered & { score: number | null }) =>
  standingByAnswer(result, result.score !== null);

export const standingOnDevice = ({ upload, verdict }: StoredRace) =>
  upload.status === 'uploaded'
    ? standingByAnswer(upload.answer, upload.answer.isScored)
    : standingByChecks(verdict);

/**
 * The one figure that sums a piece up: its W/kg, or else what the event measures. An unfinished
 * piece shows how far it got, since its time would read as a fast finish.
 */
export function headlineOf(
  event: RaceEvent,
  piece: Figures & Checked,
  wattsPerKg: number | null = null,
) {
  if (wattsPerKg !== null) return formatScore(wattsPerKg, 'wkg');
  const isByTime = (event.eventKind === 'distance') !== (standingByChecks(piece) === 'incomplete');
  return isByTime ? formatTime(piece.elapsedSec) : formatMetres(piece.distanceM);
}

export const wattsPerKgOf = ({ ladder, score }: Schemas['OwnResult']) =>
  ladder.type === 'ptw' ? score : null;
