import { once } from 'node:events';
import { createServer } from 'node:http';
import { Server } from 'socket.io';
import { io as connectClient } from 'socket.io-client';
import { expect, onTestFinished, test, vi } from 'vitest';
import { corkWhileFlushing } from '../../server/src/realtime/corking';

test('engine.io writes between `flush` and `drain`, so a burst takes two TCP writes', async () => {
  const httpServer = createServer();
  const io = new Server(httpServer);
  corkWhileFlushing(io);
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => io.close());

  const client = connectClient(`http://127.0.0.1:${httpServer.address().port}`, {
    transports: ['websocket'],
    reconnection: false,
  });
  const receivedValues: number[] = [];
  client.on('value', (value) => receivedValues.push(value));
  await once(client, 'connect');
  const [socket] = io.sockets.sockets.values();
  const writeSpies = ['_write', '_writev'].map((method) => vi.spyOn(socket.request.socket, method));

  const expectedValues = Array.from({ length: 100 }, (_, index) => index);
  for (const value of expectedValues) io.emit('value', value);

  await expect.poll(() => receivedValues).toEqual(expectedValues);
  // The first packet is flushed alone; the other 99 are buffered until it has been written.
  expect(writeSpies.flatMap((spy) => spy.mock.calls)).toHaveLength(2);
});
