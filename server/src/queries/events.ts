import { z } from 'zod';
import type { Queryable } from '../database/pool';

export const EVENTS_CHANNEL = 'amblekin';

/** What instances tell each other. An event names who or what changed; the facts stay in tables. */
export const serverEvent = z.object({
  kind: z.enum([
    'steps', // people whose totals or presence changed
    'walks', // live sessions whose participants changed
    'changed', // people whose friends, blocks or groups changed
    'notices', // people with a notice waiting
    'signedOut', // people, some of whose sessions have ended
    'cheer', // from one person to another
  ]),
  ids: z.array(z.string()),
});
export type ServerEvent = z.infer<typeof serverEvent>;

// A NOTIFY payload must stay under 8,000 bytes.
const IDS_PER_EVENT = 180;

/** Every instance hears it once the transaction commits. */
export async function announce(tx: Queryable, kind: ServerEvent['kind'], ids: string[]) {
  for (let from = 0; from < ids.length; from += IDS_PER_EVENT) {
    const event: ServerEvent = { kind, ids: ids.slice(from, from + IDS_PER_EVENT) };
    await tx.rows({ name: 'announce', text: 'SELECT pg_notify($1, $2)' }, [
      EVENTS_CHANNEL,
      JSON.stringify(event),
    ]);
  }
}

export async function announceToAcquaintances(tx: Queryable, userId: string) {
  await tx.rows('CALL announce_to_acquaintances($1)', [userId]);
}
