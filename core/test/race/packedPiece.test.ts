import { readFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { describe, expect, test } from 'vitest';
import { pieceOfRecording } from '../../src/monitor/recorder';
import { parseRecording } from '../../src/monitor/recording';
import { simulatePiece } from '../../src/monitor/simulator/simulatePiece';
import { judgePiece } from '../../src/race/judge';
import { packedPieceSchema, packPiece, unpackPiece } from '../../src/race/packedPiece';
import { streamFingerprint } from '../../src/race/piece';
import { metres, seconds } from '../support/events';

const PIECE = simulatePiece(metres(500), {
  seed: 1,
  heartRate: true,
  stops: [{ atSec: 20, forSec: 5 }],
});
const PACKED = packPiece(PIECE);

const fixture = (name: string) =>
  readFileSync(new URL(`../fixtures/${name}`, import.meta.url), 'utf8');

test('a piece comes back from its upload form unchanged', () => {
  expect(unpackPiece(packedPieceSchema.parse(JSON.parse(JSON.stringify(PACKED))))).toEqual(PIECE);
  expect(packedPieceSchema.encode(PACKED)).toEqual(PACKED);
});

test('the stored formats of version 1 still open', () => {
  const stored = unpackPiece(packedPieceSchema.parse(JSON.parse(fixture('piece-v1.json'))));
  expect(pieceOfRecording(parseRecording(fixture('row-100m.jsonl')))).toEqual(stored);
  expect(judgePiece(stored, metres(100))).toMatchObject({
    status: 'valid',
    elapsedSec: 20,
    avgWatts: 350,
  });
});

test.each([510, 100])('60 minutes with a frame every %i ms gzip to under 100 KB', (periodMs) => {
  const piece = simulatePiece(seconds(3600), { seed: 1, periodMs, jitter: 0.4, heartRate: true });
  expect(gzipSync(JSON.stringify(packPiece(piece))).length).toBeLessThan(100_000);
});

describe('an upload is refused with one clear reason', () => {
  const problemsOf = (change: object) =>
    packedPieceSchema
      .safeParse({ ...PACKED, ...change })
      .error?.issues.map(({ message }) => message);
  const columns = (change: object) => ({ samples: { ...PACKED.samples, ...change } });

  test.each([
    [
      'too many samples',
      columns({ rate: new Array(100_001).fill('x') }),
      'at most 100,000 samples',
    ],
    [
      'text in a column',
      columns({ rate: new Array(1000).fill('x') }),
      'Sample 1 is not a whole number',
    ],
    ['a fraction', columns({ rate: [1, 0.5] }), 'Sample 2 is not a whole number'],
    ['a missing column', columns({ rate: undefined }), 'must be a list'],
    ['a clock that stands still', columns({ elapsedCs: [50, 0] }), 'Sample 2 is not later'],
    ['a total that overflows', columns({ rate: [200, 200] }), 'Sample 2 is outside 0 to 255'],
    ['a negative distance', columns({ distanceDm: [-1] }), 'Sample 1 is outside'],
    ['uneven columns', columns({ rate: [1] }), 'the same length'],
    ['a NUL in the serial', { serial: '43\u000017' }, 'printable ASCII'],
    ['a blank serial', { serial: ' ' }, 'printable ASCII'],
    ['a flood of programs', { programs: new Array(10_000).fill(0) }, 'at most 8'],
    ['a flood of machine types', { machineTypes: new Array(10_000).fill('x') }, 'at most 8'],
    ['a later version', { version: 2 }, 'expected 1'],
  ])('%s', (_, change, message) => {
    expect(problemsOf(change)).toEqual([expect.stringContaining(message)]);
  });
});

describe('the stream fingerprint', () => {
  test('is the same whatever else is changed', () => {
    const samples = PIECE.samples.map((sample) => ({ ...sample, heartRate: null, rate: 1 }));
    const disguised = { ...PIECE, serial: '1', firmware: null, summary: null, phoneMs: 1, samples };
    expect(streamFingerprint(disguised)).toBe(streamFingerprint(PIECE));
    expect(streamFingerprint(PIECE)).not.toBeNull();
  });

  test('differs between two pieces with the same result', () => {
    const [a, b] = [1, 2].map((seed) => streamFingerprint(simulatePiece(metres(100), { seed })));
    expect(a).not.toBe(b);
  });

  test('is absent for an empty or tiny quit, but not for a tiny finish', () => {
    const tiny = PIECE.samples.slice(0, 5);
    expect(streamFingerprint({ ...PIECE, samples: [] })).toBeNull();
    expect(streamFingerprint({ ...PIECE, samples: tiny, ending: 'quit' })).toBeNull();
    expect(streamFingerprint({ ...PIECE, samples: tiny })).not.toBeNull();
  });
});
