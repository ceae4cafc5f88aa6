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
  pendingSignOut: 'session/pending-sign-out',
};

interface SessionState {
  isReady: boolean;
  serverUrl?: string;
  account?: Account;
  /** Why the last session ended, if it was not the user's choice. */
  endedBy?: Refusal;
}

export type Session = ReturnType<typeof createSession>;

export function createSession(device: Device, getLanguage: () => string) {
  const { storage, tokens: tokenStore } = device;
  const state = createStore<SessionState>(() => ({ isReady: false }));
  let currentTokens: ReturnType<typeof createAccessTokens> | undefined;

  // Lock order: the token lock, then the account lock.
  const runSerially = createTurns();
  const withAccountLock = (task: () => Promise<void>) => runSerially('account', task);
  const withTokenLock = <Result>(task: () => Promise<Result>) =>
    runSerially('token', () => tokenStore.exclusively(task));

  function createClient(tokens?: AccessTokens, serverUrl = state.getState().serverUrl ?? ''): Http {
    const getHeaders = () => ({
      'accept-language': getLanguage(),
      [SESSION_MODE_HEADER]: tokenStore.mode,
      ...(device.userAgent && { 'user-agent': device.userAgent }),
    });
    return createHttp({ serverUrl, headers: getHeaders, tokens });
  }

  async function closeAccount(erasure: Erasure, endedBy?: Refusal) {
    const { account } = state.getState();
    currentTokens?.revoke();
    currentTokens = undefined;
    state.setState({ account: undefined, endedBy });
    await account?.close(erasure);
  }

  /** An expired session (`signed_out`) keeps the outbox and drafts for the same user's return. */
  async function endRefusedSession(refusal: Refusal): Promise<void> {
    await closeAccount(refusal.code === 'signed_out' ? 'cache' : 'everything', refusal);
    await Promise.all([storage.removeItem(KEYS.user), tokenStore.write(undefined)]);
  }

  /** The caller must hold the token lock. `isCurrent` is false once the account has been closed. */
  async function refreshAccessToken(userId: string, isCurrent: () => boolean): Promise<string> {
    if (!isCurrent()) throw new Refusal('unreachable');
    try {
      const grant = await refreshTokens(createClient(), await tokenStore.read());
      await tokenStore.write(grant.refreshToken);
      // Browser tabs share the cookie, and one user's outbox must never be sent as another user.
      if (!isCurrent() || grant.user.id !== userId) throw new Refusal('unreachable');
      return grant.accessToken;
    } catch (error) {
      if (isRefusal(error, 'signed_out', 'session_revoked')) {
        await withAccountLock(async () => {
          if (isCurrent()) await endRefusedSession(error);
        });
      }
      throw error;
    }
  }

  async function activateUser(me: Me, accessToken?: string) {
    const isCurrent = (): boolean => currentTokens === tokens;
    const tokens = createAccessTokens(accessToken, () =>
      withTokenLock(() => refreshAccessToken(me.id, isCurrent)),
    );
    currentTokens = tokens;
    state.setState({
      account: await openAccount(device, me, createClient(tokens), tokens),
      endedBy: undefined,
    });
  }

  /** Runs at start-up, and when another tab signs in or out. */
  async function loadStoredUser() {
    const me: Me | null = JSON.parse((await storage.getItem(KEYS.user)) ?? 'null');
    if (me?.id === state.getState().account?.myId) return;
    await closeAccount('cache');
    if (me) await activateUser(me);
  }

  /** Signing out works offline, so the logout request stays pending until it succeeds. */
  async function sendPendingSignOut() {
    if (!(await storage.getItem(KEYS.pendingSignOut))) return;
    await logOut(createClient(), await tokenStore.read());
    await Promise.all([storage.removeItem(KEYS.pendingSignOut), tokenStore.write(undefined)]);
  }

  const trySendPendingSignOut = () => withTokenLock(sendPendingSignOut).catch(() => {});

  return {
    state,
    /** For calls that need no account. */
    guestHttp: () => createClient(),

    /** Opens the stored account without waiting for the server. Returns the stop function. */
    start(): () => Promise<void> {
      void withAccountLock(async () => {
        state.setState({
          serverUrl: device.serverUrl ?? (await storage.getItem(KEYS.server)) ?? undefined,
        });
        await loadStoredUser();
        state.setState({ isReady: true });
        void trySendPendingSignOut();
      });
      const stopWatching = storage.watch(
        (key) => key === KEYS.user && void withAccountLock(loadStoredUser),
      );
      const stopListening = device.presence.onNetworkChange(trySendPendingSignOut);
      return () => {
        stopWatching();
        stopListening();
        return withAccountLock(() => closeAccount('nothing'));
      };
    },

    async chooseServer(serverUrl: string) {
      await checkHealth(createClient(undefined, serverUrl));
      // A stored refresh token belongs to the previous server.
      await Promise.all([storage.removeItem(KEYS.pendingSignOut), tokenStore.write(undefined)]);
      await storage.setItem(KEYS.server, serverUrl);
      state.setState({ serverUrl });
    },

    /**
     * Starts a session from any request that returns a grant. The token lock is held throughout:
     * setting a password revokes the open session, whose refresh would then erase the drafts.
     */
    signIn(requestGrant: (http: Http) => Promise<Grant>): Promise<void> {
      return withTokenLock(async () => {
        await sendPendingSignOut();
        const grant = await requestGrant(createClient());
        await withAccountLock(async () => {
          await closeAccount('cache');
          await tokenStore.write(grant.refreshToken);
          await storage.setItem(KEYS.user, JSON.stringify(grant.user));
          await activateUser(grant.user, grant.accessToken);
        });
      });
    },

    async signOut() {
      await withAccountLock(async () => {
        await storage.setItem(KEYS.pendingSignOut, 'true');
        await storage.removeItem(KEYS.user);
        await closeAccount('everything');
      });
      await trySendPendingSignOut();
    },
  };
}
