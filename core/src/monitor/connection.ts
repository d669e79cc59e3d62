import { answers, requestOf } from './commands';
import { chunksOf, decodeReply, FrameReader, type Command, type Reply } from './csafe';
import { statusFrame, type Status } from './frames';
import { CHAR, type Characteristic } from './gatt';
import type { Scheduler } from './scheduler';
import { TransportError, type MonitorLink, type MonitorTransport } from './transport';

const CONNECT_TIMEOUT_MS = 12_000;
const OPERATION_TIMEOUT_MS = 5000;
/** Replies have taken 1.8 s when queued behind the subscriptions. */
const REPLY_TIMEOUT_MS = 3000;

/** Status first: after a reconnection, the countdown runs until it arrives. */
const SUBSCRIPTIONS = [CHAR.status, CHAR.effort, CHAR.summary, CHAR.reply];

interface Listener {
  onTraffic: (kind: 'read' | 'write' | 'notify', char: Characteristic, bytes: Uint8Array) => void;
  onStatus: (status: Status) => void;
  /** Called at most once, and only for a link that was up. */
  onLost: () => void;
}

/**
 * One attempt at a link, used by one caller that awaits each step. No step can hang, and once the
 * link is lost or closed every step throws and nothing more is reported.
 */
export class Connection {
  /** The last status frame to arrive, or null before the first. */
  status: Status | null = null;
  private link: MonitorLink | null = null;
  private released: Promise<void> = Promise.resolve();
  private isDown = false;
  private recheck: (() => void) | null = null;
  private replies: Reply[] = [];
  private readonly reader = new FrameReader();

  constructor(
    private readonly scheduler: Scheduler,
    private readonly listener: Listener,
  ) {}

  async open(transport: MonitorTransport, monitorId: string) {
    const connecting = transport.connect(monitorId, () => this.lose());
    const adopted = connecting.then(async (link) => {
      if (this.isDown) await link.close();
      else this.link = link;
    });
    await this.within(CONNECT_TIMEOUT_MS, 'connectFailed', adopted);
  }

  async read(char: Characteristic) {
    this.listener.onTraffic('read', char, await this.operate((link) => link.read(char)));
  }

  async subscribe() {
    for (const char of SUBSCRIPTIONS) {
      await this.operate((link) => link.subscribe(char, (bytes) => this.take(char, bytes)));
    }
  }

  /** Resolves to null when no whole reply comes in time. */
  async request(settings: readonly Command[]) {
    this.replies = [];
    for (const chunk of chunksOf(requestOf(settings))) {
      this.listener.onTraffic('write', CHAR.command, chunk);
      await this.operate((link) => link.write(CHAR.command, chunk));
    }
    const reply = () => this.replies.find((each) => answers(each, settings));
    await this.until(() => reply() !== undefined, REPLY_TIMEOUT_MS);
    return reply() ?? null;
  }

  /** Looks again after every notification. Resolves to false when the time runs out. */
  until(isMet: () => boolean, timeoutMs?: number) {
    return new Promise<boolean>((resolve, reject) => {
      const stop = () => {
        cancelTimeout?.();
        this.recheck = null;
      };
      const giveUp = () => {
        stop();
        resolve(false);
      };
      const cancelTimeout =
        timeoutMs === undefined ? undefined : this.scheduler.after(timeoutMs, giveUp);
      this.recheck = () => {
        if (!this.isDown && !isMet()) return;
        stop();
        if (this.isDown) reject(new TransportError('disconnected'));
        else resolve(true);
      };
      this.recheck();
    });
  }

  /** Resolves once the monitor is free for another connection. */
  close() {
    this.isDown = true;
    this.recheck?.();
    if (this.link) this.released = this.link.close();
    this.link = null;
    return this.released;
  }

  private lose() {
    if (this.link) this.listener.onLost();
    void this.close();
  }

  private take(char: Characteristic, bytes: Uint8Array) {
    if (this.isDown) return;
    this.listener.onTraffic('notify', char, bytes);
    if (char === CHAR.reply) this.replies.push(...this.reader.push(bytes).map(decodeReply));
    const status = char === CHAR.status ? statusFrame.decode(bytes) : null;
    if (status) {
      this.status = status;
      this.listener.onStatus(status);
    }
    this.recheck?.();
  }

  private async operate<T>(operation: (link: MonitorLink) => Promise<T>) {
    if (!this.link) throw new TransportError('disconnected');
    return this.within(OPERATION_TIMEOUT_MS, 'operationFailed', operation(this.link));
  }

  private async within<T>(timeoutMs: number, failure: TransportError['failure'], work: Promise<T>) {
    let isSettled = false;
    const settle = () => {
      isSettled = true;
      this.recheck?.();
    };
    work.then(settle, settle);
    if (await this.until(() => isSettled, timeoutMs)) return work;
    // Another operation on this link would overlap the one that hangs.
    this.lose();
    throw new TransportError(failure);
  }
}
