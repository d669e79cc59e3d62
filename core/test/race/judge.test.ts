import { describe, expect, test } from 'vitest';
import { usualTypeOf } from '../../src/monitor/machineType';
import { programOf } from '../../src/monitor/program';
import type { RaceEvent } from '../../src/race/event';
import { judgePiece } from '../../src/race/judge';
import { AT_REST, type Piece, type Sample } from '../../src/race/piece';
import { averageWatts } from '../../src/race/power';
import { metres, seconds } from '../support/events';
import { causesOf } from '../support/race';

const EVENT = seconds(100);

/** A piece at an even speed, with a frame at every multiple of the step. */
function evenPiece({ event = EVENT, metresPerSec = 4, stepCs = 50 } = {}): Piece {
  const endCs =
    100 * (event.eventKind === 'time' ? event.eventValue : event.eventValue / metresPerSec);
  const samples = Array.from({ length: endCs / stepCs }, (_, index) => ({
    ...AT_REST,
    elapsedCs: (index + 1) * stepCs,
    distanceDm: Math.round(((index + 1) * stepCs * metresPerSec) / 10),
    isActive: true,
    speedMmPerSec: metresPerSec * 1000,
    rate: 24,
  }));
  return {
    serial: '430000017',
    firmware: null,
    machineTypes: [usualTypeOf(event.machine)],
    programs: [programOf(event)],
    samples,
    summary: null,
    ending: 'finished',
    phoneMs: endCs * 10,
  };
}

const causesWith = (change: Partial<Piece>, event: RaceEvent = EVENT) =>
  causesOf(judgePiece({ ...evenPiece({ event }), ...change }, event));
const summaryOf = (elapsedCs: number, distanceDm: number) => ({
  summary: { elapsedCs, distanceDm, avgRate: 25 },
});
const keeping = (keep: (sample: Sample) => boolean, piece = evenPiece()) => ({
  ...piece,
  samples: piece.samples.filter(keep),
});
const changing = (change: (sample: Sample) => Partial<Sample>, piece = evenPiece()) => ({
  ...piece,
  samples: piece.samples.map((sample) => ({ ...sample, ...change(sample) })),
});

describe('figures', () => {
  test("are the summary's, with time rounded and distance cut", () => {
    const verdict = judgePiece({ ...evenPiece(), ...summaryOf(10_005, 4009) }, EVENT);
    expect(verdict).toMatchObject({
      elapsedSec: 100.1,
      distanceM: 400,
      avgRate: 25,
      sampleCount: 200,
    });
  });

  test("are the last frame's without a summary", () => {
    expect(judgePiece(evenPiece(), EVENT)).toMatchObject({
      elapsedSec: 100,
      distanceM: 400,
      avgRate: 24,
    });
  });

  test.each([
    ['row', 2000, 412.1, 320.1],
    ['ski', 500, 120, 202.5],
    ['bike', 2914.5, 464.17, 86.6],
  ] as const)('watts come from time and distance: %s', (machine, distanceM, elapsedSec, watts) => {
    expect(averageWatts(machine, distanceM, elapsedSec)).toBe(watts);
  });

  test('stay storable for a nonsense piece', () => {
    const verdict = judgePiece({ ...evenPiece(), ...summaryOf(10, 0xffffff) }, EVENT);
    expect(verdict.avgWatts).toBe(99_999);
  });
});

describe('live', () => {
  test('allows the summary 0.5 s either way', () => {
    const causes = [9949, 9950, 10_050, 10_051].map((cs) => causesWith(summaryOf(cs, 4000)).join());
    expect(causes).toEqual(['timeMismatch', '', '', 'timeMismatch']);
  });

  test('needs 90% of the time to have passed on the phone', () => {
    expect(causesWith({ phoneMs: 90_000 })).toEqual([]);
    expect(causesWith({ phoneMs: 89_999 })).toEqual(['fasterThanLive']);
  });

  test('fails a stream that the server has had before', () => {
    expect(causesOf(judgePiece(evenPiece(), EVENT, { streamReused: true }))).toEqual([
      'streamReused',
    ]);
  });
});

describe('dropped and gap', () => {
  const everyTenSeconds = ({ elapsedCs }: Sample) => elapsedCs % 1000 !== 500;

  test('exactly 5% passes, and one frame more fails', () => {
    expect(judgePiece(keeping(everyTenSeconds), EVENT)).toMatchObject({
      status: 'valid',
      droppedPct: 5,
    });
    const verdict = judgePiece(
      keeping((sample) => everyTenSeconds(sample) && sample.elapsedCs !== 700),
      EVENT,
    );
    expect(verdict.checks.filter(({ passed }) => !passed)).toEqual([
      {
        id: 'dropped',
        passed: false,
        cause: 'tooManyDropped',
        reading: { measured: 5.5, limit: 5, bound: 'atMost', unit: 'percent' },
      },
    ]);
  });

  test.each([
    [10, 0],
    [100, 0],
    [200, 50],
  ])('the period is held within 0.5 to 1 s: steps of %i cs drop %i%%', (stepCs, droppedPct) => {
    expect(judgePiece(evenPiece({ stepCs }), EVENT).droppedPct).toBe(droppedPct);
  });

  test.each([0, 20_000])('exactly 10 s from %i cs passes, and 10.01 s fails', (fromCs) => {
    const event = seconds(600);
    const gapped = keeping(
      ({ elapsedCs }) => elapsedCs <= fromCs || elapsedCs >= fromCs + 1000,
      evenPiece({ event }),
    );
    const longer = changing(
      ({ elapsedCs }) => (elapsedCs === fromCs + 1000 ? { elapsedCs: elapsedCs + 1 } : {}),
      gapped,
    );
    expect(causesWith(gapped, event)).toEqual([]);
    expect(causesWith(longer, event)).toEqual(['gapTooLong']);
  });

  test('a pause between strokes is no gap, and raises no flag', () => {
    const resting = changing(({ elapsedCs }) =>
      elapsedCs > 5000 ? { distanceDm: 2000, isActive: false } : {},
    );
    expect(judgePiece(resting, EVENT)).toMatchObject({ status: 'valid', flags: [] });
  });
});

describe('distance', () => {
  test('allows exactly 1% either way', () => {
    const causes = [395, 396, 404, 405].map((m) => causesWith(summaryOf(10_000, m * 10)).join());
    expect(causes).toEqual(['distanceMismatch', '', '', 'distanceMismatch']);
  });

  test('is not failed by the cut to whole metres', () => {
    expect(causesWith(evenPiece({ metresPerSec: 0.509 }))).toEqual([]);
  });

  test.each([
    ['row', 12, []],
    ['row', 12.5, ['distanceMismatch']],
    ['bike', 27, []],
    ['bike', 28, ['distanceMismatch']],
  ] as const)(
    'counts a step only up to what the machine can cover: %s at %d m/s',
    (machine, metresPerSec, causes) => {
      const event = seconds(100, machine);
      expect(causesWith(evenPiece({ event, metresPerSec }), event)).toEqual(causes);
    },
  );
});

describe('workout and finished', () => {
  const program = programOf(EVENT);

  test.each([
    [{ machineTypes: [] }, []],
    [{ machineTypes: [0, 128] }, ['wrongMachine']],
    [{ machineTypes: [64] }, ['wrongMachine']],
    [{ programs: [{ ...program, workoutType: 4 }] }, []],
    [{ programs: [{ ...program, workoutType: 6 }] }, ['wrongKind']],
    [{ programs: [programOf(metres(400))] }, ['wrongKind']],
    [{ programs: [programOf(seconds(101)), program] }, ['wrongTarget']],
    [{ programs: [] }, ['notStarted']],
    [{ serial: null }, ['noSerial']],
    [{ ending: 'quit' as const }, ['quit']],
  ])('%j', (change, causes) => {
    expect(causesWith(change)).toEqual(causes);
  });

  test('a monitor without a machine type is not a SkiErg', () => {
    expect(causesWith({ machineTypes: [] }, seconds(100, 'ski'))).toEqual(['wrongMachine']);
  });

  test('an end short of the distance, or past the time, is no finish', () => {
    const { samples, phoneMs } = evenPiece({ event: metres(1500) });
    expect(causesWith({ samples }, metres(2000))).toEqual(['offTarget']);
    expect(causesWith({ samples, phoneMs })).toEqual(['offTarget']);
  });
});

describe('flags', () => {
  test.each([
    [seconds(100), 4.19, []],
    [seconds(100), 4.25, ['effort']],
    [seconds(600), 4.11, []],
    [seconds(600), 4.13, ['effort']],
    [seconds(100, 'bike'), 4.49, []],
    [seconds(100, 'bike'), 4.55, ['effort']],
  ])('effort needs both the share and the metres: %j at %d m/s', (event, speed, flags) => {
    const piece = changing(() => ({ speedMmPerSec: speed * 1000 }), evenPiece({ event }));
    expect(judgePiece(piece, event)).toMatchObject({ status: 'valid', flags });
  });

  test.each([
    [30, 1400, 1900],
    [90, 1000, 1200],
    [240, 720, 850],
    [600, 600, 620],
    [2100, 490, 510],
    [2101, 400, 470],
  ])('record, for a piece of %i s', (duration, rowWatts, bikeWatts) => {
    for (const [machine, watts, factor] of [
      ['row', rowWatts, 2.8],
      ['bike', bikeWatts, 0.35],
    ] as const) {
      const event = seconds(duration, machine);
      const verdictAt = (share: number) =>
        judgePiece(evenPiece({ event, metresPerSec: Math.cbrt((watts * share) / factor) }), event);
      expect(verdictAt(0.99).flags).toEqual([]);
      expect(verdictAt(1.015)).toMatchObject({ status: 'valid', flags: ['record'] });
    }
  });
});
