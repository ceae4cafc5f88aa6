import { io, type Socket } from 'socket.io-client';
import {
  Refusal,
  type Acknowledgement,
  type Message,
  type OutgoingMessage,
} from '@kairan/contract';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;

export type { Socket };

export function createSocket(serverUrl: string, token: () => Promise<string | undefined>): Socket {
  return io(serverUrl, {
    autoConnect: false,
    forceNew: true,
    // Some office proxies pass no WebSocket.
    transports: ['websocket', 'polling'],
    tryAllTransports: true,
    auth: (answer) => void token().then((value) => answer({ token: value })),
  });
}

export async function sendMessage(socket: Socket, outgoing: OutgoingMessage): Promise<Message> {
  const answer: Acknowledgement<'message:send'> = await socket
    .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
    .emitWithAck('message:send', outgoing);
  if ('error' in answer) throw Refusal.from(answer.error);
  return answer.message;
}
