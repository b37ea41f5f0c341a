import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import pg from 'pg';

/** A local relay to PostgreSQL. Cut, it drops and refuses connections as a restarting server does. */
export async function cuttableLink(databaseUrl) {
  const { host, port, user, password, database } = new pg.Client(databaseUrl);
  const sockets = new Set();
  const relay = createServer(near => {
    const far = host.startsWith('/') ? connect(`${host}/.s.PGSQL.${port}`) : connect(port, host);
    for (const [one, other] of [
      [near, far],
      [far, near],
    ]) {
      sockets.add(one);
      one
        .setNoDelay()
        .on('error', () => {})
        .on('close', () => other.destroy())
        .pipe(other);
    }
  });
  const listen = onPort => once(relay.listen(onPort, '127.0.0.1'), 'listening');
  await listen(0);
  const relayPort = relay.address().port;

  return {
    url: `postgres://${encodeURIComponent(user)}:${encodeURIComponent(password ?? '')}@127.0.0.1:${relayPort}/${database}`,
    mend: () => listen(relayPort),
    cut() {
      relay.close();
      for (const socket of sockets) socket.destroy();
    },
  };
}
