import type { Command } from 'commander';
import * as z from 'zod';
import { displayName, email } from '@kairan/contract';
import { addMunicipality } from '../features/admin/actions';
import { mailInvitation } from '../features/admin/invitationMail';
import { withBase } from './withBase';

const newMunicipality = z.object({
  name: displayName,
  adminEmail: email,
  adminName: displayName.optional(),
});

export function addMunicipalityCommands(program: Command) {
  program
    .command('add-municipality')
    .description('create a municipality and mail its first administrator an invitation')
    .requiredOption('--name <name>', 'the municipality’s name')
    .requiredOption('--admin-email <address>', 'the administrator’s email address')
    .option('--admin-name <name>', 'the administrator’s name')
    .action(
      withBase(newMunicipality, async (base, { name, adminEmail, adminName }) => {
        const id = await addMunicipality(base, name, { email: adminEmail, displayName: adminName });
        // A server may not be running yet, so this process works the queue for a moment.
        await base.jobs.runWaiting(mailInvitation, base);
        return `Created ${name} (${id}) and invited ${adminEmail}.`;
      }),
    );
}
