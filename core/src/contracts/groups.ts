import { z } from 'zod';
import { endpoint } from './endpoint';
import { id, instant, localDate, nothing, period, person, timeZone } from './fields';
import { journey, journeyChoice } from './journeys';
import { liveBoard } from './rankings';
import { nameText, proseText } from './text';
import { weekGlimpse } from './weekInLines';

export const groupName = nameText(3, 40);
export const GROUP_SEARCH_MAX = 80;

/** All that someone outside a group may know of it. */
export const groupPreview = z.object({
  id,
  name: z.string(),
  isPublic: z.boolean(),
  memberCount: z.int(),
  journey,
});
export type GroupPreview = z.infer<typeof groupPreview>;

export const membership = z.object({
  groupId: id,
  userId: id,
  role: z.enum(['owner', 'member']),
  visible: z.boolean(),
  weekInLines: z.boolean(),
  joinedAt: instant,
  /** What the group's progress would lose if this member hid or left. */
  contributedM: z.int(),
});
export type Membership = z.infer<typeof membership>;

const group = groupPreview.extend({
  ownerId: id,
  journeyId: id,
  timeZone: z.string(),
  createdAt: instant,
  /** The first date whose walking counts toward this journey. */
  countsFrom: localDate,
  progressM: z.int(),
  percent: z.int(),
  currentTown: z.string(),
  state: z.enum(['active', 'completed']),
  completedAt: instant.nullable(),
  /** The caller's own. */
  membership,
});
export type Group = z.infer<typeof group>;

export const ofGroup = z.object({ id });
export const groupReply = z.object({ group });

const invitation = z.object({ group: groupPreview, from: person });
export type Invitation = z.infer<typeof invitation>;

export const getMyGroups = endpoint({
  method: 'get',
  path: '/groups',
  reply: z.object({ groups: z.array(group), invitations: z.array(invitation) }),
});

/** Public groups that the caller is not in, the largest first. */
export const discoverGroups = endpoint({
  method: 'get',
  path: '/public-groups',
  query: z.object({
    q: proseText(GROUP_SEARCH_MAX).default(''),
    limit: z.coerce.number().int().min(1).max(50).default(20),
    cursor: z
      .string()
      .regex(
        /^\d{1,3}_[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/,
        'Use the nextCursor of the page before',
      )
      .optional(),
  }),
  reply: z.object({ groups: z.array(groupPreview), nextCursor: z.string().nullable() }),
});

const newGroup = z.object({
  name: groupName,
  isPublic: z.boolean(),
  timeZone,
  journey: journeyChoice,
});
export type NewGroup = z.infer<typeof newGroup>;

export const createGroup = endpoint({
  method: 'post',
  path: '/groups',
  body: newGroup,
  reply: groupReply,
});

const finishedJourney = z.object({ id, title: z.string(), lengthM: z.int(), completedAt: instant });
export type FinishedJourney = z.infer<typeof finishedJourney>;

const insideView = liveBoard.extend({
  isMember: z.literal(true),
  group,
  /** What the group has lately walked in a day. */
  dailyM: z.int(),
  estimatedFinish: localDate.nullable(),
  earlierJourneys: z.array(finishedJourney),
  latestWeek: weekGlimpse.nullable(),
  /** This public board leaves out an implausible day of the caller's. */
  ownDayLeftOut: z.boolean(),
});
export type GroupView = z.infer<typeof insideView>;

const outsideView = z.object({
  isMember: z.literal(false),
  group: groupPreview,
  rows: z.tuple([]),
});

export const getGroup = endpoint({
  method: 'get',
  path: '/groups/:id',
  params: ofGroup,
  query: z.object({ period: period.default('today') }),
  reply: z.discriminatedUnion('isMember', [insideView, outsideView]),
});

export const renameGroup = endpoint({
  method: 'patch',
  path: '/groups/:id',
  params: ofGroup,
  body: z.object({
    isPublic: z.never('A group stays private or public, as it was created').optional(),
    name: groupName,
  }),
  reply: groupReply,
});

export const deleteGroup = endpoint({
  method: 'delete',
  path: '/groups/:id',
  params: ofGroup,
  reply: nothing,
});

export const chooseNextJourney = endpoint({
  method: 'post',
  path: '/groups/:id/journeys',
  params: ofGroup,
  body: z.object({ journey: journeyChoice }),
  reply: groupReply,
});
