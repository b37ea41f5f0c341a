import { SetupProblem } from './settings';

/** The frame of an entry point: plain start-up messages, and a clean stop on a signal. */
export async function runUntilStopped(start: () => Promise<() => Promise<void>>) {
  try {
    const stop = await start();
    let stopping: Promise<void> | undefined;
    for (const signal of ['SIGINT', 'SIGTERM']) {
      process.on(signal, () => void (stopping ??= stop().then(() => process.exit(0))));
    }
  } catch (error) {
    if (!(error instanceof SetupProblem)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
