// SQLSTATE classes 08 (connection) and 57P (shutdown), too_many_connections, and socket errors.
const CONNECTION_ERROR_CODE =
  /^(08|57P|53300|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH)/;
// pg and pg-pool raise these without a code.
const CONNECTION_ERROR_MESSAGE =
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying)/;

/** Whether `error` is a failure of the connection, as opposed to a failure of the statement. */
export function isConnectionError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const { code = '' } = error as NodeJS.ErrnoException;
  return CONNECTION_ERROR_CODE.test(code) || CONNECTION_ERROR_MESSAGE.test(error.message);
}
