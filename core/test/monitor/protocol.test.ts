import { hex } from '@scure/base';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { answers, requestOf, settingsOf, TERMINATE } from '../../src/monitor/commands';
import {
  chunksOf,
  decodeCommands,
  decodeReply,
  encodeCommands,
  encodeFrame,
  FrameReader,
} from '../../src/monitor/csafe';
import { decodeEffort, decodeText, statusFrame, summaryFrame } from '../../src/monitor/frames';
import { ADVERTISED_SERVICE_UUID, CHAR, serviceUuidOf } from '../../src/monitor/gatt';
import { machineOfType } from '../../src/monitor/machineType';
import { programOf, splitSizeOf } from '../../src/monitor/program';
import { interpret } from '../../src/monitor/simulator/firmware';
import { EVENT_KINDS, eventValueRange } from '../../src/race/event';
import { metres, seconds } from '../support/events';

const bytesOf = (text: string) => hex.decode(text.replaceAll(' ', ''));
const framesIn = (...chunks: Uint8Array[]) => {
  const reader = new FrameReader();
  return chunks.flatMap((chunk) => reader.push(chunk));
};
const contentsOf = (text: string) => framesIn(bytesOf(text)).flat();
const seeded = { seed: 1, numRuns: 500 };

describe('frames from real monitors', () => {
  test('0031 in a 60 s piece', () => {
    expect(statusFrame.decode(bytesOf('fa0b009904000500010104000000701700007b'))).toEqual({
      elapsedCs: 3066,
      distanceDm: 1177,
      workoutType: 5,
      workoutState: 1,
      rowingState: 1,
      target: 6000,
      durationType: 0,
    });
  });

  test('0031 parked after a 3:00 piece', () => {
    expect(statusFrame.decode(bytesOf('5046000e1c0005000c0001000000504600007c'))).toMatchObject({
      elapsedCs: 18_000,
      distanceDm: 7182,
      workoutState: 12,
      rowingState: 0,
    });
  });

  test('0032 without a belt', () => {
    expect(decodeEffort(bytesOf('504600ee0f16ff1630f730000000000000'))).toEqual({
      elapsedCs: 18_000,
      speedMmPerSec: 4078,
      rate: 22,
      heartRate: null,
      paceCs: 12_310,
      machineType: 0,
    });
  });

  test('0032 with a heart rate of 0, an invalid pace and no machine byte', () => {
    expect(decodeEffort(bytesOf('504600ee0f1600fffff7300000000000'))).toMatchObject({
      heartRate: null,
      paceCs: null,
      machineType: null,
    });
  });

  test.each([
    ['f7341e15ea1500c409001b980000007a00036204', 5610, 2500, 27],
    ['f7342215da1600c4090019950000007a00039204', 5850, 2500, 25],
    ['f7341a155816000000000b8f0000007b0001ffff', 5720, 0, 11],
  ])('0039 %s', (digits, elapsedCs, distanceDm, avgRate) => {
    expect(summaryFrame.decode(bytesOf(digits))).toEqual({ elapsedCs, distanceDm, avgRate });
  });

  test('text loses its padding', () => {
    expect(decodeText(bytesOf('34333030303030313700 20'))).toBe('430000017');
    expect(decodeText(bytesOf('0000ff20'))).toBeNull();
  });

  test('machine families', () => {
    const families = [0, 5, 8, 19, 32, 224, 128, 225, 192, 194, 226, 64, 255].map(machineOfType);
    expect(families.join()).toBe('row,row,row,row,row,row,ski,ski,bike,bike,bike,,');
  });

  test('services', () => {
    expect(ADVERTISED_SERVICE_UUID.toUpperCase()).toBe('CE060000-43E5-11E4-916C-0800200C9A66');
    const services = [CHAR.serial, CHAR.reply, CHAR.summary].map(serviceUuidOf);
    expect(services.map((uuid) => uuid.slice(4, 8))).toEqual(['0010', '0020', '0030']);
  });
});

describe('CSAFE', () => {
  const PROGRAM_2K = settingsOf(programOf(metres(2000)), 400);

  test.each([
    [
      '2000 m',
      PROGRAM_2K,
      'F1 76 18 01 01 03 03 05 80 00 00 07 D0 05 05 80 00 00 01 90 14 01 01 13 02 01 01 28 F2',
    ],
    [
      '20:00',
      settingsOf(programOf(seconds(1200)), 24_000),
      'F1 76 18 01 01 05 03 05 00 00 01 D4 C0 05 05 00 00 00 5D C0 14 01 01 13 02 01 01 E0 F2',
    ],
    [
      '499 m, stuffed',
      settingsOf(programOf(metres(499)), 499),
      'F1 76 18 01 01 03 03 05 80 00 00 01 F3 03 05 05 80 00 00 01 F3 03 14 01 01 13 02 01 01 6E F2',
    ],
    ['terminate', TERMINATE, 'F1 76 04 13 02 01 02 60 F2'],
  ])('writes %s', (_, settings, frame) => {
    expect(requestOf(settings)).toEqual(bytesOf(frame));
  });

  test.each([
    [
      'F1 21 03 02 00 21 1A 07 05 05 80 F4 01 00 00 34 03 C8 00 58 24 02 00 00 E8 F2',
      '21 1a 34 24',
    ],
    [
      'F1 20 03 00 14 00 1A 07 05 05 00 C0 5D 00 00 34 03 64 00 58 24 02 00 00 9A F2',
      '20 1a 34 24',
    ],
    ['F1 87 21 03 E8 03 24 24 02 00 00 85 C9 F2', '87 21 24 85'],
    ['F1 80 80 F2', '80'],
    ['F1 7E 04 89 E8 8D ED 7B F2', '7e'],
  ])('reads and rewrites %s', (frame, ids) => {
    const commands = decodeCommands(contentsOf(frame));
    expect(commands.map(({ id }) => id)).toEqual([...bytesOf(ids)]);
    expect(encodeFrame(encodeCommands(commands))).toEqual(bytesOf(frame));
  });

  test.each([
    ['F1 01 76 05 01 03 05 14 13 72 F2', true, 'program'],
    ['F1 81 76 05 01 03 05 14 13 F3 02 F2', true, 'program'],
    ['F1 81 76 01 13 E5 F2', true, 'terminate'],
    ['F1 01 76 01 13 65 F2', true, 'terminate'],
    ['F1 81 1A 00 9B F2', true, 'neither'],
    ['F1 01 1A 00 1B F2', true, 'neither'],
    ['F1 05 05 F2', true, 'neither'],
    ['F1 81 81 F2', true, 'neither'],
    ['F1 09 09 F2', true, 'neither'],
    ['F1 99 99 F2', false, 'either'],
  ])('reads the reply %s', (frame, isAccepted, answered) => {
    expect(contentsOf(frame)).not.toEqual([]);
    const reply = decodeReply(contentsOf(frame));
    expect(reply.isAccepted).toBe(isAccepted);
    expect(answers(reply, PROGRAM_2K)).toBe(answered === 'program' || answered === 'either');
    expect(answers(reply, TERMINATE)).toBe(answered === 'terminate' || answered === 'either');
  });

  test('the simulated monitor replies as a real one does', () => {
    const { request, replyOf } = interpret(framesIn(requestOf(PROGRAM_2K)).flat(), 'row');
    expect(request).toEqual({ kind: 'program', event: metres(2000) });
    expect(replyOf(true, 0)).toEqual(bytesOf('F1 81 76 05 01 03 05 14 13 F3 02 F2'));
    expect(replyOf(true, 1)).toEqual(bytesOf('F1 01 76 05 01 03 05 14 13 72 F2'));
    expect(replyOf(false, 0)).toEqual(bytesOf('F1 99 99 F2'));
  });

  test.each([99, 2001])('the simulated monitor refuses a split of %i m in 2000 m', (split) => {
    const frame = requestOf(settingsOf(programOf(metres(2000)), split));
    expect(interpret(framesIn(frame).flat(), 'row').request.kind).toBe('illegal');
  });

  test('writes at most 20 bytes at a time', () => {
    expect(chunksOf(requestOf(PROGRAM_2K)).map(({ length }) => length)).toEqual([20, 9]);
  });

  test('drops a frame with a wrong checksum or a bad escape', () => {
    expect(framesIn(bytesOf('F1 76 04 13 02 01 02 62 F2 F1 F3 04 F4 F2'))).toEqual([]);
  });

  test('reads any two frames, cut anywhere, after any noise', () => {
    const contents = fc.array(fc.oneof(fc.nat(255), fc.integer({ min: 0xf0, max: 0xf3 })), {
      minLength: 1,
      maxLength: 50,
    });
    fc.assert(
      fc.property(fc.uint8Array(), contents, contents, fc.nat(), (noise, first, second, at) => {
        const bytes = Uint8Array.of(...encodeFrame(first), ...encodeFrame(second));
        const cut = at % bytes.length;
        const frames = framesIn(noise, bytes.slice(0, cut), bytes.slice(cut));
        expect(frames.slice(-2)).toEqual([first, second]);
      }),
      seeded,
    );
  });

  test.each(EVENT_KINDS)('every allowed %s event has a legal split', (eventKind) => {
    const { min, max } = eventValueRange({ machine: 'bike', eventKind });
    const [shortest, longest] = eventKind === 'time' ? [20, 5400] : [100, 60_000];
    const illegal = [];
    for (let eventValue = min; eventValue <= max; eventValue++) {
      const split = splitSizeOf({ eventKind, eventValue });
      const isLegal = split >= shortest && split <= Math.min(longest, eventValue);
      if (!isLegal || eventValue / split > 50) illegal.push(eventValue);
    }
    expect(illegal).toEqual([]);
  });
});

test('random and truncated bytes decode to something or to nothing', () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 300, size: 'medium' }), (bytes) => {
      expect(statusFrame.decode(bytes) === null).toBe(bytes.length < 19);
      expect(decodeEffort(bytes) === null).toBe(bytes.length < 16);
      expect(summaryFrame.decode(bytes) === null).toBe(bytes.length < 11);
      expect(decodeText(bytes) ?? 'none').toMatch(/^[!-~][ -~]{0,31}$/);
      for (const contents of [[...bytes], ...framesIn(bytes)]) {
        expect(decodeReply(contents).responses.length).toBeLessThanOrEqual(contents.length);
        expect(interpret(contents, 'row').replyOf(true, 0).at(-1)).toBe(0xf2);
      }
    }),
    seeded,
  );
});
