import { localEnvironment } from '../../dev/localSettings';

/** Variables that `readSettings` accepts, for tests that start no server. */
export const validEnvironment = localEnvironment({
  databaseUrl: 'postgres://localhost/kairan',
  port: 3000,
  smtpUrl: 'smtp://localhost',
  filesDir: 'files',
});
