import { allRoutes } from '../../server/src/routes';
import { caller } from './person';

export const everyEndpoint = world => allRoutes(world.parts).map(route => route.endpoint);

/** Sends a request as it is given, however wrong. A body that is text goes as it stands. */
export function sendRaw(world, endpoint, { params, query, body }, token?) {
  const inAddress = value =>
    encodeURIComponent((typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed());
  const path = endpoint.path.replace(/:(\w+)/g, (_, name) => inAddress(params[name]));
  const search = Object.entries(query ?? {}).map(([name, value]) => `${name}=${inAddress(value)}`);
  const send = caller(world.url, token)[endpoint.method];
  return send(
    `${path}?${search.join('&')}`,
    typeof body === 'string' ? body : JSON.stringify(body),
  );
}

/** The text of every table that the schema lists, by name. */
export async function everyTable(db) {
  const tables = await db.rows(
    `SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public'`,
  );
  return db.one(
    `SELECT ${tables.map(({ name }) => `(SELECT coalesce(string_agg(t::text, E'\\n' ORDER BY t::text), '') FROM ${name} t) AS ${name}`)}`,
  );
}
