import { TOKEN_SECONDS } from '../../access/tokens';
import { secondsFromNow } from '../../db/expressions';
import type { Job } from '../../jobs/jobs';

/** The `access_revoked` trigger disconnects any socket of a deleted session. */
export const deleteExpiredCredentials: Job<object> = {
  name: 'delete-expired-credentials',
  schedule: '17 * * * *',
  async run({ db }) {
    await db.deleteFrom('mailedCodes').where('expiresAt', '<', secondsFromNow(0)).execute();
    await db
      .deleteFrom('sessions')
      .where('refreshedAt', '<', secondsFromNow(-TOKEN_SECONDS.refresh))
      .execute();
  },
};
