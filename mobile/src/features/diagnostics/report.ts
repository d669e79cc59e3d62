import type { Verdict } from '@erg/core/race/verdict';
import {
  standingOnDevice,
  standingOnServer,
  wattsPerKgOf,
  type Standing,
} from '@/lib/resultStanding';
import type { RacePurpose, StoredRace } from '@/lib/storedRace';
import type { ResultInFull } from './api';

/** What is known of one piece, whether from the server or from this device. */
export interface Report {
  purpose: RacePurpose;
  startedAt: string | number;
  verdict: Verdict;
  standing: Standing;
  /** These three come only from the server. */
  voidReason: string | null;
  wattsPerKg: number | null;
  weightKg: number | null;
}

export const reportFromServer = (result: ResultInFull): Report => ({
  purpose: {
    event: result.ladder,
    ladder: result.ladder,
    challengeId: result.challengeId,
    raceBy: null,
  },
  startedAt: result.startedAt,
  verdict: result,
  standing: standingOnServer(result),
  voidReason: result.voidReason,
  wattsPerKg: wattsPerKgOf(result),
  weightKg: result.weightKg,
});

export const reportFromDevice = (race: StoredRace): Report => ({
  purpose: race.purpose,
  startedAt: race.startedAtMs,
  verdict: race.upload.status === 'uploaded' ? race.upload.answer : race.verdict,
  standing: standingOnDevice(race),
  voidReason: null,
  wattsPerKg: null,
  weightKg: null,
});
