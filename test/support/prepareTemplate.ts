import { dropDatabase, throwawayUrl } from '../../dev/server/databases';
import { prepareDatabase } from '../../dev/server/prepareDatabase';

/** Migrates one database for a whole run, and returns the function that drops it. */
export async function prepareTemplate() {
  const url = (process.env.TEMPLATE_DATABASE_URL = throwawayUrl('test'));
  await prepareDatabase(url);
  return () => dropDatabase(url);
}
