import type { ServerParts } from '../parts';
import { claimDueNotices } from '../queries/notices';

/** Hands due notices to the gateway, once each. One that it loses is still collected by the app. */
export async function pushDueNotices({ db, log, push }: ServerParts, now: Date) {
  if (!push) return;
  for (let due = await claimDueNotices(db, now); due; due = await claimDueNotices(db, now)) {
    const results = await Promise.allSettled(
      due.map(async ({ userId, notice }) => push.send(userId, notice)),
    );
    const failure = results.find(result => result.status === 'rejected');
    if (failure) log.warn({ err: failure.reason as unknown }, 'the push gateway failed');
  }
}
