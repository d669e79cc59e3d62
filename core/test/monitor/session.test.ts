import { describe, expect, test } from 'vitest';
import { statusFrame } from '../../src/monitor/frames';
import { CHAR } from '../../src/monitor/gatt';
import { pieceOfRecording } from '../../src/monitor/recorder';
import { TransportError } from '../../src/monitor/transport';
import { STANDARD_EVENTS } from '../../src/race/event';
import { judgePiece } from '../../src/race/judge';
import { startOffsetMs } from '../../src/race/piece';
import { metres, seconds } from '../support/events';
import { beginRace, causesOf, withLink, withNotifications } from '../support/race';

describe('setting up', () => {
  test.each(STANDARD_EVENTS)('races $machine $eventValue from end to end', async (event) => {
    const race = beginRace({ event });
    expect(await race.verdict()).toMatchObject({ status: 'valid', flags: [], droppedPct: 0 });
    expect(race.phases()).toEqual([
      'connecting',
      'programming',
      'ready',
      'racing',
      'finishing',
      'ended',
    ]);
  });

  test('ends a warm-up that is under way, and records none of it', async () => {
    const race = beginRace({ elapsedSec: 100 });
    race.monitor.start();
    expect(await race.verdict()).toMatchObject({ status: 'valid', elapsedSec: 100 });
  });

  test('programs again when the athlete pulls before Ready', async () => {
    const race = beginRace({ elapsedSec: 100 });
    await race.reach('programming');
    await race.clock.advance(900);
    race.monitor.start();
    expect(await race.verdict()).toMatchObject({ status: 'valid', elapsedSec: 100 });
    expect(race.states).toContainEqual({ phase: 'programming', attempt: 2 });
  });

  test('explains a flywheel that never stops', async () => {
    const race = beginRace({ startAfterMs: 0 });
    expect(await race.problem()).toEqual({ cause: 'alreadyMoving' });
  });

  test('tries three times, then explains, when every program is rejected', async () => {
    const rejection = Uint8Array.of(0xf1, 0x99, 0x99, 0xf2);
    const race = beginRace({
      startAfterMs: null,
      tamper: withNotifications((char, bytes, deliver) =>
        deliver(char === CHAR.reply ? rejection : bytes),
      ),
    });
    expect(await race.problem()).toEqual({ cause: 'rejected' });
    expect(race.states.at(-2)).toEqual({ phase: 'programming', attempt: 3 });
  });

  test('explains a monitor that never replies', async () => {
    const race = beginRace({ tamper: withLink(() => ({ write: () => Promise.resolve() })) });
    expect(await race.problem()).toEqual({ cause: 'noReply' });
  });

  test('is not ready on an accepted program that loads nothing', async () => {
    const race = beginRace({
      startAfterMs: null,
      tamper: withNotifications((char, bytes, deliver) =>
        deliver(char === CHAR.status ? bytes.fill(0, 14, 17) : bytes),
      ),
    });
    expect(await race.problem()).toEqual({ cause: 'notConfirmed' });
    expect(race.phases()).not.toContain('ready');
  });

  test('programs again when Menu is pressed at Ready', async () => {
    const race = beginRace({ startAfterMs: 5000 });
    await race.reach('ready');
    race.monitor.quit();
    expect((await race.verdict()).status).toBe('valid');
    expect(race.phases().slice(1, 5)).toEqual(['programming', 'ready', 'programming', 'ready']);
  });

  test('warns at Ready that a monitor without a serial cannot pass', async () => {
    expect((await beginRace({ serial: null }).reach('ready')).cannotPass).toBe('noSerial');
  });

  test.each([
    ['connectFailed', 3],
    ['permissionDenied', 1],
    ['bluetoothOff', 1],
  ] as const)('reports %s after %i tries', async (failure, tries) => {
    let count = 0;
    const connect = () => (count++, Promise.reject(new TransportError(failure)));
    const race = beginRace({ tamper: (transport) => ({ ...transport, connect }) });
    expect(await race.problem()).toEqual({ cause: 'transport', failure });
    expect(count).toBe(tries);
  });

  test.each(['read', 'write', 'subscribe'])('gives up on a %s that hangs', async (operation) => {
    const race = beginRace({
      tamper: withLink(() => ({ [operation]: () => new Promise(() => {}) })),
    });
    expect(await race.problem()).toMatchObject({ cause: 'transport' });
  });

  test('recovers from a link lost at any moment before the start', async () => {
    for (let atMs = 0; atMs < 4500; atMs += 110) {
      const race = beginRace({ event: metres(100), startAfterMs: 6000 });
      await race.clock.advance(atMs);
      race.monitor.loseLink(300);
      expect((await race.verdict()).status, `lost at ${atMs} ms`).toBe('valid');
    }
  });

  test('can be left at any moment, with one last state and nothing still running', async () => {
    for (let atMs = 0; atMs < 36_000; atMs += atMs < 6000 ? 170 : 1300) {
      const race = beginRace({ event: metres(100) });
      await race.clock.advance(atMs);
      const hasStarted = race.phases().includes('racing');
      await race.session.leave();
      await race.end(hasStarted ? 'ended' : 'cancelled');
    }
  });
});

describe('the link', () => {
  test('counts down from the last frame, reconnects and programs nothing', async () => {
    const race = beginRace({ event: metres(2000), linkLosses: [{ atSec: 60, forSec: 6 }] });
    await race.reach('ready');
    const writes = race.writes();
    expect((await race.verdict()).status).toBe('valid');
    const countdown = race.states.flatMap((state) =>
      'link' in state && state.link.status === 'lost' ? [state.link.secondsLeft] : [],
    );
    expect([...new Set(countdown)].slice(0, 6)).toEqual([10, 9, 8, 7, 6, 5]);
    expect(race.writes()).toBe(writes);
  });

  test('keeps the samples of a piece whose link never returns', async () => {
    const race = beginRace({ linkLosses: [{ atSec: 60, forSec: 600 }] });
    const { piece, verdict } = await race.end('ended');
    expect(causesOf(verdict)).toEqual(['linkLost']);
    expect(piece.samples.at(-1)?.elapsedCs).toBeGreaterThan(5900);
  });

  test.each([0, 60])('lets a gap of exactly 10 s from %i s pass', async (atSec) => {
    const race = beginRace({ event: metres(2000), gaps: [{ atSec, forSec: 10 }] });
    expect((await race.verdict()).status).toBe('valid');
  });

  test('picks up a piece that was started while the link was down at Ready', async () => {
    const race = beginRace({ event: metres(2000), startAfterMs: null });
    await race.reach('ready');
    race.monitor.loseLink(4000);
    expect(race.state('ready').link.status).toBe('lost');
    race.monitor.start();
    expect((await race.verdict()).status).toBe('valid');
  });

  test('records no attempt when the link goes for good at Ready', async () => {
    const race = beginRace({ startAfterMs: null });
    await race.reach('ready');
    race.monitor.loseLink(60_000);
    expect(await race.problem()).toEqual({ cause: 'linkLost' });
  });

  test('waits at Ready for as long as the athlete likes', async () => {
    const race = beginRace({ startAfterMs: 600_000 });
    expect((await race.verdict()).status).toBe('valid');
  });

  test('finds a finish that happened while the link was down', async () => {
    const race = beginRace({
      event: metres(2000),
      elapsedSec: 420,
      linkLosses: [{ atSec: 417, forSec: 6 }],
    });
    const { piece, verdict } = await race.end('ended');
    expect(verdict).toMatchObject({ status: 'valid', elapsedSec: 420 });
    expect(piece.summary).toBeNull();
  });

  test('keeps a finish when the link goes right after it', async () => {
    const race = beginRace();
    await race.reach('finishing');
    race.monitor.loseLink(60_000);
    expect((await race.verdict()).status).toBe('valid');
  });

  test('decides nothing in the background, and decides soon after coming back', async () => {
    const race = beginRace();
    await race.reach('racing');
    race.session.setForeground(false);
    race.monitor.silence(600_000);
    await race.clock.advance(60_000);
    race.session.setForeground(true);
    expect(race.state('racing').link).toEqual({ status: 'lost', secondsLeft: 0 });
    await race.clock.advance(2500);
    expect(causesOf(race.state('ended').verdict)).toEqual(['linkLost']);
  });
});

describe('the piece', () => {
  test('shows live figures that agree with one another', async () => {
    const race = beginRace({ event: metres(2000), elapsedSec: 420, heartRate: true });
    await race.reach('racing');
    await race.clock.advance(105_000);
    const { live, link, cannotPass } = race.state('racing');
    expect(live.distanceM + live.remaining).toBeCloseTo(2000);
    expect(live.progress).toBeCloseTo(0.25, 1);
    expect(Math.abs(Number(live.paceSec) - 105)).toBeLessThan(2);
    expect(live.watts).toBeCloseTo(2.8 * (500 / Number(live.paceSec)) ** 3, -0.5);
    expect(Math.abs(Number(live.projected) - 420)).toBeLessThan(8);
    expect(live.heartRate).toBeGreaterThan(150);
    expect([link.status, cannotPass]).toEqual(['good', null]);
  });

  test('projects metres in a time piece, and shows no pace during a stop', async () => {
    const race = beginRace({ event: seconds(120), stops: [{ atSec: 30, forSec: 20 }] });
    await race.reach('racing');
    await race.clock.advance(20_000);
    expect(Math.abs(Number(race.state('racing').live.projected) - 498)).toBeLessThan(20);
    await race.clock.advance(25_000);
    expect(race.state('racing').live).toMatchObject({
      paceSec: null,
      watts: null,
      rate: null,
      projected: null,
    });
    expect((await race.verdict()).status).toBe('valid');
  });

  test('warns well before the finish that too many frames are gone', async () => {
    const race = beginRace({ event: seconds(600), dropShare: 0.12 });
    expect(causesOf(await race.verdict())).toEqual(['tooManyDropped']);
    const warned = race.states.find((state) => 'live' in state && state.cannotPass);
    expect(warned).toMatchObject({ cannotPass: 'tooManyDropped', link: { status: 'weak' } });
    expect(warned && 'live' in warned && warned.live.progress).toBeLessThan(0.6);
  });

  test('gives no warning for early losses that the rest of the piece makes up for', async () => {
    const race = beginRace({ event: metres(2000), gaps: [{ atSec: 15, forSec: 9 }] });
    expect((await race.verdict()).status).toBe('valid');
    expect(race.states.filter((state) => 'live' in state && state.cannotPass)).toEqual([]);
  });

  test('gives no warning when the frame that ends a 10 s gap is overtaken', async () => {
    let release = () => {};
    const race = beginRace({
      event: metres(2000),
      gaps: [{ atSec: 60, forSec: 10 }],
      periodMs: 200,
      tamper: withNotifications((char, bytes, deliver) => {
        const elapsedCs = char === CHAR.status ? statusFrame.decode(bytes)?.elapsedCs : null;
        if (elapsedCs === 7000) release = () => deliver(bytes);
        else deliver(bytes);
        if (elapsedCs && elapsedCs > 7000 && elapsedCs < 7030) release();
      }),
    });
    expect((await race.verdict()).status).toBe('valid');
    expect(race.states.filter((state) => 'live' in state && state.cannotPass)).toEqual([]);
  });

  test('warns of a gap that was too long while the app was in the background', async () => {
    const race = beginRace({ event: metres(2000), gaps: [{ atSec: 5, forSec: 12 }] });
    await race.reach('racing');
    race.session.setForeground(false);
    await race.clock.advance(20_000);
    expect(race.state('racing').cannotPass).toBe('gapTooLong');
    expect(causesOf(await race.verdict())).toEqual(['gapTooLong']);
  });

  test('finishes on state 12 when every state 10 frame was lost', async () => {
    const race = beginRace({
      elapsedSec: 100,
      tamper: withNotifications((char, bytes, deliver) => {
        if (char !== CHAR.status || statusFrame.decode(bytes)?.workoutState !== 10) deliver(bytes);
      }),
    });
    expect(await race.verdict()).toMatchObject({ status: 'valid', elapsedSec: 100 });
  });

  test('is incomplete when quit on the monitor, or left in the app', async () => {
    expect(causesOf(await beginRace({ quitAtSec: 30 }).verdict())).toEqual(['quit']);
    const race = beginRace();
    await race.reach('racing');
    await race.session.leave();
    expect(causesOf(await race.verdict())).toEqual(['left']);
  });

  test('counts when the athlete leaves during the wait for the summary', async () => {
    const race = beginRace();
    await race.reach('finishing');
    await race.session.leave();
    expect((await race.verdict()).status).toBe('valid');
  });

  test("survives the phone's clock being set back an hour", async () => {
    const race = beginRace({
      phoneClock: (clock) => ({
        now: () => clock.now() - (clock.now() > 40_000 ? 3_600_000 : 0),
        after: (delayMs, run) => clock.after(delayMs, run),
      }),
    });
    expect((await race.verdict()).status).toBe('valid');
  });

  test('recovered from any prefix of its recording, is valid exactly from the finish on', async () => {
    const event = metres(100);
    const race = beginRace({ event, startAfterMs: 20_000 });
    await race.reach('racing');
    const startedAt = race.clock.now();
    await race.reach('finishing');
    const finishedAfter = race.recording.findLastIndex(
      (line) => 'char' in line && line.char === CHAR.status,
    );
    const { piece } = await race.end('ended');
    expect(Math.abs(startOffsetMs(piece) - startedAt)).toBeLessThan(600);
    race.recording.forEach((_, index) => {
      const verdict = judgePiece(pieceOfRecording(race.recording.slice(0, index + 1)), event);
      expect(verdict.status).toBe(index >= finishedAfter ? 'valid' : 'invalid');
    });
  });
});
