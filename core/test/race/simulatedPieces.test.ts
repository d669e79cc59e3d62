import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { PieceOptions } from '../../src/monitor/simulator/options';
import { simulatePiece } from '../../src/monitor/simulator/simulatePiece';
import { MACHINES, type RaceEvent } from '../../src/race/event';
import { judgePiece } from '../../src/race/judge';
import { packedPieceSchema, packPiece, unpackPiece } from '../../src/race/packedPiece';
import { lastSampleOf, type Piece } from '../../src/race/piece';
import { speedAtWatts } from '../../src/race/power';
import { failedChecksOf, type CheckId } from '../../src/race/verdict';
import { metres, seconds } from '../support/events';
import { beginRace } from '../support/race';

interface Attempt {
  event: RaceEvent;
  options: PieceOptions;
  durationSec: number;
}

const share = fc.nat(1000).map((thousandths) => thousandths / 1000);

/** Anything an honest athlete, monitor and radio may do, with all losses just inside the limits. */
const honestAttempts = (shortestSec: number, longestSec: number): fc.Arbitrary<Attempt> =>
  fc
    .record({
      seed: fc.nat(),
      machine: fc.constantFrom(...MACHINES),
      isTimed: fc.boolean(),
      length: fc.integer({ min: shortestSec, max: longestSec }),
      watts: fc.integer({ min: 40, max: 390 }),
      periodMs: fc.oneof(fc.constant(510), fc.integer({ min: 100, max: 1000 })),
      jitter: share,
      reorderShare: share,
      loss: fc.tuple(share, share, share),
      stop: fc.option(fc.tuple(share, share), { freq: 2 }),
      summaryDelaysMs: fc.constantFrom([300], [1530], [3500, 60_000], []),
      heartRate: fc.boolean(),
      oldFirmware: fc.boolean(),
    })
    .map(({ machine, isTimed, length, loss: [lossShare, gapShare, gapAt], stop, ...drawn }) => {
      const speed = speedAtWatts(machine, drawn.watts);
      const distanceM = Math.max(100, Math.min(42_195, Math.round(length * speed)));
      const event = isTimed ? seconds(Math.max(60, length), machine) : metres(distanceM, machine);
      const durationSec = isTimed ? event.eventValue : distanceM / speed;
      // Each loss can round up to one more missed frame, which matters in a short piece.
      const losable = lossShare * Math.max(0, 0.045 - 2 / durationSec);
      const gapSec = Math.min(10, losable * gapShare * durationSec);
      const options: PieceOptions = {
        ...drawn,
        oldFirmware: drawn.oldFirmware && machine === 'row',
        jitter: drawn.jitter * 0.1,
        reorderShare: drawn.reorderShare * 0.3,
        gaps: [{ atSec: Math.floor(gapAt * (durationSec - gapSec)), forSec: Math.floor(gapSec) }],
        dropShare: losable - gapSec / durationSec,
        stops: stop
          ? [{ atSec: 3 + (stop[0] * durationSec) / 2, forSec: (stop[1] * durationSec) / 3 }]
          : [],
      };
      return { event, options, durationSec };
    });

test.each([
  [1700, 10, 180],
  [300, 180, 900],
  [50, 900, 3600],
])(
  '%i honest pieces of %i to %i s all pass after an upload',
  (numRuns, shortestSec, longestSec) => {
    fc.assert(
      fc.property(honestAttempts(shortestSec, longestSec), ({ event, options }) => {
        const uploaded = packedPieceSchema.parse(packPiece(simulatePiece(event, options)));
        const verdict = judgePiece(unpackPiece(uploaded), event);
        expect([...failedChecksOf(verdict), ...verdict.flags]).toEqual([]);
      }),
      { seed: 1, numRuns, endOnFailure: true },
    );
  },
);

test('honest pieces pass through the whole session too, without a warning', async () => {
  await fc.assert(
    fc.asyncProperty(honestAttempts(10, 400), async ({ event, options }) => {
      // Late frames on both sides lengthen the silence on the phone, and 10 s of that ends a race.
      const gaps = options.gaps?.map((gap) => ({ ...gap, forSec: Math.min(8, gap.forSec) }));
      const race = beginRace({ event, ...options, gaps });
      expect(failedChecksOf(await race.verdict())).toEqual([]);
      expect(race.states.filter((state) => 'cannotPass' in state && state.cannotPass)).toEqual([]);
    }),
    { seed: 2, numRuns: 60, endOnFailure: true },
  );
});

const withOptions = (fault: (attempt: Attempt) => Partial<PieceOptions>) => (attempt: Attempt) =>
  simulatePiece(attempt.event, { ...attempt.options, ...fault(attempt) });

const tampered =
  (fault: (piece: Piece) => Partial<Piece>) =>
  ({ event, options }: Attempt) => {
    const piece = simulatePiece(event, options);
    return { ...piece, ...fault(piece) };
  };

const reporting = (piece: Piece, timeScale: number, distanceScale: number) => {
  const { elapsedCs, distanceDm } = lastSampleOf(piece);
  return {
    summary: {
      elapsedCs: elapsedCs * timeScale,
      distanceDm: distanceDm * distanceScale,
      avgRate: 30,
    },
  };
};

const FAULTS: [string, CheckId, (attempt: Attempt) => Piece][] = [
  ['a summary with a better time', 'live', tampered((piece) => reporting(piece, 0.99, 1))],
  ['a stream played fast', 'live', tampered((piece) => ({ phoneMs: piece.phoneMs * 0.8 }))],
  ['no serial', 'serial', withOptions(() => ({ serial: null }))],
  ['8% dropped', 'dropped', withOptions(() => ({ dropShare: 0.08, periodMs: 510, gaps: [] }))],
  [
    'a gap of 10.1 s',
    'gap',
    withOptions(() => ({ gaps: [{ atSec: 30, forSec: 10.1 }], dropShare: 0 })),
  ],
  ['a summary with more distance', 'distance', tampered((piece) => reporting(piece, 1, 1.02))],
  [
    'another machine',
    'workout',
    withOptions(({ event }) => ({
      machineType: event.machine === 'ski' ? 0 : 128,
      oldFirmware: false,
    })),
  ],
  ['Just Row', 'workout', withOptions(() => ({ startsJustRow: true }))],
  [
    'another target',
    'workout',
    ({ event, options }) => simulatePiece({ ...event, eventValue: event.eventValue + 1 }, options),
  ],
  ['quitting', 'finished', withOptions(({ durationSec }) => ({ quitAtSec: durationSec - 2 }))],
];

test.each(FAULTS)('%s fails %s and no other check', (_, check, pieceOf) => {
  fc.assert(
    fc.property(honestAttempts(240, 300), (attempt) => {
      expect(failedChecksOf(judgePiece(pieceOf(attempt), attempt.event))).toEqual([check]);
    }),
    { seed: 3, numRuns: 25, endOnFailure: true },
  );
});

test('a simulated piece gives exactly the result asked for', () => {
  const verdictOf = (event: RaceEvent, options: Partial<PieceOptions>) =>
    judgePiece(simulatePiece(event, { seed: 1, ...options }), event);
  expect(verdictOf(metres(2000), { elapsedSec: 412.1 })).toMatchObject({
    elapsedSec: 412.1,
    avgWatts: 320.1,
  });
  expect(verdictOf(seconds(240), { distanceM: 1162 }).distanceM).toBe(1162);
  expect(verdictOf(metres(5000), { watts: 320 }).avgWatts).toBe(320);
});
