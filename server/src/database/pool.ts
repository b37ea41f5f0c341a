import { userInfo } from 'node:os';
import pg from 'pg';
import type { Logger } from 'pino';

/** A query that PostgreSQL plans once per connection. */
export interface NamedQuery {
  name: string;
  text: string;
}

/** The pool, or one transaction. Dates arrive as YYYY-MM-DD, times as ISO text, counts as numbers. */
export interface Queryable {
  rows<Row>(query: string | NamedQuery, values?: unknown[]): Promise<Row[]>;
  maybe<Row>(query: string | NamedQuery, values?: unknown[]): Promise<Row | undefined>;
  one<Row>(query: string | NamedQuery, values?: unknown[]): Promise<Row>;
}

export interface Database extends Queryable {
  transaction<Result>(work: (tx: Queryable) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

// pg takes its default role from USER, which containers often leave unset.
pg.defaults.user ??= userInfo().username;

const { DATE, INT8, TIMESTAMPTZ } = pg.types.builtins;
const parseTime = pg.types.getTypeParser(TIMESTAMPTZ) as (text: string) => Date;
const types = new pg.TypeOverrides();
types.setTypeParser(DATE, String);
types.setTypeParser(INT8, Number);
types.setTypeParser(TIMESTAMPTZ, text => parseTime(text).toISOString());

function queryable(client: pg.Pool | pg.PoolClient): Queryable {
  async function rows<Row>(query: string | NamedQuery, values?: unknown[]) {
    const result = await client.query(
      typeof query === 'string' ? { text: query, values } : { ...query, values },
    );
    return result.rows as Row[];
  }
  return {
    rows,
    maybe: async <Row>(query: string | NamedQuery, values?: unknown[]) =>
      (await rows<Row>(query, values))[0],
    async one<Row>(query: string | NamedQuery, values?: unknown[]) {
      const [row] = await rows<Row>(query, values);
      if (!row) throw new Error('A query that must return a row returned none');
      return row;
    },
  };
}

export function openDatabase(connectionString: string, log: Logger): Database {
  const pool = new pg.Pool({
    connectionString,
    types,
    connectionTimeoutMillis: 5_000,
    // Connections are kept, since each holds the plans of the named queries.
    idleTimeoutMillis: 0,
    keepAlive: true,
    statement_timeout: 30_000,
    // The same limit from this side, for a server that has vanished without closing the connection.
    query_timeout: 35_000,
    idle_in_transaction_session_timeout: 15_000,
    // Compiling costs more than any of these short queries takes.
    options: '-c jit=off',
  });
  // A connection that drops, idle or in use, emits an error that would otherwise end the process.
  pool.on('error', () => {});
  pool.on('connect', client =>
    client.on('error', err => pool.ending || log.warn({ err }, 'database connection lost')),
  );

  return {
    ...queryable(pool),
    async transaction(work) {
      const client = await pool.connect();
      let broken = false;
      try {
        await client.query('BEGIN');
        const result = await work(queryable(client));
        await client.query('COMMIT');
        return result;
      } catch (error) {
        await client.query('ROLLBACK').catch(() => (broken = true));
        throw error;
      } finally {
        client.release(broken);
      }
    },
    close: () => pool.end(),
  };
}
