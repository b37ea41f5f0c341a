import { fork } from 'node:child_process';
import { once } from 'node:events';

/** A server in a process of its own, to be measured or killed. Its entry calls `reportToParent`. */
export async function forkInstance(
  databaseUrl: string,
  { port = 0, entry = 'dev/server/instanceMain.ts' } = {},
) {
  const child = fork(entry, {
    execArgv: ['--import', 'tsx'],
    env: { ...process.env, DATABASE_URL: databaseUrl, PORT: String(port) },
  });
  const exited = once(child, 'exit');
  async function reply<Value>() {
    const failure = exited.then(() => Promise.reject(new Error('The server process ended')));
    return ((await Promise.race([once(child, 'message'), failure])) as [Value])[0];
  }
  return {
    url: await reply<string>(),
    peakMemoryMb() {
      child.send('memory');
      return reply<number>();
    },
    async kill() {
      child.kill('SIGKILL');
      await exited;
    },
  };
}

export function reportToParent(url: string) {
  process.on('message', () => process.send?.(process.resourceUsage().maxRSS / 1024));
  process.on('disconnect', () => process.exit());
  process.send?.(url);
}
