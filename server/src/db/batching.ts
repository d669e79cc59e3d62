import { setImmediate as nextTurn } from 'node:timers/promises';

/**
 * Lets callers in one turn of the event loop share a query: each adds a key to a batch and gets
 * the batch's answer. It starts after they have all asked and nothing is kept, so it is never stale.
 */
export function batches<Answer>() {
  const gathering = new Map<string, { keys: string[]; answer: Promise<Answer> }>();

  return (name: string, key: string, read: (keys: string[]) => Promise<Answer>) => {
    const keys: string[] = [];
    const batch = gathering.get(name) ?? {
      keys,
      answer: nextTurn().then(() => {
        gathering.delete(name);
        return read(keys);
      }),
    };
    gathering.set(name, batch);
    batch.keys.push(key);
    return batch.answer;
  };
}
