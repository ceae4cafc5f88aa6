import { fileURLToPath } from 'node:url';
import { setTimeout as pause } from 'node:timers/promises';
import { execa } from 'execa';

/** Starts Expo's bundler on the development entry, and waits until it answers. */
export async function startMetro(port: number, serverUrl: string, reach: 'lan' | 'localhost') {
  const metro = execa('expo', ['start', `--port=${port}`, `--host=${reach}`], {
    cwd: fileURLToPath(new URL('app', import.meta.url)),
    preferLocal: true,
    reject: false,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_PUBLIC_SERVER_URL: serverUrl,
    },
  });
  let hasExited = false;
  void metro.then(() => (hasExited = true));
  while (!(await fetch(`http://localhost:${port}/status`).catch(() => false))) {
    if (hasExited) throw new Error('Expo’s bundler did not start. Its output is above.');
    await pause(200);
  }
}
