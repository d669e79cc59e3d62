import { i18n } from './i18n';
import { dotted, ladderKind } from './labels';
import type { Routes } from './routes';
import type { RacePurpose } from './storedRace';

export function purposeKindOf({
  ladder,
  challengeId,
}: Pick<RacePurpose, 'ladder' | 'challengeId'>) {
  if (!ladder) return 'practice';
  return challengeId ? 'challenge' : 'timeTrial';
}

/** "Challenge · Open", or "Practice" */
export const purposeText = (purpose: RacePurpose) =>
  dotted(
    i18n.t(`diagnostics.purpose.${purposeKindOf(purpose)}`),
    purpose.ladder && ladderKind(purpose.ladder),
  );

/** Leads to another attempt at the same thing. */
export function connectParamsOf({
  event,
  ladder,
  challengeId,
}: RacePurpose): Routes['ConnectMonitor'] {
  if (challengeId) return { challengeId };
  if (ladder) return { ladderId: ladder.id };
  return { machine: event.machine, eventKind: event.eventKind, eventValue: event.eventValue };
}
