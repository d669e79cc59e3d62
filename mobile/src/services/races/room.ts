import type { RaceEvent } from '@erg/core/race/event';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { storedRaces } from '@/store/storedRaces';
import { discardRace, loadRaces } from './library';

const PROBE_KEY = 'roomForRace';
const MAX_SPARE_RACES = 30;

// A monitor at 10 Hz, five times its usual rate, which leaves a slow or a late start some slack.
const CHARACTERS_PER_SECOND = 450;
const SLOW_METRES_PER_SECOND = 3;
const MIN_CHARACTERS = 200_000;
// Android cannot read back an entry of 2 MB.
const MAX_CHARACTERS = 1_800_000;

function charactersFor({ eventKind, eventValue }: RaceEvent) {
  const seconds = eventKind === 'time' ? eventValue : eventValue / SLOW_METRES_PER_SECOND;
  return Math.min(MAX_CHARACTERS, MIN_CHARACTERS + Math.round(seconds * CHARACTERS_PER_SECOND));
}

/** No platform says how much is free, so this writes that much and takes it away again. */
async function fits(characters: number) {
  const [written] = await Promise.allSettled([
    AsyncStorage.setItem(PROBE_KEY, '0'.repeat(characters)),
  ]);
  await AsyncStorage.removeItem(PROBE_KEY);
  return written.status === 'fulfilled';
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
  while (spare.length > MAX_SPARE_RACES || !(await fits(charactersFor(event)))) {
    const oldest = spare.pop();
    if (!oldest) return false;
    await discardRace(oldest);
  }
  return true;
}
