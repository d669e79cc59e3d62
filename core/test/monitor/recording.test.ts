import { hex } from '@scure/base';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { statusFrame, summaryFrame, type Status } from '../../src/monitor/frames';
import { pieceOfRecording } from '../../src/monitor/recorder';
import {
  parseRecording,
  RecordingError,
  trafficEvent,
  writeRecording,
  type RecordingEvent,
} from '../../src/monitor/recording';
import { simulatePiece, simulateRecording } from '../../src/monitor/simulator/simulatePiece';
import { chartOf, gapsOf, splitsOf } from '../../src/race/analysis';
import { judgePiece } from '../../src/race/judge';
import { packedPieceSchema, packPiece } from '../../src/race/packedPiece';
import { verdictSchema } from '../../src/race/verdict';
import { metres } from '../support/events';
import { causesOf } from '../support/race';

const EVENT = metres(100);
const CLEAN = simulateRecording(EVENT, { seed: 1, elapsedSec: 25 });
const TEXT = writeRecording(CLEAN);
const FINISH_AT = 30_040;
const seeded = { seed: 1, numRuns: 300 };

describe('reading a recording', () => {
  const respell = (change: (digits: string) => string) =>
    TEXT.replace(/"hex":"(\w*)"/g, (_, digits: string) => `"hex":"${change(digits)}"`);

  test.each([
    ['as written', TEXT],
    ['with a byte order mark', `\uFEFF${TEXT}`],
    ['with CRLF', TEXT.replaceAll('\n', '\r\n')],
    ['with blank lines', TEXT.replaceAll('\n', '\n \n')],
    ['without a final newline', TEXT.trimEnd()],
    ['with upper-case hex', respell((digits) => digits.toUpperCase())],
    ['with spaced hex', respell((digits) => digits.replace(/../g, '$& '))],
    [
      'with hex as a sniffer prints it',
      respell((digits) => `0x${digits.replace(/..(?!$)/g, '$&-')}`),
    ],
    ['with unknown kinds and fields', `{"kind":"rssi"}\n${TEXT.replaceAll('{', '{"x":1,')}`],
  ])('%s', (_, text) => {
    expect(parseRecording(text)).toEqual(CLEAN);
  });

  test.each([
    ['{"t":1,"kind":"noti', 'it is not JSON'],
    ['[1]', 'it is not a JSON object'],
    ['{"t":1}', '"kind" must be text'],
    ['{"t":"soon","kind":"disconnect"}', '"t" must be a number'],
    ['{"t":1,"kind":"notify","char":31,"hex":"00"}', '"char" must be text'],
    ['{"t":1,"kind":"notify","char":"0031"}', '"hex" must be text'],
    ['{"t":1,"kind":"notify","char":"0031","hex":"abc"}', '"hex" has an odd number'],
    ['{"t":1,"kind":"notify","char":"0031","hex":"zz"}', '"hex" has a character'],
  ])('names the line and the cause for %s', (line, cause) => {
    expect(() => parseRecording(`{"t":0,"kind":"device"}\n\n${line}`)).toThrow(`line 3: ${cause}`);
  });

  test('damaged text is read or refused, and nothing else', () => {
    const noise = fc.oneof(fc.string({ unit: 'binary' }), fc.json());
    fc.assert(
      fc.property(fc.nat(2000), noise, fc.nat(2000), (cutAt, inserted, resumeAt) => {
        try {
          pieceOfRecording(
            parseRecording(TEXT.slice(0, cutAt) + inserted + TEXT.slice(resumeAt, 2000)),
          );
        } catch (error) {
          expect(error).toBeInstanceOf(RecordingError);
        }
      }),
      seeded,
    );
  });
});

describe('the recorder', () => {
  const status = (t: number, fields: Partial<Status>) => {
    const waiting = { elapsedCs: 0, distanceDm: 0, workoutState: 0, rowingState: 0 };
    const program = { workoutType: 3, durationType: 0x80, target: 100 };
    return trafficEvent(
      t,
      'notify',
      '0031',
      statusFrame.encode({ ...waiting, ...program, ...fields }),
    );
  };
  const summary = (t: number, elapsedCs: number, distanceDm: number) =>
    trafficEvent(t, 'notify', '0039', summaryFrame.encode({ elapsedCs, distanceDm, avgRate: 30 }));
  const merged = (base: RecordingEvent[], extra: RecordingEvent[]) =>
    pieceOfRecording([...base, ...extra].sort((a, b) => a.t - b.t));
  const EARLIER = { elapsedCs: 9340, distanceDm: 5000, target: 500 };

  test.each([
    ['an earlier piece before the zero', [status(500, { ...EARLIER, workoutState: 1 })]],
    ['an earlier finish after the zero', [status(2500, { ...EARLIER, workoutState: 12 })]],
    [
      'a stray running frame between zeros',
      [status(2500, { ...EARLIER, workoutState: 1 }), status(3000, {})],
    ],
    ['menus and a target of 0 before the start', [status(2500, { workoutType: 13, target: 0 })]],
    [
      'a nudge of the flywheel',
      [
        status(2100, { elapsedCs: 9, distanceDm: 1 }),
        ...[2600, 3100, 3600].map((t) => status(t, {})),
      ],
    ],
    ['a zero that the first frames overtook', [status(6000, {})]],
    ["an earlier piece's summary during this one", [summary(20_000, 2700, 1000)]],
    ['the summary of an earlier piece with nearly the same time', [summary(20_000, 2520, 1000)]],
    ["an earlier piece's summary just after the finish", [summary(FINISH_AT + 200, 2700, 1000)]],
    [
      'a whole second piece',
      simulateRecording(EVENT, { seed: 2 }).map((line) => ({ ...line, t: line.t + 33_000 })),
    ],
    ['a truncated frame', [trafficEvent(9000, 'notify', '0031', hex.decode('fa0b00'))]],
    [
      'other characteristics',
      [trafficEvent(FINISH_AT + 100, 'notify', '003a', new Uint8Array(19))],
    ],
  ])('is not disturbed by %s', (_, extra) => {
    expect(merged(CLEAN, extra)).toEqual(pieceOfRecording(CLEAN));
  });

  test('records nothing of a piece that was under way before the counters showed zero', () => {
    const piece = pieceOfRecording(CLEAN.filter(({ t }) => t === 0 || t > 8000));
    expect(causesOf(judgePiece(piece, EVENT))).toEqual(['notStarted', 'notStarted']);
  });

  test('takes the summary up to 5 s after the finish, and the last frame after that', () => {
    const bare = simulateRecording(EVENT, { seed: 1, elapsedSec: 25, summaryDelaysMs: [] });
    const timeWith = (t: number) =>
      judgePiece(merged(bare, [summary(t, 2530, 1000)]), EVENT).elapsedSec;
    expect([timeWith(FINISH_AT + 5000), timeWith(FINISH_AT + 5001)]).toEqual([25.3, 25]);
  });

  test('sees a quit whose terminated frames were all missed', () => {
    const zeros = [21_000, 21_500, 22_000].map((t) => status(t, {}));
    expect(
      merged(
        CLEAN.filter(({ t }) => t < 20_000),
        zeros,
      ).ending,
    ).toBe('quit');
  });

  test('does not take a summary as proof of a finish', () => {
    const piece = merged(
      CLEAN.filter(({ t }) => t < FINISH_AT),
      [summary(FINISH_AT, 2500, 1000)],
    );
    expect([piece.ending, piece.summary]).toEqual(['interrupted', null]);
  });

  test('thins a marathon at 10 Hz to fit an upload, and it still passes', () => {
    const event = metres(42_195);
    const piece = simulatePiece(event, { seed: 1, elapsedSec: 10_800, periodMs: 100 });
    expect(packedPieceSchema.safeParse(packPiece(piece)).success).toBe(true);
    expect(judgePiece(piece, event)).toMatchObject({ status: 'valid', flags: [], droppedPct: 0 });
  });

  test('any bytes at all make a piece that can be judged, analysed and uploaded', () => {
    const notification = fc.record({
      t: fc.nat(40_000),
      kind: fc.constantFrom('read' as const, 'notify' as const),
      char: fc.constantFrom('0012', '0014', '0016', '0031', '0031', '0032', '0039'),
      hex: fc.uint8Array({ maxLength: 40, size: 'max' }).map((bytes) => hex.encode(bytes)),
    });
    fc.assert(
      fc.property(
        fc.array(notification, { maxLength: 40, size: 'max' }),
        fc.nat(CLEAN.length),
        (noise, kept) => {
          const piece = merged(CLEAN.slice(0, kept), noise);
          packedPieceSchema.parse(packPiece(piece));
          verdictSchema.parse(judgePiece(piece, EVENT));
          const rows = [...gapsOf(piece), ...splitsOf(piece, EVENT), ...chartOf(piece, 'row')];
          const figures = rows.flatMap((row) => Object.values(row));
          expect(
            figures.filter((value) => typeof value === 'number' && !Number.isFinite(value)),
          ).toEqual([]);
        },
      ),
      seeded,
    );
  });
});
