const NETWORK_CODES = /^(ECONN\w+|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN)$/;
/** Connection lost, out of resources, shutting down or starting up, or turned read-only. */
const SQL_STATES = /^(08|53|57P|25006)/;
/** node-postgres gives these no code. */
const DRIVER_MESSAGES =
  /^(Connection terminated|timeout exceeded when trying to connect|Query read timeout|Client has encountered a connection error)/;

export const codeOf = (error: Error) =>
  'code' in error && typeof error.code === 'string' ? error.code : undefined;

/** Whether the database was out of reach, so that the same request may well work later. */
export function isOutage(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const code = codeOf(error) ?? '';
  return (
    NETWORK_CODES.test(code) ||
    SQL_STATES.test(code) ||
    DRIVER_MESSAGES.test(error.message) ||
    isOutage(error.cause)
  );
}
