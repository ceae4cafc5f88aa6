/** Each municipality's identity provider, which the operator configures. */

import { Refusal } from '@kairan/contract';
import type { Base } from '../../../context';
import type { Db } from '../../../db/database';
import { recordAuditEntry } from '../../audit/actions';
import { getAccountByEmail } from '../accounts';
import { encryptText } from './encryption';
import { discoverProvider, type SsoProvider } from './oidcClient';

interface ProviderSettings {
  issuer: string;
  clientId: string;
  clientSecret: string;
  trustedEmailClaim?: string;
}

export function getProvider(db: Db, municipalityId: string): Promise<SsoProvider> {
  return db
    .selectFrom('ssoProviders')
    .selectAll()
    .where('municipalityId', '=', municipalityId)
    .executeTakeFirstOrThrow(() => new Refusal('sso_not_configured'));
}

export async function getProviderByEmail(db: Db, email: string): Promise<SsoProvider> {
  const { municipalityId } = await getAccountByEmail(db, email);
  return getProvider(db, municipalityId);
}

/** Returns the issuer identifier exactly as the provider's discovery document states it. */
async function discoverIssuer(provider: ProviderSettings): Promise<string> {
  const configuration = await discoverProvider(provider, provider.clientSecret).catch(
    (error: Error) => {
      const { message } = error.cause instanceof Error ? error.cause : error;
      throw new Error(`OpenID Connect discovery failed for issuer ${provider.issuer}: ${message}`);
    },
  );
  const { issuer } = configuration.serverMetadata();
  // With Microsoft Entra's `common` or `organizations` issuer, any tenant could assert an address.
  if (issuer.includes('{tenantid}'))
    throw new Error(`Issuer ${provider.issuer} is multi-tenant. Use the URL with your tenant id.`);
  return issuer;
}

export async function configureProvider(
  { db, settings }: Base,
  municipalityId: string,
  provider: ProviderSettings,
): Promise<void> {
  const { clientId, clientSecret, trustedEmailClaim = null } = provider;
  const issuer = await discoverIssuer(provider);
  const encryptedClientSecret = await encryptText(settings, 'sso-client-secret', clientSecret);

  await db.transaction().execute(async (trx) => {
    // Subjects are specific to an issuer, and pairwise subjects also to a client id.
    // Deleting the provider row cascades to its identities.
    await trx
      .deleteFrom('ssoProviders')
      .where('municipalityId', '=', municipalityId)
      .where((eb) => eb('issuer', '<>', issuer).or('clientId', '<>', clientId))
      .execute();
    await trx
      .insertInto('ssoProviders')
      .values({ municipalityId, issuer, clientId, encryptedClientSecret, trustedEmailClaim })
      .onConflict((conflict) =>
        conflict.column('municipalityId').doUpdateSet({ encryptedClientSecret, trustedEmailClaim }),
      )
      .execute();
    await recordAuditEntry(trx, {
      municipalityId,
      actorId: null,
      action: 'sso_configured',
      details: { issuer },
    });
  });
}

export function removeProvider(db: Db, municipalityId: string): Promise<void> {
  return db.transaction().execute(async (trx) => {
    const details = await trx
      .deleteFrom('ssoProviders')
      .where('municipalityId', '=', municipalityId)
      .returning('issuer')
      .executeTakeFirstOrThrow(
        () => new Error(`Municipality ${municipalityId} has no identity provider.`),
      );
    await recordAuditEntry(trx, { municipalityId, actorId: null, action: 'sso_removed', details });
  });
}
