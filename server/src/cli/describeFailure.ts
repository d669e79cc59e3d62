/** A failed query's own message is its SQL with every parameter, so its cause speaks for it. */
export function describeFailure(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return 'params' in error ? describeFailure(error.cause) : error.message;
}
