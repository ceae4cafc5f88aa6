import type { Command } from 'commander';
import * as z from 'zod';
import { email } from '@kairan/contract';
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
}
