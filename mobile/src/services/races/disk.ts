import AsyncStorage from '@react-native-async-storage/async-storage';
import { storedRaces } from '@/store/storedRaces';

const RETRY_AFTER_MS = 2000;
const FILLER_KEY = 'roomForRace';

/** What has not reached the disk yet, oldest first. Reads see it, so a failed write loses nothing. */
const unsaved = new Map<string, string>();
let saving: Promise<void> | null = null;

function reportFailing(isStorageFailing: boolean) {
  if (storedRaces.getState().isStorageFailing !== isStorageFailing) {
    storedRaces.setState({ isStorageFailing });
  }
}

/** Never skips an entry, so what a kill leaves behind is a recording without holes. */
async function saveInOrder() {
  for (let [next] = unsaved; next; [next] = unsaved) {
    const [key, value] = next;
    try {
      await AsyncStorage.setItem(key, value);
      if (unsaved.get(key) === value) unsaved.delete(key);
      reportFailing(false);
    } catch {
      reportFailing(true);
      await new Promise((resolve) => setTimeout(resolve, RETRY_AFTER_MS));
    }
  }
  reportFailing(false);
  saving = null;
}

export const disk = {
  write(key: string, value: string) {
    unsaved.set(key, value);
    saving ??= Promise.resolve().then(saveInOrder);
  },

  /** Resolves once every write so far has succeeded, however long that takes. */
  settled: () => saving ?? Promise.resolve(),

  read: async (key: string) => unsaved.get(key) ?? AsyncStorage.getItem(key),

  async keysUnder(prefix: string) {
    const keys = new Set([...unsaved.keys(), ...(await AsyncStorage.getAllKeys())]);
    return [...keys].filter((key) => key.startsWith(prefix));
  },

  async removeUnder(prefix: string) {
    for (const key of unsaved.keys()) if (key.startsWith(prefix)) unsaved.delete(key);
    const keys = await disk.keysUnder(prefix);
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },

  /** No platform says how much is free, so this writes that much and takes it away again. */
  async fits(characters: number) {
    const [written] = await Promise.allSettled([
      AsyncStorage.setItem(FILLER_KEY, '0'.repeat(characters)),
    ]);
    await disk.removeFiller();
    return written.status === 'fulfilled';
  },

  removeFiller: () => AsyncStorage.removeItem(FILLER_KEY),
};
