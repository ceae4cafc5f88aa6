/** The files that iOS and Android fetch before they open this server's links in the phone app. */

import type { FastifyInstance } from 'fastify';
import { SSO_RETURN_URLS } from '@kairan/contract';
import type { Settings } from '../settings';

/** The first match applies. Single sign-on must finish in the browser that started it. */
const IOS_PATH_RULES = [{ '/': SSO_RETURN_URLS.browser, exclude: true }, { '/': '/app/*' }];

export function serveAppLinks(app: FastifyInstance, settings: Settings): void {
  if (settings.IOS_APP_ID) {
    app.get('/.well-known/apple-app-site-association', async () => ({
      applinks: { details: [{ appIDs: [settings.IOS_APP_ID], components: IOS_PATH_RULES }] },
    }));
  }
  if (settings.ANDROID_PACKAGE) {
    app.get('/.well-known/assetlinks.json', async () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: settings.ANDROID_PACKAGE,
          sha256_cert_fingerprints: [settings.ANDROID_CERT_SHA256],
        },
      },
    ]);
  }
}
