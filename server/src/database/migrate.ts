import { runner } from 'node-pg-migrate';
import { withConnection } from './faults';

/** Applies what is new. Instances that start together wait their turn on a lock. */
export async function migrate(databaseUrl: string, dir: string) {
  await withConnection(databaseUrl, dbClient =>
    runner({
      dbClient,
      dir,
      direction: 'up',
      migrationsTable: 'migrations',
      advisoryLockMode: 'wait',
      singleTransaction: true,
      log: () => {},
    }),
  );
}
