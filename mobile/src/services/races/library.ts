import { writeRecording } from '@erg/core/monitor/recording';
import { judgePiece } from '@erg/core/race/judge';
import { startOffsetMs, type Piece } from '@erg/core/race/piece';
import type { BegunRace, StoredRace } from '@/lib/storedRace';
import { runningRace } from '@/store/runningRace';
import { storedRaces } from '@/store/storedRaces';
import { disk } from './disk';
import {
  raceFolder,
  readAllRecords,
  readPiece,
  readRecord,
  readRecording,
  writePiece,
  writeRecord,
  type RaceKey,
} from './files';
import { withRaceLock } from './raceLock';

const listed = (id: string) => storedRaces.getState().races.find((race) => race.id === id);

function list(...added: StoredRace[]) {
  storedRaces.setState(({ races }) => ({
    races: [...races.filter(({ id }) => !added.some((race) => race.id === id)), ...added].sort(
      (a, b) => b.connectedAtMs - a.connectedAtMs,
    ),
  }));
}

export function updateRace(id: string, change: Partial<Pick<StoredRace, 'upload' | 'isUnseen'>>) {
  const race = listed(id);
  if (!race) return;
  const changed = { ...race, ...change };
  writeRecord(changed);
  list(changed);
}

export function markSeen(id: string) {
  if (listed(id)?.isUnseen) updateRace(id, { isUnseen: false });
}

export async function discardRace(race: RaceKey) {
  storedRaces.setState(({ races }) => ({ races: races.filter(({ id }) => id !== race.id) }));
  await disk.removeUnder(raceFolder(race));
}

/** The raw recording as JSON Lines, which `npm run replay` reads. */
export const exportRecording = async (race: RaceKey) => writeRecording(await readRecording(race));

/** Makes an ended piece readable, and queues it, at once. The disk follows. */
export function keepPiece(begun: BegunRace, piece: Piece) {
  const race: StoredRace = {
    ...begun,
    startedAtMs: begun.connectedAtMs + startOffsetMs(piece),
    ending: piece.ending,
    verdict: judgePiece(piece, begun.purpose.event),
    upload: { status: begun.purpose.ladder ? 'pending' : 'practice' },
    isUnseen: true,
  };
  writePiece(race, piece);
  writeRecord(race);
  list(race);
}

/** Waits for whoever may still be racing it, and ends the race only if they did not. */
const recover = (key: RaceKey) =>
  withRaceLock(key.id, async () => {
    const record = await readRecord(key);
    if (!record || listed(key.id)) return;
    if ('upload' in record) return list(record);
    const piece = await readPiece(key);
    if (piece.samples.length > 0) keepPiece(record, piece);
    else await discardRace(key);
  });

/** Lists the races on the disk that this launch does not know, from earlier ones or other tabs. */
export async function loadRaces() {
  // The app may have been killed while it was checking for room.
  if (!storedRaces.getState().isLoaded) await Promise.allSettled([disk.removeFiller()]);
  // The latest race of this launch is left alone, so a failed set-up can still be shared.
  const unknown = (await readAllRecords()).filter(
    ({ id }) => !listed(id) && id !== runningRace.getState().race?.resultId,
  );
  const ended = unknown.filter((record) => 'upload' in record);
  if (ended.length > 0) list(...ended);
  storedRaces.setState({ isLoaded: true });
  // A recovery that fails has changed nothing, and the next load tries it again.
  void Promise.allSettled(unknown.filter((record) => !('upload' in record)).map(recover));
}
