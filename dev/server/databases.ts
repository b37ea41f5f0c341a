import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { config as loadDotenv } from 'dotenv';
import pg from 'pg';
import { errorCode, withConnection } from '../../server/src/database/faults';
import { SetupProblem } from '../../server/src/settings';

const DEBIAN_SOCKET = '/var/run/postgresql';

/** DATABASE_URL from the environment or .env, else `amblekin_dev` on this machine as the OS user. */
export function devDatabaseUrl(): string {
  loadDotenv({ quiet: true });
  const host = existsSync(`${DEBIAN_SOCKET}/.s.PGSQL.5432`)
    ? encodeURIComponent(DEBIAN_SOCKET)
    : 'localhost';
  const url = process.env.DATABASE_URL?.trim() || `postgres://${host}/amblekin_dev`;
  if (!/^postgres(ql)?:\/\//.test(url))
    throw new SetupProblem('DATABASE_URL must look like postgres://ROLE:PASSWORD@HOST/DATABASE');
  return url;
}

/** The address of another database on the same server. */
const siblingUrl = (url: string, name: string) =>
  url.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);

export const throwawayUrl = (purpose: 'test' | 'bench') =>
  siblingUrl(devDatabaseUrl(), `amblekin_${purpose}_${randomBytes(6).toString('hex')}`);

const databaseOf = (url: string) => new pg.Client(url).database ?? '';
const nameOf = (url: string) => pg.escapeIdentifier(databaseOf(url));
const administer = (url: string, ...statements: (string | pg.QueryConfig)[]) =>
  withConnection(siblingUrl(url, 'postgres'), async client => {
    for (const statement of statements) await client.query(statement);
  });

export async function createDatabase(url: string, templateUrl?: string) {
  await administer(
    url,
    `CREATE DATABASE ${nameOf(url)} TEMPLATE ${templateUrl ? nameOf(templateUrl) : `template0 ENCODING 'UTF8'`}`,
  ).catch((error: unknown) => {
    if (errorCode(error) !== '42501') throw error;
    const role = pg.escapeIdentifier(new pg.Client(url).user ?? '');
    throw new SetupProblem(
      `The PostgreSQL role ${role} may not create databases. As an administrator, run: ALTER ROLE ${role} CREATEDB;`,
    );
  });
}

/** FORCE is refused to an ordinary role while autovacuum is at work, which a plain DROP stops by itself. */
export async function dropDatabase(url: string) {
  await administer(
    url,
    `ALTER DATABASE ${nameOf(url)} ALLOW_CONNECTIONS false`,
    {
      text: 'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user',
      values: [databaseOf(url)],
    },
    `DROP DATABASE ${nameOf(url)}`,
  );
}

export async function ensureDatabase(url: string) {
  await withConnection(url, () => Promise.resolve()).catch((error: Error) => {
    if (errorCode(error.cause) !== '3D000') throw error;
    return createDatabase(url);
  });
}
