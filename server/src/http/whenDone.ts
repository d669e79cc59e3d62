/** The answer of a route that has nothing to report but success. */
export async function whenDone(work: Promise<unknown>) {
  await work;
  return { done: true } as const;
}
