/** Tabs share one storage. The browser frees a lock when its tab closes, crashes or reloads. */
export async function withRaceLock(id: string, task: () => Promise<void>) {
  await navigator.locks.request(`race/${id}`, task);
}
