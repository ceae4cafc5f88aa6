/** A `PushService` that raises in-app notifications from the local relay's socket events. */

import { io } from 'socket.io-client';
import type { Device } from '@kairan/app/src/services/device';
import type { PushService } from '@kairan/app/src/services/push';
import type { DeviceToken, PushNotification } from '@kairan/contract';
import { PUSH_RELAY_PATH } from '../push/relayPath';

const TOKEN_STORAGE_KEY = 'local-push-token';

/** The token is persisted because browser tabs share one session, and a session has one token. */
async function loadToken(storage: Device['storage']): Promise<string> {
  const token = (await storage.getItem(TOKEN_STORAGE_KEY)) ?? `local-${Math.random()}`;
  await storage.setItem(TOKEN_STORAGE_KEY, token);
  return token;
}

export function createLocalPushService(
  { serverUrl, storage }: Pick<Device, 'serverUrl' | 'storage'>,
  platform: DeviceToken['platform'],
): PushService {
  const tokenPromise = loadToken(storage);
  return {
    register: async () => ({ token: await tokenPromise, platform }),

    onNotification(listener) {
      const socket = io(serverUrl, {
        path: PUSH_RELAY_PATH,
        forceNew: true,
        transports: ['websocket'],
        auth: (callback) => void tokenPromise.then((token) => callback({ token })),
      });
      socket.on('notification', (notification: PushNotification) =>
        listener({ type: 'received', notification }),
      );
      return () => socket.disconnect();
    },
  };
}
