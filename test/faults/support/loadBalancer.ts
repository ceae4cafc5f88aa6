import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { onTestFinished } from 'vitest';

/** A round-robin TCP proxy over the running servers. Returns its URL. */
export async function startLoadBalancer(servers): Promise<string> {
  let connectionCount = 0;
  const proxy = createServer((downstream) => {
    const runningServers = servers.filter((server) => server.isRunning());
    const { port } = runningServers[connectionCount++ % runningServers.length];
    pipeline(downstream, connect(port, '127.0.0.1'), downstream, () => downstream.destroy());
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void proxy.close());
  return `http://127.0.0.1:${proxy.address().port}`;
}
