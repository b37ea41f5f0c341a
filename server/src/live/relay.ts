import { CLOSE_SIGNED_OUT } from '@amblekin/core/contracts/live';
import type { ServerParts } from '../parts';
import type { ServerEvent } from '../queries/events';
import { partnerOf, sessionsOf, sessionViews } from '../queries/liveSteps';
import { audiencesOf, liveRowsOf } from '../queries/presence';
import { sessionOwner } from '../queries/sessions';
import type { Switchboard } from './switchboard';

/**
 * Turns events into frames for this instance's sockets. Values and audiences are read afresh each
 * time, so a block or a privacy switch holds from the moment it commits.
 */
export async function relayEvents(
  { db, clock }: ServerParts,
  switchboard: Switchboard,
  events: ServerEvent[],
) {
  const now = clock.now();
  const idsOf = (kind: ServerEvent['kind']) => [
    ...new Set(events.flatMap(event => (event.kind === kind ? event.ids : []))),
  ];

  async function closeEndedSessions(userIds: string[]) {
    for (const [socket, caller] of userIds.flatMap(switchboard.linesOf)) {
      if (!(await sessionOwner(db, caller.signInId, now))) socket.close(CLOSE_SIGNED_OUT);
    }
  }

  async function sendRows(userIds: string[]) {
    if (!userIds.length) return;
    const watched = (await audiencesOf(db, userIds)).filter(one =>
      one.audience.some(switchboard.has),
    );
    const audiences = new Map(watched.map(one => [one.id, one.audience]));
    for (const row of await liveRowsOf(db, [...audiences.keys()], now))
      switchboard.tell(audiences.get(row.userId) ?? [], row);
  }

  async function sendParticipants(sessionIds: string[], changedIds: string[]) {
    const all = changedIds.length
      ? [...sessionIds, ...(await sessionsOf(db, changedIds))]
      : sessionIds;
    if (!all.length) return;
    for (const { viewerId, ...view } of await sessionViews(db, all, now))
      switchboard.tell([viewerId], { type: 'participants', ...view });
  }

  async function sendCheer([fromId, toId]: string[]) {
    if (!fromId || !toId || !switchboard.has(toId)) return;
    const from = await partnerOf(db, toId, fromId, now);
    if (from)
      switchboard.tell([toId], { type: 'cheered', userId: fromId, displayName: from.displayName });
  }

  await closeEndedSessions(idsOf('signedOut'));
  switchboard.tell(idsOf('changed'), { type: 'changed' });
  switchboard.tell(idsOf('notices'), { type: 'noticesWaiting' });
  await Promise.all([
    sendRows(idsOf('steps')),
    sendParticipants(idsOf('walks'), idsOf('changed')),
    ...events.filter(event => event.kind === 'cheer').map(event => sendCheer(event.ids)),
  ]);
}
