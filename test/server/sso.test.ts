import { execa } from 'execa';
import { describe, expect } from 'vitest';
import { authApi } from '@kairan/contract';
import { unlinkIdentity } from '../../server/src/features/auth/sso/identities';
import { configureProvider, removeProvider } from '../../server/src/features/auth/sso/providers';
import { inviteUser, listAuditEntries, removeUser, suspendUser } from '../support/adminRequests';
import { setPassword } from '../support/authRequests';
import { expectRefusal, test } from '../support/serverTest';
import type { Site } from '../support/site';
import { requestOneTimeCode, signInWithSso, startProvider } from '../support/ssoLogin';

describe('who is admitted', () => {
  test('an active user with a verified address receives tokens', async ({ site, town, ken }) => {
    await startProvider(site, town);
    const { refreshToken } = await signInWithSso(site, ken.email);
    const { user } = await site.guest.call(authApi.refresh, { body: { refreshToken } });
    expect(user.id).toBe(ken.id);
  });

  test('the provider’s address matches in any letter case', async ({ site, town, ken }) => {
    await startProvider(site, town);
    const { user } = await signInWithSso(site, ken.email, ken.email.toUpperCase());
    expect(user.id).toBe(ken.id);
  });

  test('an invited user becomes active', async ({ site, town, hana }) => {
    await startProvider(site, town);
    const { email } = await inviteUser(hana, `yui@${town.domain}`);
    expect((await signInWithSso(site, email)).user.status).toBe('active');
  });

  test('the first sign-in voids the invitation', async ({ site, town, hana }) => {
    await startProvider(site, town);
    const { email } = await inviteUser(hana, `yui@${town.domain}`);
    const { code } = await site.mailTo(email);
    await signInWithSso(site, email);
    await expectRefusal(setPassword(site, code), 'invalid_code');
  });

  test('an account that exists only at the provider is refused', async ({ site, town, ken }) => {
    await startProvider(site, town);
    const { error } = await requestOneTimeCode(site, ken.email, `stranger@${town.domain}`);
    expect(error).toBe('not_set_up');
  });

  test('a provider cannot sign in another municipality’s user', async ({ site, town, ken }) => {
    const otherTown = await site.addTown('川北町');
    const ito = await otherTown.addStaff('伊藤 大輔');
    await Promise.all([startProvider(site, town), startProvider(site, otherTown)]);
    await signInWithSso(site, ito.email);

    // Ken's address selects his provider, which then asserts Ito's subject and address.
    const { error } = await requestOneTimeCode(site, ken.email, ito.email);
    expect(error).toBe('not_set_up');
  });

  test('a suspended user is refused', async ({ site, town, hana, ken }) => {
    await startProvider(site, town);
    await signInWithSso(site, ken.email);
    await suspendUser(hana, ken);
    expect((await requestOneTimeCode(site, ken.email)).error).toBe('suspended');
  });

  test('a removed user’s address signs in as the new person', async ({ site, town, hana, ken }) => {
    await startProvider(site, town);
    await signInWithSso(site, ken.email);
    await removeUser(hana, ken);
    const newUser = await inviteUser(hana, ken.email);
    expect((await signInWithSso(site, ken.email)).user.id).toBe(newUser.id);
  });

  test('sign-ins and refusals are audited', async ({ site, town, hana, ken }) => {
    await startProvider(site, town);
    await signInWithSso(site, ken.email);
    await requestOneTimeCode(site, ken.email, `stranger@${town.domain}`);
    const entries = await listAuditEntries(hana);
    expect(entries).toMatchObject([
      { action: 'sign_in_failed', details: { reason: 'not_set_up' } },
      { action: 'sso_sign_in', actor: { id: ken.id } },
      { action: 'sso_configured', actor: null },
    ]);
  });
});

describe('identity matching', () => {
  test.for([false, 'false', undefined])(
    'the first match is refused when email_verified is %o',
    async (emailVerified, { site, town, ken }) => {
      await startProvider(site, town, {
        getClaims: (email) => ({ email, email_verified: emailVerified }),
      });
      expect((await requestOneTimeCode(site, ken.email)).error).toBe('sso_email_unverified');
    },
  );

  test('the trusted claim replaces the email claim', async ({ site, town, hana, ken }) => {
    const provider = await startProvider(site, town, {
      getClaims: (accountId) => ({ preferred_username: accountId, email: hana.email }),
      hasClaimsInIdToken: true,
    });
    const trustedEmailClaim = 'preferred_username';
    await configureProvider(site.context, town.id, { ...provider, trustedEmailClaim });
    expect((await signInWithSso(site, ken.email)).user.id).toBe(ken.id);
  });

  test('a linked subject keeps its user when its address changes', async ({
    site,
    town,
    hana,
    ken,
  }) => {
    const claims = { email: ken.email, email_verified: true };
    await startProvider(site, town, { getClaims: () => claims });
    await signInWithSso(site, ken.email);
    claims.email = hana.email;
    expect((await signInWithSso(site, ken.email)).user.id).toBe(ken.id);
  });

  describe('with a second subject for a linked address', () => {
    async function linkFirstSubject(site: Site, town, email: string) {
      const getClaims = () => ({ email, email_verified: true });
      const provider = await startProvider(site, town, { getClaims });
      await signInWithSso(site, email, 'subject-1');
      return provider;
    }

    test('it is refused, also after the client secret is set again', async ({
      site,
      town,
      ken,
    }) => {
      await configureProvider(site.context, town.id, await linkFirstSubject(site, town, ken.email));
      const { error } = await requestOneTimeCode(site, ken.email, 'subject-2');
      expect(error).toBe('sso_identity_mismatch');
    });

    test('it is admitted after the operator unlinks the user', async ({ site, town, ken }) => {
      await linkFirstSubject(site, town, ken.email);
      await unlinkIdentity(site.db, ken.email);
      expect((await signInWithSso(site, ken.email, 'subject-2')).user.id).toBe(ken.id);
    });
  });

  test('a new issuer does not inherit the old issuer’s subjects', async ({
    site,
    town,
    hana,
    ken,
  }) => {
    await startProvider(site, town);
    await signInWithSso(site, hana.email);
    await startProvider(site, town, {
      getClaims: () => ({ email: ken.email, email_verified: true }),
    });
    expect((await signInWithSso(site, hana.email)).user.id).toBe(ken.id);
  });
});

describe('configuration', () => {
  function runConfigureCommand(site: Site, municipalityId: string, provider) {
    const options = [
      `--municipality=${municipalityId}`,
      `--issuer=${provider.issuer}`,
      `--client-id=${provider.clientId}`,
      '--client-secret-file=-',
    ];
    return execa('npm', ['run', '--silent', 'operator', '--', 'configure-sso', ...options], {
      cwd: new URL('../..', import.meta.url),
      env: site.environment,
      input: `\ufeff${provider.clientSecret}\r\n`,
    });
  }

  test('configure-sso reads a secret saved with a BOM and CRLF', async ({ site, town, ken }) => {
    const provider = await startProvider(site, town);
    await removeProvider(site.db, town.id);
    await runConfigureCommand(site, town.id, provider);
    expect((await signInWithSso(site, ken.email)).user.id).toBe(ken.id);
  });

  test('an issuer without a discovery document is refused', async ({ site, town }) => {
    const provider = { issuer: site.url, clientId: 'kairan', clientSecret: 'secret' };
    await expect(configureProvider(site.context, town.id, provider)).rejects.toThrow(
      `OpenID Connect discovery failed for issuer ${site.url}`,
    );
  });

  test('the client secret is not stored in clear text', async ({ site, town }) => {
    const { clientSecret } = await startProvider(site, town);
    const rows = await site.db.selectFrom('ssoProviders').selectAll().execute();
    expect(JSON.stringify(rows)).not.toContain(clientSecret);
  });
});
