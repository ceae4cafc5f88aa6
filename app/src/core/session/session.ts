/** Who is signed in on this device. Only the server's refusal, or the user, ends a session. */

import { createStore } from 'zustand';
import { isRefusal, Refusal, SESSION_MODE_HEADER, type Grant, type Me } from '@kairan/contract';
import { checkHealth, logOut, refreshTokens } from '../../services/auth';
import type { Device } from '../../services/device';
import { createHttp, type AccessTokens, type Http } from '../../services/http';
import { createTurns } from '../../shared/async';
import { createAccessTokens } from './accessTokens';
import { openAccount, type Account, type Erasure } from './account';

const KEYS = {
  server: 'session/server',
  user: 'session/user',
  owedSignOut: 'session/owed-sign-out',
};

interface SessionState {
  isReady: boolean;
  serverUrl?: string;
  account?: Account;
  /** Why the last session ended, if it was not the user's choice. */
  endedBy?: Refusal;
}

export type Session = ReturnType<typeof createSession>;

export function createSession(device: Device, language: () => string) {
  const { storage, tokens: keeper } = device;
  const state = createStore<SessionState>(() => ({ isReady: false }));
  const turns = createTurns();
  const inTurn = (task: () => Promise<void>) => turns('session', task);
  let revokeTokens = () => {};

  function httpFor(tokens?: AccessTokens, serverUrl = state.getState().serverUrl ?? ''): Http {
    const headers = () => ({ 'accept-language': language(), [SESSION_MODE_HEADER]: keeper.mode });
    return createHttp({ serverUrl, headers, tokens });
  }

  async function closeAccount(erasure: Erasure, endedBy?: Refusal) {
    const { account } = state.getState();
    revokeTokens();
    state.setState({ account: undefined, endedBy });
    await account?.close(erasure);
  }

  async function renewAccess(userId: string, isCurrent: () => boolean): Promise<string> {
    try {
      const grant = await keeper.exclusively(async () =>
        refreshTokens(httpFor(), await keeper.read()),
      );
      // Tabs share the cookie, and one person's queue must never be sent as another.
      if (!isCurrent() || grant.user.id !== userId) throw new Refusal('unreachable');
      await keeper.write(grant.refreshToken);
      return grant.accessToken;
    } catch (error) {
      if (isRefusal(error, 'signed_out', 'session_revoked')) {
        await inTurn(async () => {
          if (!isCurrent()) return;
          await closeAccount(error.code === 'signed_out' ? 'cache' : 'everything', error);
          await Promise.all([storage.removeItem(KEYS.user), keeper.write(undefined)]);
        });
      }
      throw error;
    }
  }

  async function open(me: Me, accessToken?: string) {
    const tokens = createAccessTokens(accessToken, () =>
      renewAccess(me.id, () => state.getState().account?.tokens === tokens),
    );
    revokeTokens = tokens.revoke;
    state.setState({
      account: await openAccount(device, me, httpFor(tokens), tokens),
      endedBy: undefined,
    });
  }

  /** Follows what is stored: at the start, and when another tab signs in or out. */
  async function followStoredUser() {
    const me: Me | null = JSON.parse((await storage.getItem(KEYS.user)) ?? 'null');
    if (me?.id === state.getState().account?.myId) return;
    await closeAccount('cache');
    if (me) await open(me);
  }

  /** Signing out works offline. The server is told as soon as it can be. */
  async function deliverOwedSignOut() {
    if (!(await storage.getItem(KEYS.owedSignOut))) return;
    await logOut(httpFor(), await keeper.read());
    await Promise.all([storage.removeItem(KEYS.owedSignOut), keeper.write(undefined)]);
  }

  const withTokenLock = <Result>(task: () => Promise<Result>) =>
    turns('token', () => keeper.exclusively(task));
  const tryOwedSignOut = () => withTokenLock(deliverOwedSignOut).catch(() => {});

  return {
    state,
    /** For calls that need no account. */
    guestHttp: () => httpFor(),

    /** Opens the stored account without waiting for the server, and returns how to stop. */
    start(): () => Promise<void> {
      void inTurn(async () => {
        state.setState({
          serverUrl: device.serverUrl ?? (await storage.getItem(KEYS.server)) ?? undefined,
        });
        await followStoredUser();
        state.setState({ isReady: true });
        void tryOwedSignOut();
      });
      const stopWatching = storage.watch(
        (key) => key === KEYS.user && void inTurn(followStoredUser),
      );
      const stopListening = device.presence.onNetworkChange(tryOwedSignOut);
      return () => {
        stopWatching();
        stopListening();
        return inTurn(() => closeAccount('nothing'));
      };
    },

    async chooseServer(serverUrl: string) {
      await checkHealth(httpFor(undefined, serverUrl));
      // A token that is still held belongs to the previous server.
      await Promise.all([storage.removeItem(KEYS.owedSignOut), keeper.write(undefined)]);
      await storage.setItem(KEYS.server, serverUrl);
      state.setState({ serverUrl });
    },

    /** Begins a session from any call that answers with tokens. */
    async signIn(obtain: (http: Http) => Promise<Grant>) {
      const grant = await withTokenLock(() => deliverOwedSignOut().then(() => obtain(httpFor())));
      await inTurn(async () => {
        await closeAccount('cache');
        await keeper.write(grant.refreshToken);
        await storage.setItem(KEYS.user, JSON.stringify(grant.user));
        await open(grant.user, grant.accessToken);
      });
    },

    async signOut() {
      await inTurn(async () => {
        await storage.setItem(KEYS.owedSignOut, 'true');
        await storage.removeItem(KEYS.user);
        await closeAccount('everything');
      });
      await tryOwedSignOut();
    },
  };
}
