import { readFile } from 'node:fs/promises';
import { text } from 'node:stream/consumers';
import type { Command } from 'commander';
import { sql } from 'kysely';
import * as z from 'zod';
import { email } from '@kairan/contract';
import type { Db } from '../db/database';
import { unlinkIdentity } from '../features/auth/sso/identities';
import { getRedirectUri } from '../features/auth/sso/oidcClient';
import { configureProvider, removeProvider } from '../features/auth/sso/providers';
import { withBase } from './withBase';

const HTTPS_OR_LOOPBACK_URL = /^(https:\/\/|http:\/\/(localhost|127\.0\.0\.1)(:\d+)?(\/|$))/;
const PRINTABLE_ASCII = /^[ -~]+$/;
const MUNICIPALITY_OPTION = ['--municipality <id or name>', 'the municipality'] as const;

const municipalityOptions = z.object({ municipality: z.string().trim() });

const providerOptions = municipalityOptions.extend({
  issuer: z.url().regex(HTTPS_OR_LOOPBACK_URL, 'must be an https: URL'),
  clientId: z.string().trim().min(1),
  clientSecretFile: z.string(),
  trustedEmailClaim: z.string().trim().min(1).optional(),
});

async function resolveMunicipality(db: Db, idOrName: string) {
  const [municipality, ...otherMatches] = await db
    .selectFrom('municipalities')
    .select(['id', 'name'])
    .where(sql<boolean>`${idOrName} in (id::text, name)`)
    .execute();
  if (!municipality) throw new Error(`No municipality has the id or name "${idOrName}".`);
  if (otherMatches.length > 0)
    throw new Error(`Several municipalities are named "${idOrName}". Use an id from list-sso.`);
  return municipality;
}

async function readClientSecret(path: string): Promise<string> {
  const contents = path === '-' ? await text(process.stdin) : await readFile(path, 'utf8');
  const clientSecret = contents.trim();
  if (!PRINTABLE_ASCII.test(clientSecret))
    throw new Error(`--client-secret-file ${path} must contain one line of ASCII, saved as UTF-8.`);
  return clientSecret;
}

export function addSsoCommands(program: Command) {
  program
    .command('list-sso')
    .description('show each municipality’s redirect URI and identity provider')
    .action(
      withBase(z.object({}), async ({ db, settings }) => {
        const rows = await db
          .selectFrom('municipalities')
          .leftJoin('ssoProviders', 'municipalityId', 'id')
          .select(['id', 'name', 'issuer', 'clientId', 'trustedEmailClaim'])
          .orderBy('name')
          .execute();
        const lines = rows.flatMap((row) => [
          `${row.name} (${row.id})`,
          `  Redirect URI:        ${getRedirectUri(settings, row.id)}`,
          `  Issuer:              ${row.issuer ?? 'none'}`,
          `  Client id:           ${row.clientId ?? 'none'}`,
          `  Trusted email claim: ${row.trustedEmailClaim ?? 'none'}`,
        ]);
        return lines.join('\n') || 'There are no municipalities.';
      }),
    );

  program
    .command('configure-sso')
    .description('set or replace a municipality’s OpenID Connect provider')
    .requiredOption(...MUNICIPALITY_OPTION)
    .requiredOption('--issuer <url>', 'the provider’s issuer identifier')
    .requiredOption('--client-id <id>', 'the client id registered with the provider')
    .requiredOption('--client-secret-file <path>', 'a file with the client secret, or - for stdin')
    .option('--trusted-email-claim <claim>', 'a claim to accept as a verified email address')
    .action(
      withBase(providerOptions, async (base, { municipality, clientSecretFile, ...provider }) => {
        const { id, name } = await resolveMunicipality(base.db, municipality);
        const clientSecret = await readClientSecret(clientSecretFile);
        await configureProvider(base, id, { ...provider, clientSecret });
        return `Configured single sign-on for ${name}.\nRedirect URI: ${getRedirectUri(base.settings, id)}`;
      }),
    );

  program
    .command('remove-sso')
    .description('remove a municipality’s identity provider and unlink its users')
    .requiredOption(...MUNICIPALITY_OPTION)
    .action(
      withBase(municipalityOptions, async ({ db }, { municipality }) => {
        const { id, name } = await resolveMunicipality(db, municipality);
        await removeProvider(db, id);
        return `Removed single sign-on for ${name}. Staff without a password can set one with "Forgot your password?".`;
      }),
    );

  program
    .command('unlink-sso')
    .description('unlink a user whose account at the identity provider was recreated')
    .requiredOption('--email <address>', 'the user’s email address')
    .action(
      withBase(z.object({ email }), async ({ db }, options) => {
        await unlinkIdentity(db, options.email);
        return `Unlinked ${options.email}. Their next single sign-on is matched by address.`;
      }),
    );
}
