import { execa } from 'execa';
import { until } from '../../support/until';

export function createServerProcess(
  [file, ...args]: string[],
  cwd: string,
  env: Record<string, string>,
) {
  const url = `http://127.0.0.1:${env.PORT}`;
  let subprocess;
  let isRunning = false;
  let output = '';

  const isHealthy = () =>
    fetch(`${url}/healthz`).then(
      ({ ok }) => ok,
      () => false,
    );

  return {
    url,
    port: Number(env.PORT),
    isHealthy,
    isRunning: () => isRunning,
    getOutput: () => output,

    /** Rejects with the process's output if it exits before it serves. */
    async start() {
      // A process group of its own, so that `stop` also reaches the children of `npm start`.
      subprocess = execa(file, args, {
        cwd,
        env,
        all: true,
        reject: false,
        detached: file === 'npm',
      });
      subprocess.all.on('data', (chunk) => (output += chunk));
      isRunning = true;
      void subprocess.then(() => (isRunning = false));
      await until(async () => !isRunning || isHealthy());
      if (!isRunning) throw new Error(`Exit code ${subprocess.exitCode}: ${output}`);
    },

    /** Resolves with the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      if (isRunning) process.kill(file === 'npm' ? -subprocess.pid : subprocess.pid, signal);
      return (await subprocess).exitCode;
    },
  };
}
