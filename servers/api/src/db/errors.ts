import pg from 'pg';

// Connection exception, insufficient resources, operator intervention (shutdown, statement timeout),
// a read-only server during failover, an idle transaction timeout, and a database that is being restored.
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|57|25006|25P03|3D000)/;
const NETWORK_CODE_PATTERN = /^(ECONN|EHOST|ENET|ENOTFOUND|EAI_AGAIN|EPIPE|ETIMEDOUT)/;
// pg gives these errors no code.
const DRIVER_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Query read timeout|Client has encountered a connection error)/;

/** Distinguishes a database outage or timeout from an error in a query. */
export function isDatabaseUnavailableError(error: Error & { code?: string }): boolean {
  if (error instanceof pg.DatabaseError) return UNAVAILABLE_SQLSTATE_PATTERN.test(error.code ?? '');
  return NETWORK_CODE_PATTERN.test(error.code ?? '') || DRIVER_MESSAGE_PATTERN.test(error.message);
}
