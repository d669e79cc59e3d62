import type { RaceEvent } from '../../race/event';
import { chunksOf, FrameReader } from '../csafe';
import { WORKOUT_STATE } from '../frames';
import { CHAR, type Characteristic } from '../gatt';
import { programOf } from '../program';
import type { Cancel, Scheduler } from '../scheduler';
import { broadcastOf, JUST_ROW, packetsOf, waitingDisplay, type Packet } from './broadcast';
import { interpret, type Request } from './firmware';
import type { Identity } from './identity';
import { DEFAULT_PERIOD_MS, type MonitorOptions } from './options';
import { seededRandom, type Random } from './random';

const REPLY_DELAY_MS = 120;
const SCREEN_DELAY_MS = 400;
const DEFAULT_START_AFTER_MS = 3000;
const JUST_ROW_SEC = 3600;

interface Radio {
  send: (char: Characteristic, bytes: Uint8Array) => void;
  onPieceStart: () => void;
}

/** The monitor itself: it obeys commands and runs its piece whether or not anyone listens. */
export class Ergometer {
  private display = waitingDisplay(JUST_ROW);
  private loaded: RaceEvent | null = null;
  private run: { packets: Packet[]; next: number; startedAt: number; parkedAtMs: number } | null =
    null;
  private cancelTick: Cancel | null = null;
  private cancelStart: Cancel | null = null;
  private framesAnswered = 0;
  private readonly reader = new FrameReader();
  private readonly random: Random;

  constructor(
    private readonly scheduler: Scheduler,
    private readonly identity: Identity,
    private readonly options: MonitorOptions,
    private readonly radio: Radio,
  ) {
    this.random = seededRandom(options.seed);
  }

  /** Timers run only while connected, so that an abandoned simulator holds nothing open. */
  wake() {
    this.sleep();
    this.tick();
  }

  sleep() {
    this.cancelTick?.();
    this.cancelTick = null;
  }

  write(chunk: Uint8Array) {
    for (const contents of this.reader.push(chunk)) {
      const { request, replyOf } = interpret(contents, this.identity.machine);
      const isRefused =
        request.kind === 'illegal' || (request.kind === 'program' && this.isRunning);
      const reply = replyOf(!isRefused, this.framesAnswered++);
      this.scheduler.after(REPLY_DELAY_MS, () => {
        for (const part of chunksOf(reply)) this.radio.send(CHAR.reply, part);
      });
      if (!isRefused) this.scheduler.after(SCREEN_DELAY_MS, () => this.obey(request));
    }
  }

  /** The first pull. With nothing loaded it begins Just Row. */
  start() {
    if (this.isRunning) return;
    const { identity, options, loaded } = this;
    const event = loaded ?? {
      machine: identity.machine,
      eventKind: 'time',
      eventValue: JUST_ROW_SEC,
    };
    const pieceOptions = loaded ? options : { seed: options.seed, startsJustRow: true };
    const { packets, parked, parkedAtMs } = broadcastOf(identity, event, pieceOptions, this.random);
    this.run = { packets, next: 0, startedAt: this.scheduler.now(), parkedAtMs };
    this.display = parked;
    this.loaded = null;
    if (loaded) this.radio.onPieceStart();
    if (this.cancelTick) this.wake();
  }

  /** The Menu button. */
  quit() {
    const wasRunning = this.isRunning;
    this.cancelStart?.();
    this.run = null;
    this.loaded = null;
    if (wasRunning) this.show({ ...this.display, workoutState: WORKOUT_STATE.terminated });
    this.display = waitingDisplay(JUST_ROW);
  }

  private get isRunning() {
    return this.run !== null && this.scheduler.now() - this.run.startedAt < this.run.parkedAtMs;
  }

  private obey(request: Request) {
    if (request.kind === 'terminate') this.quit();
    if (request.kind !== 'program') return;
    const { startAfterMs = DEFAULT_START_AFTER_MS } = this.options;
    this.cancelStart?.();
    this.loaded = request.event;
    this.display = waitingDisplay(programOf(request.event));
    if (startAfterMs !== null) {
      this.cancelStart = this.scheduler.after(startAfterMs, () => this.start());
    }
  }

  private show(display: typeof this.display) {
    for (const { char, bytes } of packetsOf(this.identity, display, 0))
      this.radio.send(char, bytes);
  }

  /** Sends all that has fallen due, so a late timer delays frames and loses none. */
  private tick() {
    const { run, scheduler } = this;
    const { periodMs = DEFAULT_PERIOD_MS } = this.options;
    const runMs = run ? scheduler.now() - run.startedAt : 0;
    const from = run?.next ?? 0;
    while (run && (run.packets[run.next]?.atMs ?? Infinity) <= runMs) run.next++;
    const untilNextMs = (run?.packets[run.next]?.atMs ?? Infinity) - runMs;
    this.cancelTick = scheduler.after(Math.min(periodMs, untilNextMs), () => this.tick());
    for (const { char, bytes } of run?.packets.slice(from, run.next) ?? []) {
      this.radio.send(char, bytes);
    }
    if (!this.isRunning) this.show(this.display);
  }
}
