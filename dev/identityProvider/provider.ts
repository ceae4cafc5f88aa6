/** A real OpenID Connect provider for development and tests. Every address has an account. */

import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { interactionPolicy, Provider, type Configuration } from 'oidc-provider';
import { HTML_HEADERS } from '../htmlPage';
import { createLoginHandler, LOGIN_PATH, renderErrorPage } from './login';
import { createMemoryAdapter } from './storage';

const CLIENT = { clientId: 'kairan', clientSecret: 'a client secret for development and tests' };
const TTL_SECONDS = 60 * 60;
const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

interface ProviderOptions {
  /** The password of every account. */
  password: string;
  redirectUris: string[];
  /** Returns an account's claims. `accountId` is what the user typed, and is also the subject. */
  getClaims?(accountId: string): Record<string, unknown>;
  /** Puts the claims in the ID token, as Microsoft Entra does, as well as in UserInfo. */
  hasClaimsInIdToken?: boolean;
  listenHost?: string;
  publicHost?: string;
  port?: number;
}

/** Always prompts for a login, so that one browser can switch between accounts. */
function createInteractionPolicy() {
  const policy = interactionPolicy.base();
  const alwaysPrompt = new interactionPolicy.Check(
    'always_prompt',
    'Every authorization request requires a login',
    (context) => !context.oidc.result?.login,
  );
  policy.get('login')?.checks.add(alwaysPrompt);
  return policy;
}

function buildConfiguration({
  redirectUris,
  getClaims = (accountId) => ({ email: accountId, email_verified: true }),
  hasClaimsInIdToken = false,
}: ProviderOptions): Configuration {
  return {
    adapter: () => createMemoryAdapter(),
    clients: [
      {
        client_id: CLIENT.clientId,
        client_secret: CLIENT.clientSecret,
        token_endpoint_auth_method: 'client_secret_post',
        redirect_uris: redirectUris,
      },
    ],
    claims: { email: ['email', 'email_verified'], profile: ['preferred_username'] },
    conformIdTokenClaims: !hasClaimsInIdToken,
    findAccount: (_context, accountId) => ({
      accountId,
      claims: () => ({ ...getClaims(accountId), sub: accountId }),
    }),
    pkce: { required: () => true },
    interactions: {
      policy: createInteractionPolicy(),
      url: (_context, { uid }) => LOGIN_PATH + uid,
    },
    features: { devInteractions: { enabled: false }, rpInitiatedLogout: { enabled: false } },
    renderError(context, { error, error_description: description }) {
      context.type = 'html';
      context.body = renderErrorPage(description ?? error);
    },
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    cookies: { keys: [randomUUID()] },
    ttl: {
      AccessToken: TTL_SECONDS,
      Grant: TTL_SECONDS,
      IdToken: TTL_SECONDS,
      Interaction: TTL_SECONDS,
      Session: TTL_SECONDS,
    },
  };
}

export async function startIdentityProvider(options: ProviderOptions) {
  const { listenHost = '127.0.0.1', publicHost = listenHost, port = 0 } = options;
  const server = createServer();
  await once(server.listen(port, listenHost), 'listening');
  const issuer = `http://${publicHost}:${(server.address() as AddressInfo).port}`;

  const provider = new Provider(issuer, buildConfiguration(options));
  const handleProtocolRequest = provider.callback();
  const handleLogin = createLoginHandler(provider, options.password);
  server.on('request', (request, response) => {
    if (!request.url?.startsWith(LOGIN_PATH)) return handleProtocolRequest(request, response);
    return handleLogin(request, response).catch(() =>
      response.writeHead(400, HTML_HEADERS).end(renderErrorPage('This login has expired.')),
    );
  });

  async function stop() {
    server.close().closeAllConnections();
    await once(server, 'close');
  }
  return { ...CLIENT, issuer, stop };
}
