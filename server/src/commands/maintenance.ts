import type { Command } from 'commander';
import * as z from 'zod';
import { email } from '@kairan/contract';
import { reconcileStoredFiles } from '../features/files/reconciliation';
import { sendTestMail } from '../features/operations/testMail';
import { withBase } from './withBase';

export function addMaintenanceCommands(program: Command) {
  program
    .command('test-mail')
    .description('send a test message through SMTP_URL')
    .requiredOption('--to <address>', 'the recipient’s email address')
    .action(
      withBase(z.object({ to: email }), async (base, { to }) => {
        await sendTestMail(base, to);
        return `The SMTP server accepted a test message for ${to}.`;
      }),
    );

  program
    .command('check-files')
    .description('compare the database with FILES_DIR, such as after a restore')
    .option('--apply', 'mark missing files as deleted and remove unknown files', false)
    .action(
      withBase(z.object({ apply: z.boolean() }), async (base, { apply }) => {
        const { checkedCount, missingIds, orphanIds } = await reconcileStoredFiles(base, { apply });
        return [
          ...missingIds.map((id) => `${apply ? 'Marked as deleted' : 'Missing'}: ${id}`),
          ...orphanIds.map((id) => `${apply ? 'Removed' : 'Unknown'}: ${id}`),
          `Checked ${checkedCount} files: ${missingIds.length} missing, ${orphanIds.length} unknown.`,
        ].join('\n');
      }),
    );

  program
    .command('end-sessions')
    .description('sign out every device of every user')
    .action(
      withBase(z.object({}), async ({ db }) => {
        // The `access_revoked` trigger makes running servers disconnect the sockets.
        const { numDeletedRows } = await db.deleteFrom('sessions').executeTakeFirstOrThrow();
        return `Signed out ${numDeletedRows} devices.`;
      }),
    );
}
