import type { Notice, NoticeKind } from '@amblekin/core/contracts/notices';

export interface NoticeFacts {
  id: string;
  kind: NoticeKind;
  actorId: string;
  actor: string;
  groupId: string;
  group: string;
  detail: string;
}

const wordings: Record<
  NoticeKind,
  (facts: NoticeFacts) => [title: string, body: string, path: string]
> = {
  friendRequest: ({ actor }) => [
    `${actor} wants to be friends`,
    'Accept to compare steps and walk together.',
    '/friends',
  ],
  groupInvite: ({ actor, group }) => [
    `${actor} invited you to a group`,
    `Join ${group} on its journey.`,
    '/groups',
  ],
  friendWalking: ({ actor, actorId }) => [
    `${actor} is out walking`,
    'Join from wherever you are.',
    `/join/${actorId}`,
  ],
  someoneJoined: ({ actor }) => [`${actor} joined your walk`, 'You’re walking together.', '/walk'],
  cheer: ({ actor }) => [`${actor} is cheering you on`, 'Keep going!', '/walk'],
  townReached: ({ group, groupId, detail }) => [
    `${group} reached ${detail}`,
    'See how far the next town is.',
    `/groups/${groupId}`,
  ],
  journeyCompleted: ({ group, groupId, detail }) => [
    `${group} completed its journey`,
    `You walked all of ${detail} together.`,
    `/groups/${groupId}`,
  ],
  weekInLines: ({ group, groupId }) => [
    'Your week in lines is ready',
    `See what ${group} walked last week.`,
    `/groups/${groupId}/week-in-lines`,
  ],
};

export function worded(facts: NoticeFacts): Notice {
  const [title, body, path] = wordings[facts.kind](facts);
  return { id: facts.id, kind: facts.kind, title, body, path };
}
