import type { RecordingEvent } from '@erg/core/monitor/recording';
import { writeChunk, type RaceKey } from './files';

/** The most that a kill can take from the end of an unfinished piece. */
const CHUNK_MS = 5000;

/** Stores a recording as it grows. Each event is written once, so a frame's cost never rises. */
export function chunkWriter(race: RaceKey) {
  let events: RecordingEvent[] = [];
  let index = 0;
  function flush() {
    if (events.length > 0) writeChunk(race, index++, events);
    events = [];
  }
  function add(event: RecordingEvent) {
    events.push(event);
    const isDue = event.t - (events[0] ?? event).t >= CHUNK_MS;
    if (isDue || event.kind === 'disconnect') flush();
  }
  return { add, flush };
}
