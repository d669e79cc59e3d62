import { expect } from 'vitest';
import type { Characteristic } from '../../src/monitor/gatt';
import type { RaceState } from '../../src/monitor/raceState';
import { pieceOfRecording } from '../../src/monitor/recorder';
import { parseRecording, writeRecording, type RecordingEvent } from '../../src/monitor/recording';
import type { Scheduler } from '../../src/monitor/scheduler';
import { startRaceSession } from '../../src/monitor/session';
import type { MonitorOptions } from '../../src/monitor/simulator/options';
import { createSimulatedMonitor } from '../../src/monitor/simulator/simulatedMonitor';
import type { MonitorLink, MonitorTransport } from '../../src/monitor/transport';
import type { RaceEvent } from '../../src/race/event';
import type { Verdict } from '../../src/race/verdict';
import { metres } from './events';
import { ManualScheduler } from './manualScheduler';

const TWO_HOURS_MS = 7_200_000;
const LAST_PHASES = ['ended', 'failed', 'cancelled'];

type Deliver = (bytes: Uint8Array) => void;
type Tamper = (transport: MonitorTransport) => MonitorTransport;

export const withLink =
  (change: (link: MonitorLink) => Partial<MonitorLink>): Tamper =>
  (transport) => ({
    ...transport,
    async connect(id, onLost) {
      const link = await transport.connect(id, onLost);
      return { ...link, ...change(link) };
    },
  });

/** Puts a test between the monitor's notifications and the session. */
export const withNotifications = (
  relay: (char: Characteristic, bytes: Uint8Array, deliver: Deliver) => void,
) =>
  withLink((link) => ({
    subscribe: (char, deliver) => link.subscribe(char, (bytes) => relay(char, bytes, deliver)),
  }));

interface RaceSetup extends Partial<MonitorOptions> {
  event?: RaceEvent;
  name?: string | null;
  tamper?: Tamper;
  /** The clock that the phone sees, where it differs from the monitor's. */
  phoneClock?: (clock: Scheduler) => Scheduler;
}

/** A session against the simulated monitor, on a clock that the test moves. */
export function beginRace({
  event = metres(500),
  name,
  tamper,
  phoneClock,
  ...options
}: RaceSetup = {}) {
  const clock = new ManualScheduler();
  const monitor = createSimulatedMonitor(clock, { machine: event.machine, seed: 1, ...options });
  const states: RaceState[] = [];
  const recording: RecordingEvent[] = [];
  const session = startRaceSession({
    transport: tamper?.(monitor.transport) ?? monitor.transport,
    monitor: { id: monitor.found.id, name: name === undefined ? monitor.found.name : name },
    event,
    scheduler: phoneClock?.(clock) ?? clock,
    onState: (state) => states.push(state),
    onRecord: (line) => recording.push(line),
  });

  /** The present state, which must be in that phase. */
  function state<Phase extends RaceState['phase']>(phase: Phase) {
    expect(states.at(-1)?.phase).toBe(phase);
    return states.at(-1) as RaceState & { phase: Phase };
  }

  async function reach<Phase extends RaceState['phase']>(phase: Phase) {
    await clock.advance(TWO_HOURS_MS, () =>
      [phase, ...LAST_PHASES].includes(states.at(-1)?.phase ?? ''),
    );
    return state(phase);
  }

  /** Runs to a last state, and holds every race to the promises that all of them share. */
  async function end<Phase extends 'ended' | 'failed' | 'cancelled'>(phase: Phase) {
    const last = await reach(phase);
    await clock.advance(120_000);
    expect(states.filter((each) => LAST_PHASES.includes(each.phase))).toHaveLength(1);
    expect(states.at(-1)).toBe(last);
    expect(clock.pendingTimers).toBe(0);
    const replayed = pieceOfRecording(parseRecording(writeRecording(recording)));
    if ('piece' in last) expect(replayed).toEqual(last.piece);
    else expect(replayed.samples).toEqual([]);
    return last;
  }

  return {
    clock,
    monitor,
    session,
    states,
    recording,
    state,
    reach,
    end,
    phases: () => states.map(({ phase }) => phase).filter((phase, i, all) => phase !== all[i - 1]),
    verdict: async () => (await end('ended')).verdict,
    problem: async () => (await end('failed')).problem,
    writes: () => recording.filter(({ kind }) => kind === 'write').length,
  };
}

export const causesOf = ({ checks }: Verdict) => checks.flatMap(({ cause }) => cause ?? []);
