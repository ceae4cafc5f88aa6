/** The connection to the server. It alone reacts to changes of network and foreground. */

import { createStore } from 'zustand';
import type { RefusalBody } from '@kairan/contract';
import type { Presence } from '../../services/device';
import type { AccessTokens } from '../../services/http';
import { createSocket } from '../../services/socket';

const RETRY_REFUSED_MS = 2000;
/** Socket.IO reports a stalled handshake only after 20 s. The attempt continues past this limit. */
const CONNECTING_STATUS_TIMEOUT_MS = 3000;
/** After this long behind other apps, the system may have frozen the socket without closing it. */
const LONG_ABSENCE_MS = 60_000;

interface LinkState {
  status: 'connecting' | 'online' | 'offline';
  isCatchingUp: boolean;
}

export function createLink(serverUrl: string, tokens: AccessTokens, presence: Presence) {
  const state = createStore<LinkState>(() => ({ status: 'connecting', isCatchingUp: false }));
  let offeredToken = '';
  const socket = createSocket(
    serverUrl,
    async () => (offeredToken = await tokens.current().catch(() => '')),
  );
  const cleanUps: (() => void)[] = [];
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let refusals = 0;
  let isClosed = false;

  function reconnect() {
    clearTimeout(retryTimer);
    if (!isClosed) socket.disconnect().connect();
  }

  /** Socket.IO does not come back by itself once the server has turned it away. */
  async function recover(wasTokenRefused: boolean) {
    // If the session is over, this refresh is what finds out and ends it.
    if (wasTokenRefused) await tokens.replace(offeredToken).catch(() => {});
    const delayMs = refusals++ ? RETRY_REFUSED_MS * (0.5 + Math.random()) : 0;
    if (!isClosed) retryTimer = setTimeout(() => socket.active || reconnect(), delayMs);
  }

  function open(catchUp: () => Promise<void>) {
    async function catchUpVisibly() {
      state.setState({ isCatchingUp: true });
      await catchUp();
      state.setState({ isCatchingUp: false });
    }

    socket.on('connect', () => {
      refusals = 0;
      state.setState({ status: 'online' });
      void catchUpVisibly();
    });
    socket.on('disconnect', (reason) => {
      state.setState({ status: 'offline' });
      if (reason === 'io server disconnect') void recover(true);
    });
    socket.on('connect_error', (error: Error & { data?: RefusalBody }) => {
      state.setState({ status: 'offline' });
      if (!socket.active) void recover(error.data?.code === 'signed_out');
    });

    let leftAt = Date.now();
    function onFrontChange() {
      if (!presence.isInFront()) leftAt = Date.now();
      else if (state.getState().status === 'offline') reconnect();
      else if (Date.now() - leftAt > LONG_ABSENCE_MS) {
        leftAt = Date.now();
        void catchUpVisibly();
      }
    }
    cleanUps.push(presence.onFrontChange(onFrontChange), presence.onNetworkChange(reconnect));
    const connectingTimer = setTimeout(() => {
      if (state.getState().status === 'connecting') state.setState({ status: 'offline' });
    }, CONNECTING_STATUS_TIMEOUT_MS);
    cleanUps.push(() => clearTimeout(connectingTimer));
    socket.connect();
  }

  function close() {
    isClosed = true;
    clearTimeout(retryTimer);
    for (const cleanUp of cleanUps) cleanUp();
    socket.disconnect();
  }

  return { socket, state, isOnline: () => socket.connected, open, reconnect, close };
}
