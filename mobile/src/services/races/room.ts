import type { RaceEvent } from '@erg/core/race/event';
import { storedRaces } from '@/store/storedRaces';
import { disk } from './disk';
import { discardRace, loadRaces } from './library';

const MAX_SPARE_RACES = 30;

// A monitor at 10 Hz takes about 250. The usual 2 Hz leaves slack for a slow piece or a late start.
const CHARACTERS_PER_SECOND = 350;
const SLOW_METRES_PER_SECOND = 3;
const MIN_CHARACTERS = 200_000;
// Android cannot read back an entry of 2 MB.
const MAX_CHARACTERS = 1_800_000;

function charactersFor({ eventKind, eventValue }: RaceEvent) {
  const seconds = eventKind === 'time' ? eventValue : eventValue / SLOW_METRES_PER_SECOND;
  return Math.min(MAX_CHARACTERS, MIN_CHARACTERS + Math.round(seconds * CHARACTERS_PER_SECOND));
}

/**
 * Says whether a recording of the event fits, after dropping the oldest races that it must.
 * Only practice and what the server has are dropped: any other race is the only copy.
 */
export async function makeRoomFor(event: RaceEvent) {
  await loadRaces();
  const spare = storedRaces
    .getState()
    .races.filter(({ upload }) => upload.status === 'uploaded' || upload.status === 'practice');
  while (spare.length > MAX_SPARE_RACES || !(await disk.fits(charactersFor(event)))) {
    const oldest = spare.pop();
    if (!oldest) return false;
    await discardRace(oldest);
  }
  return true;
}
