/** Runs the app's real session, outbox and merge code under Node, without any screen. */
import type { Message } from '@kairan/contract';
import { createSession } from '../../app/src/core/session/session';
import { refreshTokens } from '../../app/src/services/auth';
import type { Device } from '../../app/src/services/device';
import { createMemoryFiles } from './memoryFiles';
import { until } from './until';

/** Pass the same device to a second `startAppClient` to simulate a restart of the app. */
export function createMemoryDevice(serverUrl: string): Device {
  const storedValues = new Map<string, string>();
  let refreshToken: string | undefined;
  const ignoreSubscription = () => () => {};
  return {
    serverUrl,
    tokens: {
      mode: 'body',
      read: async () => refreshToken,
      write: async (token) => void (refreshToken = token),
      exclusively: (task) => task(),
    },
    storage: {
      getItem: async (key) => storedValues.get(key) ?? null,
      setItem: async (key, value) => void storedValues.set(key, value),
      removeItem: async (key) => void storedValues.delete(key),
      getAllKeys: async () => [...storedValues.keys()],
      watch: ignoreSubscription,
    },
    presence: {
      isInFront: () => true,
      onFrontChange: ignoreSubscription,
      onNetworkChange: ignoreSubscription,
    },
    files: createMemoryFiles(),
  } as Device;
}

export type AppClient = Awaited<ReturnType<typeof startAppClient>>;

/** Signs in with `user.refreshToken`, unless `device` has a stored session. */
export async function startAppClient(device: Device, user: { refreshToken: string }) {
  const session = createSession(device, () => 'en');
  const stop = session.start();
  await until(() => session.state.getState().isReady);
  if (!session.state.getState().account) {
    await session.signIn((http) => refreshTokens(http, user.refreshToken));
  }
  const account = await until(() => session.state.getState().account);

  return {
    ...account,
    session,
    stop,
    /** Caches the room's timeline and loads its newest page, as the Room screen does. */
    async openRoom(roomId: string) {
      await until(() => account.link.isOnline() && account.sync.rooms.get(roomId));
      account.sync.timelines.open(roomId);
      await account.sync.timelines.load(roomId, {});
    },
    async queueMessage(roomId: string, text: string, extraFields = {}) {
      const clientId = crypto.randomUUID();
      await account.outbox.add({ roomId, clientId, text, ...extraFields });
      return clientId;
    },
    getMessages: (roomId: string): Message[] => account.sync.timelines.get(roomId)?.messages ?? [],
    getOutboxEntries: () => Object.values(account.outbox.store.getState()),
  };
}
