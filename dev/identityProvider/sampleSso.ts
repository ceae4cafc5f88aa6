import getPort from 'get-port';
import type { Base } from '../../server/src/context';
import { getRedirectUri } from '../../server/src/features/auth/sso/oidcClient';
import { configureProvider } from '../../server/src/features/auth/sso/providers';
import { SAMPLE_PASSWORD, TOWNS } from '../sample/towns';
import { startIdentityProvider } from './provider';

const PREFERRED_PORT = 9400;

/**
 * Starts the local identity provider and configures it for the sample municipalities.
 * Returns its issuer, or undefined if the database has none of them.
 */
export async function startSampleSso(base: Base, listenHost: string) {
  const sampleNames = TOWNS.map(({ name }) => name);
  const municipalities = await base.db
    .selectFrom('municipalities')
    .leftJoin('ssoProviders', 'municipalityId', 'id')
    .select(['id', 'issuer'])
    .where('name', 'in', sampleNames)
    .execute();
  if (municipalities.length === 0) return undefined;

  const provider = await startIdentityProvider({
    password: SAMPLE_PASSWORD,
    redirectUris: municipalities.map(({ id }) => getRedirectUri(base.settings, id)),
    listenHost,
    publicHost: new URL(base.settings.PUBLIC_URL).hostname,
    port: await getPort({ port: PREFERRED_PORT }),
  });
  for (const { id, issuer } of municipalities) {
    // An https: issuer was configured by the developer with `configure-sso`.
    const isUpToDate = issuer === provider.issuer || issuer?.startsWith('https:');
    if (!isUpToDate) await configureProvider(base, id, provider);
  }
  return provider.issuer;
}
