import { setTimeout as sleep } from 'node:timers/promises';
import { execa } from 'execa';

const POLL_INTERVAL_MS = 200;
const POLYFILL_URL = new URL('promiseWithResolvers.mjs', import.meta.url);

const runInDevApp = execa({ cwd: new URL('app', import.meta.url), preferLocal: true });

/** Metro compiles a bundle on its first request, which would leave the first page load blank. */
async function prebuildBrowserBundle(metroUrl: string): Promise<void> {
  const html = await (await fetch(metroUrl)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (bundlePath) await (await fetch(metroUrl + bundlePath)).arrayBuffer();
}

/** Starts Expo's bundler on the development entry, and resolves when the browser app is built. */
export async function startMetro(port: number, serverUrl: string, hostType: 'lan' | 'localhost') {
  await runInDevApp('node', ['../../app/scripts/copyPdfViewer.mjs', 'public/app']);
  const metro = runInDevApp('expo', ['start', `--port=${port}`, `--host=${hostType}`], {
    reject: false,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ''} --import=${POLYFILL_URL.href}`,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_PUBLIC_SERVER_URL: serverUrl,
    },
  });
  const metroUrl = `http://localhost:${port}`;
  let hasExited = false;
  void metro.then(() => (hasExited = true));
  while (!(await fetch(`${metroUrl}/status`).catch(() => false))) {
    if (hasExited) throw new Error('Expo’s bundler did not start. Its output is above.');
    await sleep(POLL_INTERVAL_MS);
  }
  await prebuildBrowserBundle(metroUrl);
}
