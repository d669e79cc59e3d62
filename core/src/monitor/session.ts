import type { RaceEvent } from '../race/event';
import { judgePiece } from '../race/judge';
import { Connection } from './connection';
import type { Status } from './frames';
import { CHAR } from './gatt';
import { panelOf } from './live';
import type { RaceState, SetupProblem } from './raceState';
import { Recorder, SUMMARY_WAIT_MS } from './recorder';
import { trafficEvent, type RecordingEvent } from './recording';
import { forwardOnly, pause, type Cancel, type Scheduler } from './scheduler';
import { confirms, loadWorkout, readIdentity, requireMachine, SetupError } from './setup';
import { TransportError, type FoundMonitor, type MonitorTransport } from './transport';
import { Watchdog } from './watchdog';

const CONNECT_ATTEMPTS = 3;
const RETRY_PAUSE_MS = 500;
/** After this many, the workout is gone from the monitor: someone pressed Menu. */
const UNCONFIRMED_FRAMES = 3;
const PASSING_FAILURES = ['connectFailed', 'disconnected', 'operationFailed'];

interface RaceSessionOptions {
  transport: MonitorTransport;
  monitor: Pick<FoundMonitor, 'id' | 'name'>;
  event: RaceEvent;
  scheduler: Scheduler;
  onState: (state: RaceState) => void;
  /** Everything to store, each event before the state that it causes. */
  onRecord: (event: RecordingEvent) => void;
}

interface RaceSession {
  /** Cancels before the start and ends the piece after it. Resolves once an open link is shut. */
  leave(): Promise<void>;
  /** In the background the countdown decides nothing, since frames may only be held up. */
  setForeground(isForeground: boolean): void;
}

type Marker = Exclude<RecordingEvent['kind'], 'device' | 'read' | 'write' | 'notify'>;

class Session implements RaceSession {
  private readonly recorder = new Recorder();
  private readonly scheduler: Scheduler;
  private readonly watchdog: Watchdog;
  private connection: Connection | null = null;
  private cancelSummaryWait: Cancel | null = null;
  private unconfirmedFrames = 0;
  private isOver = false;

  constructor(private readonly options: RaceSessionOptions) {
    this.scheduler = forwardOnly(options.scheduler);
    this.watchdog = new Watchdog(this.scheduler, {
      onCountdown: () => this.advance(),
      onExpired: () => this.stop('linkLost', { phase: 'failed', problem: { cause: 'linkLost' } }),
    });
    this.record({ t: 0, kind: 'device', name: options.monitor.name });
    this.mark('programming');
    void this.stayConnected();
  }

  async leave() {
    this.stop('left', { phase: 'cancelled' });
    await this.connection?.close();
  }

  setForeground(isForeground: boolean) {
    this.watchdog.setForeground(isForeground);
  }

  private get isProgrammed() {
    return this.recorder.stage !== 'programming';
  }

  /** Once the workout is loaded, only the watchdog gives up, and a new link programs nothing. */
  private async stayConnected() {
    for (let failures = 1; !this.isOver; failures++) {
      const connection = this.newConnection();
      try {
        await this.use(connection, () => (failures = 0));
      } catch (error) {
        const problem = problemOf(error);
        const mayPass = problem.cause === 'transport' && PASSING_FAILURES.includes(problem.failure);
        const mayRetry = this.isProgrammed || (mayPass && failures < CONNECT_ATTEMPTS);
        if (!mayRetry) this.finish({ phase: 'failed', problem });
      }
      await connection.close();
      // Timers can stand still in the background, so a link that worked is retried at once.
      if (!this.isOver && !(this.isProgrammed && connection.status)) {
        await pause(this.scheduler, RETRY_PAUSE_MS);
      }
    }
  }

  private async use(connection: Connection, onReady: () => void) {
    const { transport, monitor, event } = this.options;
    if (!this.isProgrammed) this.show({ phase: 'connecting' });
    await connection.open(transport, monitor.id);
    if (!this.isProgrammed) await readIdentity(connection);
    await connection.subscribe();
    if (!this.isProgrammed) await requireMachine(connection, this.recorder, event);
    while (!this.isOver) {
      await connection.until(() => !this.isProgrammed);
      await loadWorkout(connection, event, (attempt) =>
        this.show({ phase: 'programming', attempt }),
      );
      if (this.isOver) return;
      onReady();
      this.mark('ready');
      this.watchdog.start();
      this.advance();
    }
  }

  private newConnection() {
    this.connection = new Connection(this.scheduler, {
      onTraffic: (kind, char, bytes) => {
        this.record(trafficEvent(this.now(), kind, char, bytes));
        if (char !== CHAR.status) this.advance();
      },
      onStatus: (status) => this.takeStatus(status),
      onLost: () => {
        this.mark('disconnect');
        this.watchdog.heardDisconnect();
        this.advance();
      },
    });
    return this.connection;
  }

  private takeStatus(status: Status) {
    const isBeforeStart = this.recorder.stage === 'armed';
    this.watchdog.heardFrame({ isBeforeStart });
    const isUnconfirmed = isBeforeStart && !confirms(status, this.options.event);
    this.unconfirmedFrames = isUnconfirmed ? this.unconfirmedFrames + 1 : 0;
    if (this.unconfirmedFrames === UNCONFIRMED_FRAMES) {
      this.watchdog.stop();
      this.mark('programming');
    }
    this.advance();
  }

  /** Follows the recorder, which alone decides where the piece stands. */
  private advance() {
    const { recorder, watchdog } = this;
    const { event } = this.options;
    const { stage } = recorder;
    if (this.isOver || stage === 'unzeroed' || stage === 'programming') return;
    if (stage === 'over') return this.endPiece();
    if (stage === 'finishing') {
      watchdog.stop();
      this.cancelSummaryWait ??= this.scheduler.after(SUMMARY_WAIT_MS, () => this.endPiece());
    }
    const secondsLeft = stage === 'finishing' ? null : watchdog.secondsLeft;
    const phase = stage === 'armed' ? 'ready' : stage;
    this.show({ phase, ...panelOf(recorder, event, secondsLeft) });
  }

  private stop(marker: Marker, beforeTheStart: RaceState) {
    this.mark(marker);
    if (this.recorder.log.latest) this.endPiece();
    else this.finish(beforeTheStart);
  }

  private endPiece() {
    if (this.isOver) return;
    const piece = this.recorder.piece();
    this.finish({ phase: 'ended', piece, verdict: judgePiece(piece, this.options.event) });
  }

  private finish(state: RaceState) {
    if (this.isOver) return;
    this.isOver = true;
    this.watchdog.stop();
    this.cancelSummaryWait?.();
    void this.connection?.close();
    this.options.onState(state);
  }

  private show(state: RaceState) {
    if (!this.isOver) this.options.onState(state);
  }

  private mark(kind: Marker) {
    this.record({ t: this.now(), kind });
  }

  private record(event: RecordingEvent) {
    if (this.isOver) return;
    this.recorder.push(event);
    this.options.onRecord(event);
  }

  private now() {
    return Math.round(this.scheduler.now());
  }
}

function problemOf(error: unknown): SetupProblem {
  if (error instanceof SetupError) return error.problem;
  const failure = error instanceof TransportError ? error.failure : 'operationFailed';
  return { cause: 'transport', failure };
}

/** Connects, programs the event and records one attempt at it. */
export const startRaceSession = (options: RaceSessionOptions): RaceSession => new Session(options);
