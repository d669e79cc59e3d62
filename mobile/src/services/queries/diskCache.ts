import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  persistQueryClient,
  persistQueryClientSave,
  type PersistedClient,
  type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import { z } from 'zod';
import { CACHE_LIFE_MS, queryClient } from './queryClient';

const KEY = 'reads';

// Raise it when an answer changes shape: the copies are then dropped and read again.
const CACHE_VERSION = 1;

// Android gives an app about 6 MB of this storage, and races come first.
const MAX_CHARACTERS = 700_000;
const MAX_PAGES = 6;

type StoredRead = PersistedClient['clientState']['queries'][number];

export const isTooOld = ({ state }: Pick<StoredRead, 'state'>) =>
  state.data !== undefined && Date.now() - state.dataUpdatedAt >= CACHE_LIFE_MS;

const pagedSchema = z.object({ pages: z.array(z.unknown()), pageParams: z.array(z.unknown()) });

function trimmed(read: StoredRead): StoredRead {
  const paged = pagedSchema.safeParse(read.state.data).data;
  const data = paged
    ? { pages: paged.pages.slice(0, MAX_PAGES), pageParams: paged.pageParams.slice(0, MAX_PAGES) }
    : read.state.data;
  // A failed refresh leaves the earlier answer good.
  const outcome = { status: 'success', error: null, fetchFailureReason: null } as const;
  return { ...read, state: { ...read.state, ...outcome, data } };
}

function newestThatFit(reads: StoredRead[]) {
  let room = MAX_CHARACTERS;
  return reads
    .map(trimmed)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((read) => (room -= JSON.stringify(read).length) >= 0);
}

const withReads = (client: PersistedClient, pick: (reads: StoredRead[]) => StoredRead[]) => ({
  ...client,
  clientState: { mutations: [], queries: pick(client.clientState.queries) },
});

/** A challenge lists the athlete's own pieces, whose watts ÷ W/kg is their weight. */
const withoutAttempts = (key: string, value: unknown) => (key === 'myResults' ? [] : value);

let stopSaving: (() => void) | undefined;

/** Brings back this account's copies, and keeps saving them until `clearReads`. */
export async function restoreReads(accountId: string) {
  stopSaving?.();
  let isOpen = true;
  const options: PersistQueryClientOptions = {
    queryClient,
    buster: `${CACHE_VERSION}:${accountId}`,
    maxAge: CACHE_LIFE_MS,
    hydrateOptions: { defaultOptions: { queries: { gcTime: CACHE_LIFE_MS } } },
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) => !!meta?.isKeptOnDisk && state.data !== undefined,
    },
    persister: createAsyncStoragePersister({
      key: KEY,
      storage: {
        getItem: (key) => AsyncStorage.getItem(key),
        removeItem: (key) => AsyncStorage.removeItem(key),
        // Saves are throttled, so one can come after sign-out.
        setItem: (key, value) => isOpen && AsyncStorage.setItem(key, value),
      },
      serialize: (client) => JSON.stringify(withReads(client, newestThatFit), withoutAttempts),
      deserialize: (text) =>
        withReads(JSON.parse(text) as PersistedClient, (reads) =>
          reads.filter((read) => !isTooOld(read)),
        ),
    }),
  };
  const [unsubscribe, restored] = persistQueryClient(options);
  stopSaving = () => {
    isOpen = false;
    unsubscribe();
  };
  // An unreadable cache is discarded by the library, and the app starts without it.
  await Promise.allSettled([restored]);
  // Takes the copies that were too old to restore off the disk as well.
  void persistQueryClientSave(options);
}

export async function clearReads() {
  stopSaving?.();
  queryClient.clear();
  await AsyncStorage.removeItem(KEY);
}
