import { Logger, parseCronItems, run, type TaskList } from 'graphile-worker';
import type { ServerParts } from '../parts';
import { jobs } from './index';

/** Has one instance run each job once a minute. A failed run is left to the next minute's. */
export async function startJobTicker(parts: ServerParts) {
  const taskList: TaskList = {};
  for (const [name, job] of Object.entries(jobs)) {
    taskList[name] = () =>
      job(parts, parts.clock.now()).catch((err: unknown) =>
        parts.log.error({ err, job: name }, 'job failed'),
      );
  }
  return run({
    connectionString: parts.settings.DATABASE_URL,
    concurrency: 3,
    maxPoolSize: 4,
    noHandleSignals: true,
    logger: new Logger(
      () => (level, message) =>
        void (String(level) === 'error' && parts.log.warn({ message }, 'job ticker')),
    ),
    taskList,
    parsedCronItems: parseCronItems(
      Object.keys(jobs).map(task => ({
        task,
        match: '* * * * *',
        options: { jobKey: task, maxAttempts: 1 },
      })),
    ),
  });
}
