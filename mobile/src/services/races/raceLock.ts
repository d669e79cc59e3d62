const lastTurns = new Map<string, Promise<unknown>>();

/** Runs one task at a time for each race. A running race holds its lock until it is stored. */
export function withRaceLock(id: string, task: () => Promise<void>) {
  const turn = (lastTurns.get(id) ?? Promise.resolve()).then(task);
  lastTurns.set(id, Promise.allSettled([turn]));
  return turn;
}
