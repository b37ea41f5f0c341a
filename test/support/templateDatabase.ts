import { randomBytes } from 'node:crypto';
import { createDatabase, devDatabaseUrl, siblingUrl } from '../../dev/server/databases';

export const throwawayUrl = () =>
  siblingUrl(devDatabaseUrl(), `amblekin_test_${randomBytes(6).toString('hex')}`);

/** A fresh copy of the migrated database that the run's set-up made. */
export async function cloneTemplate() {
  const url = throwawayUrl();
  await createDatabase(url, process.env.TEMPLATE_DATABASE_URL);
  return url;
}
