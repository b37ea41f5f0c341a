import { SetupProblem } from './settings';

/** The frame of an entry point: plain start-up messages, and a clean stop on a signal. */
export async function runUntilStopped(start: () => Promise<() => Promise<void>>) {
  try {
    const starting = start();
    let stopping: Promise<void> | undefined;
    for (const signal of ['SIGINT', 'SIGTERM']) {
      process.on(
        signal,
        () => void (stopping ??= starting.then(stop => stop()).then(() => process.exit(0))),
      );
    }
    await starting;
  } catch (error) {
    if (!(error instanceof SetupProblem)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
