/** Settings for a server on this computer. They are no secret, and never fit for production. */
export function localEnvironment(given: {
  databaseUrl: string;
  port: number;
  smtpUrl: string;
  filesDir: string;
}) {
  return {
    DATABASE_URL: given.databaseUrl,
    PORT: String(given.port),
    PUBLIC_URL: `http://localhost:${given.port}`,
    SMTP_URL: given.smtpUrl,
    MAIL_FROM: 'Kairan <kairan@example.org>',
    FILES_DIR: given.filesDir,
    TOKEN_SECRET: 'a secret for development and tests only',
    LOG_LEVEL: 'error',
  };
}
