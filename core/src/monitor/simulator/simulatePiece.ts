import type { RaceEvent } from '../../race/event';
import { programOf } from '../program';
import { pieceOfRecording } from '../recorder';
import { trafficEvent, type RecordingEvent } from '../recording';
import { broadcastOf, packetsOf, waitingDisplay, type Packet } from './broadcast';
import { identityOf } from './identity';
import type { PieceOptions } from './options';
import { seededRandom } from './random';

const READY_AT_MS = 2000;
const START_AT_MS = 5000;

/** What the app would record of a piece on a monitor that is already programmed, made at once. */
export function simulateRecording(event: RaceEvent, options: PieceOptions): RecordingEvent[] {
  const identity = identityOf(event.machine, options);
  const { packets, parked, parkedAtMs } = broadcastOf(
    identity,
    event,
    options,
    seededRandom(options.seed),
  );
  const waiting = packetsOf(identity, waitingDisplay(programOf(event)), READY_AT_MS - START_AT_MS);
  const notified = ({ atMs, char, bytes }: Packet) =>
    trafficEvent(START_AT_MS + atMs, 'notify', char, bytes);
  return [
    { t: 0, kind: 'device', name: identity.name },
    ...[...identity.values].map(([char, bytes]) => trafficEvent(0, 'read', char, bytes)),
    ...[...waiting, ...packets, ...packetsOf(identity, parked, parkedAtMs)]
      .sort((a, b) => a.atMs - b.atMs)
      .map(notified),
  ];
}

/** A piece for tests and the demo, made from real frames by the real recorder. */
export const simulatePiece = (event: RaceEvent, options: PieceOptions) =>
  pieceOfRecording(simulateRecording(event, options));
