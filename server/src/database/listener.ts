import pg from 'pg';

const RETRY_MS = 500;
// A connection can die without a sign, and an idle one would never find out.
const PROBE_EVERY_MS = 15_000;

interface Handlers {
  onPayload: (payload: string) => void;
  /** Listening has resumed, and whatever was sent meanwhile is lost. */
  onGap: () => void;
}

/** Keeps one connection listening to a channel. Returns the function that stops it. */
export async function listenTo(
  connectionString: string,
  channel: string,
  { onPayload, onGap }: Handlers,
) {
  let client: pg.Client;
  let isStopped = false;
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function connect() {
    client = new pg.Client({
      connectionString,
      application_name: 'amblekin events',
      connectionTimeoutMillis: 5_000,
      query_timeout: 10_000,
    });
    client.on('error', startOver).on('notification', ({ payload }) => onPayload(payload ?? ''));
    await client.connect();
    await client.query(`LISTEN ${pg.escapeIdentifier(channel)}`);
  }

  function startOver() {
    if (retry ?? isStopped) return;
    void client.end();
    retry = setTimeout(
      () =>
        void connect()
          .finally(() => (retry = undefined))
          .then(onGap, startOver),
      RETRY_MS,
    );
  }

  await connect();
  const probe = setInterval(() => void client.query('SELECT 1').catch(startOver), PROBE_EVERY_MS);
  return async () => {
    isStopped = true;
    clearInterval(probe);
    clearTimeout(retry);
    await client.end();
  };
}
