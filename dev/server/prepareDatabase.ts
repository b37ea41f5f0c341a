import { fileURLToPath } from 'node:url';
import { exportJWK, generateKeyPair } from 'jose';
import { withConnection } from '../../server/src/database/faults';
import { migrate } from '../../server/src/database/migrate';
import { ensureDatabase } from './databases';
import { preparePlaces } from './places';

/**
 * Creates and migrates a database, and adds what dev keeps there: its clock and its signing key.
 * Then makes the place index, the other data that a dev server needs.
 */
export async function prepareDatabase(url: string) {
  await ensureDatabase(url);
  await migrate(url, fileURLToPath(new URL('../../server/migrations', import.meta.url)));
  const { privateKey } = await generateKeyPair('RS256', { extractable: true });
  await withConnection(url, async client => {
    await client.query(`
      SELECT pg_advisory_lock(hashtext('dev state'));
      CREATE SCHEMA IF NOT EXISTS dev;
      CREATE TABLE IF NOT EXISTS dev.state (
        single boolean PRIMARY KEY DEFAULT true, signing_key json NOT NULL, clock_offset_ms bigint NOT NULL DEFAULT 0)`);
    await client.query('INSERT INTO dev.state (signing_key) VALUES ($1) ON CONFLICT DO NOTHING', [
      await exportJWK(privateKey),
    ]);
  });
  await preparePlaces();
}
