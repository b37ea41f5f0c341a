import { setTimeout as sleep } from 'node:timers/promises';

/** Retries a check until it stops throwing or returning something false, and gives its result. */
export async function until(check, patienceMs = 15_000) {
  const deadline = performance.now() + patienceMs;
  for (;;) {
    try {
      const result = await check();
      if (result === false || result === null) throw new Error(`Still waiting for ${check}`);
      return result;
    } catch (error) {
      if (performance.now() > deadline) throw error;
      await sleep(15);
    }
  }
}
