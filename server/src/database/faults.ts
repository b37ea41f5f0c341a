import pg from 'pg';
import { SetupProblem } from '../settings';
import './pool';

export const errorCode = (error: unknown) =>
  String((error as { code?: string | number } | null)?.code ?? '');
const errorText = (error: unknown) => String((error as { message?: string } | null)?.message ?? '');

// Socket errors, then PostgreSQL's classes for connections, rollbacks, resources and shutdowns.
const PASSING_CODE =
  /^(E(CONN\w+|NOENT|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|\w+UNREACH)|(08|40|53|57)\w{3}|25P03)$/;
// pg gives these no code.
const PASSING_TEXT =
  /Connection terminated|timeout exceeded when trying to connect|not queryable|Query read timeout|after calling end/;

/** True when the same request may well work in a moment. */
export const isPassingFault = (error: unknown) =>
  PASSING_CODE.test(errorCode(error)) || PASSING_TEXT.test(errorText(error));

export const isUnknownZone = (error: unknown) =>
  errorCode(error) === '22023' && /time zone/.test(errorText(error));

function fixFor(error: unknown, { host, port, user, database }: pg.Client): string {
  const code = errorCode(error);
  if (code === '28P01' || /password/i.test(errorText(error))) {
    return `PostgreSQL refused the password of the role "${user}". Put the right one in DATABASE_URL: postgres://ROLE:PASSWORD@HOST/DATABASE`;
  }
  if (code === '28000') {
    return `PostgreSQL refused the role "${user}". Create it (sudo -u postgres createuser --createdb ${user}), or name another in DATABASE_URL.`;
  }
  if (code === '3D000')
    return `PostgreSQL has no database "${database}". Create it (createdb ${database}), or name another in DATABASE_URL.`;
  return `No PostgreSQL server accepted a connection at ${host}:${port} (${errorText(error) || code}). Start one, or set DATABASE_URL to the address of yours.`;
}

/** Runs start-up work on a connection of its own, or says plainly why none could be had. */
export async function withConnection<Result>(
  connectionString: string,
  work: (client: pg.Client) => Promise<Result>,
) {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 10_000 });
  await client.connect().catch(async (error: unknown) => {
    await client.end();
    throw new SetupProblem(fixFor(error, client), { cause: error });
  });
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}
