import { pieceOfRecording } from '@erg/core/monitor/recorder';
import { parseRecording, writeRecording, type RecordingEvent } from '@erg/core/monitor/recording';
import { packedPieceSchema, packPiece, unpackPiece } from '@erg/core/race/packedPiece';
import type { Piece } from '@erg/core/race/piece';
import { base64 } from '@scure/base';
import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';
import { begunRaceSchema, storedRaceSchema, type BegunRace } from '@/lib/storedRace';
import { disk } from './disk';

export type RaceKey = Pick<BegunRace, 'accountId' | 'id'>;

const ROOT = 'race/';
const RECORD = 'record';
const FORMAT = '1:';

export const accountFolder = (accountId: string) => `${ROOT}${accountId}/`;
export const raceFolder = ({ accountId, id }: RaceKey) => `${accountFolder(accountId)}${id}/`;
const keyOf = (race: RaceKey, part: string | number) => `${raceFolder(race)}${part}`;

const squeeze = (text: string) => FORMAT + base64.encode(deflateSync(strToU8(text), { mem: 4 }));
const expand = (stored: string) =>
  strFromU8(inflateSync(base64.decode(stored.slice(FORMAT.length))));

/** Null for what is absent, damaged or from a later release. A failed read throws. */
async function readAs<Value>(key: string, parse: (stored: string) => Value) {
  const stored = await disk.read(key);
  try {
    return stored === null ? null : parse(stored);
  } catch {
    return null;
  }
}

// Strict, so that an ended race that cannot be read is not mistaken for one that never ended.
const recordSchema = storedRaceSchema.or(begunRaceSchema.strict());
const readRecordAt = (key: string) => readAs(key, (text) => recordSchema.parse(JSON.parse(text)));

export const writeRecord = (race: BegunRace) =>
  disk.write(keyOf(race, RECORD), JSON.stringify(race));

export const readRecord = (race: RaceKey) => readRecordAt(keyOf(race, RECORD));

export async function readAllRecords() {
  const keys = (await disk.keysUnder(ROOT)).filter((key) => key.endsWith(`/${RECORD}`));
  return (await Promise.all(keys.map(readRecordAt))).filter((record) => record !== null);
}

export const writeChunk = (race: RaceKey, index: number, events: RecordingEvent[]) =>
  disk.write(keyOf(race, index), squeeze(writeRecording(events)));

export async function readRecording(race: RaceKey) {
  const { length } = await disk.keysUnder(raceFolder(race));
  const chunks = await Promise.all(
    Array.from({ length }, (_, index) =>
      readAs(keyOf(race, index), (stored) => parseRecording(expand(stored))),
    ),
  );
  return chunks.flatMap((events) => events ?? []);
}

export const writePiece = (race: RaceKey, piece: Piece) =>
  disk.write(keyOf(race, 'piece'), squeeze(JSON.stringify(packPiece(piece))));

/** The piece as it was judged at its end, or else as far as its recording goes. */
export async function readPiece(race: RaceKey): Promise<Piece> {
  const packed = await readAs(keyOf(race, 'piece'), (stored) =>
    packedPieceSchema.parse(JSON.parse(expand(stored))),
  );
  return packed ? unpackPiece(packed) : pieceOfRecording(await readRecording(race));
}
