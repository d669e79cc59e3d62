import { accelerated } from '@erg/core/monitor/scheduler';
import { createSimulatedMonitor } from '@erg/core/monitor/simulator/simulatedMonitor';
import type { FoundMonitor } from '@erg/core/monitor/transport';
import type { RaceEvent } from '@erg/core/race/event';
import { bluetooth } from '../bluetooth/transport';
import { phoneClock } from './phoneClock';

export interface Simulation {
  watts: number;
  runsFast: boolean;
  dropsPackets: boolean;
  losesLink: boolean;
}

export type MonitorChoice = { found: FoundMonitor } | { simulation: Simulation };

export const FAST_FACTOR = 20;
export const DROPPED_SHARE = 0.08;
const START_AFTER_MS = 4000;
// Early enough for the shortest piece, and too long for it to go on.
const LINK_LOSS = { atSec: 8, forSec: 60 };

/** What a race session needs to reach the chosen monitor. */
export function reach(choice: MonitorChoice, { machine }: RaceEvent) {
  if ('found' in choice) {
    return { transport: bluetooth, monitor: choice.found, scheduler: phoneClock() };
  }
  const { watts, runsFast, dropsPackets, losesLink } = choice.simulation;
  const factor = runsFast ? FAST_FACTOR : 1;
  const scheduler = accelerated(phoneClock(), factor);
  const { transport, found } = createSimulatedMonitor(scheduler, {
    machine,
    // The server refuses a stream that it has had before.
    seed: Math.floor(Math.random() * 2 ** 31),
    watts,
    heartRate: true,
    startAfterMs: START_AFTER_MS * (runsFast ? factor / 2 : 1),
    dropShare: dropsPackets ? DROPPED_SHARE : 0,
    linkLosses: losesLink ? [LINK_LOSS] : [],
  });
  return { transport, monitor: found, scheduler };
}
