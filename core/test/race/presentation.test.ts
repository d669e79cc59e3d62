import { describe, expect, test } from 'vitest';
import { simulatePiece } from '../../src/monitor/simulator/simulatePiece';
import { chartOf, gapsOf, splitsOf } from '../../src/race/analysis';
import {
  formatClock,
  formatEvent,
  formatPace,
  formatScore,
  formatTime,
} from '../../src/race/format';
import { compareScores, openScoreOf, scoreUnitOf } from '../../src/race/score';
import { metres, seconds } from '../support/events';

test.each([
  [formatTime(412.1), '6:52.1'],
  [formatTime(59.96), '1:00.0'],
  [formatTime(9.04), '0:09.0'],
  [formatTime(3725.5), '1:02:05.5'],
  [formatClock(3600), '1:00:00'],
  [formatClock(59.96), '0:59'],
  [formatPace(103, 'ski'), '1:43.0/500 m'],
  [formatScore(4, 'wkg'), '4.00 W/kg'],
  [formatScore(7590, 'meters'), '7590 m'],
  [formatScore(412.1, 'seconds'), '6:52.1'],
  [formatEvent(metres(2000)), '2000 m'],
  [formatEvent(seconds(1800)), '30 min'],
  [formatEvent(seconds(90)), '1:30'],
])('formats %s', (formatted, expected) => {
  expect(formatted).toBe(expected);
});

describe('scores', () => {
  test('a distance event is scored by time, a time event by distance', () => {
    const figures = { elapsedSec: 412.1, distanceM: 2000, avgWatts: 320.1, avgRate: 30 };
    const scoring = (eventKind: 'distance' | 'time') => [
      scoreUnitOf({ type: 'open', eventKind }),
      openScoreOf(figures, { eventKind }),
      scoreUnitOf({ type: 'ptw', eventKind }),
    ];
    expect(scoring('distance')).toEqual(['seconds', 412.1, 'wkg']);
    expect(scoring('time')).toEqual(['meters', 2000, 'wkg']);
  });

  test.each([
    ['seconds', 412.1, 412.2, 412.14],
    ['meters', 7591, 7590, 7591.2],
    ['wkg', 4.01, 4, 4.014],
  ] as const)('%s compare as shown', (unit, better, worse, alike) => {
    expect(compareScores(unit, better, worse)).toBeLessThan(0);
    expect(compareScores(unit, worse, better)).toBeGreaterThan(0);
    expect(compareScores(unit, better, alike)).toBe(0);
  });
});

describe('analysis', () => {
  const event = metres(2100);
  const piece = simulatePiece(event, {
    seed: 1,
    elapsedSec: 480,
    heartRate: true,
    dropShare: 0.01,
    stops: [{ atSec: 300, forSec: 20 }],
    gaps: [
      { atSec: 60, forSec: 10 },
      { atSec: 200, forSec: 12 },
    ],
  });

  test('lists gaps, but not single dropped frames or stops', () => {
    expect(gapsOf(piece)).toEqual([
      { fromSec: 60, toSec: 70, durationSec: 10, missed: 19, isTooLong: false },
      { fromSec: 200, toSec: 212, durationSec: 12, missed: 23, isTooLong: true },
    ]);
  });

  test('splits add up to the piece, and the last may be short', () => {
    const splits = splitsOf(piece, event);
    expect(splits.map(({ endM }) => Math.round(endM))).toEqual([500, 1000, 1500, 2000, 2100]);
    expect(splits.reduce((sum, split) => sum + split.durationSec, 0)).toBeCloseTo(480);
    expect(splits[0]?.paceSec).toBeCloseTo(Number(splits[0]?.durationSec));
    expect(splits[2]?.durationSec).toBeGreaterThan(Number(splits[1]?.durationSec) + 15);
  });

  test('a time piece is split by time', () => {
    const splits = splitsOf(simulatePiece(seconds(1800), { seed: 1 }), seconds(1800));
    expect(splits.map(({ endSec }) => endSec)).toEqual([300, 600, 900, 1200, 1500, 1800]);
  });

  test('the chart marks gaps, and has no pace during a stop', () => {
    const chart = chartOf(piece, 'row', 48);
    expect(chart).toHaveLength(48);
    expect(chart.filter(({ inGap }) => inGap).map(({ tSec }) => tSec)).toEqual([70, 210, 220]);
    expect(chart.filter(({ paceSec }) => paceSec === null).map(({ tSec }) => tSec)).toEqual([
      310, 320,
    ]);
  });

  test('an empty piece has nothing to show', () => {
    const empty = { ...piece, samples: [] };
    expect([gapsOf(empty), splitsOf(empty, event), chartOf(empty, 'row')]).toEqual([[], [], []]);
  });
});
