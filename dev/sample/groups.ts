import { randomUUID } from 'node:crypto';
import { patchMe } from '@amblekin/core/contracts/me';
import { inviteToGroup } from '@amblekin/core/contracts/members';
import { getNotices, markNoticesShown } from '@amblekin/core/contracts/notices';
import { putSteps } from '@amblekin/core/contracts/steps';
import { DAY_MS } from '@amblekin/core/rules/days';
import { groupJobs } from '../../server/src/jobs/groups';
import { journeyTemplates } from '../../server/src/journeys/templates';
import type { ServerParts } from '../../server/src/parts';
import { lockPerson } from '../../server/src/queries/groupAccess';
import { insertGroup } from '../../server/src/queries/groups';
import { insertJourney } from '../../server/src/queries/journeys';
import { addMember } from '../../server/src/queries/members';
import { storeShape } from '../../server/src/queries/shapes';
import { sampleWeek } from './days';
import type { SampleCast, SamplePerson } from './samplePerson';
import { sampleShape } from './shapes';

const AGE_DAYS = 14;

/** The API cannot act in the past, so groups and shapes go through its queries with an earlier time. */
export async function makeSampleGroups(
  { logins, friends, strangers }: SampleCast,
  parts: ServerParts,
) {
  const now = parts.clock.now();
  const daysAgo = (days: number) => new Date(now.getTime() - days * DAY_MS);
  const dateOf = (days: number) => daysAgo(days).toISOString().slice(0, 10);

  const found = (name: string, isPublic: boolean, title: string, members: SamplePerson[]) =>
    parts.db.transaction(async tx => {
      const [owner] = members as [SamplePerson];
      const journey = { templateId: journeyTemplates.find(one => one.title === title)?.id };
      const details = { name, isPublic, timeZone: owner.timeZone, journey };
      const id = await insertGroup(tx, owner.userId, details, daysAgo(AGE_DAYS));
      await insertJourney(tx, id, journey, daysAgo(AGE_DAYS));
      for (const { userId } of members) {
        await lockPerson(tx, userId);
        await addMember(tx, id, userId, daysAgo(AGE_DAYS));
      }
      return { id, owner };
    });

  async function addWeekBeforeLast({ call, timeZone, usualSteps }: SamplePerson) {
    const days = sampleWeek(usualSteps, dateOf(7), 24);
    await call(putSteps, { body: { timeZone, readAt: now.toISOString(), days } });
  }

  async function shareWalks({ call, userId }: SamplePerson, index: number) {
    await call(patchMe, { body: { shareRouteShape: true } });
    for (let days = 1 + (index % 2); days <= AGE_DAYS; days += 2 + (index % 2)) {
      const points = sampleShape(days + 17 * index);
      const shape = { date: dateOf(days), points, earlierSessionIds: [], linkOnly: false };
      await storeShape(parts.db, userId, randomUUID(), shape, daysAgo(days));
    }
  }

  const family = [...logins, ...friends];
  await Promise.all([...family.map(addWeekBeforeLast), ...friends.map(shareWalks)]);
  await found('Sunday Strollers', false, 'Camino Francés', family);
  await found('Portland Lunchtime Walkers', true, 'Route 66', strangers.slice(0, 14));
  await found(
    'Dog Walkers of the World',
    true,
    'Around the World in Eighty Days',
    strangers.slice(2),
  );
  await found('Café to Café', true, 'Via Francigena', strangers.slice(9, 16));
  await found('Pram Pushers', true, 'The Length of New Zealand', strangers.slice(15));

  // Those towns are old news.
  for (const { call } of logins) {
    const { notices } = await call(getNotices, { query: { inApp: 'true' } });
    const ids = notices.filter(notice => notice.kind === 'townReached').map(notice => notice.id);
    await call(markNoticesShown, { body: { ids } });
  }

  const club = await found('Book Club on Foot', false, 'Nakasendō', friends.slice(-2).reverse());
  for (const { userId } of logins)
    await club.owner.call(inviteToGroup, { params: { id: club.id }, body: { userId } });
  await groupJobs.makeWeeksInLines(parts, now);
}
