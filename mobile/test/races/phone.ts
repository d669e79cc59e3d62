import { gunzipSync } from 'node:zlib';
import { judgePiece } from '@erg/core/race/judge';
import { packedPieceSchema, unpackPiece } from '@erg/core/race/packedPiece';
import type { RacePurpose } from '@/lib/storedRace';
import { freezeTime, passSeconds } from '../support/fakeTime';

export const event = { machine: 'row', eventKind: 'distance', eventValue: 100 } as const;

export const challenge = (challengeId = 'challenge-1'): RacePurpose => ({
  event,
  ladder: { ...event, id: 'ladder-1', gym: null, type: 'ptw', scoreUnit: 'wkg' },
  challengeId,
  raceBy: '2027-03-08T09:00:00.000Z',
});

export const practice: RacePurpose = { event, ladder: null, challengeId: null, raceBy: null };

/** The simulated piece starts 5 s after connecting, and is over, summary and all, by this time. */
export const RACE_SECONDS = 35;

/** `lostReply` and `kill` come after the step has taken effect, `failure` instead of it. */
export type Fault = 'failure' | 'lostReply' | 'kill';
type Answer = (signal: AbortSignal) => Promise<Response>;

// Loading these afresh for each launch would be most of the time, and they hold no race.
const SHARED = ['react-native', 'react', 'zod', 'date-fns', 'expo-auth-session', 'expo-keep-awake'];
for (const name of [...SHARED, '@/lib/i18n', '@/services/bluetooth/transport']) {
  const loaded = require(name);
  jest.doMock(name, () => loaded);
}

export const toasts: string[] = [];
const note = (message: string) => toasts.push(message);
jest.doMock('@/lib/toast', () => ({ toast: { done: note, failed: note, news: note } }));

function loadApp() {
  const load = <Module>(name: string): Module => require(name);
  return {
    ...load<typeof import('@/services/races/runner')>('@/services/races/runner'),
    ...load<typeof import('@/services/races/library')>('@/services/races/library'),
    ...load<typeof import('@/services/races/files')>('@/services/races/files'),
    ...load<typeof import('@/services/races/chunkWriter')>('@/services/races/chunkWriter'),
    ...load<typeof import('@/services/races/room')>('@/services/races/room'),
    ...load<typeof import('@/services/races/uploadQueue')>('@/services/races/uploadQueue'),
    ...load<typeof import('@/services/races/discardRacesOf')>('@/services/races/discardRacesOf'),
    ...load<typeof import('@/services/auth/credentials')>('@/services/auth/credentials'),
    ...load<typeof import('@/store/session')>('@/store/session'),
    ...load<typeof import('@/store/storedRaces')>('@/store/storedRaces'),
    ...load<typeof import('@/store/runningRace')>('@/store/runningRace'),
    ...load<typeof import('@/store/uploads')>('@/store/uploads'),
    ...load<typeof import('@tanstack/react-query')>('@tanstack/react-query'),
  };
}

/** A disk and a server that outlive the app, which can be launched, interrupted and killed. */
export class Phone {
  readonly disk = new Map<string, string>();
  capacity = Infinity;
  /** Every storage and network step so far. */
  readonly steps: string[] = [];
  faultAt: (step: string, index: number) => Fault | null = () => null;
  /** Answers in place of the server while set. */
  answer: ((id: string) => Answer | null) | null = null;
  readonly requests: { id: string; token: string | null }[] = [];
  readonly results = new Map<string, ReturnType<typeof judgePiece> & { startedAtMs: number }>();
  /** Called at the moment of a kill. */
  onKill: () => void = () => undefined;
  onWrite: (value: string) => void = () => undefined;
  private life = { isAlive: false };

  constructor() {
    freezeTime();
    toasts.length = 0;
    jest.spyOn(Math, 'random').mockReturnValue(0.5);
    jest.spyOn(AbortSignal, 'timeout').mockImplementation((ms) => {
      const controller = new AbortController();
      setTimeout(() => controller.abort(), ms);
      return controller.signal;
    });
  }

  get used() {
    return [...this.disk].reduce((sum, [key, value]) => sum + key.length + value.length, 0);
  }

  kill() {
    if (this.life.isAlive) this.onKill();
    this.life.isAlive = false;
    jest.clearAllTimers();
  }

  async launch(accountId = 'ada') {
    this.kill();
    const life = (this.life = { isAlive: true });
    jest.resetModules();
    jest.doMock('@react-native-async-storage/async-storage', () => this.storage(life));
    globalThis.fetch = (input, init) =>
      this.step(life, 'upload', () => this.serve(new Request(input, init)));
    const app = loadApp();
    let stopUploading: (() => void) | undefined;
    app.useSession.subscribe(({ status }) => {
      stopUploading?.();
      stopUploading = status === 'signedIn' ? app.keepUploading() : undefined;
    });

    async function signIn(id: string, isDemo = true) {
      await app.keepCredentials({ accountId: id, accessToken: id, deviceToken: id, isDemo });
      app.useSession.setState({ status: 'signedIn', accountId: id, isDemo }, true);
      await passSeconds(0.1);
    }
    function start(purpose = challenge()) {
      const simulation = { watts: 250, runsFast: false, dropsPackets: false, losesLink: false };
      app.startRace(purpose, { simulation });
      return app.runningRace.getState().race?.resultId ?? '';
    }
    async function race(purpose = challenge()) {
      const id = start(purpose);
      await passSeconds(RACE_SECONDS);
      return id;
    }
    await signIn(accountId);
    return { ...app, signIn, start, race, races: () => app.storedRaces.getState().races };
  }

  private async step<T>(life: Phone['life'], name: string, effect: () => T | Promise<T>) {
    const forever = new Promise<never>(() => undefined);
    if (!life.isAlive) return forever;
    const fault = this.faultAt(name, this.steps.push(name) - 1);
    if (fault === 'failure') throw new Error(`${name} failed`);
    const result = await effect();
    if (fault === 'lostReply') throw new Error(`The reply to ${name} was lost`);
    if (fault === 'kill') this.kill();
    return life.isAlive ? result : forever;
  }

  private storage(life: Phone['life']) {
    const { disk } = this;
    const remove = (keys: string[]) =>
      this.step(life, 'remove', () => keys.forEach((key) => disk.delete(key)));
    return {
      getAllKeys: () => this.step(life, 'list', () => [...disk.keys()]),
      getItem: (key: string) => this.step(life, `read ${key}`, () => disk.get(key) ?? null),
      setItem: (key: string, value: string) =>
        this.step(life, `write ${key}`, () => {
          this.onWrite(value);
          const growth = value.length - (disk.get(key)?.length ?? -key.length);
          if (this.used + growth > this.capacity) throw new Error('database or disk is full');
          disk.set(key, value);
        }),
      removeItem: (key: string) => remove([key]),
      multiRemove: remove,
    };
  }

  /** Like the real server, it judges a piece itself and keeps its first answer for an id. */
  private async serve(request: Request) {
    const id = request.url.split('/').at(-1) ?? '';
    this.requests.push({ id, token: request.headers.get('authorization') });
    const override = this.answer?.(id);
    if (override) return override(request.signal);
    const { piece, startedAtMs } = JSON.parse(gunzipSync(await request.arrayBuffer()).toString());
    const verdict = judgePiece(unpackPiece(packedPieceSchema.parse(piece)), event);
    if (!this.results.has(id)) this.results.set(id, { ...verdict, startedAtMs });
    return Response.json({ ...this.results.get(id), id, invalidReason: null, score: 3.21 });
  }
}

export const offline: Answer = () => Promise.reject(new TypeError('Network request failed'));

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});
