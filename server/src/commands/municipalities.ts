import type { Command } from 'commander';
import * as z from 'zod';
import { displayName, email, id } from '@kairan/contract';
import type { Base } from '../context';
import { mailInvitation } from '../features/admin/invitationMail';
import {
  addAdmin,
  addMunicipality,
  listMunicipalities,
  reinviteAdmin,
} from '../features/admin/operatorActions';
import { withBase } from './withBase';

const newMunicipality = z.object({
  name: displayName,
  adminEmail: email,
  adminName: displayName.optional(),
});

const MAIL_STATUS_MESSAGES = {
  sent: 'The invitation was sent.',
  queued: 'The invitation is queued, and the server will send it.',
  failed: 'Sending the invitation failed. Check SMTP_URL; the server will retry.',
};

/** Runs one batch of the mail queue, since no server may be running, and reports the result. */
async function deliverInvitation(base: Base, recipientEmail: string): Promise<string> {
  await base.jobs.runWaiting(mailInvitation, base);
  const { mailStatus } = await base.db
    .selectFrom('invitations')
    .innerJoin('users', 'users.id', 'invitations.userId')
    .select('mailStatus')
    .where('users.email', '=', recipientEmail)
    .executeTakeFirstOrThrow();
  return MAIL_STATUS_MESSAGES[mailStatus];
}

export function addMunicipalityCommands(program: Command) {
  program
    .command('add-municipality')
    .description('create a municipality and mail its first administrator an invitation')
    .requiredOption('--name <name>', 'the municipality’s name')
    .requiredOption('--admin-email <address>', 'the administrator’s email address')
    .option('--admin-name <name>', 'the administrator’s name')
    .action(
      withBase(newMunicipality, async (base, { name, adminEmail, adminName }) => {
        const firstAdmin = { email: adminEmail, displayName: adminName };
        const municipalityId = await addMunicipality(base, name, firstAdmin);
        const mailResult = await deliverInvitation(base, adminEmail);
        return `Created ${name} (${municipalityId}) and invited ${adminEmail}. ${mailResult}`;
      }),
    );

  program
    .command('list-municipalities')
    .description('print each municipality’s id, name and administrators, separated by tabs')
    .action(
      withBase(z.object({}), async ({ db }) => {
        const lines = (await listMunicipalities(db)).map((municipality) => {
          const admins = municipality.admins.map((admin) => `${admin.email} (${admin.status})`);
          return [municipality.id, municipality.name, admins.join(', ')].join('\t');
        });
        return lines.join('\n') || 'There are no municipalities.';
      }),
    );

  program
    .command('reinvite-admin')
    .description('mail a locked-out administrator a new invitation, with which they set a password')
    .requiredOption('--email <address>', 'the administrator’s email address')
    .action(
      withBase(z.object({ email }), async (base, options) => {
        await reinviteAdmin(base, options.email);
        return `Invited ${options.email} again. ${await deliverInvitation(base, options.email)}`;
      }),
    );

  program
    .command('add-admin')
    .description('promote a user to administrator, or invite a new address as one')
    .requiredOption('--municipality <id>', 'the id that list-municipalities prints')
    .requiredOption('--email <address>', 'the new administrator’s email address')
    .action(
      withBase(z.object({ municipality: id, email }), async (base, options) => {
        const result = await addAdmin(base, options.municipality, options.email);
        if (result === 'promoted') return `${options.email} is now an administrator.`;
        return `Invited ${options.email}. ${await deliverInvitation(base, options.email)}`;
      }),
    );
}
