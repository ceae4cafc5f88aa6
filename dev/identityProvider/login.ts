/** The provider's login form. The forms built into oidc-provider load a font from another host. */

import type { IncomingMessage, ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import type { Interaction, Provider } from 'oidc-provider';
import { createElement as h } from 'react';
import { HTML_HEADERS, renderHtmlPage } from '../htmlPage';

export const LOGIN_PATH = '/login/';

const TITLE = 'Local identity provider';

export const renderErrorPage = (message: string) =>
  renderHtmlPage(TITLE, h('p', { role: 'alert' }, message));

function renderLoginPage(email: string, errorMessage?: string): string {
  return renderHtmlPage(
    TITLE,
    h(
      'form',
      { method: 'post' },
      h('label', null, 'Account', h('input', { name: 'email', defaultValue: email })),
      h('label', null, 'Account password', h('input', { name: 'password', type: 'password' })),
      errorMessage && h('p', { role: 'alert' }, errorMessage),
      h('button', null, 'Continue'),
      h('button', { name: 'cancel' }, 'Cancel'),
    ),
  );
}

/** Grants the requested scopes without a consent page, as a workplace's provider does. */
function saveGrant(provider: Provider, { params }: Interaction, accountId: string) {
  const grant = new provider.Grant({ accountId, clientId: String(params.client_id) });
  grant.addOIDCScope(String(params.scope));
  return grant.save();
}

export function createLoginHandler(provider: Provider, expectedPassword: string) {
  return async function handleLogin(request: IncomingMessage, response: ServerResponse) {
    const interaction = await provider.interactionDetails(request, response);
    const sendPage = (html: string) => void response.writeHead(200, HTML_HEADERS).end(html);
    if (request.method !== 'POST')
      return sendPage(renderLoginPage(String(interaction.params.login_hint ?? '')));

    const form = new URLSearchParams(await text(request));
    if (form.has('cancel'))
      return provider.interactionFinished(request, response, { error: 'access_denied' });

    const accountId = form.get('email') ?? '';
    if (!accountId || form.get('password') !== expectedPassword)
      return sendPage(renderLoginPage(accountId, 'The account or password is not correct.'));
    return provider.interactionFinished(request, response, {
      login: { accountId },
      consent: { grantId: await saveGrant(provider, interaction, accountId) },
    });
  };
}
