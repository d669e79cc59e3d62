import { hasPassed } from '@erg/core/ladder/deadlines';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { answerSchema } from '@/lib/storedRace';
import { challengeQuery } from '@/services/queries/challenges';
import { readPiece } from '@/services/races/files';
import { useAreRacesLoaded, useHasQueuedPiece, useStoredRaces } from '@/services/races/hooks';
import { markSeen, updateRace } from '@/services/races/library';
import { fetchResult } from './api';
import { reportFromDevice, reportFromServer, type Report } from './report';

/** Reports from this device at once, and from the server as soon as it has answered. */
export function useDiagnostics(id: string) {
  const stored = useStoredRaces().find((race) => race.id === id);
  const areRacesLoaded = useAreRacesLoaded();
  // It holds a weight, so it is not kept on disk.
  const onServer = useQuery({
    queryKey: ['result', id],
    queryFn: () => fetchResult(id),
    enabled: stored ? stored.upload.status === 'uploaded' : areRacesLoaded,
    structuralSharing: false,
  });
  const onDevice = useQuery({
    queryKey: ['storedPiece', id],
    queryFn: stored ? () => readPiece(stored) : skipToken,
    staleTime: 'static',
  });
  const result = onServer.data;

  const isStored = stored !== undefined;
  useEffect(() => {
    if (isStored) markSeen(id);
  }, [id, isStored]);

  // A void that has been seen must not read as a valid result the next time there is no network.
  useEffect(() => {
    if (!result) return;
    const answer = answerSchema.safeParse({ ...result, isScored: result.score !== null }).data;
    if (answer) updateRace(id, { upload: { status: 'uploaded', answer } });
  }, [id, result]);

  const report = result ? reportFromServer(result) : stored && reportFromDevice(stored);
  return { report, stored, piece: onDevice.data ?? result?.piece, onServer, onDevice };
}

export function useCanRaceAgain({ purpose: { challengeId }, standing }: Report) {
  const { data: challenge } = useQuery({
    ...challengeQuery(challengeId ?? ''),
    enabled: challengeId !== null,
  });
  const hasQueuedPiece = useHasQueuedPiece(challengeId);
  if (challengeId === null) return standing !== 'notOnLadder';
  if (standing === 'counted' || hasQueuedPiece || challenge?.state !== 'accepted') return false;
  const isLate = challenge.raceBy !== null && hasPassed(new Date(challenge.raceBy), new Date());
  return !isLate && !challenge[challenge.mySide].hasRaced;
}
